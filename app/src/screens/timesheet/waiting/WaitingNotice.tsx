import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useIsWide } from '@/hooks/useTheme';
import { ReviewSheet } from './ReviewSheet';
import { useWaiting } from './useWaiting';

/** Counts what waits on this device, and opens its review. */
export function WaitingNotice(): ReactElement {
  const { t } = useLocale();
  const where = t(useIsWide() ? 'waiting.onComputer' : 'waiting.onPhone');
  const waiting = useWaiting();
  const [isOpen, setIsOpen] = useState(false);
  const days = new Set(waiting.days.map(({ date }) => date)).size;
  const [kept, results] = [waiting.kept.length, waiting.results.length];
  if (isOpen && Object.values(waiting).every((items) => items.length === 0)) setIsOpen(false);

  const counted = [days > 0 && t('waiting.days', { count: days }), kept > 0 && t('waiting.entries', { count: kept })];
  const what = counted.filter(Boolean).join(t('waiting.and'));
  return (
    <>
      {days + kept + results > 0 && (
        <Notice
          kind="warning"
          message={
            what ? t('waiting.notice', { count: days + kept, what, where }) : t('waiting.needsLook', { count: results })
          }
        >
          <Button look="plain" tone="orange" label={t('waiting.review')} onPress={() => setIsOpen(true)} />
        </Notice>
      )}
      {isOpen && <ReviewSheet waiting={waiting} onClose={() => setIsOpen(false)} />}
    </>
  );
}
