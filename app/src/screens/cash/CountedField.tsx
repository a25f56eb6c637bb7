import type { ComponentProps, ReactElement } from 'react';
import { useField } from '@/components/form/useField';
import { useReveal } from '@/components/form/useReveal';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';
import { CountedChoice } from './CountedChoice';
import type { MovementValues } from './movement-values';

type Props = Pick<ComponentProps<typeof CountedChoice>, 'account' | 'alsoIn' | 'counting' | 'value'> & {
  form: SaveForm<MovementValues>;
};

export function CountedField({ form, ...choice }: Props): ReactElement {
  const { t } = useLocale();
  const { onChange, inputRef, frame } = useField<MovementValues, boolean>(
    { form, name: 'already_counted', label: t('cash.counted.label') },
    (isCounted) => t(isCounted ? 'common.yes' : 'common.no'),
  );
  function answer(isCounted: boolean): void {
    onChange(isCounted);
    form.clearErrors('already_counted');
  }
  return (
    <CountedChoice
      ref={useReveal(inputRef)}
      {...choice}
      onChange={answer}
      error={frame.error}
      warning={frame.warning}
    />
  );
}
