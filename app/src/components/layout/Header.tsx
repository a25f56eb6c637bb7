import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/Gradient';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useIsWide, useTheme } from '@/hooks/useTheme';
import { moduleOf } from '@/navigation/modules';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { Bar } from './Bar';
import { Column, Row } from './Stack';

interface Props {
  title: string;
  actions?: ReactNode;
  maxWidth?: number;
}

export function Header({ title, actions, maxWidth }: Props): ReactElement {
  const { t } = useLocale();
  const theme = useTheme();
  const navigation = useNavigation();
  const { key, name, params } = useRoute();
  // A module in the rail has nothing above it to go back to.
  const isInRail = useIsWide() && !params && moduleOf(name) === name;
  const hasBack = useNavigationState(
    ({ routes: [first] }) => first?.key !== key && !(isInRail && first?.name === 'More'),
  );
  return (
    <Bar style={{ paddingTop: useSafeAreaInsets().top }}>
      <Row style={[styles.row, { maxWidth }]}>
        {hasBack && (
          <IconButton look="square" icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <Column grow gap="xs" style={hasBack && styles.afterBack}>
          <Text variant="title" role="heading" aria-level={1} numberOfLines={1}>
            {title}
          </Text>
          <Gradient colors={[theme.blue.fill, theme.indigo.fill]} style={styles.line} />
        </Column>
        {actions}
      </Row>
    </Bar>
  );
}

const styles = StyleSheet.create({
  row: { height: size.header, paddingHorizontal: space.m, width: '100%', alignSelf: 'center' },
  afterBack: { marginLeft: space.xs },
  line: { width: 36, height: 3, borderRadius: radius.pill },
});
