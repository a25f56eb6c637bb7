import { useRef, useState, type ReactNode } from 'react';
import { view } from '@timesheet/domain/access/permissions';
import { companyRoutes, type Company } from '@timesheet/domain/members/contract';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useMe, useToday } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { ApiError } from '@/services/api-error';
import { afterDismissal, showToast } from '@/services/overlays';
import { CompanyNameSheet } from './CompanyNameSheet';
import { deliver } from './deliver';
import type { Document, Format } from './document';
import { useUnpricedNote } from './useUnpricedNote';

/** Gives nothing if the user has cancelled. */
export type BuildDocument = (format: Format, companyName: string) => Promise<Document | undefined> | Document;

interface Exporter {
  /** Builds the file and hands it over: a download on the web, the share sheet on a phone. A failure shows as a toast. */
  run(format: Format, build: BuildDocument): Promise<void>;
  /** The format that is being made. */
  busyWith: Format | undefined;
  /** Whether the member has the `export` permission. */
  canExport: boolean;
  /** To be drawn by the caller, inside its own sheet if it is one. It asks for the company's name before the first file. */
  nameSheet: ReactNode;
}

export function useExport(): Exporter {
  const locale = useLocale();
  const known = useMe().company;
  const canName = useCan(companyRoutes.update.access);
  const isOnline = useOnline();
  const [waiting, setWaiting] = useState<[Format, BuildDocument]>();
  const today = useToday();
  const [busyWith, setBusyWith] = useState<Format>();
  const noteUnpriced = useUnpricedNote();
  const isUnderWay = useRef(false);

  async function make(format: Format, build: BuildDocument, named: Company): Promise<void> {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setBusyWith(format);
    try {
      // No name is better on a document than a piece of an e-mail.
      const company = named.needs_name ? { ...named, name: '' } : named;
      const document = await build(format, company.name);
      if (document) await deliver({ ...(await noteUnpriced(document)), company, today, locale }, format);
    } catch (error) {
      const isRefusal = error instanceof ApiError && !error.isIndefinite;
      showToast({
        message: isRefusal ? locale.problem(error) : locale.t('documents.failed'),
        action: isRefusal
          ? undefined
          : { label: locale.t('common.retry'), onPress: () => void make(format, build, named) },
      });
    } finally {
      isUnderWay.current = false;
      setBusyWith(undefined);
    }
  }

  const run: Exporter['run'] = async (format, build) =>
    known.needs_name && canName && isOnline ? setWaiting([format, build]) : make(format, build, known);

  const nameSheet = waiting && (
    <CompanyNameSheet
      onClose={() => setWaiting(undefined)}
      onNamed={(company) => {
        setWaiting(undefined);
        afterDismissal(() => void make(...waiting, company));
      }}
    />
  );
  return { run, busyWith, canExport: useCan(view('export')), nameSheet };
}
