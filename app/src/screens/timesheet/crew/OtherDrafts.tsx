import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { standsAsTicked } from '@timesheet/domain/timesheet/crew-draft';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { drafted, useDrafts } from '@/services/drafts';
import { confirm, showToast } from '@/services/overlays';
import { discardDraft } from './drafts';

interface Props {
  date: Day;
  onDate(date: Day): void;
}

/** Offers the oldest form that was filled for another date and never saved. */
export function OtherDrafts({ date, onDate }: Props): ReactElement | null {
  const { t, day } = useLocale();
  const other = useDrafts(({ drafts }) => drafted(drafts, 'crew').find((one) => one !== date));
  const draft = useDrafts(({ drafts }) => drafts[`crew/${other}`]);
  const books = useApi(other && draft?.isInDoubt && call(timesheetRoutes.crew, { query: { date: other } }));
  const wasSaved = draft && books.data && standsAsTicked(draft.ticks, books.data.items, draft.projectId);
  useEffect(() => {
    if (!wasSaved || !other) return;
    discardDraft(other);
    showToast({ message: t('timesheet.crew.draftWasSaved', { date: day(other, 'withWeekday') }) });
  }, [wasSaved, other, t, day]);
  if (!other) return null;

  const message = t(draft?.isInDoubt ? 'timesheet.crew.draftInDoubt' : 'timesheet.crew.otherDraft', {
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
