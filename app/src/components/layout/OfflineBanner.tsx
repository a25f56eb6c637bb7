import type { ReactElement } from 'react';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Row } from './Stack';

export function OfflineBanner(): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="alert" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="onBright" />
      <Text variant="label" color="onBright" style={styles.text}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  banner: { zIndex: 2, justifyContent: 'center', padding: space.s, backgroundColor: theme.orange.solid },
  text: { flexShrink: 1 },
}));
