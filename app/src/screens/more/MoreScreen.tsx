import type { ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';

const groups = [
  [
    { name: 'GivenProjects', icon: 'hammer', tone: 'orange' },
    { name: 'Contractors', icon: 'construct', tone: 'orange' },
  ],
  [
    { name: 'Projects', icon: 'business', tone: 'indigo' },
    { name: 'Clients', icon: 'briefcase', tone: 'indigo' },
  ],
  [
    { name: 'Notes', icon: 'document-text', tone: 'green' },
    { name: 'Workbook', icon: 'grid', tone: 'green' },
    { name: 'History', icon: 'time', tone: 'blue' },
    { name: 'Members', icon: 'key', tone: 'blue' },
    { name: 'Settings', icon: 'settings', tone: 'grey' },
  ],
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useLocale();
  const { open, canOpen } = useNavigate();
  const shown = groups.map((group) => group.filter(({ name }) => canOpen(name))).filter((group) => group.length > 0);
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
