import {
  clientRoutes,
  projectRoutes,
  workItemRoutes,
  type Client,
  type Project,
  type WorkItem,
} from '@timesheet/domain/taken/contract';
import { Table } from '../db/table';
import { crudEndpoints, type Endpoint } from '../http/endpoint';

export const takenEndpoints: Endpoint[] = [
  ...crudEndpoints(new Table<Client>('clients', 'client_rows'), clientRoutes),
  ...crudEndpoints(new Table<Project>('taken_projects', 'taken_project_rows'), projectRoutes),
  ...crudEndpoints(new Table<WorkItem>('work_items', 'work_item_rows'), workItemRoutes),
];
