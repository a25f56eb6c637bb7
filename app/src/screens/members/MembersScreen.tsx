import { memberRoutes, type Member } from '@timesheet/domain/members/contract';
import { sortByName } from '@timesheet/domain/text/search';
import { Fragment, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { RowsCard, SectionTitle } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/Icon';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { describeAccess, describeCode, memberName } from './describe-member';
import { MemberActions } from './MemberActions';
import { MemberFacts } from './MemberFacts';
import { OwnerSheet } from './OwnerSheet';
import { SubuserSheet } from './SubuserSheet';

const sections = [
  { status: 'invited', tone: 'orange' },
  { status: 'active', tone: 'blue' },
  { status: 'revoked', tone: 'grey' },
] as const;

const roleIcons = { owner: 'star', subuser: 'key', staff_viewer: 'eye' } as const;

/** Access cannot come back to a withdrawn invitation or a deleted login, nor to someone who has joined again. */
const isOver = ({ status, email }: Member, all: Member[]): boolean =>
  status === 'revoked' && (email === null || all.some((other) => other.email === email && other.status === 'active'));

function ViewerSheet({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const locale = useLocale();
  const name = memberName(locale, member);
  return (
    <Sheet title={name} onClose={onClose}>
      <MemberFacts member={member} />
      <Text>{locale.t('members.viewerSees', { name })}</Text>
      <MemberActions member={member} onStatusChanged={onClose} />
    </Sheet>
  );
}

const sheets = { owner: OwnerSheet, subuser: SubuserSheet, staff_viewer: ViewerSheet };

export function MembersScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const query = useAll(call(memberRoutes.list));
  const [openId, setOpenId] = useState<string>();
  const [isInviting, setIsInviting] = useState(false);

  const listed = query.data?.filter((member, _, all) => !isOver(member, all)) ?? [];
  const members = sortByName(listed, (member) => memberName(locale, member), locale.language);
  const opened = members.find(({ id }) => id === openId);
  const MemberSheet = sheets[opened?.role ?? 'subuser'];

  return (
    <Screen
      title={t('more.Members')}
      buttons={<Button icon="person-add" label={t('members.invite')} onPress={() => setIsInviting(true)} />}
    >
      <ScreenScroll>
        <LoadState query={query} />
        {sections.map(({ status, tone }) => {
          const rows = members.filter((member) => member.status === status);
          if (rows.length === 0) return null;
          return (
            <Fragment key={status}>
              <SectionTitle title={t(`members.sections.${status}`)} />
              <RowsCard>
                {rows.map((member) => (
                  <ListRow
                    key={member.id}
                    title={memberName(locale, member)}
                    subtitle={joinFacts(
                      describeAccess(locale, member),
                      member.cash_account_id && t('cash.box.name'),
                      status === 'invited' && describeCode(locale, member),
                      member.email !== memberName(locale, member) && member.email,
                    )}
                    leading={<IconTile name={roleIcons[member.role]} tone={tone} />}
                    onPress={() => setOpenId(member.id)}
                  />
                ))}
              </RowsCard>
            </Fragment>
          );
        })}
        {members.length === 1 && <EmptyState icon="people-outline" message={t('members.empty')} />}
      </ScreenScroll>
      {isInviting && <SubuserSheet onClose={() => setIsInviting(false)} />}
      {opened && <MemberSheet member={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
