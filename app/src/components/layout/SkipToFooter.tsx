import type { ReactNode, RefObject } from 'react';
import type { View } from 'react-native';

/** A keyboard's way past a long list, to the buttons under it. Only the web has one. */
export const SkipToFooter: (props: { footer: RefObject<View | null> }) => ReactNode = () => null;
