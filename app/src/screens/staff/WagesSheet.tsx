import type { Period } from '@timesheet/domain/calendar/dates';
import { wageRoutes, type Person, type Wage } from '@timesheet/domain/staff/contract';
import { wageOn } from '@timesheet/domain/staff/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Buttons } from '@/components/Button';
import { RowsCard } from '@/components/Card';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useToday } from '@/hooks/useMe';
import { joinFacts } from '@/utils/join-facts';
import { CorrectWageSheet } from './CorrectWageSheet';
import { NewWageSheet } from './NewWageSheet';
import { RepriceSheet } from './RepriceSheet';
import { describePeriod, periodToReprice, useWages } from './wages';

type Step =
  { to: 'list' | 'add' } | { to: 'correct'; wage: Wage } | { to: 'reprice'; period: Period; isOffer: boolean };

/** A person's wages, latest first. Each form takes the list's place, and returns to it. */
export function WagesSheet({ person, onClose }: { person: Person; onClose(): void }): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const today = useToday();
  const canEdit = useCan(wageRoutes.update.access);
  const query = useWages(person.id);
  const wages = query.data ?? [];
  const [step, setStep] = useState<Step>({ to: 'list' });
  const showList = (): void => setStep({ to: 'list' });

  async function offerReprice(changed: Period | undefined): Promise<void> {
    const period = await periodToReprice(person.id, changed);
    setStep(period ? { to: 'reprice', period, isOffer: true } : { to: 'list' });
  }

  if (step.to === 'add')
    return <NewWageSheet person={person} wages={wages} onSaved={offerReprice} onClose={showList} />;
  if (step.to === 'correct')
    return <CorrectWageSheet wage={step.wage} wages={wages} onSaved={offerReprice} onClose={showList} />;
  if (step.to === 'reprice')
    return <RepriceSheet person={person} period={step.period} isOffer={step.isOffer} onClose={showList} />;

  const current = wageOn(wages, today);
  const sinceStart = { from: person.start_date < today ? person.start_date : today, to: today };
  const footer = canEdit && query.data && (
    <Buttons>
      {wages.some((wage) => wage.has_entries) && (
        <Button
          look="tinted"
          label={t('reprice.title')}
          onPress={() => setStep({ to: 'reprice', period: sinceStart, isOffer: false })}
        />
      )}
      <Button label={t('wages.add')} onPress={() => setStep({ to: 'add' })} />
    </Buttons>
  );
  return (
    <Sheet title={t('wages.title')} footer={footer} onClose={onClose}>
      <Loaded query={query}>
        {() => (
          <Column style={styles.edgeToEdge}>
            <RowsCard>
              {[...wages].reverse().map((wage) => (
                <ListRow
                  key={wage.id}
                  title={t('staff.perDay', { wage: money(wage.amount) })}
                  subtitle={joinFacts(wage === current && t('wages.current'), describePeriod(locale, wage))}
                  onPress={canEdit ? () => setStep({ to: 'correct', wage }) : undefined}
                />
              ))}
            </RowsCard>
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.m } });
