import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes, type SiteDay } from '@timesheet/domain/timesheet/contract';
import { useState, type ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { View } from '@/components/elements';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useApi } from '@/hooks/useApi';
import { useClosedBooks } from '@/hooks/useClosedBooks';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useProjectOptions } from '@/hooks/useProjects';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { afterDismissal } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';
import { DateBar } from '../crew/DateBar';
import { RowAction } from '../crew/RowAction';
import { useMoveDay } from './useMoveDay';

interface Props {
  date: Day;
  onDate(date: Day): void;
}

/** Each site that is being worked on, with its count on a date. A firm without sites sees nothing. */
export function SiteDays({ date, onDate }: Props): ReactElement | null {
  const { t } = useLocale();
  const { open } = useNavigate();
  const query = useApi(call(timesheetRoutes.sites, { query: { date } }));
  const closedBooks = useClosedBooks(date);
  const canMove = useCan(timesheetRoutes.save.access) && !closedBooks;
  const [moving, setMoving] = useState<SiteDay>();
  const move = useMoveDay(date);
  const projects = useProjectOptions();
  const sites = query.data?.items ?? [];
  const hasSites = sites.some(({ project_id }) => project_id !== null);
  const [wasShown, setWasShown] = useState(false);
  if (hasSites && !wasShown) setWasShown(true);
  if (!wasShown) return null;

  const nameOf = (site: SiteDay): string =>
    projects.find(({ value }) => value === site.project_id)?.label ?? site.project_name ?? t('common.noProject');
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
                  <IconTile
                    name={site.entered > 0 ? 'checkmark' : 'business'}
                    tone={site.entered > 0 ? 'green' : 'indigo'}
                  />
                }
                title={nameOf(site)}
                subtitle={joinFacts(
                  site.entered > 0 && t('timesheet.sites.entered', { count: site.entered }),
                  site.waiting > 0 && t('timesheet.crew.notEntered', { count: site.waiting }),
                )}
                onPress={() => open('Crew', { date, project_id: site.project_id ?? 'none' })}
              />
            </Column>
            {canMove && site.entered > 0 && projects.some(({ value }) => value !== site.project_id) && (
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
          title={t('timesheet.move.title', { count: moving.entered })}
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
