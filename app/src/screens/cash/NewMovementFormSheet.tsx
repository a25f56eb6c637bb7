import type { ReactElement, ReactNode } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';
import type { MovementValues } from './movement-values';

interface Props {
  form: SaveForm<MovementValues>;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Once an earlier attempt turns out to be saved, the button says that pressing it moves money a second time. */
export function NewMovementFormSheet(props: Props): ReactElement {
  const { t } = useLocale();
  const isFirstSaved = props.form.saver.error?.code === 'key_reused';
  return <FormSheet {...props} saveLabel={isFirstSaved ? t('cash.saveAnother') : undefined} />;
}
