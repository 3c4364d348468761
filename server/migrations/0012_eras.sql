-- An era is one unbroken life of this database. Restoring its files restarts PostgreSQL, and
-- restoring a dump makes its tables anew, so either begins a new one.
CREATE FUNCTION current_era() RETURNS text LANGUAGE sql STABLE AS $$
  SELECT left(md5(concat(extract(epoch FROM pg_postmaster_start_time()), 'changes'::regclass::oid)), 12)
$$;

-- The family's last version in each era in which it wrote. A cursor past that was lost in a restore.
ALTER TABLE family_counters ADD COLUMN eras jsonb NOT NULL DEFAULT '{}';
