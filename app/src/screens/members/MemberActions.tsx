import { memberRoutes, type Member } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Column } from '@/components/layout/Stack';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { CodeSheet } from './CodeSheet';
import { memberName, type MemberWithCode } from './describe-member';

/** A new code, and taking access away or giving it back. */
export function MemberActions({ member, onStatusChanged }: { member: Member; onStatusChanged(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { run, canRun } = useAction();
  const [issued, setIssued] = useState<MemberWithCode>();
  const { id, version, status } = member;

  const name = memberName(locale, member);
  const label = t(`members.change.${status}.action`);
  const isRevoked = status === 'revoked';
  const changeStatus = (): Promise<void> =>
    run(call(memberRoutes.update, { id, body: { status: isRevoked ? 'active' : 'revoked', version } }), {
      question: {
        title: t(`members.change.${status}.title`),
        message: t(`members.change.${status}.message`, { name }),
        confirmLabel: label,
        destructive: !isRevoked,
      },
      onDone: onStatusChanged,
    });

  const issueCode = (): Promise<void> =>
    run(call(memberRoutes.newCode, { id }), {
      question: member.code_expires_at
        ? { title: t('members.replaceTitle'), message: t('members.replaceMessage'), confirmLabel: t('members.newCode') }
        : undefined,
      onDone: setIssued,
    });

  return (
    <Column>
      {!isRevoked && (
        <Button
          look="tinted"
          icon="key-outline"
          label={t(status === 'invited' ? 'members.newCode' : 'members.passwordCode')}
          disabled={!canRun}
          onPress={issueCode}
        />
      )}
      <Button look="tinted" tone={isRevoked ? 'blue' : 'red'} label={label} disabled={!canRun} onPress={changeStatus} />
      {issued && <CodeSheet issued={issued} onClose={() => setIssued(undefined)} />}
    </Column>
  );
}
