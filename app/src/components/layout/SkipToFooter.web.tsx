import { useLocale } from '@/hooks/useLocale';
import { Button } from '../Button';
import { focusWithin } from '../keyboard';
import type * as phone from './SkipToFooter';

export const SkipToFooter: typeof phone.SkipToFooter = function SkipToFooter({ footer }) {
  const { t } = useLocale();
  return (
    <div className="skip">
      <Button label={t('common.skipToFooter')} onPress={() => focusWithin(footer.current)} />
    </div>
  );
};
