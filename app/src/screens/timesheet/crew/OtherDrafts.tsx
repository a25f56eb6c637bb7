import type { Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useListedWrites } from '@/hooks/useListedWrites';
import { useLocale } from '@/hooks/useLocale';
import { drafted, useDrafts } from '@/services/drafts';
import { confirm } from '@/services/overlays';
import { discardDraft } from './drafts';

interface Props {
  date: Day;
  onDate(date: Day): void;
}

/** Offers the oldest form that was filled for another date and never saved. */
export function OtherDrafts({ date, onDate }: Props): ReactElement | null {
  const { t, day } = useLocale();
  // A draft that was sent has a notice of its own.
  const sent = useListedWrites().flatMap(({ subject, state }) => (state === 'saved' ? [] : subject));
  const other = useDrafts(({ drafts }) =>
    drafted(drafts, 'crew').find((one) => one !== date && !sent.includes(`crew/${one}`)),
  );
  if (!other) return null;

  const message = t('timesheet.crew.otherDraft', {
    date: day(other, 'withWeekday'),
  });
  const discard = async (): Promise<void> => {
    const question = {
      title: t('common.discardTitle'),
      message,
      confirmLabel: t('timesheet.crew.dropDraft'),
      destructive: true,
    };
    if (await confirm(question)) discardDraft(other);
  };
  return (
    <Notice kind="warning" message={message}>
      <Row gap="none">
        <Button look="plain" tone="orange" label={t('timesheet.crew.dropDraft')} onPress={discard} />
        <Button look="plain" tone="orange" label={t('timesheet.crew.openDraft')} onPress={() => onDate(other)} />
      </Row>
    </Notice>
  );
}
