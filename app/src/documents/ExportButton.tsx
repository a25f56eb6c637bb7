import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { IconButton } from '@/components/Button';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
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
  const { run, busyWith, canExport } = useExport();
  const [isOpen, setIsOpen] = useState(false);
  if (!canExport) return null;

  function open(): void {
    setIsOpen(true);
    prepareExport();
  }

  // The sheet stays until the file is handed over: iOS cannot show the share sheet from one that is closing.
  async function choose(format: Format): Promise<void> {
    if (busyWith) return;
    await run(format, build);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton tone="orange" icon="share-outline" label={t('documents.export')} onPress={open} />
      {isOpen && (
        <Sheet list title={joinFacts(t('documents.export'), caption)} onClose={() => setIsOpen(false)}>
          <View style={styles.choices}>
            {choices.map(({ format, icon, tone }) => (
              <ListRow
                key={format}
                title={t(`documents.${format}`)}
                subtitle={t(`documents.${format}Use`)}
                leading={<IconTile name={icon} tone={tone} />}
                trailing={busyWith === format ? <ActivityIndicator aria-label={t('common.loading')} /> : undefined}
                onPress={() => void choose(format)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { paddingBottom: space.m } });
