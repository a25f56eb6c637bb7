import type { Money } from '@timesheet/domain/money/decimal';
import type { Option } from '@/components/overlays/PickerSheet';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { dueFigure, writeFigure } from '@/utils/work-figures';
import { noParticularWork, workValue } from './movement-values';

/** Something that a contractor can be paid for: an assignment, or all their work on a project. */
export interface Work {
  label: string;
  balance: Money;
  /** For measured work: what its progress has earned and is not paid yet. */
  due?: Money;
  paid?: Money;
  project_id?: string | null;
  assignment_id?: string | null;
}

/** What money that goes one way can be for. */
export interface WorkChoices {
  works: readonly Work[];
  /** Chosen until the user chooses. */
  meant?: Work;
  /** What is due when no work is named. */
  dueOnAccount?: Money;
}

export const noChoices: WorkChoices = { works: [] };

export function workOptions(locale: Locale, works: readonly Work[]): Option[] {
  const options: Option[] = works.map((work) => ({
    value: workValue(work),
    label: work.label,
    detail: joinFacts(
      work.due && writeFigure(locale, dueFigure(locale, work.due)),
      wordBalance(locale, work.balance).text,
    ),
  }));
  const isComplete = options.length === 0 || options.some(({ value }) => value === noParticularWork);
  return isComplete ? options : [...options, { value: noParticularWork, label: locale.t('payment.noWork') }];
}
