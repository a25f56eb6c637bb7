import { allows } from '@timesheet/domain/access/permissions';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ProgressBar } from 'react-native-paper';
import { Button } from '@/components/Button';
import { RowsCard } from '@/components/Card';
import { View } from '@/components/elements';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { PeriodFilter } from '@/components/PeriodFilter';
import { Text } from '@/components/Text';
import type { Document, Format } from '@/documents/document';
import { useExport } from '@/documents/useExport';
import { useLocale } from '@/hooks/useLocale';
import { useMe, useToday } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { periodOf, type When } from '@/utils/periods';
import { monthEndDocument } from './month-end';
import { parts, type Part } from './parts';

export function WorkbookScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const me = useMe();
  const today = useToday();
  const isOnline = useOnline();
  const { run, busyWith, nameSheet } = useExport();
  const [when, setWhen] = useState<When>('lastMonth');
  const [progress, setProgress] = useState(0);
  const making = useRef<AbortController>(undefined);
  const period = periodOf(when, today);
  const cancel = (): void => making.current?.abort();
  useEffect(() => () => making.current?.abort(), []);

  async function build(_: Format, companyName: string): Promise<Document | undefined> {
    const { signal } = (making.current = new AbortController());
    setProgress(0);
    const cancelled = new Promise<undefined>((resolve) => signal.addEventListener('abort', () => resolve(undefined)));
    const made = monthEndDocument({ locale, me, today, period, signal, onProgress: setProgress }, companyName);
    return Promise.race([made, cancelled]);
  }

  const stage = t(progress < 1 ? 'workbook.reading' : 'workbook.writing');
  const footer = busyWith ? (
    <Row gap="m">
      <Column grow>
        <Text aria-live="polite">{stage}</Text>
        <View>
          <ProgressBar aria-label={stage} progress={progress} />
        </View>
      </Column>
      <Button look="tinted" label={t('common.cancel')} disabled={progress === 1} onPress={cancel} />
    </Row>
  ) : (
    <Button
      icon="share-outline"
      label={t('workbook.make')}
      disabled={!isOnline || (period && period.to < period.from)}
      onPress={() => void run('xlsx', build)}
    />
  );

  return (
    <Screen title={t('more.Workbook')} footer={footer}>
      <ScreenScroll>
        <Text color="muted">{t('workbook.about')}</Text>
        <PeriodFilter when={when} onChange={setWhen} />
        <RowsCard>
          {(Object.keys(parts) as Part[])
            .filter((part) => allows(me, parts[part]))
            .map((part) => (
              <ListRow key={part} title={t(`workbook.parts.${part}`)} subtitle={t(`workbook.holds.${part}`)} />
            ))}
        </RowsCard>
      </ScreenScroll>
      {nameSheet}
    </Screen>
  );
}
