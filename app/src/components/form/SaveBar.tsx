import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import type { Saver } from '@/hooks/useSave';
import { Button } from '../Button';
import { Column, Row } from '../layout/Stack';
import { Text } from '../Text';
import { SaveError } from './SaveError';

interface Props {
  /** A whole `SaveForm` fits here. */
  form: {
    saver: Saver;
    submit(): void;
    keep?(): void;
    shownFields?: ReadonlySet<string>;
    formState?: { errors: object };
  };
  label?: string;
  disabled?: boolean;
  /** Offers Keep although the app counts as online. */
  isLinkBad?: boolean;
  /** What will be saved, beside the button: a total with its count under it. */
  summary?: { title: string; caption?: string };
}

/** The footer of every form: the last failure, and Save, which is disabled offline. Some forms can be kept instead. */
export function SaveBar({
  form: { saver, submit, keep, shownFields, formState },
  label,
  disabled,
  isLinkBad,
  summary,
}: Props): ReactElement {
  const { t } = useLocale();
  const isOnline = useOnline();
  const offersKeep = keep && (!isOnline || isLinkBad || saver.error?.isIndefinite);
  return (
    <>
      <SaveError
        saver={saver}
        shownFields={shownFields}
        hasFieldError={Object.keys(formState?.errors ?? {}).length > 0}
        onRetry={submit}
      />
      <Row style={styles.row}>
        {summary && (
          <Column grow gap="none" aria-live="polite">
            <Text variant="heading">{summary.title}</Text>
            <Text variant="caption" color="muted">
              {summary.caption}
            </Text>
          </Column>
        )}
        <Button
          label={label ?? t('common.save')}
          onPress={submit}
          busy={saver.isSaving}
          disabled={disabled || !saver.canSave}
          style={!summary ? styles.alone : !offersKeep && styles.beside}
        />
        {offersKeep && (
          <Button
            label={t('waiting.keep')}
            tone="indigo"
            onPress={keep}
            disabled={saver.isSaving}
            style={!summary && styles.alone}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  alone: { flex: 1 },
  beside: { minWidth: 128 },
});
