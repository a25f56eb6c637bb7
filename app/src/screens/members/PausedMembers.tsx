import { pausedRoutes, type PausedMember } from '@timesheet/domain/backups/contract';
import { sortByName } from '@timesheet/domain/text/search';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { FormSheet } from '@/components/form/FormSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { describeAccess, memberName } from './describe-member';

/** Up to this many, each is ticked by hand. */
const shortList = 10;

interface SheetProps {
  members: PausedMember[];
  time: string;
  onClose(): void;
}

function LetInSheet({ members, time, onClose }: SheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const ids = members.map(({ id }) => id);
  const form = useSaveForm({
    defaults: { ticked: [] as string[] },
    title: t('more.Members'),
    request: ({ ticked }) =>
      call(pausedRoutes.letIn, { body: { member_ids: ids.filter((id) => ticked.includes(id)) } }),
    onSaved: onClose,
  });
  const ticked = new Set(useWatch({ control: form.control, name: 'ticked' }));
  const tick = (isTicked: (id: string) => boolean): void =>
    form.setValue('ticked', ids.filter(isTicked), { shouldDirty: true });
  const count = ids.filter((id) => ticked.has(id)).length;

  return (
    <FormSheet
      title={t('members.paused.title')}
      form={form}
      saveLabel={count > 0 ? t('members.paused.letIn', { count }) : t('members.paused.letNobodyIn')}
      onClose={onClose}
    >
      <Text color="muted">{t('members.paused.hint', { time })}</Text>
      {members.length > shortList && (
        <CheckRow
          label={t('timesheet.crew.everyone')}
          checked={count === ids.length}
          onChange={(all) => tick(() => all)}
        />
      )}
      {sortByName(members, (member) => memberName(locale, member), locale.language).map((member) => (
        <CheckRow
          key={member.id}
          label={memberName(locale, member)}
          caption={joinFacts(
            describeAccess(locale, member),
            member.email !== memberName(locale, member) && member.email,
          )}
          checked={ticked.has(member.id)}
          onChange={(checked) => tick((id) => (id === member.id ? checked : ticked.has(id)))}
        />
      ))}
    </FormSheet>
  );
}

function Waiting(): ReactElement | null {
  const { t, instant } = useLocale();
  const members = useAll(call(pausedRoutes.list)).data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (!members[0]) return null;
  const time = instant(members[0].backup_at);
  return (
    <>
      <Notice kind="warning" message={t('members.paused.notice', { time })}>
        <Button look="plain" tone="orange" label={t('members.paused.choose')} onPress={() => setIsOpen(true)} />
      </Notice>
      {isOpen && <LetInSheet members={members} time={time} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** After a restore only the owner can sign in, and is asked here who comes back. */
export function PausedMembers(): ReactElement | null {
  return useCan(pausedRoutes.list.access) ? <Waiting /> : null;
}
