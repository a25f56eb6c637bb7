import { assignmentRoutes, noProject, type Assignment } from '@timesheet/domain/given/contract';
import { quantityLeft } from '@timesheet/domain/given/rules';
import { workItemRoutes, type WorkItem } from '@timesheet/domain/taken/contract';
import { useEffect } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import type { ScreenParams } from '@/navigation/routes';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { bodyWithTerms, termsOf, type Terms } from './job-terms';
import type { Place } from './PlaceFields';

interface Job extends Terms {
  description: string;
  work_item_id: string | null;
}

interface AssignValues extends Place {
  jobs: Job[];
}

/** Where a job's fields are in the form. The key stays with the job when others are removed. */
interface JobSlot {
  key: string;
  index: number;
}

export interface AssignForm {
  form: SaveForm<AssignValues>;
  projectId: string | null;
  items: Loadable<WorkItem[]>;
  /** The project's jobs, which may have some of its items already. */
  given: Loadable<Assignment[]>;
  /** By the id of the ticked work item. */
  ticked: Map<string | null, JobSlot>;
  typed: JobSlot[];
  tick(item: WorkItem, isTicked: boolean): void;
  addTyped(): void;
  remove(index: number): void;
}

const blankJob: Job = { ...termsOf({}), description: '', work_item_id: null };
const isBlank = (job: Job): boolean => !Object.values(job).some(Boolean);

/** It takes the quantity that other jobs leave. The client's unit price stays behind. */
const jobFor = ({ id, description, quantity, unit }: WorkItem, given: Assignment[] = []): Job => ({
  ...termsOf({
    quantity: quantityLeft(
      { quantity },
      given.filter((job) => job.work_item_id === id),
    ),
    unit,
  }),
  description,
  work_item_id: id,
});

/** A ticked item that the chosen project does not have counts as a typed job, so a change of project loses nothing. */
export function useAssignForm(params: ScreenParams['Assign']): AssignForm {
  const { t } = useLocale();
  const { back } = useNavigate();
  const form: SaveForm<AssignValues> = useSaveForm({
    defaults: {
      contractor_id: params?.contractor_id ?? '',
      taken_project_id: params?.project_id === noProject ? null : (params?.project_id ?? null),
      date: useToday(),
      jobs: [blankJob],
    },
    request({ jobs, ...place }: AssignValues) {
      const placed = jobs.map((job) => bodyWithTerms(isOfProject(job) ? job : { ...job, work_item_id: null }));
      return call(assignmentRoutes.createMany, { body: { ...place, jobs: placed } });
    },
    onSaved({ items: saved }) {
      back();
      showToast({ message: t('given.assigned', { count: saved.length, name: saved[0]?.contractor_name ?? '' }) });
    },
  });
  const { control, getValues, reset } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'jobs' });
  const projectId = useWatch({ control, name: 'taken_project_id' });
  const items = useAll(projectId && call(workItemRoutes.list, { query: { project_id: projectId } }));
  const given = useAll(projectId && call(assignmentRoutes.list, { query: { taken_project_id: projectId } }));
  const itemIds = new Set<string | null>(items.data?.map(({ id }) => id));
  const isOfProject = (job: Job): boolean => itemIds.has(job.work_item_id);

  const meantItem = items.data?.find(({ id }) => id === params?.work_item_id);
  const isUntouched = !form.formState.isDirty;
  useEffect(() => {
    if (meantItem && given.data && isUntouched && getValues('jobs').every(isBlank))
      reset({ ...getValues(), jobs: [jobFor(meantItem, given.data)] });
  }, [meantItem, given.data, isUntouched, getValues, reset]);

  const slots = fields.map((job, index) => ({ job, key: job.id, index }));
  const ticked = new Map(slots.filter(({ job }) => isOfProject(job)).map((slot) => [slot.job.work_item_id, slot]));

  function tick(item: WorkItem, isTicked: boolean): void {
    const slot = ticked.get(item.id);
    if (slot && !isTicked) return remove(slot.index);
    remove(form.getValues('jobs').flatMap((job, index) => (isBlank(job) ? [index] : [])));
    append(jobFor(item, given.data), { shouldFocus: false });
  }

  return {
    form,
    projectId,
    items,
    given,
    ticked,
    typed: slots.filter(({ job }) => !isOfProject(job)),
    tick,
    addTyped: () => append(blankJob),
    remove,
  };
}
