import type { Statement } from '@timesheet/domain/statements/contract';
import { addsUp } from '@timesheet/domain/statements/rules';
import type { ReactElement } from 'react';
import type { Document, Format, Table } from '@/documents/document';
import { ExportButton } from '@/documents/ExportButton';
import { useLastLoaded } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { useProjectNamer } from '@/hooks/useProjects';
import { sendForAllPages } from '@/services/api';
import { wordPeriod } from '@/utils/periods';
import { statementDocument } from './statement-document';
import { statementCall } from './subject';
import { filtersOf, type Summary } from './useSummary';

interface Props {
  summary: Summary;
  /** Tables that follow the statement's own. */
  appendix?(statement: Statement): Promise<Table[]>;
}

/** Exports the whole period that the Summary shows, however much of it is loaded. */
export function SummaryExport({ summary, appendix }: Props): ReactElement {
  const locale = useLocale();
  const isOnline = useOnline();
  const lastLoaded = useLastLoaded();
  const named = useProjectNamer();
  const { subject, period } = summary;
  const filters = filtersOf(summary);

  async function readStatement(): Promise<Statement> {
    if (isOnline) return sendForAllPages(statementCall(subject, { ...period, ...filters }));
    const shown = lastLoaded.list(statementCall(subject, { order: 'newest', ...period, ...filters }));
    return { ...shown, items: [...shown.items].reverse() };
  }

  async function build(format: Format, companyName: string): Promise<Document> {
    const statement = await readStatement();
    // Pages are read one after another, and a save between two of them would put wrong figures on paper.
    if (!filters && !addsUp(statement)) throw new Error('The statement changed while it was read');
    const document = statementDocument(
      locale,
      summary,
      { ...statement, items: statement.items.map(named) },
      format,
      companyName,
    );
    if (!isOnline) return { ...document, opening: locale.t('documents.offline') };
    return { ...document, tables: [...document.tables, ...((await appendix?.(statement)) ?? [])] };
  }
  return <ExportButton build={build} caption={wordPeriod(locale, period)} />;
}
