import { contractorRoutes, givenProjectRoutes } from '@timesheet/domain/given/contract';
import type { ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/Icon';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useProjectNamer } from '@/hooks/useProjects';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { wordBalance } from '@/utils/balance';
import { WorkAccount } from './WorkAccount';

export function GivenProjectScreen({ route }: ScreenProps<'GivenProject'>): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const named = useProjectNamer();
  const { open, back } = useNavigate();
  const { contractor_id, project_id } = route.params;
  const contractorQuery = useApi(call(contractorRoutes.get, { id: contractor_id }));
  const rows = useApi(call(givenProjectRoutes.list, { query: { contractor_id, taken_project_id: project_id } }));
  const contractor = contractorQuery.data;
  const project = rows.data?.items.map(named)[0];
  const loadState = <LoadState query={contractor ? rows : contractorQuery} />;

  if (!contractor || !project) {
    return (
      <Screen wide title={contractor?.name ?? t('more.GivenProjects')}>
        <ScreenScroll>
          {loadState}
          {contractor && rows.data && (
            <EmptyState
              icon="hammer-outline"
              tone="orange"
              message={t('given.nothingLeft')}
              action={{ label: t('crash.goBack'), onPress: back }}
            />
          )}
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <WorkAccount
      contractor={contractor}
      project={project}
      state={loadState}
      details={
        <RowsCard>
          <ListRow
            leading={<IconTile name="hammer" tone="orange" />}
            title={contractor.name}
            subtitle={t('given.wholeBalance', { balance: wordBalance(locale, contractor.balance).text })}
            onPress={() => open('Contractor', { id: contractor.id })}
          />
        </RowsCard>
      }
    />
  );
}
