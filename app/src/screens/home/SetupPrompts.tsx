import { accountRoutes } from '@timesheet/domain/cash/contract';
import type { Home } from '@timesheet/domain/home/contract';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { AccountSheet } from '@/screens/cash';
import { AddPersonSheet } from '@/screens/staff';

export function SetupPrompts({ home }: { home: Home }): ReactElement {
  const { t } = useLocale();
  const [adding, setAdding] = useState<'person' | 'account'>();
  const needsStaff = useCan(staffRoutes.create.access) && !home.has_staff;
  const needsAccount = useCan(accountRoutes.create.access) && !home.has_accounts;
  const close = (): void => setAdding(undefined);
  return (
    <>
      {(needsStaff || needsAccount) && (
        <RowsCard>
          {needsStaff && (
            <ListRow
              leading={<IconTile name="person-add" />}
              title={t('home.addStaff')}
              subtitle={t('home.addStaffHint')}
              onPress={() => setAdding('person')}
            />
          )}
          {needsAccount && (
            <ListRow
              leading={<IconTile name="wallet" tone="green" />}
              title={t('home.addAccount')}
              subtitle={t('home.addAccountHint')}
              onPress={() => setAdding('account')}
            />
          )}
        </RowsCard>
      )}
      {adding === 'person' && <AddPersonSheet onClose={close} />}
      {adding === 'account' && <AccountSheet onClose={close} />}
    </>
  );
}
