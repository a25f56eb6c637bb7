import { companyRoutes } from '@timesheet/domain/members/contract';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card, RowsCard, SectionTitle } from '@/components/Card';
import { FieldFrame } from '@/components/form/FieldFrame';
import { IconTile } from '@/components/Icon';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { usePreferences } from '@/services/preferences';
import { BooksSheet } from './BooksSheet';
import { CompanySettings } from './CompanySettings';
import { CompanySheet } from './CompanySheet';
import { DeleteSheet } from './DeleteSheet';
import { PasswordSheet } from './PasswordSheet';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { WorkingDaysSheet } from './WorkingDaysSheet';

const themes = ['automatic', 'light', 'dark'] as const;
const sheets = {
  company: CompanySheet,
  workingDays: WorkingDaysSheet,
  books: BooksSheet,
  password: PasswordSheet,
  recovery: RecoveryCodeSheet,
  delete: DeleteSheet,
};

export function SettingsScreen(): ReactElement {
  const { t } = useLocale();
  const { email, recovery_code } = useMe();
  const isOwner = useCan(companyRoutes.update.access);
  const theme = usePreferences((preferences) => preferences.theme);
  const [opened, setOpened] = useState<keyof typeof sheets>();
  const OpenedSheet = opened && sheets[opened];

  const signOutAfter = useSignOut();

  return (
    <Screen title={t('more.Settings')}>
      <ScreenScroll>
        {isOwner && <CompanySettings onOpen={setOpened} />}
        <SectionTitle title={t('settings.device')} />
        <Card>
          <FieldFrame label={t('common.language')}>
            <LanguageSwitch />
          </FieldFrame>
          <FieldFrame label={t('settings.theme')}>
            <Segmented
              label={t('settings.theme')}
              segments={themes.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
              value={theme}
              onChange={(chosen) => usePreferences.setState({ theme: chosen })}
            />
          </FieldFrame>
        </Card>
        <SectionTitle title={t('settings.account')} />
        <RowsCard>
          <ListRow
            title={t('settings.changePassword')}
            leading={<IconTile name="key" />}
            onPress={() => setOpened('password')}
          />
          {isOwner && (
            <ListRow
              title={t('settings.recovery.title')}
              subtitle={t(`settings.recovery.${recovery_code === 'made' ? 'made' : 'none'}`)}
              leading={<IconTile name="shield-checkmark" tone={recovery_code === 'made' ? 'green' : 'grey'} />}
              onPress={() => setOpened('recovery')}
            />
          )}
          <ListRow
            title={t('settings.signOut')}
            subtitle={email}
            leading={<IconTile name="log-out" tone="red" />}
            onPress={() => signOutAfter({ title: t('settings.signOutTitle'), message: t('settings.signOutMessage') })}
          />
        </RowsCard>
        <Button
          look="plain"
          tone="red"
          label={t(`settings.delete.${isOwner ? 'company' : 'login'}.title`)}
          onPress={() => setOpened('delete')}
        />
        <Text variant="caption" color="muted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScroll>
      {OpenedSheet && <OpenedSheet onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
