import type { Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useListedWrites } from '@/hooks/useListedWrites';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { crewDraftName } from '@/services/drafts';
import { chooseSite, discardAfterQuestion, useWaitingDays, type Place } from './drafts';
import { useSiteNames } from './useSite';
import { describePlace } from '../wording';

interface Props {
  place: Place;
  onDate(date: Day): void;
}

/** Offers the oldest other form that was filled and never saved. Offline that is the usual thing, and Home counts them. */
export function OtherDrafts({ place, onDate }: Props): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const names = useSiteNames();
  // A draft that was sent from its form has a notice of its own.
  const sent = useListedWrites().flatMap(({ subject, state, isKept }) => (state === 'saved' || isKept ? [] : subject));
  const other = useWaitingDays(place).find((day) => !sent.includes(crewDraftName(day)));
  if (!useOnline() || !other) return null;

  const message = t('writes.unsaved', { what: describePlace(locale, other, names) });
  function open({ date, site }: Place): void {
    chooseSite(site);
    onDate(date);
  }
  return (
    <Notice kind="warning" message={message}>
      <Row gap="none">
        <Button
          look="plain"
          tone="orange"
          label={t('timesheet.crew.dropDraft')}
          onPress={() => void discardAfterQuestion(locale, other, message)}
        />
        <Button look="plain" tone="orange" label={t('timesheet.crew.openDraft')} onPress={() => open(other)} />
      </Row>
    </Notice>
  );
}
