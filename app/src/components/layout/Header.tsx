import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/Gradient';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useIsDesktop, useIsTight, useIsWide, useTheme } from '@/hooks/useTheme';
import { moduleOf } from '@/navigation/modules';
import { IconButton } from '../Button';
import { View } from '../elements';
import { Text } from '../Text';
import { Bar } from './Bar';
import { Column, Row } from './Stack';

interface Props {
  title: string;
  actions?: ReactNode;
  buttons?: ReactNode;
  tabs?: ReactNode;
  maxWidth?: number;
}

/** As in the platforms' own bars, the title hardly follows the device's text size. */
const mostTitleScale = 1.2;

export function Header({ title, actions, buttons, tabs, maxWidth }: Props): ReactElement {
  const { t } = useLocale();
  const theme = useTheme();
  const isTight = useIsTight();
  const isDesktop = useIsDesktop();
  const navigation = useNavigation();
  const { key, name, params } = useRoute();
  // A module in the rail has nothing above it to go back to.
  const isInRail = useIsWide() && !params && moduleOf(name) === name;
  const hasBack = useNavigationState(
    ({ routes: [first] }) => first?.key !== key && !(isInRail && first?.name === 'More'),
  );
  return (
    <Bar style={{ paddingTop: useSafeAreaInsets().top }}>
      <Row gap={isTight ? 'xs' : 's'} style={[styles.row, { maxWidth }]}>
        {hasBack && (
          <IconButton look="square" icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <Column grow gap="xs" style={hasBack && styles.afterBack}>
          <Text
            variant={isTight ? 'heading' : 'title'}
            role="heading"
            aria-level={1}
            numberOfLines={3}
            maxFontSizeMultiplier={mostTitleScale}
          >
            {title}
          </Text>
          <Gradient colors={[theme.blue.fill, theme.indigo.fill]} style={styles.line} />
        </Column>
        {buttons}
        {isDesktop && !!tabs && <View style={styles.besideTitle}>{tabs}</View>}
        {actions}
      </Row>
      {!isDesktop && !!tabs && <View style={[styles.underTitle, { maxWidth }]}>{tabs}</View>}
    </Bar>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.header, paddingVertical: 2, paddingHorizontal: space.m, width: '100%', alignSelf: 'center' },
  besideTitle: { minWidth: 420, marginHorizontal: space.s },
  underTitle: { width: '100%', alignSelf: 'center', paddingHorizontal: space.m, paddingBottom: space.xs },
  afterBack: { marginLeft: space.xs },
  line: { width: 36, height: 3, borderRadius: radius.pill },
});
