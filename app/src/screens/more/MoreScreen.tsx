import type { ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { moduleGroups } from '@/navigation/modules';
import { useNavigate } from '@/navigation/useNavigate';

export function MoreScreen(): ReactElement {
  const { t } = useLocale();
  const { open, canOpen } = useNavigate();
  const shown = moduleGroups
    .map((group) => group.filter(({ name }) => canOpen(name)))
    .filter((group) => group.length > 0);
  return (
    <Screen title={t('tabs.more')}>
      <ScreenScroll>
        {shown.map((group) => (
          <RowsCard key={group[0]?.name}>
            {group.map(({ name, icon, tone }) => (
              <ListRow
                key={name}
                title={t(`more.${name}`)}
                leading={<IconTile name={icon} tone={tone} />}
                onPress={() => open(name)}
              />
            ))}
          </RowsCard>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
