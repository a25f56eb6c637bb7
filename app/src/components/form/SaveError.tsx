import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import type { Saver } from '@/hooks/useSave';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  saver: Saver;
  /** Errors at these paths stand beside their fields, and are not repeated here. */
  shownFields?: ReadonlySet<string>;
  /** Whether a field still shows an error, which may be out of view. */
  hasFieldError?: boolean;
  onRetry(): void;
}

/** Why the last save failed, with Retry when its outcome is unknown. */
export function SaveError({ saver, shownFields, hasFieldError, onRetry }: Props): ReactElement | null {
  const { t, problem } = useLocale();
  const { error } = saver;
  if (!error) return null;

  const fields = Object.entries(error.fields);
  const unshown = fields.find(([path]) => !shownFields?.has(path));
  if (fields.length > 0 && !unshown) {
    return hasFieldError ? <Notice kind="warning" message={t('errors.invalid_input')} /> : null;
  }
  const message = problem({
    code: error.code === 'invalid_input' && unshown ? unshown[1] : error.code,
    params: error.params,
  });
  return (
    <Notice
      kind="error"
      message={
        error.code === 'stale_version'
          ? `${message} ${t(saver.retryDelete ? 'common.notDeleted' : 'common.saveAgain')}`
          : error.code === 'not_permitted'
            ? `${t('waiting.refused')} ${message}`
            : message
      }
    >
      {error.isIndefinite && (
        <Button
          look="plain"
          tone="red"
          label={t('common.retry')}
          disabled={!saver.canSave}
          onPress={saver.retryDelete ?? onRetry}
        />
      )}
    </Notice>
  );
}
