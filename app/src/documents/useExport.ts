import { useRef, useState } from 'react';
import { view } from '@timesheet/domain/access/permissions';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useMe, useToday } from '@/hooks/useMe';
import { ApiError } from '@/services/api-error';
import { showToast } from '@/services/overlays';
import { deliver } from './deliver';
import type { Document, Format } from './document';
import { useUnpricedNote } from './useUnpricedNote';

/** Gives nothing if the user has cancelled. */
export type BuildDocument = (format: Format) => Promise<Document | undefined> | Document;

interface Exporter {
  /** Builds the file and hands it over: a download on the web, the share sheet on a phone. A failure shows as a toast. */
  run(format: Format, build: BuildDocument): Promise<void>;
  /** The format that is being made. */
  busyWith: Format | undefined;
  /** Whether the member has the `export` permission. */
  canExport: boolean;
}

export function useExport(): Exporter {
  const locale = useLocale();
  const { company } = useMe();
  const today = useToday();
  const [busyWith, setBusyWith] = useState<Format>();
  const noteUnpriced = useUnpricedNote();
  const isUnderWay = useRef(false);

  async function run(format: Format, build: BuildDocument): Promise<void> {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setBusyWith(format);
    try {
      const document = await build(format);
      if (document) await deliver({ ...(await noteUnpriced(document)), company, today, locale }, format);
    } catch (error) {
      const isRefusal = error instanceof ApiError && !error.isIndefinite;
      showToast({
        message: isRefusal ? locale.problem(error) : locale.t('documents.failed'),
        action: isRefusal ? undefined : { label: locale.t('common.retry'), onPress: () => void run(format, build) },
      });
    } finally {
      isUnderWay.current = false;
      setBusyWith(undefined);
    }
  }

  return { run, busyWith, canExport: useCan(view('export')) };
}
