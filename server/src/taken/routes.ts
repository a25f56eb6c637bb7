import { clientRoutes, offerLetterRoutes, projectRoutes, workItemRoutes } from '@timesheet/domain/taken/contract';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { issueOfferLetter, offerLetters } from './offer-letters';

export const takenEndpoints: Endpoint[] = [
  ...crudEndpoints(new Table(clientRoutes.list, 'clients', 'client_rows'), clientRoutes),
  ...crudEndpoints(new Table(projectRoutes.list, 'taken_projects', 'taken_project_rows'), projectRoutes),
  ...crudEndpoints(new Table(workItemRoutes.list, 'work_items', 'work_item_rows'), workItemRoutes),
  ...crudEndpoints(offerLetters, { list: offerLetterRoutes.list }),
  endpoint(offerLetterRoutes.create, ({ db, body }) => issueOfferLetter(db, body)),
];
