-- Each runner says here that it is alive, so that the jobs of one that has died can be taken over.
create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);
