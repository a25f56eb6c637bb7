import { contractorRoutes } from '@timesheet/domain/given/contract';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { LoadState } from '@/components/Loaded';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { ContactFacts } from './ContactFacts';
import { ContractorSheet } from './ContractorSheet';
import { WorkAccount } from './WorkAccount';

export function ContractorScreen({ route, navigation }: ScreenProps<'Contractor'>): ReactElement {
  const { t } = useLocale();
  const query = useApi(call(contractorRoutes.get, { id: route.params.id }));
  const canEdit = useCan(contractorRoutes.update.access);
  const [isEditing, setIsEditing] = useState(false);
  const contractor = query.data;

  if (!contractor) return <PendingScreen title={t('given.contractor')} query={query} />;
  return (
    <>
      <WorkAccount
        contractor={contractor}
        actions={
          canEdit && (
            <IconButton icon="create-outline" label={t('given.editContractor')} onPress={() => setIsEditing(true)} />
          )
        }
        details={<ContactFacts contractor={contractor} />}
        state={<LoadState query={query} />}
      />
      {isEditing && (
        <ContractorSheet contractor={contractor} onClose={() => setIsEditing(false)} onDeleted={navigation.goBack} />
      )}
    </>
  );
}
