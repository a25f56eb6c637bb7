import { signOf, zero } from '@timesheet/domain/money/decimal';
import type { Project } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import { BalanceCard } from '@/components/BalanceCard';
import { Button } from '@/components/Button';
import { Figures } from '@/components/Card';
import { useLocale } from '@/hooks/useLocale';
import { useCanPay } from '@/screens/cash';
import { joinFacts } from '@/utils/join-facts';

export function ProjectCard({ project, onCollect }: { project: Project; onCollect(): void }): ReactElement {
  const { t, money, day } = useLocale().brief;
  const { client_name, status, start_date } = project;
  const [total, collected, balance] = [project.total ?? zero, project.collected ?? zero, project.balance ?? zero];
  const card = {
    caption: joinFacts(client_name, t(`taken.statuses.${status}`), start_date && day(start_date)),
    action: useCanPay('collection') && <Button label={t('taken.collect')} onPress={onCollect} />,
  };

  // Nothing is owed on an offer, but "Settled" would misdescribe it.
  if (status === 'offer' && signOf(collected) === 0) {
    return <BalanceCard {...card} label={t('taken.offered')} balance={total} />;
  }
  return (
    <>
      <BalanceCard {...card} kind="collection" balance={balance} />
      <Figures
        figures={[
          { label: t('taken.contractTotal'), value: money(total) },
          { label: t('taken.collected'), value: money(collected) },
        ]}
      />
    </>
  );
}
