import type { Contractor, GivenProject } from '@timesheet/domain/given/contract';
import { coveredByOthers, shareOfBalance } from '@timesheet/domain/given/rules';
import { signOf, zero } from '@timesheet/domain/money/decimal';
import type { ReactElement, ReactNode } from 'react';
import { BalanceCard } from '@/components/BalanceCard';
import { Column } from '@/components/layout/Stack';
import { MoneyLines } from '@/components/MoneyLines';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { coveredFigure, workFigures, writeFigure } from '@/utils/work-figures';

interface Props {
  work: Contractor | GivenProject;
  action: ReactNode;
  children: ReactNode;
}

/** What a contractor is owed, in all or on one project, and once there is progress, how much of it is due now. */
export function WorkBalance({ work, action, children }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const isProject = 'left_to_pay' in work;
  const balance = isProject ? shareOfBalance(work) : work.balance;
  const covered = isProject ? coveredByOthers(work) : zero;
  return (
    <BalanceCard
      kind="contractor_payment"
      balance={balance}
      caption={joinFacts(
        t('given.agreedAndPaid', { agreed: money(work.agreed), paid: money(work.paid) }),
        signOf(covered) !== 0 && writeFigure(locale, coveredFigure(locale, covered)),
      )}
      action={action}
    >
      {!!work.due && (
        <Column gap="xs" testID="work-done">
          <MoneyLines brief figures={workFigures(locale, work)} />
        </Column>
      )}
      {children}
    </BalanceCard>
  );
}
