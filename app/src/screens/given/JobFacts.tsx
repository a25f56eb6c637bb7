import type { Assignment } from '@timesheet/domain/given/contract';
import { overClientPrice } from '@timesheet/domain/given/rules';
import { signOf } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { StatusBadge } from './StatusBadge';

interface Props {
  job: Assignment;
  /** Shows a long description in full. */
  whole?: boolean;
  withProject?: boolean;
  withStatus?: boolean;
}

/** A job with its agreed amount, what was paid against it and, for those who may see it, the client's price. */
export function JobFacts({ job, whole, withProject, withStatus }: Props): ReactElement {
  const { t, money, day } = useLocale();
  const excess = job.item_agreed && overClientPrice(job.item_agreed, job.client_price);
  const left = signOf(job.left_to_pay) > 0 && t('given.leftAmount', { amount: money(job.left_to_pay) });
  return (
    <Column gap="xs">
      <Row style={styles.top}>
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={whole ? undefined : 2}>
            {job.description}
          </Text>
          <Text variant="caption" color="muted">
            {joinFacts(withProject && (job.project_name ?? t('common.noProject')), day(job.date))}
          </Text>
        </Column>
        <Column gap="none">
          <Text variant="strong" align="right" tabular>
            {money(job.agreed_amount)}
          </Text>
          {!!job.client_price && (
            <Text variant="caption" color="muted" align="right">
              {t('given.clientPriceShort', { amount: money(job.client_price) })}
            </Text>
          )}
        </Column>
      </Row>
      {signOf(job.paid) !== 0 && (
        <Text variant="caption">{joinFacts(t('given.paidAmount', { amount: money(job.paid) }), left)}</Text>
      )}
      {!!excess && (
        <Row gap="xs">
          <Icon name="warning" size={14} color="orange" />
          <Text variant="caption" color="orange" style={styles.warning}>
            {t(job.item_agreed === job.agreed_amount ? 'given.overPrice' : 'given.overPriceTogether', {
              amount: money(excess),
            })}
          </Text>
        </Row>
      )}
      {withStatus && <StatusBadge status={job.status} />}
    </Column>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, warning: { flex: 1 } });
