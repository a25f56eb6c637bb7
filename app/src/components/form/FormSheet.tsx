import { useContext, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';
import { Button } from '../Button';
import { InSheetContext, Sheet, type SheetProps } from '../overlays/Sheet';
import { SaveBar } from './SaveBar';

interface Props<Values extends FieldValues> extends Omit<SheetProps, 'footer' | 'list'> {
  form: SaveForm<Values>;
  saveLabel?: string;
  /** Adds a Delete button under the fields. */
  onDelete?: (() => void) | false;
}

/** A short form over the screen that it changes. It asks before input is thrown away. */
export function FormSheet<Values extends FieldValues>({
  form,
  saveLabel,
  onDelete,
  actions,
  onClose,
  children,
  ...sheet
}: Props<Values>): ReactElement {
  const { t } = useLocale();
  const ifDiscarded = useDiscardGuard(form.hasUnsavedInput, form.saver);
  // The actions lead to History, and a form inside another sheet would not be there on the way back.
  const mustStay = useContext(InSheetContext) && form.hasUnsavedInput();
  return (
    <Sheet
      {...sheet}
      actions={!mustStay && actions}
      onClose={() => ifDiscarded(onClose)}
      footer={<SaveBar form={form} label={saveLabel} />}
    >
      {children}
      {onDelete && (
        <Button
          look="plain"
          tone="red"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={!form.saver.canSave}
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
