import { edit, view } from '@timesheet/domain/access/permissions';
import type { Period } from '@timesheet/domain/calendar/dates';
import { staffRoutes, type Person } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import type { Head } from '@/components/Balance';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { LoadState } from '@/components/Loaded';
import { useApi } from '@/hooks/useApi';
import { useDetailTabs } from '@/hooks/useDetailTabs';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigate } from '@/navigation/useNavigate';
import { PaymentSheet, useCanPay } from '@/screens/cash';
import { LinkLoginSheet } from '@/screens/members';
import { OpeningChecks, SummaryExport, useSummary } from '@/screens/statements';
import { call } from '@/services/api';
import { EditPersonSheet } from './EditPersonSheet';
import { PersonBalance } from './PersonBalance';
import { PersonTab } from './PersonTab';
import { RepriceSheet } from './RepriceSheet';
import { PersonSlips } from './slips/PersonSlips';
import { WageChecks } from './wage-checks/WageChecks';
import { WagesSheet } from './WagesSheet';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { t } = useLocale();
  const query = useApi(call(staffRoutes.get, { id: route.params.id }));
  if (!query.data) return <PendingScreen title={t('tabs.staff')} query={query} />;
  return <PersonPage person={query.data} state={<LoadState query={query} />} />;
}

function PersonPage({ person, state }: { person: Person; state: ReactElement }): ReactElement {
  const { t } = useLocale();
  const { back } = useNavigate();
  const { id, name, balance } = person;
  const summary = useSummary({ type: 'staff', id, name });
  const canEdit = useCan(edit('staff'));
  const canPay = useCanPay('staff_payment');
  const isOwner = useCan('owner');
  const [sheet, setSheet] = useState<'edit' | 'pay' | 'wages' | 'login' | { reprice: Period }>();
  const close = (): void => setSheet(undefined);
  const seesDays = useCan(view('timesheet'));
  const [tab, tabs] = useDetailTabs([
    seesDays && { value: 'timesheet', label: t('tabs.timesheet') },
    { value: 'payments', label: t('common.payments') },
    { value: 'summary', label: t('common.summary') },
    useCan(view('notes')) && { value: 'notes', label: t('common.notes') },
  ]);

  // What is known about the person stands on the first tab, and leaves the others to their lines.
  const isFirstTab = tab === (seesDays ? 'timesheet' : 'payments');
  const head: Head = (tools) => (
    <>
      {state}
      <WageChecks staffId={id} />
      <OpeningChecks staffId={id} />
      <PersonBalance
        person={person}
        isBrief={!isFirstTab}
        action={canPay && <Button label={t('staff.pay')} onPress={() => setSheet('pay')} />}
        tools={
          isFirstTab ? (
            <Row wrap>
              {!person.needs_wage && (
                <Chip icon="pricetag-outline" label={t('wages.title')} onPress={() => setSheet('wages')} />
              )}
              <PersonSlips staffId={id} />
              {isOwner && <Chip icon="key-outline" label={t('members.linkLogin')} onPress={() => setSheet('login')} />}
              {tools}
            </Row>
          ) : (
            tools
          )
        }
      />
    </>
  );
  const actions = (
    <>
      {canEdit && <IconButton icon="create-outline" label={t('common.edit')} onPress={() => setSheet('edit')} />}
      <SummaryExport summary={summary} />
    </>
  );
  return (
    <Screen wide title={name} {...{ actions, tabs }}>
      <PersonTab {...{ tab, person, summary, head }} />
      {sheet === 'edit' && (
        <EditPersonSheet
          person={person}
          onSaved={(reprice) => setSheet(reprice && { reprice })}
          onDeleted={back}
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && <RepriceSheet person={person} period={sheet.reprice} isOffer onClose={close} />}
      {sheet === 'pay' && balance && (
        <PaymentSheet kind="staff_payment" party={{ id, name, balance, earned: person.earned }} onClose={close} />
      )}
      {sheet === 'wages' && <WagesSheet person={person} onClose={close} />}
      {sheet === 'login' && <LinkLoginSheet person={person} onClose={close} />}
    </Screen>
  );
}
