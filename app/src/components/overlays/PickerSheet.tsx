import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { matchesSearch } from '@timesheet/domain/text/search';
import { View } from '@/components/elements';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { afterDismissal } from '@/services/overlays';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { hasMouse } from '../keyboard';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { Sheet } from './Sheet';

export interface Option<Value = string | null> {
  value: Value;
  label: string;
  /** Under the label. */
  detail?: string;
}

export interface PickerProps<Value> {
  title: string;
  /** In the order to show. */
  options: readonly Option<Value>[];
  value: Value | undefined;
  onPick(value: Value): void;
  onClose(): void;
  /** Makes a new one on the spot: `sheet` is the form for it, which calls `done` with the new value or with nothing. */
  add?: { label: string; sheet(done: (value?: Value) => void): ReactNode } | false;
}

const searchableFrom = 8;

export function PickerSheet<Value extends string | null>({
  title,
  options,
  value,
  onPick,
  onClose,
  add,
}: PickerProps<Value>): ReactElement {
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const found = options.filter((option) => matchesSearch(`${option.label} ${option.detail ?? ''}`, search));
  const onlyMatch = found.length === 1 && found[0];

  function pick(picked: Value): void {
    onPick(picked);
    onClose();
  }

  function finishAdding(added?: Value): void {
    setIsAdding(false);
    if (added !== undefined) afterDismissal(() => pick(added));
  }

  return (
    <Sheet
      list
      title={title}
      onClose={onClose}
      footer={add && <Button look="tinted" icon="add" label={add.label} onPress={() => setIsAdding(true)} />}
    >
      {options.length >= searchableFrom && (
        <View style={styles.search}>
          <SearchField
            autoFocus={hasMouse()}
            value={search}
            onChange={setSearch}
            onSubmit={() => onlyMatch && pick(onlyMatch.value)}
          />
        </View>
      )}
      <FlatList
        data={found}
        maxToRenderPerBatch={4}
        windowSize={4}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="search" message={t(search ? 'common.nothingFound' : 'common.nothingToChoose')} />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.detail}
            trailing={item.value === value && <Icon name="checkmark" color="blue" />}
            onPress={() => pick(item.value)}
          />
        )}
      />
      {add && isAdding && add.sheet(finishAdding)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.m, paddingVertical: space.s },
  list: { paddingBottom: space.s },
});
