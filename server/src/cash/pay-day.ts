import { payDayRoutes, type PayDayRow } from '@timesheet/domain/cash/contract';
import sql from 'sql-template-tag';
import { oldestFirst, pageOf } from '../db/paging';
import { endpoint, type Endpoint } from '../http/endpoint';

export const payDayEndpoint: Endpoint = endpoint(payDayRoutes.list, ({ db, caller, query }) =>
  pageOf<PayDayRow>(
    db,
    sql`with owed as materialized (select * from owed_up_to(${query.up_to ?? caller.today}))
        select s.id, s.name, s.active, owed.balance, owed.to_pay, s.seq
        from owed join staff s on s.id = owed.staff_id
        where s.active or owed.balance > 0`,
    oldestFirst,
    query,
  ),
);
