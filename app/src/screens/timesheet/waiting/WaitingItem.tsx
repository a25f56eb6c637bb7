import type { ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Write } from '@/services/write';

interface Props {
  title: string;
  caption?: string;
  /** What the user should know before Save. */
  warnings?: (string | false | undefined)[];
  /** Why it cannot be sent. Else the last try tells. */
  obstacle?: string;
  lastTry?: Write;
  isLocked: boolean;
  onOpen?(): void;
  onDiscard(): void;
}

/** One row of the review. */
export function WaitingItem(props: Props): ReactElement {
  const { title, caption, warnings = [], lastTry, isLocked, onOpen, onDiscard } = props;
  const { t, problem } = useLocale();
  const refusal = lastTry?.problem && `${t('waiting.refused')} ${problem(lastTry.problem)}`;
  const obstacle = props.obstacle ?? refusal ?? (lastTry?.state === 'unanswered' && problem({ code: 'no_answer' }));
  return (
    <Column role="group" aria-label={title} gap="none">
      <Row gap="none">
        <Column grow gap="none">
          <Text variant="strong">{title}</Text>
          {!!caption && (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          )}
        </Column>
        {onOpen && (
          <IconButton
            look="plain"
            icon="create-outline"
            label={t('timesheet.crew.openDraft')}
            disabled={isLocked}
            onPress={onOpen}
          />
        )}
        <IconButton
          look="plain"
          tone="red"
          icon="trash-outline"
          label={t('writes.discard')}
          disabled={isLocked}
          onPress={onDiscard}
        />
      </Row>
      {warnings.map(
        (warning) =>
          !!warning && (
            <Text key={warning} variant="caption" color="orange">
              {warning}
            </Text>
          ),
      )}
      {!!obstacle && (
        <Text variant="caption" color="red" role="alert">
          {obstacle}
        </Text>
      )}
    </Column>
  );
}
