import { edit } from '@timesheet/domain/access/permissions';
import { addDays } from '@timesheet/domain/calendar/dates';
import { accountRoutes } from '@timesheet/domain/cash/contract';
import type { Home } from '@timesheet/domain/home/contract';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import { useState, type ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useMe, useToday } from '@/hooks/useMe';
import { AccountSheet } from '@/screens/cash/first-page';
import { AddPersonSheet } from '@/screens/staff/first-page';
import { ProjectSheet } from '@/screens/taken';

export function SetupPrompts({ home }: { home: Home }): ReactElement {
  const { t } = useLocale();
  const [adding, setAdding] = useState<'person' | 'account' | 'site'>();
  // Sites are optional, so a firm that works without them is not asked for ever.
  const isMovingIn = useMe().company.created_at >= addDays(useToday(), -30);
  const needsStaff = useCan(edit('staff')) && !home.has_staff;
  const needsAccount = useCan(accountRoutes.create.access) && !home.has_accounts;
  const needsSite = useCan(projectRoutes.create.access) && !home.has_projects && isMovingIn;
  const close = (): void => setAdding(undefined);
  return (
    <>
      {(needsStaff || needsAccount || needsSite) && (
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
          {needsSite && (
            <ListRow
              leading={<IconTile name="business" tone="indigo" />}
              title={t('home.addSite')}
              subtitle={t('home.addSiteHint')}
              onPress={() => setAdding('site')}
            />
          )}
        </RowsCard>
      )}
      {adding === 'person' && <AddPersonSheet onClose={close} />}
      {adding === 'account' && <AccountSheet onClose={close} />}
      {adding === 'site' && <ProjectSheet onClose={close} />}
    </>
  );
}
