// `npm run typecheck` fails if one of these wrong forms is accepted.
import { clientRoutes, workItemRoutes, type Client } from '@timesheet/domain/taken/contract';
import { useRecordForm } from './useRecordForm';

export function useWrongForms(row: Client): void {
  const valuesOf = (): { name: string; fone: string } => ({ name: '', fone: '' });
  // @ts-expect-error A misspelt field.
  useRecordForm({ routes: clientRoutes, row, valuesOf, bodyOf: (values) => values });

  const item = { project_id: '', description: '', unit: '', quantity: '', unit_price: '' };
  // @ts-expect-error Another record's routes.
  useRecordForm({ routes: workItemRoutes, row, valuesOf, bodyOf: () => item });
}
