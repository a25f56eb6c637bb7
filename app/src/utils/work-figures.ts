import { absolute, signOf, subtract, type Money } from '@timesheet/domain/money/decimal';
import type { Locale } from './locale';

export interface MoneyFigure {
  label: string;
  value: Money;
}

export const dueFigure = ({ t }: Locale, due: Money): MoneyFigure => ({
  label: t(signOf(due) < 0 ? 'given.aheadOfWork' : 'given.due'),
  value: absolute(due),
});

export const coveredFigure = ({ t }: Locale, covered: Money): MoneyFigure => ({
  label: t(signOf(covered) < 0 ? 'given.toAccount' : 'given.covered'),
  value: absolute(covered),
});

/** From the work done to what is due now. Nothing for a contractor who has no progress. */
export function workFigures(locale: Locale, work: { done: Money; retention: Money; due: Money | null }): MoneyFigure[] {
  const { t } = locale;
  const { done, retention, due } = work;
  if (due === null) return [];
  return [
    { label: t('given.doneInAll'), value: done },
    ...(signOf(retention) > 0 ? [{ label: t('given.retention'), value: retention }] : []),
    { label: t('given.paidInAll'), value: subtract(subtract(done, retention), due) },
    dueFigure(locale, due),
  ];
}

export const writeFigure = ({ money }: Locale, { label, value }: MoneyFigure): string =>
  `${label}\u00a0${money(value)}`;
