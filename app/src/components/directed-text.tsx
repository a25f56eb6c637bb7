import { withDirectionMarks } from '@timesheet/domain/text/direction';
import type { ReactNode } from 'react';

/** A line may break between a sign and a currency symbol, unless a word joiner stands there. */
const joinSigns = (text: string): string => (text.includes(' ') ? text.replace(/[−+](?=[₺$€£])/g, '$&\u2060') : text);

/**
 * Keeps a right-to-left name from turning the text beside it, and a sign on its amount's line. What can be copied gets no
 * marks.
 */
export const directedText = (text: string, isSelectable?: boolean): ReactNode =>
  isSelectable ? text : joinSigns(withDirectionMarks(text));
