import { assignmentStatuses, type AssignmentStatus } from '@timesheet/domain/given/contract';
import type { Segment } from '@/components/Segmented';
import type { Tone } from '@/constants/theme';
import type { Locale } from '@/utils/locale';

export const statusTones: Record<AssignmentStatus, Tone> = { assigned: 'grey', in_progress: 'blue', done: 'green' };

export const statusChoices = ({ t }: Locale): Segment<AssignmentStatus>[] =>
  assignmentStatuses.map((value) => ({ value, label: t(`given.status.${value}`) }));
