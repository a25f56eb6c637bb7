import type { Assignment } from '@timesheet/domain/given/contract';
import { coveredByOthers, overClientPrice } from '@timesheet/domain/given/rules';
import { signOf } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import { coveredFigure, writeFigure } from '@/utils/work-figures';
import { StatusBadge } from './StatusBadge';
import { wordDone, wordTerms } from './word-work';

interface Props {
  job: Assignment;
  /** Adds its project, its status and the client's price, and shows a long description in full. */
  whole?: boolean;
}

/** A job with its agreed amount, its progress, and what was paid for it by name and otherwise. */
export function JobFacts({ job, whole }: Props): ReactElement {
  const exact = useLocale();
  const locale = whole ? exact : exact.brief;
  const { t, money, day } = locale;
  const clientPrice = whole ? job.client_price : null;
  const excess = job.item_agreed && overClientPrice(job.item_agreed, clientPrice);
  const covered = coveredByOthers(job);
  const payments = joinFacts(
    signOf(job.paid) !== 0 && t('given.paidAmount', { amount: money(job.paid) }),
    signOf(covered) !== 0 && writeFigure(locale, coveredFigure(locale, covered)),
  );
  const left = signOf(job.left_to_pay) > 0 && wordBalance(locale, job.left_to_pay).text;
  return (
    <Column gap="xs">
      <Row style={styles.top}>
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={whole ? undefined : 2}>
            {job.description}
          </Text>
          <Text variant="caption" color="muted">
            {joinFacts(whole && (job.project_name ?? t('common.noProject')), day(job.date), wordTerms(locale, job))}
          </Text>
        </Column>
        <Column gap="none">
          <Text variant="strong" align="right" tabular>
            {money(job.agreed_amount)}
          </Text>
          {!!clientPrice && (
            <Text variant="caption" color="muted" align="right">
              {t('given.clientPriceShort', { amount: money(clientPrice) })}
            </Text>
          )}
        </Column>
      </Row>
      {signOf(job.progress) > 0 && (
        <Text variant="caption">
          {joinFacts(writeFigure(locale, { label: t('given.workDone'), value: job.done }), wordDone(locale, job))}
        </Text>
      )}
      {!!payments && <Text variant="caption">{joinFacts(payments, left)}</Text>}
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
      {whole && <StatusBadge status={job.status} />}
    </Column>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, warning: { flex: 1 } });
