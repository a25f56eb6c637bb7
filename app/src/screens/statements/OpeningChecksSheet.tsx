import { absolute, signOf, subtract } from '@timesheet/domain/money/decimal';
import { adjustmentRoutes } from '@timesheet/domain/staff/contract';
import { openingCheckRoutes, type OpeningCheck } from '@timesheet/domain/staff/opening-checks';
import { useState, type ReactElement } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { NumberInput } from '@/components/form/NumberInput';
import { SaveBar } from '@/components/form/SaveBar';
import { Column } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { wordBalance } from '@/utils/balance';

type Answer = 'separate' | 'included';

function OpeningChecksForm({ checks, onClose }: { checks: OpeningCheck[]; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t, money, day } = locale;
  const saver = useSave();
  const canCorrect = useCan(adjustmentRoutes.update.access);
  const [answers, setAnswers] = useState<Partial<Record<string, Answer>>>({});
  const [typed, setTyped] = useState<Partial<Record<string, string>>>({});
  const ifDiscarded = useDiscardGuard(() => Object.keys(typed).length > 0, saver);
  const correctedOf = ({ id, amount, earlier }: OpeningCheck): string => typed[id] ?? subtract(amount, earlier);

  function submit(): void {
    const given = checks.map((check) => ({
      id: check.id,
      earlier: check.earlier,
      ...(answers[check.id] === 'included' && { amount: correctedOf(check), version: check.version }),
    }));
    void saver.save(call(openingCheckRoutes.answer, { body: { answers: given } }), {
      title: t('openingCheck.title'),
      onSaved: onClose,
      onRefused: (error) => error.code === 'question_moved' && showToast({ message: locale.problem(error) }),
    });
  }

  const choice = (label: string, about: OpeningCheck[]): ReactElement => (
    <Segmented<Answer>
      label={label}
      segments={(['separate', 'included'] as const).map((value) => ({ value, label: t(`openingCheck.${value}`) }))}
      value={(['separate', 'included'] as const).find((answer) => about.every(({ id }) => answers[id] === answer))}
      onChange={(answer) => setAnswers({ ...answers, ...Object.fromEntries(about.map(({ id }) => [id, answer])) })}
    />
  );

  return (
    <Sheet
      title={t('openingCheck.title')}
      onClose={() => ifDiscarded(onClose)}
      footer={
        <SaveBar
          form={{ saver, submit }}
          label={canCorrect ? undefined : t('common.done')}
          disabled={canCorrect && checks.some(({ id }) => !answers[id])}
        />
      }
    >
      <Text color="muted">{t('openingCheck.explanation')}</Text>
      {!canCorrect && <Notice message={t('openingCheck.askEditor')} />}
      {canCorrect && checks.length > 1 && (
        <FieldFrame label={t('timesheet.crew.everyone')}>{choice(t('timesheet.crew.everyone'), checks)}</FieldFrame>
      )}
      {checks.map((check) => (
        <Column key={check.id} gap="xs">
          <Text variant="strong">{check.name}</Text>
          <Text variant="caption" color="muted">
            {t('openingCheck.opening', { balance: wordBalance(locale, check.amount).text })}
            {'\n'}
            {t(signOf(check.earlier) > 0 ? 'openingCheck.earned' : 'openingCheck.paid', {
              date: day(check.given_for),
              amount: money(absolute(check.earlier)),
            })}
          </Text>
          {canCorrect && choice(t('openingCheck.question', { name: check.name }), [check])}
          {answers[check.id] === 'included' && (
            <NumberInput
              signed
              label={t('openingCheck.corrected', { name: check.name })}
              hint={t('openingCheck.correctedHint')}
              value={correctedOf(check)}
              onChange={(amount) => setTyped({ ...typed, [check.id]: amount })}
            />
          )}
        </Column>
      ))}
    </Sheet>
  );
}

export const OpeningChecksSheet = holdingFigures(OpeningChecksForm, 'checks');
