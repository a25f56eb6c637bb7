import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useIsWide } from '@/hooks/useTheme';
import { joinFacts } from '@/utils/join-facts';
import { Button } from './Button';
import { Column, Row } from './layout/Stack';
import { SearchField } from './SearchField';

interface Props {
  /** The list's main figure: above the search on a phone, and beside it in a wide window. */
  lead?: ReactNode;
  search: string;
  onSearch(search: string): void;
  /** How many filters are set, which the button says while they are out of sight too. */
  count: number;
  isOpen: boolean;
  onToggle(isOpen: boolean): void;
  /** The filters. */
  children: ReactNode;
}

/** The top of a long list: its search in sight, and its filters behind one button. */
export function FilterBar({ lead, search, onSearch, count, isOpen, onToggle, children }: Props): ReactElement {
  const { t } = useLocale();
  const isWide = useIsWide();
  return (
    <>
      <Column gap={isWide ? 'l' : 's'} style={isWide && styles.beside}>
        {!!lead && <Column style={isWide && styles.lead}>{lead}</Column>}
        <Row grow={isWide}>
          <Column grow>
            <SearchField value={search} onChange={onSearch} />
          </Column>
          <Button
            look="tinted"
            tone={count > 0 ? 'orange' : 'blue'}
            icon={isOpen ? 'chevron-up' : 'options-outline'}
            label={joinFacts(t('common.filters'), count > 0 && String(count))}
            expanded={isOpen}
            onPress={() => onToggle(!isOpen)}
          />
        </Row>
      </Column>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  lead: { maxWidth: '60%' },
});
