import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { useOverlays } from '@/services/overlays';
import { Button } from '../Button';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { Overlay } from './Overlay';

/** Shows the open question if this is the topmost sheet, or the app's root while there is none. */
export function QuestionHost({ sheetId }: { sheetId?: string }): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const isWide = useIsWide();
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
        contentContainerStyle={[styles.dialog, isWide && styles.wide]}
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
          {/* Cancel comes first for the keyboard, and on a phone last for the eye. */}
          <Column style={isWide ? styles.beside : styles.buttons}>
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
  wide: { maxWidth: size.sheet },
  content: { padding: space.l, paddingBottom: space.m },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  buttons: { flexDirection: 'column-reverse' },
}));
