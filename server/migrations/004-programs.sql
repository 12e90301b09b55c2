create domain exercise_measure as text check (value in ('reps', 'time', 'distance'));
create domain exercise_load as text
  check (value in ('weighted', 'bodyweight', 'added', 'assisted'));

create table exercises (
  name text not null,
  measure exercise_measure not null,
  load exercise_load not null,
  nicknames text[] not null,
  muscle_groups text[] not null,
  secondary_muscles text[] not null,
  equipment text not null,
  level level not null,
  pattern text,
  setup text not null,
  cues text[] not null,
  mistake text not null,
  easier_ids text[] not null,
  harder_ids text[] not null,
  video_key text,
  poster_key text
);
call make_synced('exercises');

create table programs (
  title text not null,
  description text not null,
  level level not null,
  goal goal not null,
  equipment text not null check (equipment in ('gym', 'dumbbells', 'none')),
  weeks smallint not null check (weeks between 1 and 52),
  cover_exercise_id text,
  outline jsonb,
  archived boolean not null
);
call make_synced('programs');

create table program_days (
  program_id row_id not null,
  week smallint not null check (week between 1 and 52),
  day smallint not null check (day between 1 and 7),
  title text not null,
  notes text not null,
  follow_along boolean not null,
  video_key text,
  items jsonb not null
);
call make_synced('program_days');
alter table program_days add foreign key (scope, program_id) references programs initially deferred;
create index on program_days (scope, program_id);
create index on program_days (video_key) where video_key is not null;

create table enrollments (
  program_id row_id not null,
  assigned_by uuid references users on delete set null,
  title text not null,
  weeks smallint not null check (weeks between 1 and 52),
  first_week smallint not null,
  revision text not null,
  swaps jsonb not null,
  start_date date not null,
  weekdays smallint[] not null check (weekdays <@ '{1,2,3,4,5,6,7}'),
  time time_of_day not null,
  state text not null check (state in ('active', 'paused', 'completed', 'abandoned')),
  state_from date not null
);
call make_synced('enrollments');
create unique index one_active_enrollment on enrollments (scope) where state = 'active';

create table scheduled_workouts (
  enrollment_id row_id not null,
  date date,
  time time_of_day not null,
  skipped boolean not null,
  tailored boolean not null,
  week smallint not null check (week between 1 and 52),
  day smallint not null check (day between 1 and 7),
  title text not null,
  notes text not null,
  follow_along boolean not null,
  video_key text,
  items jsonb not null
);
call make_synced('scheduled_workouts');
alter table scheduled_workouts
  add foreign key (scope, enrollment_id) references enrollments initially deferred;
create index on scheduled_workouts (scope, date);
create index on scheduled_workouts (scope, enrollment_id);
create index on scheduled_workouts (video_key) where video_key is not null;
