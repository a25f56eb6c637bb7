import {
  addItemsRoute,
  clientRoutes,
  offerLetterRoutes,
  projectRoutes,
  workItemRoutes,
} from '@timesheet/domain/taken/contract';
import { dated } from '../db/effective-date';
import { Table } from '../db/table';
import { crudEndpoints, endpoint, type Endpoint } from '../http/endpoint';
import { addItems } from './add-items';
import { issueOfferLetter, offerLetters } from './offer-letters';

const workItems = new Table(workItemRoutes.list, 'work_items', 'work_item_rows');
const projects = new Table(projectRoutes.list, 'taken_projects', 'taken_project_rows');
const { update: projectUpdate, ...plainProjectRoutes } = projectRoutes;
const { update: itemUpdate, ...plainItemRoutes } = workItemRoutes;

export const takenEndpoints: Endpoint[] = [
  ...crudEndpoints(new Table(clientRoutes.list, 'clients', 'client_rows'), clientRoutes),
  ...crudEndpoints(projects, plainProjectRoutes),
  endpoint(projectUpdate, async ({ db, id, body }) => projects.update(db, id, await dated(db, body))),
  ...crudEndpoints(workItems, plainItemRoutes),
  endpoint(itemUpdate, async ({ db, id, body }) => workItems.update(db, id, await dated(db, body))),
  endpoint(addItemsRoute, async ({ db, body }) => {
    const { ids, change_id } = await addItems(db, body.project_id, body.items);
    return { items: await workItems.getMany(db, ids), change_id };
  }),
  ...crudEndpoints(offerLetters, { list: offerLetterRoutes.list }),
  endpoint(offerLetterRoutes.create, ({ db, body }) => issueOfferLetter(db, body)),
];
