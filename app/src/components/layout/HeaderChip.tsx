import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Tone } from '@/constants/theme';
import { IconButton } from '../Button';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

const wordsFitFrom = 340;

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

/** A header's action in words, or as its icon where a small phone or large text would leave the title no room. */
export function HeaderChip({ icon, ...props }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < wordsFitFrom ? <IconButton icon={icon} {...props} /> : <Chip {...props} />;
}
