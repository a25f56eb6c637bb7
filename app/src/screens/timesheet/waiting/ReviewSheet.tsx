import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { WriteNotice } from '@/components/form/WriteNotice';
import { LoadState } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { useLocale } from '@/hooks/useLocale';
import { crewDraftName } from '@/services/drafts';
import { PaidNotice } from '../PaidNotice';
import { DayItem } from './DayItem';
import { KeptItem } from './KeptItem';
import { useReview } from './useReview';
import type { Waiting } from './useWaiting';

/** Lists all that waits on this device, and sends it with one Save. */
export function ReviewSheet({ waiting, onClose }: { waiting: Waiting; onClose(): void }): ReactElement {
  const { t } = useLocale();
  const { query, days, isSending, canSend, send } = useReview(waiting);
  const hasUnsent = days.length + waiting.kept.length > 0;
  return (
    <Sheet
      title={t('waiting.title')}
      onClose={onClose}
      footer={
        hasUnsent && (
          <Button label={t('common.save')} busy={isSending} disabled={!canSend} onPress={() => void send()} />
        )
      }
    >
      {!isSending && waiting.results.map((write) => <WriteNotice key={write.key} write={write} />)}
      {days.map((day) => {
        const name = crewDraftName(day.draft);
        const lastTry = waiting.triesAtDays.find(({ subject }) => subject === name);
        return <DayItem key={name} {...{ day, lastTry }} isLocked={isSending} onLeave={onClose} />;
      })}
      {days[0] && <PaidNotice days={days.flatMap(({ plan }) => plan?.entries ?? [])} from={days[0].draft.date} />}
      {waiting.kept.map((write) => (
        <KeptItem key={write.key} write={write} isLocked={isSending} />
      ))}
      {query && <LoadState query={query} />}
    </Sheet>
  );
}
