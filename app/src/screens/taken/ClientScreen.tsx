import { clientRoutes } from '@timesheet/domain/taken/contract';
import { useState, type ReactElement } from 'react';
import { Balance, type Head } from '@/components/Balance';
import { Button, IconButton } from '@/components/Button';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { Screen } from '@/components/layout/Screen';
import { useApi } from '@/hooks/useApi';
import { useDetailTabs } from '@/hooks/useDetailTabs';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';
import { SummaryExport, useSummary } from '@/screens/statements';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { clientBalances } from './client-balances';
import { ClientSheet } from './ClientSheet';
import { ProjectList } from './ProjectList';
import { TakenSummary } from './TakenSummary';
import { useAddProject } from './useAddProject';

export function ClientScreen({ route, navigation }: ScreenProps<'Client'>): ReactElement {
  const { id } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const query = useApi(call(clientRoutes.get, { id }));
  const client = query.data;
  const canEdit = useCan(clientRoutes.update.access);
  const summary = useSummary({ type: 'client', id, name: client?.name ?? '' });
  const [add, addSheet] = useAddProject(id);
  const [isEditing, setIsEditing] = useState(false);
  const [tab, tabs] = useDetailTabs([
    { value: 'projects', label: t('taken.projects') },
    { value: 'summary', label: t('common.summary') },
  ]);

  if (!client) return <PendingScreen title={t('taken.client')} query={query} />;

  const { balance, remark } = clientBalances(locale, client);
  const head: Head = (tools) => (
    <Balance
      tools={tools}
      kind="collection"
      balance={balance}
      caption={joinFacts(remark, client.phone, client.tax_no && `${t('taken.taxNumber')} ${client.tax_no}`)}
      action={add && <Button look="tinted" icon="add" {...add} />}
    />
  );

  return (
    <Screen
      wide
      title={client.name}
      tabs={tabs}
      actions={
        <>
          {canEdit && (
            <IconButton icon="create-outline" label={t('taken.editClient')} onPress={() => setIsEditing(true)} />
          )}
          <SummaryExport summary={summary} />
        </>
      }
    >
      {tab === 'projects' && <ProjectList clientId={id} header={head()} />}
      {tab === 'summary' && <TakenSummary summary={summary} head={head} />}
      {addSheet}
      {isEditing && <ClientSheet client={client} onClose={() => setIsEditing(false)} onDeleted={navigation.goBack} />}
    </Screen>
  );
}
