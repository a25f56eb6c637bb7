import { slipRoutes, type Slip } from '@timesheet/domain/cash/slips';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Facts } from '@/components/Facts';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { describeLine, describePeriod, figuresOf, notesOf } from './slip-document';

function SlipLines({ slip }: { slip: Slip }): ReactElement {
  const locale = useLocale();
  const { day, money } = locale;
  return (
    <FlatList
      tabIndex={0}
      data={slip.lines}
      ListHeaderComponent={
        <Column style={styles.summary}>
          <Text color="muted">{describePeriod(locale, slip)}</Text>
          <Facts facts={figuresOf(locale, slip).map(({ label, value }) => ({ label, value: money(value) }))} />
          {notesOf(locale, slip).map((note) => (
            <Notice key={note} message={note} />
          ))}
        </Column>
      }
      renderItem={({ item: line }) => (
        <ListRow title={day(line.date)} subtitle={describeLine(locale, slip, line)} value={money(line.amount)} />
      )}
    />
  );
}

/** A chip that leads to a person's slips, once they have any. A slip takes the list's place, and returns to it. */
export function PersonSlips({ staffId }: { staffId: string }): ReactElement | null {
  const locale = useLocale().brief;
  const { t, day, money } = locale;
  const slips = usePages(call(slipRoutes.ofPerson, { id: staffId, query: { limit: 12 } }));
  const [isOpen, setIsOpen] = useState(false);
  const [slip, setSlip] = useState<Slip>();
  if (!slips.data?.length) return null;
  return (
    <>
      <Chip icon="receipt-outline" label={t('payDay.slips')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          list
          title={t(slip ? 'payDay.slip' : 'payDay.slips')}
          onClose={() => (slip ? setSlip(undefined) : setIsOpen(false))}
        >
          {slip ? (
            <SlipLines slip={slip} />
          ) : (
            <FlatList
              data={slips.data}
              keyExtractor={({ id }) => id}
              onEndReached={slips.loadMore}
              ListFooterComponent={<LoadState query={slips} />}
              renderItem={({ item }) => (
                <ListRow
                  title={day(item.date)}
                  subtitle={describePeriod(locale, item)}
                  value={money(item.amount)}
                  onPress={() => setSlip(item)}
                />
              )}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: space.m, paddingBottom: space.s } });
