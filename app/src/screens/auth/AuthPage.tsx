import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { SaveBar } from '@/components/form/SaveBar';
import { IconTile } from '@/components/Icon';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { choosesServer } from '@/services/api-url';
import { ServerField } from './ServerField';
import type { AuthForm } from './useAuthForm';

const pageWidth = 440;

interface Props {
  title: string;
  introduction: string;
  form: AuthForm;
  submitLabel: string;
  /** The other ways in. */
  links?: ReactNode;
  children: ReactNode;
}

export function AuthPage({ title, introduction, form, submitLabel, links, children }: Props): ReactElement {
  return (
    <Screen title={title} headerWidth={pageWidth + 2 * space.m}>
      <ScreenScroll>
        <Column gap="m" style={styles.page}>
          <Row gap="m">
            <IconTile name="calendar" size={56} />
            <Text color="muted" style={styles.introduction}>
              {introduction}
            </Text>
          </Row>
          <Card style={styles.fields}>
            {choosesServer && <ServerField form={form} />}
            {children}
            <SaveBar form={form} label={submitLabel} />
          </Card>
          {links}
          <LanguageSwitch />
        </Column>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: pageWidth, alignSelf: 'center', paddingTop: space.s },
  introduction: { flex: 1 },
  fields: { gap: space.m },
});
