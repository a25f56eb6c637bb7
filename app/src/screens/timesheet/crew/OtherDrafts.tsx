import type { Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { confirm } from '@/services/overlays';
import { discardDraft, type DraftStore } from './drafts';

interface Props {
  store: DraftStore;
  date: Day;
  onDate(date: Day): void;
}

/** Offers the oldest form that was filled for another date and never saved. */
export function OtherDrafts({ store, date, onDate }: Props): ReactElement | null {
  const { t, day } = useLocale();
  const other = useStore(store, ({ byDate }) =>
    Object.keys(byDate)
      .sort()
      .find((drafted) => drafted !== date),
  );
  if (!other) return null;

  const message = t('timesheet.crew.otherDraft', { date: day(other, 'withWeekday') });
  const discard = async (): Promise<void> => {
    const question = { title: t('common.discardTitle'), message, confirmLabel: t('common.discard'), destructive: true };
    if (await confirm(question)) discardDraft(store, other);
  };
  return (
    <Notice kind="warning" message={message}>
      <Row gap="none">
        <Button look="plain" tone="orange" label={t('common.discard')} onPress={discard} />
        <Button look="plain" tone="orange" label={t('timesheet.crew.openDraft')} onPress={() => onDate(other)} />
      </Row>
    </Notice>
  );
}
