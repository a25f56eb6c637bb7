import {
  addItemsRoute,
  clientRoutes,
  offerLetterRoutes,
  projectRoutes,
  workItemRoutes,
} from '@timesheet/domain/taken/contract';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { addItems } from './add-items';
import { issueOfferLetter, offerLetters } from './offer-letters';

const workItems = new Table(workItemRoutes.list, 'work_items', 'work_item_rows');

export const takenEndpoints: Endpoint[] = [
  ...crudEndpoints(new Table(clientRoutes.list, 'clients', 'client_rows'), clientRoutes),
  ...crudEndpoints(new Table(projectRoutes.list, 'taken_projects', 'taken_project_rows'), projectRoutes),
  ...crudEndpoints(workItems, workItemRoutes),
  endpoint(addItemsRoute, async ({ db, body }) => {
    const { ids, change_id } = await addItems(db, body.project_id, body.items);
    return { items: await workItems.getMany(db, ids), change_id };
  }),
  ...crudEndpoints(offerLetters, { list: offerLetterRoutes.list }),
  endpoint(offerLetterRoutes.create, ({ db, body }) => issueOfferLetter(db, body)),
];
