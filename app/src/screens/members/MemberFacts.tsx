import type { Member } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { describeCode } from './describe-member';

export function MemberFacts({ member }: { member: Member }): ReactElement {
  const locale = useLocale();
  return (
    <Text color="muted">
      {joinFacts(locale.t(`members.status.${member.status}`), member.email, describeCode(locale, member))}
    </Text>
  );
}
