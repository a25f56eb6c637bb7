import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

/** The platform's own, which turns without any script running. */
export function Spinner(props: ActivityIndicatorProps): ReactElement {
  return <ActivityIndicator aria-label={useLocale().t('common.loading')} color={useTheme().blue.text} {...props} />;
}
