import { edit } from '@timesheet/domain/access/permissions';
import type { Period } from '@timesheet/domain/calendar/dates';
import type { Person } from '@timesheet/domain/staff/contract';
import type { WageCheck } from '@timesheet/domain/staff/wage-checks';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useWageChecks } from '@/hooks/useWageChecks';
import { listSome } from '@/screens/timesheet/first-page';
import { RepriceSheet } from '../RepriceSheet';
import { ConfirmWageSheet } from './ConfirmWageSheet';
import { FirstWageSheet } from './FirstWageSheet';

/** Asks for the wage of those who were added by name or brought back on site, one person after another. */
export function WageChecks({ staffId }: { staffId?: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const canAnswer = useCan(edit('staff'));
  const checks = useWageChecks().data?.items.filter(({ id }) => id === (staffId ?? id)) ?? [];
  const [opened, setOpened] = useState<WageCheck>();
  const [reprice, setReprice] = useState<{ person: Person; period: Period }>();
  const close = (): void => setOpened(undefined);

  function noticeOf(kind: 'needed' | 'back', people: WageCheck[]): ReactElement | false {
    const names = listSome(
      locale,
      people.map(({ name }) => name),
    );
    return (
      people.length > 0 && (
        <Notice kind="warning" message={t(`wageCheck.${kind}`, { names, count: people.length })}>
          {canAnswer && (
            <Button
              look="plain"
              tone="orange"
              label={t(`wageCheck.${kind}Action`)}
              onPress={() => setOpened(people[0])}
            />
          )}
        </Notice>
      )
    );
  }

  return (
    <>
      {noticeOf(
        'needed',
        checks.filter(({ needs_wage }) => needs_wage),
      )}
      {noticeOf(
        'back',
        checks.filter(({ needs_wage }) => !needs_wage),
      )}
      {opened?.needs_wage && <FirstWageSheet check={opened} onClose={close} />}
      {opened?.needs_wage === false && (
        <ConfirmWageSheet
          check={opened}
          onSaved={(person, period) => {
            close();
            setReprice(period && { person, period });
          }}
          onClose={close}
        />
      )}
      {reprice && <RepriceSheet {...reprice} isOffer onClose={() => setReprice(undefined)} />}
    </>
  );
}
