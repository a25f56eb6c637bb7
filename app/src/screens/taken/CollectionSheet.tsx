import { subtract, zero } from '@timesheet/domain/money/decimal';
import { projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import { useRef, type ReactElement } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { PaymentSheet } from '@/screens/cash';
import { call } from '@/services/api';
import { ask } from '@/services/overlays';

/** Money on an offer usually means that it was accepted, so the form asks to make the project active with it. */
export function CollectionSheet({ project, onClose }: { project: Project; onClose(): void }): ReactElement {
  const { id, name, status, version } = project;
  const { t } = useLocale();
  const { run } = useAction();
  const canActivate = useCan(projectRoutes.update.access) && status === 'offer';
  const shouldActivate = useRef(false);

  async function offerToActivate(): Promise<boolean> {
    const reply = await ask({
      title: t('taken.activateTitle'),
      message: t('taken.activateMessage'),
      confirmLabel: t('taken.activate'),
      alternativeLabel: t('taken.keepOffer'),
    });
    shouldActivate.current = reply === 'confirm';
    return reply !== 'cancel';
  }

  return (
    <PaymentSheet
      kind="collection"
      party={{ id, name, balance: project.balance ?? zero }}
      expected={status === 'offer' ? subtract(project.total ?? zero, project.collected ?? zero) : undefined}
      beforeSave={canActivate ? offerToActivate : undefined}
      afterSave={({ date }) =>
        shouldActivate.current &&
        run(call(projectRoutes.update, { id, body: { status: 'active', effective_date: date, version } }))
      }
      onClose={onClose}
    />
  );
}
