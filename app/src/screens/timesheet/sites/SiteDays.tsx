import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { sitesOfCrew, withWaitingDays, type SiteDayHere } from '@timesheet/domain/timesheet/waiting-days';
import { useState, type ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { View } from '@/components/elements';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useClosedBooks } from '@/hooks/useClosedBooks';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useProjectOptions, useProjects } from '@/hooks/useProjects';
import { useNavigate } from '@/navigation/useNavigate';
import { afterDismissal } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';
import { DateBar } from '../crew/DateBar';
import { chooseSite, useWaitingDays } from '../crew/drafts';
import { RowAction } from '../crew/RowAction';
import { useKnownCrew } from '../crew/useKnownCrew';
import { useSiteNames } from '../crew/useSite';
import { useMoveDay } from './useMoveDay';

const tiles = {
  open: { name: 'business', tone: 'indigo' },
  waits: { name: 'time', tone: 'orange' },
  entered: { name: 'checkmark', tone: 'green' },
} as const;

interface Props {
  date: Day;
  onDate(date: Day): void;
}

/** Each site that is being worked on, with its count on a date. A firm without sites sees nothing. */
export function SiteDays({ date, onDate }: Props): ReactElement | null {
  const { t } = useLocale();
  const { open } = useNavigate();
  const { query } = useKnownCrew(date);
  const waitingDays = useWaitingDays();
  const names = useSiteNames();
  const isOnline = useOnline();
  const closedBooks = useClosedBooks(date);
  const canMove = useCan(timesheetRoutes.save.access) && !closedBooks && isOnline;
  const [moving, setMoving] = useState<SiteDayHere>();
  const move = useMoveDay(date);
  const projects = useProjectOptions();
  const order = [...names.keys(), null];
  const crew = withWaitingDays(query.data ?? [], date, waitingDays, names);
  const worked = sitesOfCrew(crew, date);
  // Nobody has a usual site before the crew's first day, which would else be saved with none.
  const isFirstDay = crew.length > 0 && crew.every(({ last_worked_on }) => last_worked_on === null);
  const offered = useProjects()
    .filter(
      ({ id, status }) => isFirstDay && status === 'active' && worked.every(({ project_id }) => project_id !== id),
    )
    .map(({ id }) => ({ project_id: id, entered: 0, waiting: 0, unsent: 0 }));
  const sites = [...worked, ...offered].sort(
    (one, other) => order.indexOf(one.project_id) - order.indexOf(other.project_id),
  );
  const hasSites = sites.some(({ project_id }) => project_id !== null);
  const [wasShown, setWasShown] = useState(false);
  if (hasSites && !wasShown) setWasShown(true);
  if (!wasShown) return null;

  const nameOf = ({ project_id }: SiteDayHere): string =>
    project_id ? (names.get(project_id) ?? '…') : t('common.noProject');
  const saved = ({ entered, unsent }: SiteDayHere): number => entered - unsent;
  return (
    <View role="group" aria-label={t('timesheet.sites.title')}>
      <RowsCard>
        <DateBar date={date} onDate={onDate} />
        {query.data === undefined && <LoadState query={query} />}
        {sites.map((site) => (
          <Row key={site.project_id ?? 'none'} gap="none">
            <Column grow>
              <ListRow
                leading={
                  <IconTile {...(site.unsent > 0 ? tiles.waits : site.entered > 0 ? tiles.entered : tiles.open)} />
                }
                title={nameOf(site)}
                subtitle={joinFacts(
                  saved(site) > 0 && t('timesheet.sites.entered', { count: saved(site) }),
                  site.unsent > 0 && t('waiting.people', { count: site.unsent }),
                  site.waiting > 0 && t('timesheet.crew.notEntered', { count: site.waiting }),
                )}
                onPress={() => {
                  chooseSite(site.project_id);
                  open('Crew', { date });
                }}
              />
            </Column>
            {canMove && saved(site) > 0 && projects.some(({ value }) => value !== site.project_id) && (
              <RowAction
                label={t('timesheet.move.action')}
                accessibleName={t('timesheet.move.name', { site: nameOf(site) })}
                onPress={() => setMoving(site)}
              />
            )}
          </Row>
        ))}
      </RowsCard>
      {moving && (
        <PickerSheet
          title={t('timesheet.move.title', { count: saved(moving) })}
          options={projects.filter(({ value }) => value !== moving.project_id)}
          value={undefined}
          onPick={(id) =>
            afterDismissal(
              () =>
                void move(
                  moving.project_id,
                  projects.find(({ value }) => value === id),
                ),
            )
          }
          onClose={() => setMoving(undefined)}
        />
      )}
    </View>
  );
}
