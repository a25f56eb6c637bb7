import { zero } from '@timesheet/domain/money/decimal';
import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { PaymentSheet } from '@/screens/cash';
import { call } from '@/services/api';
import { ask } from '@/services/overlays';

/** Money on an offer usually means that it was accepted, so the form asks to make the project active. */
export function CollectionSheet({ project, onClose }: { project: Project; onClose(): void }): ReactElement {
  const { id, name, balance, status, version } = project;
  const { t } = useLocale();
  const { run } = useAction();
  const canActivate = useCan(projectRoutes.update.access) && status === 'offer';

  async function offerToActivate(): Promise<boolean> {
    const reply = await ask({
      title: t('taken.activateTitle'),
      message: t('taken.activateMessage'),
      confirmLabel: t('taken.activate'),
      alternativeLabel: t('taken.keepOffer'),
    });
    if (reply !== 'confirm') return reply === 'alternative';
    let isActive = false;
    await run(call(projectRoutes.update, { id, body: { status: 'active', version } }), {
      onDone: () => (isActive = true),
    });
    return isActive;
  }

  return (
    <PaymentSheet
      kind="collection"
      party={{ id, name, balance: balance ?? zero }}
      beforeSave={canActivate ? offerToActivate : undefined}
      onClose={onClose}
    />
  );
}
