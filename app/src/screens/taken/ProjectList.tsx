import { costRoutes } from '@timesheet/domain/costs/contract';
import { zero } from '@timesheet/domain/money/decimal';
import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import { sortByStatus } from '@timesheet/domain/taken/rules';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FilterBar } from '@/components/FilterBar';
import { ScreenList } from '@/components/layout/ScreenList';
import { ListRow } from '@/components/ListRow';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useSearch } from '@/hooks/useSearch';
import { describeUnpriced, useWageChecks } from '@/hooks/useWageChecks';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { totalCosts } from './costs/cost-rows';
import { UnplacedCosts } from './costs/UnplacedCosts';

interface Props {
  /** Lists only this client's. */
  clientId?: string;
  header?: ReactNode;
  /** The empty list's next step. */
  add?: { label: string; onPress(): void } | false;
}

const textOf = ({ name, client_name }: Project): string => `${name} ${client_name}`;

export function ProjectList({ clientId, header, add }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const { open } = useNavigate();
  const projects = useAll(call(projectRoutes.list, { query: { client_id: clientId } }));
  const { search, setSearch, found } = useSearch(projects.data, textOf);
  const costs = new Map(useAll(call(costRoutes.list)).data?.map((row) => [row.project_id, row]));
  const unplaced = !clientId && !search && costs.get(null);

  const checks = useWageChecks().data?.items ?? [];

  function figuresOf({ id, total, collected }: Project): { label: string; value: string }[] {
    const row = costs.get(id);
    const spent = row && totalCosts(row);
    return [
      { label: t('costs.contract'), value: money(total ?? zero) },
      ...(spent ? [{ label: t('costs.soFar'), value: money(spent) }] : []),
      { label: t('taken.collected'), value: money(collected ?? zero) },
    ];
  }

  return (
    <ScreenList
      query={projects}
      rows={sortByStatus(found)}
      header={header ?? (!!projects.data?.length && <FilterBar search={search} onSearch={setSearch} />)}
      renderRow={(project) => (
        <ListRow
          title={project.name}
          subtitle={joinFacts(
            project.status !== 'active' && t(`taken.statuses.${project.status}`),
            !clientId && project.client_name,
          )}
          remark={describeUnpriced(locale, checks, { project_id: project.id })}
          figures={figuresOf(project)}
          onPress={() => open('Project', { id: project.id })}
        />
      )}
      footer={unplaced && <UnplacedCosts costs={unplaced} />}
      search={search}
      empty={<EmptyState icon="business-outline" tone="indigo" message={t('taken.noProjects')} action={add} />}
    />
  );
}
