-- Null for the notes of the first release, which kept no author.
alter table notes add column created_by uuid;

-- `topic` is the table, and the row's kind where that decides who may read it. `former_topic` is set when an edit changed it.
-- `follows` is the change that touched the row last, so one look-up tells whether a change has been built on.
alter table history add column topic text, add column former_topic text, add column follows bigint;
drop index history_of_topic;
drop function history_topic;

update history set topic = entity || case entity when 'cash_movements' then ':' || (coalesce(after, before) ->> 'kind') else '' end,
  former_topic = case when entity = 'cash_movements' and before ->> 'kind' <> after ->> 'kind'
                      then entity || ':' || (before ->> 'kind') end,
  follows = (select max(earlier.change_id) from history earlier
             where earlier.company_id = history.company_id and earlier.row_id = history.row_id
               and earlier.change_id < history.change_id);
alter table history alter column topic set not null;

-- What each statement of a change did, in sum. A page finds and counts changes here, without reading their rows.
create table history_parts (
  company_id uuid not null,
  change_id bigint not null,
  -- Its first two rows.
  first_seqs bigint[] not null,
  entity text not null,
  topic text not null,
  action text not null,
  row_count int not null
);
insert into history_parts
select company_id, change_id, (array_agg(seq order by seq))[1:2], entity, topic, action, count(*)
from history group by company_id, change_id, entity, topic, action;
create index on history_parts (company_id, change_id);
-- By topic, so that a member never waits for the changes that they may not see to be passed over.
create index on history_parts (company_id, topic, change_id);
create index on history_parts (company_id, topic, change_id) where action = 'delete';

create index history_following on history (company_id, follows) where follows is not null;

-- The people and accounts that each history row is about. `needs` is the module that may know of the tie, if not all may.
create table history_subjects (
  company_id uuid not null,
  subject_id uuid not null,
  topic text not null,
  change_id bigint not null,
  seq bigint not null,
  action text not null,
  needs text,
  primary key (company_id, subject_id, topic, change_id, seq)
);
create index on history_subjects (company_id, subject_id, topic, change_id, seq) where action = 'delete';

insert into history_subjects
select company_id, subject.id::uuid, topic, change_id, seq, action, subject.needs
from history,
     lateral (select case entity when 'staff' then 'id' else 'staff_id' end as person,
                     case entity when 'cash_accounts' then 'id' else 'cash_account_id' end as account) keys,
     lateral (values (coalesce(after, before) ->> person, null), (coalesce(after, before) ->> account, 'cash'),
                     (nullif(before ->> person, coalesce(after, before) ->> person), 'staff'),
                     (nullif(before ->> account, coalesce(after, before) ->> account), 'cash')) subject (id, needs)
where subject.id is not null;

-- What each row that others point at is called, or was when it was deleted.
create table private.names (
  company_id uuid not null,
  id uuid not null,
  name text not null,
  primary key (company_id, id)
);
insert into private.names
select company_id, id, name from staff union all select company_id, id, name from cash_accounts
union all select company_id, id, name from clients union all select company_id, id, name from taken_projects
union all select company_id, id, name from contractors union all select company_id, id, description from work_items
union all select company_id, id, description from assignments;
insert into private.names
select company_id, row_id, coalesce(before ->> 'name', before ->> 'description') from history
where action = 'delete' and entity in ('staff', 'cash_accounts', 'taken_projects', 'contractors', 'assignments')
order by change_id desc
on conflict do nothing;

-- The schema folder fills the tables below afresh, through `private.track` and `private.undoable`.
create table private.tracked_tables (
  entity text primary key,
  readers text[] not null,
  editor text,
  named_for text[] not null,
  kind_column text,
  kinds text[] not null,
  party_reads boolean not null,
  person_column text,
  account_column text,
  -- The longest chain of foreign keys that leads from the table. Shallow tables are restored first.
  depth int not null,
  name_column text
);

create table private.tracked_columns (
  entity text not null,
  name text not null,
  form text not null check (form in ('plain', 'decimal', 'hidden')),
  needs text,
  points_at text,
  primary key (entity, name)
);

create table private.undo_rules (
  entity text not null,
  actions text[] not null,
  editor text,
  changing text,
  beside text
);
