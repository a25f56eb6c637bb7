import type { ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import { useIsTight } from '@/hooks/useTheme';
import { IconButton } from '../Button';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

/** A header's action in words, or as its icon where a small phone or large text would leave the title no room. */
export function HeaderChip({ icon, ...props }: Props): ReactElement {
  return useIsTight() ? <IconButton icon={icon} {...props} /> : <Chip {...props} />;
}
