-- Drawn anew by each transaction that changes the company. A count would tell every member how much has been saved, and
-- would repeat itself after a restore.
create table private.revisions (
  company_id uuid primary key references companies on delete cascade,
  nonce uuid not null default gen_random_uuid()
);
