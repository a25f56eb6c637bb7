import { useIsFocused } from '@react-navigation/native';
import { openingCheckRoutes, type OpeningCheck } from '@timesheet/domain/staff/opening-checks';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { useOverlays } from '@/services/overlays';
import { OpeningChecksSheet } from './OpeningChecksSheet';

/** Each question opens by itself once in a run of the app. After that it waits in a notice. */
const asked = new Set<string>();
const questionOf = ({ id, version }: OpeningCheck): string => `${id} ${version}`;

/** Asks whether an opening balance already includes what has been entered before it. */
export function OpeningChecks({ staffId }: { staffId?: string }): ReactElement | null {
  const { t } = useLocale();
  const checks = useApi(useCan(openingCheckRoutes.list.access) && call(openingCheckRoutes.list)).data?.items.filter(
    (check) => !staffId || check.staff_id === staffId,
  );
  const [isOpen, setIsOpen] = useState(false);
  const isFree = useOverlays(({ sheets, question }) => sheets.length === 0 && !question);
  const isDue = useIsFocused() && isFree && checks?.some((check) => !asked.has(questionOf(check)));
  if (isDue && !isOpen) setIsOpen(true);
  if (isOpen && checks?.length === 0) setIsOpen(false);
  if (!checks?.length) return null;

  function close(): void {
    for (const check of checks ?? []) asked.add(questionOf(check));
    setIsOpen(false);
  }

  return (
    <>
      <Notice kind="warning" message={t('openingCheck.notice', { count: checks.length })}>
        <Button look="plain" tone="orange" label={t('openingCheck.open')} onPress={() => setIsOpen(true)} />
      </Notice>
      {isOpen && <OpeningChecksSheet checks={checks} onClose={close} />}
    </>
  );
}
