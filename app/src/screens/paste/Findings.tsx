import type { PastedList } from '@timesheet/domain/paste/read-list';
import type { PastedRow } from '@timesheet/domain/paste/rows';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import type { Target } from './target';

interface Props<Field extends string, Row> {
  target: Target<Field, Row>;
  list: PastedList<Field, Row>;
  onLeaveOut(rows: PastedRow<Field, Row>[]): void;
}

/** What is wrong, unused or proven in the table as a whole. */
export function Findings<Field extends string, Row>({ target, list, onLeaveOut }: Props<Field, Row>): ReactElement {
  const { t, money, currency } = useLocale();
  const kept = list.rows.filter(({ isLeftOut }) => !isLeftOut);
  const bad = kept.filter(({ isBad }) => isBad);
  const known = kept.filter(({ marks }) => marks.includes('savedName'));
  const foreign = list.currencies.filter((code) => code !== currency).join(', ');
  const isWaiting = list.missing.length > 0 || list.questions.some(({ chosen }) => !chosen);
  const unused = list.unused.map((at) => list.samples[at]?.heading || t('paste.column', { number: at + 1 }));
  const warnings = [
    list.missing.length > 0 &&
      t('paste.missing', { fields: list.missing.map((field) => t(target.labels[field])).join(', ') }),
    !isWaiting && list.rows.length === 0 && t('paste.noRows'),
    foreign && t('paste.otherCurrency', { other: foreign, own: currency }),
    list.rows.length > 0 && unused.length > 0 && t('paste.unused', { columns: unused.join(', ') }),
  ];

  return (
    <>
      {bad.length > 0 && (
        <Notice kind="error" message={t('paste.bad', { count: bad.length })}>
          <Button look="plain" tone="red" label={t('paste.leaveOut')} onPress={() => onLeaveOut(bad)} />
        </Notice>
      )}
      {known.length > 0 && (
        <Notice kind="warning" message={t('paste.known', { count: known.length })}>
          <Button look="plain" tone="orange" label={t('paste.leaveOutKnown')} onPress={() => onLeaveOut(known)} />
        </Notice>
      )}
      {warnings.map((message) => !!message && <Notice key={message} kind="warning" message={message} />)}
      {list.totals.map(({ field, total, own, isBeforeTax }) => {
        if (!own || isWaiting || bad.length > 0) return null;
        const figures = { what: t(target.labels[field]), total: money(total), own: money(own) };
        return own === total ? (
          <Notice key={field} kind="success" message={t('paste.agrees', figures)} />
        ) : (
          <Notice key={field} kind="warning" message={t(isBeforeTax ? 'paste.beforeTax' : 'paste.differs', figures)} />
        );
      })}
    </>
  );
}
