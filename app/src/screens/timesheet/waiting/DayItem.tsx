import { isException } from '@timesheet/domain/timesheet/crew-draft';
import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import type { TextKey } from '@/locales';
import { useNavigate } from '@/navigation/useNavigate';
import type { Write } from '@/services/write';
import { describeMark } from '@/utils/describe-mark';
import { joinFacts } from '@/utils/join-facts';
import { discardAfterQuestion } from '../crew/drafts';
import { useSiteNames } from '../crew/useSite';
import { listSome } from '../wording';
import type { ReviewedDay } from './useReview';
import { WaitingItem } from './WaitingItem';

interface Props {
  day: ReviewedDay;
  lastTry: Write | undefined;
  isLocked: boolean;
  onLeave(): void;
}

export function DayItem({ day: { draft, plan, obstacle }, lastTry, isLocked, onLeave }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { open } = useNavigate();
  const siteNames = useSiteNames();
  const ticked = Object.entries(draft.ticks).flatMap(([id, tick]) =>
    tick ? { ...tick, name: draft.names[id] ?? '' } : [],
  );
  const sites = new Set(ticked.map(({ project_id = draft.site }) => siteNames.get(project_id)));
  const title = joinFacts(locale.day(draft.date, 'withWeekday'), ...sites);
  const naming = (key: TextKey, names: string[] = []): string | false =>
    names.length > 0 && t(key, { names: listSome(locale, names) });

  function openForm(): void {
    onLeave();
    open('Crew', { date: draft.date, project_id: draft.site ?? 'none' });
  }
  return (
    <WaitingItem
      {...{ title, obstacle, lastTry, isLocked }}
      // A day that cannot be opened is read from here.
      caption={
        obstacle
          ? ticked
              .map(({ name, ...mark }) => (isException(mark) ? `${name} (${describeMark(locale, mark)})` : name))
              .join(', ')
          : joinFacts(t('marks.people', { count: ticked.length }), plan && t('marks.days', { count: plan.days }))
      }
      warnings={[
        naming('waiting.visitors', plan?.visitors),
        naming(
          'waiting.notStarted',
          plan?.early.map(({ name }) => name),
        ),
        naming('waiting.willBeSkipped', plan?.skipped),
        naming('waiting.leftOut', plan?.leftOut),
      ]}
      onOpen={obstacle ? undefined : openForm}
      onDiscard={() => void discardAfterQuestion(locale, draft, title)}
    />
  );
}
