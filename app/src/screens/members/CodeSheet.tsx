import { invitationLink } from '@timesheet/domain/members/addresses';
import { memberRoutes } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Buttons } from '@/components/Button';
import { SaveBar } from '@/components/form/SaveBar';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { useSave } from '@/hooks/useSave';
import { call } from '@/services/api';
import { apiUrl } from '@/services/api-url';
import { copyText, shareText } from '@/services/share-text';
import { describeCode, memberName, type MemberWithCode } from './describe-member';
import { QrCode } from './QrCode';
import { CopyOutcome, ShownCode } from './ShownCode';

const ownComputer = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/;

/** Shows a code, and its link, the one time that it can be read. */
export function CodeSheet({ issued, onClose }: { issued: MemberWithCode; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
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

  const link = invitationLink({ server: apiUrl(), code, isForPassword: purpose === 'password' });
  const copy = async (text: string): Promise<void> => setIsCopied(await copyText(text));
  const share = (): void => shareText?.(t(`members.code.${purpose}.withLink`, { company, code, link }));
  const buttons = (
    <>
      <CopyOutcome isCopied={isCopied} />
      <Buttons>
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
      </Buttons>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{t(`members.code.${purpose}.howTo`, { name: memberName(locale, member) })}</Text>
      <QrCode text={link} label={t('members.code.qr')} />
      <ShownCode code={code} />
      <Text variant="caption" color="muted">
        {describeCode(locale, member)}. {t('members.code.shownOnce')}
      </Text>
      {ownComputer.test(link) && <Notice kind="warning" message={t('members.code.localLink')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ copy: { flexGrow: 1 } });
