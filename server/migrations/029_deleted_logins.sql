-- A deleted login keeps its id, which history names as an author, and nothing else.
alter table private.users alter column email drop not null, alter column password_hash drop not null;
