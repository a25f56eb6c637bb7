import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useIsDesktop } from '@/hooks/useTheme';
import { joinFacts } from '@/utils/join-facts';
import { Button } from './Button';
import { Column, Row } from './layout/Stack';
import { SearchField } from './SearchField';

interface ButtonProps {
  /** How many filters are set, which the button says while they are out of sight too. */
  count: number;
  isOpen: boolean;
  onToggle(isOpen: boolean): void;
}

/** Shows and hides a list's filters. */
export function FilterButton({ count, isOpen, onToggle }: ButtonProps): ReactElement {
  return (
    <Button
      look="tinted"
      tone={count > 0 ? 'orange' : 'blue'}
      icon={isOpen ? 'chevron-up' : 'options-outline'}
      label={joinFacts(useLocale().t('common.filters'), count > 0 && String(count))}
      expanded={isOpen}
      onPress={() => onToggle(!isOpen)}
    />
  );
}

interface Props {
  search: string;
  onSearch(search: string): void;
  /** A `FilterButton`. */
  children?: ReactNode;
}

/** The top of a long list: its search in sight, and its filters behind one button. */
export function FilterBar({ search, onSearch, children }: Props): ReactElement {
  return (
    <Row style={useIsDesktop() ? styles.short : styles.whole}>
      <Column grow>
        <SearchField value={search} onChange={onSearch} />
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ whole: { minWidth: 280 }, short: { width: 440 } });
