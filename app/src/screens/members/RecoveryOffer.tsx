import { authRoutes } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { call } from '@/services/api';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';

/** Offers the owner a recovery code once there is a day to lose, and again when theirs has stopped working. */
export function RecoveryOffer({ hasDays }: { hasDays: boolean }): ReactElement {
  const { t } = useLocale();
  const state = useMe().recovery_code;
  const { run, canRun } = useAction();
  const [isOpen, setIsOpen] = useState(false);
  const isDue = useOnline() && (state === 'void' || (state === 'none' && hasDays));
  return (
    <>
      {isDue && (
        <Notice kind={state === 'void' ? 'warning' : 'info'} message={t(`settings.recovery.offer.${state}`)}>
          <Row wrap>
            <Button
              look="plain"
              tone="grey"
              label={t('settings.recovery.decline')}
              disabled={!canRun}
              onPress={() => run(call(authRoutes.declineRecoveryCode))}
            />
            <Button look="plain" label={t('settings.recovery.make')} onPress={() => setIsOpen(true)} />
          </Row>
        </Notice>
      )}
      {isOpen && <RecoveryCodeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
