import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Segmented, type Segment } from '@/components/Segmented';
import type { Navigation } from '@/navigation/routes';
import { useLocale } from './useLocale';

/** The tabs of a detail page, kept in its URL. Pass `false` for a tab that the member may not see. */
export function useDetailTabs<Tab extends string>(
  offered: readonly (Segment<Tab> | false)[],
): [Tab | undefined, ReactElement] {
  const { t } = useLocale();
  const navigation = useNavigation<Navigation>();
  const wanted = (useRoute().params as { tab?: string } | undefined)?.tab;
  const segments = offered.filter((segment) => segment !== false);
  const tab = (segments.find(({ value }) => value === wanted) ?? segments[0])?.value;
  return [
    tab,
    <Segmented
      key="tabs"
      tabs
      label={t('common.sections')}
      segments={segments}
      value={tab}
      onChange={(next) => navigation.setParams({ tab: next })}
    />,
  ];
}
