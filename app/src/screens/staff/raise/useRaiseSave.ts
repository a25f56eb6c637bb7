import { raiseRoute, type RaiseResult } from '@timesheet/domain/staff/raise';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useSave, type SaveOptions, type Saver } from '@/hooks/useSave';
import { call, send, type Call } from '@/services/api';
import type { ApiError } from '@/services/api-error';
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
  const { announce } = useAction();
  const [preview, setPreview] = useState<RaiseResult>();
  const [isSaved, setIsSaved] = useState(false);
  const raisedLines = lines.filter(({ isTicked, wage, amount }) => isTicked && amount !== wage);
  const wages = raisedLines.map(({ id, wage, amount }) => ({ staff_id: id, amount, expected_amount: wage }));

  const request = (reprice: boolean): Call<RaiseResult> =>
    call(raiseRoute, { body: { from, wages, reprice, expected_total: reprice ? preview?.new_total : undefined } });

  const options: SaveOptions<RaiseResult> = {
    input: { from, wages },
    title: t('raise.title'),
    onSaved({ written, change_id }) {
      setIsSaved(true);
      announce(t('raise.done', { count: written, date: day(from) }), { change_id });
    },
    onRefused({ code }) {
      setPreview(undefined);
      if (code !== 'invalid_input') refill();
    },
  };

  function unlessDaysDiffer(showBusy: () => void): Promise<Call<RaiseResult> | undefined> {
    showBusy();
    return send(call(raiseRoute, { body: { from, wages, reprice: true, preview: true } })).then(
      (totals) => (totals.changed > 0 ? void setPreview(totals) : request(false)),
      // A preview that is refused leaves it to the save to say why.
      (error: ApiError) => (error.isIndefinite ? void showToast({ message: t('common.notLoaded') }) : request(false)),
    );
  }

  const sentWages = (saver.sent?.body as { wages: typeof wages } | undefined)?.wages;
  return {
    ...{ saver, raisedLines, preview, isSaved },
    submit: () => void saver.save(unlessDaysDiffer, options),
    save: (reprice) => void saver.save(request(reprice), options),
    closePreview: () => setPreview(undefined),
    problemOf({ id }) {
      const code = saver.error?.fields[`wages.${sentWages?.findIndex(({ staff_id }) => staff_id === id)}.amount`];
      return code && problem({ code });
    },
  };
}
