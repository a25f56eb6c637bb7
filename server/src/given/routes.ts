import {
  assignmentRoutes,
  contractorRoutes,
  givenProjectRoutes,
  progressRoutes,
} from '@timesheet/domain/given/contract';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { assignJobs, assignments, listAssignments } from './assignments';
import { listGivenProjects } from './given-projects';
import { addProgress, listProgress, progressEntries } from './progress';

const { list, createMany, ...plainRoutes } = assignmentRoutes;
const { list: progressList, create: progressCreate, ...plainProgressRoutes } = progressRoutes;

export const givenEndpoints: Endpoint[] = [
  ...crudEndpoints(new Table(contractorRoutes.list, 'contractors', 'contractor_rows'), contractorRoutes),
  ...crudEndpoints(assignments, plainRoutes),
  endpoint(list, ({ db, query }) => listAssignments(db, query)),
  endpoint(createMany, async ({ db, body }) => ({ items: await assignJobs(db, body) })),
  endpoint(givenProjectRoutes.list, ({ db, query }) => listGivenProjects(db, query)),
  ...crudEndpoints(progressEntries, plainProgressRoutes),
  endpoint(progressList, ({ db, query }) => listProgress(db, query)),
  endpoint(progressCreate, ({ db, body }) => addProgress(db, body)),
];
