import { invitationLink } from '@timesheet/domain/members/addresses';
import { memberRoutes } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { SaveBar } from '@/components/form/SaveBar';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { themedStyles } from '@/hooks/useTheme';
import { call } from '@/services/api';
import { apiUrl } from '@/services/api-url';
import { copyText, shareText } from '@/services/share-text';
import { describeCode, memberName, type MemberWithCode } from './describe-member';
import { QrCode } from './QrCode';

const ownComputer = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/;

/** Shows a code, and its link, the one time that it can be read. */
export function CodeSheet({ issued, onClose }: { issued: MemberWithCode; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const company = useMe().company.name;
  const saver = useSave();
  const [member, setMember] = useState(issued);
  const [isCopied, setIsCopied] = useState<boolean>();
  const code = member.invite_code;
  const purpose = member.status === 'invited' ? 'invitation' : 'password';
  const title = t(`members.code.${purpose}.title`);

  if (!code) {
    const submit = (): void => void saver.save(call(memberRoutes.newCode, { id: member.id }), { onSaved: setMember });
    return (
      <Sheet title={title} onClose={onClose} footer={<SaveBar form={{ saver, submit }} label={t('members.newCode')} />}>
        <Notice kind="warning" message={t('members.code.lost')} />
      </Sheet>
    );
  }

  const link = invitationLink({ server: apiUrl(), code });
  const copy = async (text: string): Promise<void> => setIsCopied(await copyText(text));
  const share = (): void => shareText?.(t(`members.code.${purpose}.withLink`, { company, code, link }));
  const buttons = (
    <>
      {isCopied === true && <Notice kind="success" message={t('members.code.copied')} />}
      {isCopied === false && <Notice kind="warning" message={t('members.code.notCopied')} />}
      {shareText && <Button icon="share-outline" label={t('members.code.share')} onPress={share} />}
      <Row wrap>
        <Button
          look={shareText ? 'tinted' : 'solid'}
          label={t('members.code.copyLink')}
          onPress={() => copy(link)}
          style={styles.copy}
        />
        <Button look="tinted" label={t('members.code.copy')} onPress={() => copy(code)} style={styles.copy} />
      </Row>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{t(`members.code.${purpose}.howTo`, { name: memberName(locale, member) })}</Text>
      <QrCode text={link} label={t('members.code.qr')} />
      <Text selectable variant="title" color="blue" align="center" style={styles.code} testID="code">
        {code}
      </Text>
      <Text variant="caption" color="muted">
        {describeCode(locale, member)}. {t('members.code.shownOnce')}
      </Text>
      {ownComputer.test(link) && <Notice kind="warning" message={t('members.code.localLink')} />}
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  copy: { flexGrow: 1 },
  code: { paddingVertical: space.m, borderRadius: radius.m, overflow: 'hidden', backgroundColor: theme.blue.tint },
}));
