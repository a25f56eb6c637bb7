import { raisedLater, raiseRoute, type RaiseResult } from '@timesheet/domain/staff/raise';
import { useState } from 'react';
import { decimalIn } from '@/components/form/NumberInput';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useSave, type SaveOptions, type Saver } from '@/hooks/useSave';
import { call, send, type Call } from '@/services/api';
import type { ApiError } from '@/services/api-error';
import { showToast } from '@/services/overlays';
import type { RaiseLine, RaiseLines } from './useRaiseLines';

interface RaiseSave {
  saver: Saver;
  /** Those whose wage would change, and those who already have it, whose days can then be repriced. */
  raisedLines: RaiseLine[];
  /** Saves at once, unless days were already entered at another wage: then `preview` holds their totals. */
  submit(): void;
  preview: RaiseResult | undefined;
  save(reprice: boolean): void;
  closePreview(): void;
  shownFields: Set<string>;
  problemOf(line: RaiseLine): string | undefined;
  isSaved: boolean;
}

export function useRaiseSave({ lines, settings: { from, kind, by }, refill }: RaiseLines): RaiseSave {
  const { t, day, problem } = useLocale();
  const saver = useSave();
  const { announce } = useAction();
  const [preview, setPreview] = useState<RaiseResult>();
  const [isSaved, setIsSaved] = useState(false);
  const raisedLines = lines.filter(
    ({ isTicked, standing, hasOwn, amount }) => isTicked && (hasOwn || amount !== standing),
  );
  const wages = raisedLines.map((line) => {
    const { id, standing, amount } = line;
    const later = decimalIn(amount) ? raisedLater(line, amount, kind, decimalIn(by)) : [];
    return { staff_id: id, amount, expected_amount: standing, later: later.length > 0 ? later : undefined };
  });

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
    shownFields: new Set(Object.keys(saver.error?.fields ?? {}).filter((path) => path.endsWith('.amount'))),
    problemOf({ id, amount }) {
      const index = sentWages?.findIndex((sent) => sent.staff_id === id && sent.amount === amount);
      const code = saver.error?.fields[`wages.${index}.amount`];
      return code && problem({ code });
    },
  };
}
