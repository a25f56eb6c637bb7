import { addDays, type Period } from '@timesheet/domain/calendar/dates';
import { add, subtract, zero } from '@timesheet/domain/money/decimal';
import { wageRoutes, type Person, type Repricing } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Facts } from '@/components/Facts';
import { DateInput } from '@/components/form/DateField';
import { SaveBar } from '@/components/form/SaveBar';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { PaidNotice } from '@/screens/timesheet/first-page';
import { call } from '@/services/api';
import { wordBalance } from '@/utils/balance';
import { previewReprice, repricingFacts } from './wages';

interface Props {
  person: Person;
  period: Period;
  /** It follows a wage change, which stays saved whatever is chosen here. */
  isOffer: boolean;
  onClose(): void;
}

function RepriceForm({ person, isOffer, onClose, ...props }: Props): ReactElement {
  const { t, day, money, problem } = useLocale();
  const { announce } = useAction();
  const saver = useSave();
  const closedThrough = useMe().company.closed_through;
  const [period, setChosenPeriod] = useState(props.period);

  const reachesClosedBooks = closedThrough !== null && period.from <= closedThrough;
  const open = { from: reachesClosedBooks ? addDays(closedThrough, 1) : period.from, to: period.to };
  const hasOpenDays = open.from <= open.to;
  const preview = useApi(hasOpenDays && previewReprice(person.id, open));
  // What is saved is checked against the totals that the user saw, which no refresh replaces.
  const [totals, retake] = useFirstFresh(preview);
  function setPeriod(next: Period): void {
    setChosenPeriod(next);
    retake();
  }

  const submit = (): void =>
    void saver.save(call(wageRoutes.reprice, { id: person.id, body: { ...open, expected_total: totals?.new_total } }), {
      title: `${t('reprice.title')}: ${person.name}`,
      onRefused: retake,
      onSaved({ changed, old_total, new_total, change_id }) {
        announce(t('reprice.done', { count: changed, before: money(old_total), after: money(new_total) }), {
          change_id,
        });
        onClose();
      },
    });

  const canReprice = hasOpenDays && Boolean(totals?.changed);
  const footer = (
    <>
      {isOffer && <Button look="tinted" label={t('reprice.keep')} onPress={onClose} />}
      <SaveBar form={{ saver, submit }} label={t('reprice.confirm')} disabled={!canReprice} />
    </>
  );
  return (
    <Sheet title={t('reprice.title')} footer={footer} onClose={onClose}>
      <Text color="muted">{t(isOffer ? 'reprice.wageSaved' : 'reprice.explanation')}</Text>
      <DateInput label={t('common.from')} value={period.from} onChange={(from) => setPeriod({ ...period, from })} />
      <DateInput
        label={t('common.to')}
        value={period.to}
        onChange={(to) => setPeriod({ ...period, to })}
        error={period.to < period.from ? problem({ code: 'ends_before_start' }) : undefined}
      />
      {reachesClosedBooks && <Notice kind="warning" message={t('reprice.closed', { date: day(closedThrough) })} />}
      {canReprice && <PaidNotice days={[{ staff_id: person.id, date: open.from }]} from={open.from} />}
      {hasOpenDays && (
        <Loaded query={{ ...preview, data: totals }}>{(shown) => <Preview person={person} totals={shown} />}</Loaded>
      )}
    </Sheet>
  );
}

/** Shows what the present wages would make of a period's saved days, and applies them. */
export const RepriceSheet = holdingFigures(RepriceForm, 'person');

function Preview({ person, totals }: { person: Person; totals: Repricing }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  if (totals.changed === 0) return <Notice kind="success" message={t('reprice.nothing')} />;

  const balance = add(person.balance ?? zero, subtract(totals.new_total, totals.old_total));
  return (
    <Facts
      facts={[
        ...repricingFacts(locale, totals),
        { label: t('reprice.balanceAfter'), value: wordBalance(locale, balance).text },
      ]}
    />
  );
}
