import {
  assignmentRoutes,
  contractorRoutes,
  givenProjectRoutes,
  measuredJobsRoute,
  progressRoutes,
} from '@timesheet/domain/given/contract';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { assignJobs, assignments, listAssignments } from './assignments';
import { listGivenProjects } from './given-projects';
import { addProgress, changeProgress, listMeasuredJobs, listProgress, progressEntries } from './progress';

const contractors = new Table(contractorRoutes.list, 'contractors', 'contractor_rows');
const { list, createMany, ...plainRoutes } = assignmentRoutes;
const { list: progressList, create: progressCreate, update: progressUpdate, ...plainProgressRoutes } = progressRoutes;

export const givenEndpoints: Endpoint[] = [
  ...crudEndpoints(contractors, contractorRoutes),
  ...crudEndpoints(assignments, plainRoutes),
  endpoint(list, ({ db, query }) => listAssignments(db, query)),
  endpoint(createMany, async ({ db, body }) => ({ items: await assignJobs(db, body) })),
  endpoint(givenProjectRoutes.list, ({ db, query }) => listGivenProjects(db, query)),
  ...crudEndpoints(progressEntries, plainProgressRoutes),
  endpoint(progressList, ({ db, query }) => listProgress(db, query)),
  endpoint(progressCreate, ({ db, body }) => addProgress(db, body)),
  endpoint(progressUpdate, ({ db, id, body }) => changeProgress(db, id, body)),
  endpoint(measuredJobsRoute, async ({ db, id, query }) => {
    await contractors.get(db, id);
    return listMeasuredJobs(db, id, query);
  }),
];
