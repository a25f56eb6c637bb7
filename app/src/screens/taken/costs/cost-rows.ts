import type { ExpenseCategory } from '@timesheet/domain/cash/rules';
import type { CostPart, ProjectCosts } from '@timesheet/domain/costs/contract';
import { signOf, sum, type Money } from '@timesheet/domain/money/decimal';
import type { Locale } from '@/utils/locale';

export interface CostRow {
  label: string;
  amount: Money;
  part: CostPart;
  /** For one category under Expenses. */
  category?: ExpenseCategory | 'none';
}

/** Nothing when a part is hidden from the member, since the rest would pass for the whole. */
export const totalCosts = ({ labour, contractors, expenses }: ProjectCosts): Money | undefined =>
  labour && contractors && expenses ? sum([labour, contractors, expenses]) : undefined;

/** The lines between contract and margin, on screen and on paper. What the member may not see is left out. */
export function costRows({ t }: Locale, costs: ProjectCosts): CostRow[] {
  const parts = (['other_income', 'labour', 'contractors', 'expenses'] as const).flatMap((part) => {
    const amount = costs[part];
    const isShown = amount !== null && (part !== 'other_income' || signOf(amount) !== 0);
    return isShown ? [{ label: t(`costs.parts.${part}`), amount, part }] : [];
  });
  const categories = costs.categories?.some(({ category }) => category) ? costs.categories : [];
  return [
    ...parts,
    ...categories.map(({ category, amount }) => ({
      label: t(category ? `cash.categories.${category}` : 'costs.noCategory'),
      amount,
      part: 'expenses' as const,
      category: category ?? ('none' as const),
    })),
  ];
}
