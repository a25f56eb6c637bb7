import { signOf, zero } from '@timesheet/domain/money/decimal';
import type { Project } from '@timesheet/domain/taken/contract';
import type { ReactElement, ReactNode } from 'react';
import { Balance } from '@/components/Balance';
import { Button } from '@/components/Button';
import { useLocale } from '@/hooks/useLocale';
import { useCanPay } from '@/screens/cash';
import { joinFacts } from '@/utils/join-facts';
import { writeFigure } from '@/utils/work-figures';

interface Props {
  project: Project;
  /** Adds the contract and what was collected of it. */
  withSums: boolean;
  tools?: ReactNode;
  onCollect(): void;
}

export function ProjectBalance({ project, withSums, tools, onCollect }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t, day } = locale;
  const { client_name, status, start_date } = project;
  const [total, collected, balance] = [project.total ?? zero, project.collected ?? zero, project.balance ?? zero];
  const facts = joinFacts(client_name, t(`taken.statuses.${status}`), start_date && day(start_date));
  const action = useCanPay('collection') && <Button label={t('taken.collect')} onPress={onCollect} />;

  // Nothing is owed on an offer, but "Settled" would misdescribe it.
  if (status === 'offer' && signOf(collected) === 0) {
    return <Balance {...{ action, tools }} caption={facts} label={t('taken.offered')} balance={total} />;
  }
  const sums = joinFacts(
    writeFigure(locale, { label: t('taken.contractTotal'), value: total }),
    writeFigure(locale, { label: t('taken.collected'), value: collected }),
  );
  return <Balance {...{ action, tools, balance }} kind="collection" caption={withSums ? `${facts}\n${sums}` : facts} />;
}
