import type { ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';

export function HistoryButton({ rowId }: { rowId: string }): ReactElement {
  const { t } = useLocale();
  const { open } = useNavigate();
  return (
    <IconButton icon="time-outline" label={t('common.history')} onPress={() => open('History', { row_id: rowId })} />
  );
}
