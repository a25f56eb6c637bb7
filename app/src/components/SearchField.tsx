import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { radius, size, space, typeScale } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './layout/Stack';

interface Props {
  value: string;
  onChange(value: string): void;
  onSubmit?(): void;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, onSubmit, autoFocus }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Row style={[styles.field, hasFocus && styles.focused]}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        placeholderTextColor={useTheme().muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          look="plain"
          tone="grey"
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  field: { backgroundColor: theme.track, borderRadius: radius.m, paddingLeft: space.m - space.xs },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, outlineColor: theme.blue.text },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
