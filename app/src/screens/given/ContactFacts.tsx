import type { Contractor } from '@timesheet/domain/given/contract';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/services/overlays';

/** The first number in the text, which may also hold a name or a second number. */
const dialled = (phone: string): string => /\+?[\d(][\d\s().-]*/.exec(phone)?.[0].replace(/[^\d+]/g, '') ?? '';

/** A contractor's trade, and their phone number to copy or ring. */
export function ContactFacts({ contractor: { trade, phone } }: { contractor: Contractor }): ReactElement | null {
  const { t } = useLocale();
  const ring = (number: string): void =>
    void Linking.openURL(`tel:${dialled(number)}`).catch(() => showToast({ message: t('given.cannotCall') }));
  if (!trade && !phone) return null;
  return (
    <Card>
      <Row wrap style={styles.row}>
        {!!trade && (
          <Text variant="strong" style={styles.shrinks}>
            {trade}
          </Text>
        )}
        {!!phone && (
          <Row style={styles.shrinks}>
            <Text selectable style={styles.shrinks}>
              {phone}
            </Text>
            <IconButton icon="call" tone="green" label={t('given.call', { phone })} onPress={() => ring(phone)} />
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' }, shrinks: { flexShrink: 1 } });
