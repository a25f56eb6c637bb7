import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { View } from '@/components/elements';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { Spinner } from '@/components/Spinner';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { afterDismissal } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';
import { prepareExport } from './deliver';
import type { Format } from './document';
import { useExport, type BuildDocument } from './useExport';

const choices = [
  { format: 'pdf', icon: 'document-text-outline', tone: 'red' },
  { format: 'xlsx', icon: 'grid-outline', tone: 'green' },
] as const;

interface Props {
  build: BuildDocument;
  /** What the file will hold, such as its period. */
  caption?: string;
}

/** The round header button that offers PDF and Excel. */
export function ExportButton({ build, caption }: Props): ReactElement | null {
  const { t } = useLocale();
  const { run, busyWith, canExport, nameSheet } = useExport();
  const [isOpen, setIsOpen] = useState(false);
  if (!canExport) return null;

  function open(): void {
    if (busyWith) return;
    setIsOpen(true);
    prepareExport();
  }

  // An iPhone answers before its share sheet has gone, and freezes if the sheet under it closes then. So ours goes first.
  function choose(format: Format): void {
    setIsOpen(false);
    afterDismissal(() => void run(format, build));
  }

  return (
    <>
      <View style={styles.underSpinner}>
        <IconButton tone="orange" icon="share-outline" label={t('documents.export')} onPress={open} />
        {busyWith && <Spinner size="large" style={StyleSheet.absoluteFill} />}
      </View>
      {isOpen && (
        <Sheet list title={joinFacts(t('documents.export'), caption)} onClose={() => setIsOpen(false)}>
          <View style={styles.choices}>
            {choices.map(({ format, icon, tone }) => (
              <ListRow
                key={format}
                title={t(`documents.${format}`)}
                subtitle={t(`documents.${format}Use`)}
                leading={<IconTile name={icon} tone={tone} />}
                onPress={() => choose(format)}
              />
            ))}
          </View>
        </Sheet>
      )}
      {nameSheet}
    </>
  );
}

const styles = StyleSheet.create({ underSpinner: { position: 'relative' }, choices: { paddingBottom: space.m } });
