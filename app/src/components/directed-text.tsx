import { withDirectionMarks } from '@timesheet/domain/text/direction';
import type { ReactNode } from 'react';

/** Keeps a right-to-left name from turning the text beside it. What can be copied gets no marks. */
export const directedText = (text: string, isSelectable?: boolean): ReactNode =>
  isSelectable ? text : withDirectionMarks(text);
