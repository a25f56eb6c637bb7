create function backup_status() returns table (last_good_at timestamptz, failed_at timestamptz)
language sql stable security definer set search_path = public, pg_temp
begin atomic
  select last_good_at, failed_at from private.backups where my_role() = 'owner';
end;
