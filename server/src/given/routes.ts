import {
  assignmentRoutes,
  contractorRoutes,
  givenProjectRoutes,
  type Assignment,
  type Contractor,
  type GivenProject,
} from '@timesheet/domain/given/contract';
import { Table } from '../db/table';
import { crudEndpoints, type Endpoint } from '../http/endpoint';

export const givenEndpoints: Endpoint[] = [
  ...crudEndpoints(new Table<Contractor>('contractors', 'contractor_rows'), contractorRoutes),
  ...crudEndpoints(new Table<Assignment>('assignments', 'assignment_rows'), assignmentRoutes),
  ...crudEndpoints(new Table<GivenProject>('given_totals', 'given_project_rows'), givenProjectRoutes),
];
