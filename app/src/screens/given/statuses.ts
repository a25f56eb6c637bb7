import { assignmentStatuses, type Assignment, type AssignmentStatus } from '@timesheet/domain/given/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import type { Segment } from '@/components/Segmented';
import type { Tone } from '@/constants/theme';
import type { Locale } from '@/utils/locale';

export const statusTones: Record<AssignmentStatus, Tone> = { assigned: 'grey', in_progress: 'blue', done: 'green' };

/** A job with progress has begun. */
export const statusChoices = ({ t }: Locale, job?: Assignment): Segment<AssignmentStatus>[] =>
  assignmentStatuses
    .filter((value) => value !== 'assigned' || !job || signOf(job.progress) === 0)
    .map((value) => ({ value, label: t(`given.status.${value}`) }));
