import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';

export function ShownCode({ code }: { code: string }): ReactElement {
  return (
    <Text selectable variant="title" color="blue" align="center" style={useStyles().code} testID="code">
      {code}
    </Text>
  );
}

export function CopyOutcome({ isCopied }: { isCopied: boolean | undefined }): ReactElement | null {
  const { t } = useLocale();
  if (isCopied === undefined) return null;
  return (
    <Notice kind={isCopied ? 'success' : 'warning'} message={t(`members.code.${isCopied ? 'copied' : 'notCopied'}`)} />
  );
}

const useStyles = themedStyles((theme) => ({
  code: { paddingVertical: space.m, borderRadius: radius.m, overflow: 'hidden', backgroundColor: theme.blue.tint },
}));
