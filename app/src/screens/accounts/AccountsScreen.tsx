import { view } from '@timesheet/domain/access/permissions';
import { accountRoutes, type CashAccount } from '@timesheet/domain/cash/contract';
import { signOf, sum } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { Balance } from '@/components/Balance';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/Icon';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useNavigate } from '@/navigation/useNavigate';
import { AccountSheet, describeDebt, useAccounts, useBox } from '@/screens/cash';
import { joinFacts } from '@/utils/join-facts';
import { CashBook } from './CashBook';
import { describeCare } from './describe-account';

const tiles = { cash: { name: 'wallet', tone: 'green' }, bank: { name: 'business', tone: 'indigo' } } as const;

/** For a holder who sees no other account, the tab is their one book. */
export function AccountsScreen(): ReactElement {
  const box = useBox();
  return useCan(view('cash')) || !box ? <AccountList /> : <CashBook id={box} />;
}

function AccountList(): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const { open, canOpen } = useNavigate();
  const { accounts, query } = useAccounts();
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(accountRoutes.create.access) && { label: t('cash.addAccount'), onPress: () => setIsAdding(true) };

  function renderRow(account: CashAccount): ReactElement {
    const { id, name, type, balance, active } = account;
    const debt = describeDebt(locale, account);
    const isBelowZero = signOf(balance) < 0;
    return (
      <ListRow
        leading={<IconTile {...tiles[type]} {...(!active && { tone: 'grey' })} />}
        title={name}
        subtitle={joinFacts(t(`cash.types.${type}`), !active && t('cash.active.false'), describeCare(locale, account))}
        remark={debt}
        value={money(balance)}
        valueColor={isBelowZero ? 'orange' : undefined}
        valueNote={isBelowZero && !debt ? t('cash.belowZero') : undefined}
        onPress={() => open('Account', { id })}
      />
    );
  }

  return (
    <Screen
      wide
      title={t('tabs.cash')}
      actions={add && <IconButton icon="add" {...add} />}
      buttons={
        accounts.length > 0 &&
        canOpen('PayDay') && <Button icon="cash-outline" label={t('payDay.title')} onPress={() => open('PayDay')} />
      }
    >
      <ScreenList
        query={query}
        rows={[...accounts].sort((a, b) => Number(b.active) - Number(a.active))}
        renderRow={renderRow}
        header={
          accounts.length > 0 && (
            <Balance label={t('cash.total')} balance={sum(accounts.map(({ balance }) => balance))} />
          )
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            tone="green"
            message={t(add ? 'cash.addFirst' : 'cash.none')}
            action={add}
          />
        }
      />
      {isAdding && <AccountSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
