import { contractLineRoutes, type ContractLine } from '@timesheet/domain/statements/contract-lines';
import sql, { raw } from 'sql-template-tag';
import { pageOf } from '../db/paging';
import { matching } from '../db/table';
import { endpoint, type Endpoint } from '../http/endpoint';

export const contractLineEndpoints: Endpoint[] = (['given', 'taken'] as const).map((module) =>
  endpoint(contractLineRoutes[module], ({ db, query: { limit, cursor, ...filters } }) => {
    const lines = sql`
      select id, date, seq, kind, description, amount::numeric(30, 2), source_id, subject_id, project_id,
             facts ->> 'quantity' as quantity, facts ->> 'unit' as unit, facts ->> 'unit_price' as unit_price
      from ${raw(module)}_statement_oldest_first where source <> 'movement' and ${matching(filters)}`;
    return pageOf<ContractLine>(db, lines, { by: ['date', 'seq'] }, { limit, cursor });
  }),
);
