-- What each company has stored on the day of its last write. The companies of one pool share a daily allowance.
-- The key is not called `company_id`, so that deleting a company does not give the day's bytes back to its pool.
create table private.allowances (
  holder uuid unique references companies on delete set null,
  pool uuid not null default gen_random_uuid(),
  -- A hash of where and when it signed up, kept for that day alone.
  origin text,
  day date not null,
  bytes bigint not null default 0
);
create index on private.allowances (pool);
create index on private.allowances (origin) where origin is not null;

-- Members whom a restore has shut out, until their owner says who comes back.
create table private.paused_members (
  company_id uuid not null,
  member_id uuid not null,
  backup_at timestamptz not null,
  primary key (company_id, member_id),
  foreign key (company_id, member_id) references members on delete cascade
);
