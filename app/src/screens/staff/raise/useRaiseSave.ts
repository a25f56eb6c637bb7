import { raiseRoute, type RaiseResult } from '@timesheet/domain/staff/raise';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { asBusy, useSave, type Saver } from '@/hooks/useSave';
import { call, send } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { showToast } from '@/services/overlays';
import type { RaiseLine, RaiseLines } from './useRaiseLines';

interface RaiseSave {
  saver: Saver;
  /** Those whose wage would change. */
  raisedLines: RaiseLine[];
  /** Saves at once, unless days were already entered at another wage: then `preview` holds their totals. */
  submit(): void;
  preview: RaiseResult | undefined;
  save(reprice: boolean): void;
  closePreview(): void;
  problemOf(line: RaiseLine): string | undefined;
  isSaved: boolean;
}

export function useRaiseSave({ lines, settings: { from }, refill }: RaiseLines): RaiseSave {
  const { t, day, problem } = useLocale();
  const saver = useSave();
  const { undoAction } = useAction();
  const [preview, setPreview] = useState<RaiseResult>();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [sent, setSent] = useState<{ ids: string[]; reprice: boolean }>();
  const [isSaved, setIsSaved] = useState(false);
  const raisedLines = lines.filter(({ isTicked, wage, amount }) => isTicked && amount !== wage);
  const wages = raisedLines.map(({ id, wage, amount }) => ({ staff_id: id, amount, expected_amount: wage }));
  const ids = raisedLines.map(({ id }) => id);

  function onRefused({ isIndefinite, code }: ApiError): void {
    if (isIndefinite) return;
    setPreview(undefined);
    if (code !== 'invalid_input') refill();
  }

  function save(reprice: boolean): void {
    setSent({ ids, reprice });
    void saver.save(
      call(raiseRoute, { body: { from, wages, reprice, expected_total: reprice ? preview?.new_total : undefined } }),
      {
        onSaved({ written, change_id }) {
          setIsSaved(true);
          showToast({
            message: t('raise.done', { count: written, date: day(from) }),
            action: change_id ? undoAction(change_id) : undefined,
          });
        },
        onRefused,
      },
    );
  }

  function submit(): void {
    // After a lost reply the wages may stand already, and only the same request gets its answer.
    if (sent && saver.error?.isIndefinite) return save(sent.reprice && preview !== undefined);
    setIsPreviewing(true);
    // A preview that is refused leaves it to the save to say why.
    void send(call(raiseRoute, { body: { from, wages, reprice: true, preview: true } }))
      .finally(() => setIsPreviewing(false))
      .then(
        (totals) => (totals.changed > 0 ? setPreview(totals) : save(false)),
        (error: ApiError) => (error.isIndefinite ? showToast({ message: t('common.notLoaded') }) : save(false)),
      );
  }

  return {
    saver: isPreviewing ? asBusy(saver) : saver,
    ...{ raisedLines, submit, preview, save, isSaved },
    closePreview: () => setPreview(undefined),
    problemOf({ id }) {
      const code = saver.error?.fields[`wages.${sent?.ids.indexOf(id)}.amount`];
      return code && problem({ code });
    },
  };
}
