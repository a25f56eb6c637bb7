import { costRoutes } from '@timesheet/domain/costs/contract';
import { negate } from '@timesheet/domain/money/decimal';
import type { Project } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import type { Document } from '@/documents/document';
import { ExportButton } from '@/documents/ExportButton';
import { useLastLoaded } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { call, send } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { joinFacts } from '@/utils/join-facts';
import { costRows } from './cost-rows';

/** The firm's own document. It has no line to sign, and no statement includes it. */
export function CostsExport({ project }: { project: Project }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isOnline = useOnline();
  const lastLoaded = useLastLoaded();

  async function build(): Promise<Document> {
    const request = call(costRoutes.list, { query: { project_id: project.id } });
    const [costs] = (isOnline ? await send(request) : lastLoaded.answer(request)).items;
    if (!costs) throw new ApiError('not_found');
    const all = costRows(locale, costs);
    // Categories stand in for their total, so that the column adds up to the margin.
    const rows = all.filter(
      ({ part, category }) => part !== 'expenses' || category || !all.some((row) => row.category),
    );
    return {
      title: t('costs.title'),
      subject: project.name,
      holdsDays: { project_id: project.id },
      opening: isOnline ? undefined : t('documents.offline'),
      facts: [
        { label: t('taken.client'), value: project.client_name },
        { label: t('taken.collected'), value: project.collected, type: 'money' },
      ],
      tables: [
        {
          name: t('costs.title'),
          columns: [{ title: t('common.description') }, { title: t('common.amount'), type: 'money' }],
          rows: [
            [t('costs.contract'), costs.contract],
            ...rows.map(({ label, part, category, amount }) => [
              joinFacts(category && t('costs.parts.expenses'), label),
              part === 'other_income' ? amount : negate(amount),
            ]),
          ],
          totals: costs.margin === null ? undefined : [t('costs.margin'), costs.margin],
        },
      ],
      paragraphs: [{ text: t(costs.margin === null ? 'costs.hidden' : 'costs.marginHint') }],
    };
  }
  return <ExportButton build={build} caption={t('costs.title')} />;
}
