import { memberRoutes, type Member } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { Button, Buttons } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { CodeSheet } from './CodeSheet';
import { describeAccess, memberName, type MemberWithCode } from './describe-member';

interface Props {
  member: Member;
  /** What the sheet around shows, saved or not. That is the access which is given back. */
  shown?: { name: string; permissions: Member['permissions'] };
  onStatusChanged(): void;
}

/** A new code, and taking access away or giving it back. */
export function MemberActions({ member, shown, onStatusChanged }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { run, canRun } = useAction();
  const [issued, setIssued] = useState<MemberWithCode>();
  const { id, version, status } = member;

  const name = memberName(locale, member);
  const label = t(`members.change.${status}.action`);
  const isRevoked = status === 'revoked';
  const change = isRevoked ? ({ ...shown, status: 'active' } as const) : ({ status: 'revoked' } as const);
  const access = t('members.getsAccess', { access: describeAccess(locale, { ...member, ...shown }) });
  const message = t(`members.change.${status}.message`, { name });
  const changeStatus = (): Promise<void> =>
    run(call(memberRoutes.update, { id, body: { ...change, version } }), {
      question: {
        title: t(`members.change.${status}.title`),
        message: isRevoked ? `${message} ${access}` : message,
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
    <Buttons>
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
    </Buttons>
  );
}
