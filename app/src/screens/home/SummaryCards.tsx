import type { Home } from '@timesheet/domain/home/contract';
import { signOf, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { mostFontScale, space, typeScale } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useIsWide } from '@/hooks/useTheme';
import { useUnpriced } from '@/hooks/useWageChecks';
import type { TextKey } from '@/locales';
import { useNavigate } from '@/navigation/useNavigate';

export function SummaryCards({ home }: { home: Home }): ReactElement {
  const { t, money } = useLocale().brief;
  const { open } = useNavigate();
  const hasUnpriced = useUnpriced({}) !== undefined;
  const note = (key: TextKey, amount: Money | null): string[] =>
    amount && signOf(amount) > 0 ? [t(key, { amount: money(amount) })] : [];

  const cards = [
    {
      screen: 'StaffList',
      title: 'staffOwed',
      icon: 'people',
      tone: 'blue',
      amount: home.staff_owed,
      notes: [...note('home.paidAhead', home.staff_paid_ahead), ...(hasUnpriced ? [t('wageCheck.without')] : [])],
    },
    {
      screen: 'Accounts',
      title: 'totalCash',
      icon: 'wallet',
      tone: 'green',
      amount: home.total_cash,
      notes: home.total_cash && signOf(home.total_cash) < 0 ? [t('home.belowZero')] : [],
    },
    {
      screen: 'Projects',
      title: 'receivables',
      icon: 'arrow-down',
      tone: 'indigo',
      amount: home.receivables,
      notes: [...note('home.receivedAhead', home.received_ahead), ...note('home.openOffers', home.open_offers)],
    },
    {
      screen: 'Contractors',
      title: 'payables',
      icon: 'hammer',
      tone: 'orange',
      amount: home.payables,
      notes: [...note('home.dueNow', home.contractors_due), ...note('home.paidAhead', home.contractors_paid_ahead)],
    },
  ] as const;
  const longest = Math.max(...cards.map(({ amount }) => (amount ? money(amount).length : 0)));
  const variant = longest > 11 ? 'heading' : 'title';
  // A card takes a whole line rather than break its amount. A digit is about three fifths as wide as the type is tall.
  const minWidth =
    longest * typeScale[variant].fontSize * 0.6 * Math.min(useWindowDimensions().fontScale, mostFontScale) + space.l;
  const flexBasis = useIsWide() ? '22%' : '45%';

  return (
    <Row wrap style={styles.cards}>
      {cards.map(
        ({ screen, title, icon, tone, amount, notes }) =>
          amount !== null && (
            <Touchable key={screen} onPress={() => open(screen)} style={[styles.place, { minWidth, flexBasis }]}>
              <Card style={styles.card}>
                <Row>
                  <IconTile name={icon} tone={tone} size={28} />
                  <Text variant="caption" color="muted" style={styles.title}>
                    {t(`home.${title}`)}
                  </Text>
                </Row>
                <Text variant={variant} color={signOf(amount) < 0 ? 'orange' : 'text'} style={styles.amount}>
                  {money(amount)}
                </Text>
                {notes.map((text) => (
                  <Text key={text} variant="small" color="muted">
                    {text}
                  </Text>
                ))}
              </Card>
            </Touchable>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  place: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 2, padding: space.m - space.xs },
  title: { flex: 1 },
  amount: { marginTop: space.xs + 2, lineHeight: 25 },
});
