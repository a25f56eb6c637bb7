import { costRoutes } from '@timesheet/domain/costs/contract';
import { zero } from '@timesheet/domain/money/decimal';
import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import { sortByStatus } from '@timesheet/domain/taken/rules';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { FilterBar } from '@/components/FilterBar';
import { ScreenList } from '@/components/layout/ScreenList';
import { ListRow } from '@/components/ListRow';
import { TableRow, type TableColumn } from '@/components/Table';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useSearch } from '@/hooks/useSearch';
import { useIsWide } from '@/hooks/useTheme';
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

  const unpricedOf = ({ id }: Project): string | undefined => describeUnpriced(locale, checks, { project_id: id });
  const factsOf = ({ status, client_name }: Project): string =>
    joinFacts((clientId || status !== 'active') && t(`taken.statuses.${status}`), !clientId && client_name);

  function spentOn({ id }: Project): string | undefined {
    const row = costs.get(id);
    const spent = row && totalCosts(row);
    return spent ? money(spent) : undefined;
  }

  const amounts: TableColumn<Project>[] = [
    { kind: 'money', title: t('costs.contract'), text: ({ total }) => money(total ?? zero) },
    ...(found.some(spentOn) ? [{ kind: 'money', title: t('costs.soFar'), text: spentOn } as const] : []),
    { kind: 'money', title: t('taken.collected'), text: ({ collected }) => money(collected ?? zero) },
  ];
  const columns: TableColumn<Project>[] | false = useIsWide() && [
    { kind: 'main', title: t('common.project'), text: ({ name }) => name },
    {
      kind: 'wordy',
      title: t(clientId ? 'common.status' : 'taken.client'),
      text: (project) => joinFacts(factsOf(project), unpricedOf(project)),
    },
    ...amounts,
  ];

  return (
    <ScreenList
      query={projects}
      rows={sortByStatus(found)}
      header={header ?? (!!projects.data?.length && <FilterBar search={search} onSearch={setSearch} />)}
      columns={columns}
      renderRow={(project) => {
        const onPress = (): void => open('Project', { id: project.id });
        if (columns) return <TableRow {...{ columns, onPress }} row={project} />;
        const figures = amounts.map(({ title, text }) => ({ label: title, value: text?.(project) || '–' }));
        return (
          <ListRow
            title={project.name}
            subtitle={factsOf(project)}
            remark={unpricedOf(project)}
            {...{ figures, onPress }}
          />
        );
      }}
      footer={unplaced && <UnplacedCosts costs={unplaced} />}
      search={search}
      empty={<EmptyState icon="business-outline" tone="indigo" message={t('taken.noProjects')} action={add} />}
    />
  );
}
