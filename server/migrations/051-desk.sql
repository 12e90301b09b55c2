create table client_tags (
  client_id uuid not null,
  tag text not null
);
call make_synced('client_tags');

create table client_notes (
  client_id uuid not null,
  date date not null,
  text text not null
);
call make_synced('client_notes');

create table dismissals (
  client_id uuid not null,
  kind text not null,
  mark text not null
);
call make_synced('dismissals');

create table habit_templates (
  title text not null,
  weekdays smallint[] not null check (weekdays <@ '{1,2,3,4,5,6,7}' and cardinality(weekdays) > 0),
  reminder_time time_of_day,
  goal jsonb
);
call make_synced('habit_templates');

-- What starts for a pending client when they join.
create table held_assignments (
  invite_id uuid not null references invites (id) on delete cascade,
  coach_id uuid not null references users on delete cascade,
  position bigint generated always as identity,
  source_id row_id not null,
  assignment jsonb not null,
  primary key (invite_id, source_id)
);

-- A client's line of the dashboard, as last worked out. Emptying this table loses nothing.
create unlogged table client_summaries (
  client_id uuid primary key references users on delete cascade,
  -- The day, and the state of the client's scope and thread, for which it holds.
  basis text not null,
  summary json not null
);
