import { monthOf } from '@timesheet/domain/calendar/dates';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { SectionTitle } from '@/components/Card';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { LoadState } from '@/components/Loaded';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useMe, useToday } from '@/hooks/useMe';
import { useNavigate } from '@/navigation/useNavigate';
import { PartyPayments } from '@/screens/statements';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { PersonBalance } from './PersonBalance';
import { PersonMonth } from './PersonMonth';
import { PersonSlips } from './slips/PersonSlips';

/** A staff viewer's only page. */
export function MyAccountScreen(): ReactElement {
  const { t } = useLocale();
  const { open } = useNavigate();
  const { staff_id, company } = useMe();
  const query = useApi(staff_id && call(staffRoutes.get, { id: staff_id }));
  const person = query.data;
  const [month, setMonth] = useState(monthOf(useToday()));

  const header = (
    <>
      <LoadState query={query} />
      {person && (
        <>
          <SectionTitle title={joinFacts(person.name, company.name)} />
          <PersonBalance person={person} action={<PersonSlips staffId={person.id} />} />
          <PersonMonth staffId={person.id} month={month} onMonthChange={setMonth} />
          <SectionTitle title={t('common.payments')} />
        </>
      )}
    </>
  );
  return (
    <Screen
      title={t('staff.myAccount')}
      actions={<IconButton icon="settings-outline" label={t('more.Settings')} onPress={() => open('Settings')} />}
    >
      {person ? (
        <PartyPayments subject={{ type: 'staff', id: person.id, name: person.name }} header={header} />
      ) : (
        <ScreenScroll>{header}</ScreenScroll>
      )}
    </Screen>
  );
}
