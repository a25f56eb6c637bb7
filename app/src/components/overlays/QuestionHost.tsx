import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { useOverlays } from '@/services/overlays';
import { Button } from '../Button';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { Overlay } from './Overlay';

/** Shows the open question if this is the topmost sheet, or the app's root while there is none. */
export function QuestionHost({ sheetId }: { sheetId?: string }): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const question = useOverlays((overlays) => (overlays.sheets.at(-1) === sheetId ? overlays.question : undefined));
  if (!question) return null;

  const cancel = (): void => question.reply('cancel');
  return (
    <Overlay label={question.title} onClose={cancel}>
      <Modal
        visible
        dismissable={false}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}
      >
        <Column gap="m" style={styles.content}>
          <Text variant="title" role="heading" aria-level={2}>
            {question.title}
          </Text>
          {!!question.message && (
            <ScrollView tabIndex={0} style={{ maxHeight: height / 2 }}>
              <Text color="muted">{question.message}</Text>
            </ScrollView>
          )}
          {/* Cancel comes first for the keyboard, and last for the eye. */}
          <Column style={styles.buttons}>
            <Button look="plain" label={question.cancelLabel ?? t('common.cancel')} onPress={cancel} />
            {!!question.alternativeLabel && (
              <Button look="tinted" label={question.alternativeLabel} onPress={() => question.reply('alternative')} />
            )}
            <Button
              tone={question.destructive ? 'red' : 'blue'}
              label={question.confirmLabel}
              onPress={() => question.reply('confirm')}
            />
          </Column>
        </Column>
      </Modal>
    </Overlay>
  );
}

const useStyles = themedStyles((theme) => ({
  dialog: { width: '88%', maxWidth: 400, alignSelf: 'center', borderRadius: radius.xl, backgroundColor: theme.raised },
  content: { padding: space.l, paddingBottom: space.m },
  buttons: { flexDirection: 'column-reverse' },
}));
