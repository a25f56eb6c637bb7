import type { TickChange } from '@timesheet/domain/timesheet/crew-draft';
import { isOvertimeAllowed } from '@timesheet/domain/timesheet/rules';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { MarkFields } from '../MarkFields';
import { NoteInput } from '../NoteInput';

interface Props {
  count: number;
  onApply(setting: TickChange): void;
  onClose(): void;
}

/** Starts with nothing chosen, so that it changes only what is touched. */
export function SetAllSheet({ count, onApply, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const [setting, setSetting] = useState<TickChange>({});
  const isTouched = Object.keys(setting).length > 0;
  const ifDiscarded = useDiscardGuard(() => isTouched);
  const change = (touched: TickChange): void => setSetting({ ...setting, ...touched });
  const canApply = isTouched && (setting.day_type === 'absent' || isOvertimeAllowed(setting.overtime_hours ?? 0));
  return (
    <Sheet
      title={t('timesheet.crew.setAllTitle', { count })}
      onClose={() => ifDiscarded(onClose)}
      footer={<Button label={t('timesheet.crew.apply')} disabled={!canApply} onPress={() => onApply(setting)} />}
    >
      <Text color="muted">{t('timesheet.crew.onlyTouched')}</Text>
      <MarkFields mark={setting} onChange={change} />
      <FieldFrame label={t('timesheet.note')}>
        <NoteInput value={setting.note ?? ''} onChange={(note) => change({ note })} />
      </FieldFrame>
    </Sheet>
  );
}
