import { allows } from '@timesheet/domain/access/permissions';
import { errors, isErrorCode } from '@timesheet/domain/api/errors';
import type { Me } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { ApiError } from '@/services/api-error';
import { confirm, showToast } from '@/services/overlays';
import { useSession } from '@/services/session';
import { isSettledWell, type Write } from '@/services/write';
import { dismiss, retry } from '@/services/writes';
import type { Locale } from '@/utils/locale';
import { Button } from '../Button';
import { Row } from '../layout/Stack';
import { Notice } from '../Notice';

const mostNamed = 5;

function describeState({ t, day, problem }: Locale, write: Write): string {
  const { state, label, wasChanged, skipped = [] } = write;
  const names = skipped
    .slice(0, mostNamed)
    .map(({ staff_name, date }) =>
      write.subject.startsWith('crew/') ? staff_name : `${staff_name} ${day(date, 'short')}`,
    );
  const sentences = [
    t(`writes.${state}`, { what: label }),
    state === 'saved' && wasChanged && t('writes.perhapsUnchanged'),
    names.length > 0 && t('writes.skipped', { count: skipped.length, names: names.join(', ') }),
    write.problem && problem(write.problem),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Books can be reopened and access given back, but what was refused for its own content will be refused again. */
function canRetry({ problem, route }: Write, me: Me | null): boolean {
  if (!problem || !isErrorCode(problem.code)) return true;
  if (problem.code === 'not_permitted') return route.access === 'public' || (!!me && allows(me, route.access));
  return ![400, 404, 413].includes(errors[problem.code][0]) && problem.code !== 'stale_version';
}

export async function discardWrite(locale: Locale, write: Write): Promise<void> {
  const { t } = locale;
  const question = {
    title: t('common.discardTitle'),
    message: describeState(locale, write),
    confirmLabel: t('writes.discard'),
  };
  if (await confirm({ ...question, destructive: true })) await dismiss(write);
}

/** A stored write's state, and what its user can do about it. */
export function WriteNotice({ write }: { write: Write }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isOnline = useOnline();
  const me = useSession((session) => session.me);
  const [isBusy, setIsBusy] = useState(false);
  const message = describeState(locale, write);
  const isSettled = write.state === 'saved' || write.state === 'unknown';
  const isWell = isSettledWell(write);
  const tone = isWell ? 'green' : 'orange';

  function act(action: (write: Write) => Promise<unknown>): void {
    setIsBusy(true);
    void action(write)
      .catch((error) => showToast({ message: locale.problem(ApiError.from(error)) }))
      .finally(() => setIsBusy(false));
  }

  return (
    <Notice kind={isWell ? 'success' : 'warning'} message={message}>
      {isSettled && <Button look="plain" tone={tone} label={t('common.done')} onPress={() => act(dismiss)} />}
      {!isSettled && write.state !== 'sending' && (
        <Row gap="none">
          <Button
            look="plain"
            tone={tone}
            label={t('writes.discard')}
            disabled={isBusy}
            onPress={() => act((one) => discardWrite(locale, one))}
          />
          {canRetry(write, me) && (
            <Button
              look="plain"
              tone={tone}
              label={t('common.retry')}
              disabled={isBusy || !isOnline}
              onPress={() => act(retry)}
            />
          )}
        </Row>
      )}
    </Notice>
  );
}
