import {
  assignmentRoutes,
  givenProjectRoutes,
  noProject,
  type AssignmentStatus,
} from '@timesheet/domain/given/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { Balance } from '@/components/Balance';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FilterButton } from '@/components/FilterBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Row } from '@/components/layout/Stack';
import { PickerChip } from '@/components/PickerChip';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useProjectNamer, useProjectOptions } from '@/hooks/useProjects';
import { useIsDesktop, useIsWide } from '@/hooks/useTheme';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { givenColumns, GivenProjectRow } from './GivenProjectRow';
import { statusChoices } from './statuses';
import { useContractorOptions } from './useContractors';

interface Filters {
  taken_project_id?: string;
  contractor_id?: string;
  job_status?: AssignmentStatus;
  unpaid?: 'true';
}

export function GivenProjectsScreen(): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const [isWide, isDesktop] = [useIsWide(), useIsDesktop()];
  const { open } = useNavigate();
  const canAssign = useCan(assignmentRoutes.createMany.access);
  const [filters, setFilters] = useState<Filters>({});
  const [showsFilters, setShowsFilters] = useState(false);
  const named = useProjectNamer();
  const projects = usePages(call(givenProjectRoutes.list, { query: filters }));
  const projectOptions = useProjectOptions();
  const contractorOptions = useContractorOptions();

  const totals = projects.firstPage?.totals;
  const columns = isWide && givenColumns(locale, totals);
  const filterCount = Object.values(filters).filter(Boolean).length;
  const isFiltered = filterCount > 0;
  const hasRows = Boolean(projects.data?.length);
  const filterBy = (changes: Filters): void => setFilters({ ...filters, ...changes });
  const assign = (): void =>
    open('Assign', { contractor_id: filters.contractor_id, project_id: filters.taken_project_id });

  // Only all of a contractor's work can tell whether they are paid ahead. Advances stand apart, and hide nothing that is owed.
  const withAdvances = !filters.taken_project_id && !filters.job_status && !filters.unpaid;
  const caption =
    !!totals &&
    joinFacts(
      !isWide && t('given.agreedAndPaid', { agreed: money(totals.agreed), paid: money(totals.paid) }),
      withAdvances && signOf(totals.paid_ahead) > 0 && `${t('balance.payee.ahead')}\u00a0${money(totals.paid_ahead)}`,
    );
  const filterButton = <FilterButton count={filterCount} isOpen={showsFilters} onToggle={setShowsFilters} />;

  const header = (hasRows || isFiltered) && (
    <>
      <Balance
        label={t('given.owed')}
        balance={totals?.owed}
        caption={caption}
        action={!isDesktop && filterButton}
        tools={isDesktop && filterButton}
      />
      {showsFilters && (
        <Row wrap>
          <PickerChip
            title={t('common.project')}
            options={[
              { value: null, label: t('common.allProjects') },
              { value: noProject, label: t('common.noProject') },
              ...projectOptions,
            ]}
            value={filters.taken_project_id ?? null}
            onPick={(id) => filterBy({ taken_project_id: id ?? undefined })}
          />
          <PickerChip
            title={t('given.contractor')}
            options={[{ value: null, label: t('given.allContractors') }, ...contractorOptions]}
            value={filters.contractor_id ?? null}
            onPick={(id) => filterBy({ contractor_id: id ?? undefined })}
          />
          <PickerChip<AssignmentStatus | null>
            title={t('common.status')}
            options={[{ value: null, label: t('given.anyStatus') }, ...statusChoices(locale)]}
            value={filters.job_status ?? null}
            onPick={(status) => filterBy({ job_status: status ?? undefined })}
          />
          <Chip
            label={t('given.unpaid')}
            selected={Boolean(filters.unpaid)}
            onPress={() => filterBy({ unpaid: filters.unpaid ? undefined : 'true' })}
          />
        </Row>
      )}
    </>
  );

  return (
    <Screen
      wide
      title={t('more.GivenProjects')}
      actions={<IconButton icon="people-outline" label={t('more.Contractors')} onPress={() => open('Contractors')} />}
      buttons={canAssign && <Button icon="add" label={t('given.assign')} onPress={assign} />}
    >
      <ScreenList
        columns={columns}
        query={projects}
        rows={projects.data}
        header={header}
        renderRow={(project) => <GivenProjectRow project={named(project)} columns={columns} />}
        empty={
          <EmptyState
            icon="hammer-outline"
            tone="orange"
            message={t(isFiltered ? 'given.noneMatch' : 'given.noProjects')}
            action={isFiltered && { label: t('given.clearFilters'), onPress: () => setFilters({}) }}
          />
        }
      />
    </Screen>
  );
}
