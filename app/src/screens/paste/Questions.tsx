import { zero } from '@timesheet/domain/money/decimal';
import { writeTypedNumber } from '@timesheet/domain/money/typed-number';
import type { Question } from '@timesheet/domain/paste/reading';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { TextKey } from '@/locales';

interface Props<Field extends string> {
  labels: Record<Field, TextKey>;
  questions: Question<Field>[];
  onAnswer(text: string, reading: string): void;
}

/** What the sheet could not settle by itself. An answered question stays, so that it can be answered otherwise. */
export function Questions<Field extends string>({ labels, questions, onAnswer }: Props<Field>): ReactElement[] {
  const { t, money, day, language } = useLocale();

  function wordingOf(question: Question<Field>): { message: string; answers: string[] } {
    const { text, readings } = question;
    switch (question.about) {
      case 'number':
        return {
          message: t('paste.questions.number', { text }),
          answers: readings.map((reading) => writeTypedNumber(reading, 'quantity', language)),
        };
      case 'day':
        return { message: t('paste.questions.day', { text }), answers: readings.map((reading) => day(reading)) };
      case 'column':
        return {
          message: t('paste.questions.column', { what: t(labels[question.field]) }),
          answers: question.labels.map((label) => label || t('paste.answers.none')),
        };
      case 'sums':
        return {
          message: t('paste.questions.sums', { text }),
          answers: [t('paste.answers.totals'), t('paste.answers.ownRows')],
        };
      case 'discount':
        return {
          message: t('paste.questions.discount', { what: question.headings }),
          answers: question.readings.map((reading, at) =>
            t(`paste.answers.discount.${reading}`, { total: money(question.totals[at] ?? zero) }),
          ),
        };
      case 'amounts': {
        const { total, own, repriced } = question;
        const figures = { what: t(labels[question.field]), total: money(total), own: money(own) };
        return {
          message: t('paste.questions.amounts', figures),
          answers: [t('paste.answers.rows'), t('paste.answers.sheet', { total: money(repriced ?? own) })],
        };
      }
    }
  }

  return questions.map((question) => {
    const { text, readings, chosen } = question;
    const { message, answers } = wordingOf(question);
    return (
      <Notice key={text} kind={chosen ? 'info' : 'warning'} message={message}>
        <Row wrap style={styles.answers}>
          {readings.map((reading, at) => (
            <Chip
              key={reading}
              label={answers[at] ?? reading}
              selected={reading === chosen}
              onPress={() => onAnswer(text, reading)}
            />
          ))}
        </Row>
      </Notice>
    );
  });
}

const styles = StyleSheet.create({ answers: { flexShrink: 1, justifyContent: 'flex-end', paddingVertical: space.xs } });
