import { memberRoutes } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { SaveBar } from '@/components/form/SaveBar';
import { Loaded } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useSave } from '@/hooks/useSave';
import { call } from '@/services/api';
import { afterDismissal } from '@/services/overlays';
import { CodeSheet } from './CodeSheet';
import type { MemberWithCode } from './describe-member';
import { MemberActions } from './MemberActions';
import { MemberFacts } from './MemberFacts';

interface Props {
  person: { id: string; name: string };
  onClose(): void;
}

/** Invites a person to see their own account, or manages the login that they have. For the owner only. */
export function LinkLoginSheet({ person, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const saver = useSave();
  const [issued, setIssued] = useState<MemberWithCode>();
  const logins = useAll(call(memberRoutes.list, { query: { staff_id: person.id } }));
  const login = logins.data?.find(({ status }) => status !== 'revoked');

  const invite = call(memberRoutes.invite, { body: { role: 'staff_viewer', staff_id: person.id } });
  const submit = (): void => void saver.save(invite, { onSaved: setIssued });
  const footer = logins.data && !login && <SaveBar form={{ saver, submit }} label={t('members.createCode')} />;

  function closeBoth(): void {
    setIssued(undefined);
    afterDismissal(onClose);
  }

  return (
    <Sheet title={t('members.linkLogin')} onClose={onClose} footer={footer}>
      <Text>{t('members.viewerSees', { name: person.name })}</Text>
      <Loaded query={logins}>
        {() =>
          login && (
            <>
              <MemberFacts member={login} />
              <MemberActions member={login} onStatusChanged={onClose} />
            </>
          )
        }
      </Loaded>
      {issued && <CodeSheet issued={issued} onClose={closeBoth} />}
    </Sheet>
  );
}
