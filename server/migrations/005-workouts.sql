create table workout_logs (
  date date not null,
  started_at timestamptz not null,
  ended_at timestamptz not null check (ended_at >= started_at),
  title text not null,
  source text not null check (source in ('manual', 'watch', 'device', 'import')),
  origin jsonb,
  scheduled_workout_id row_id,
  note text not null,
  effort smallint check (effort between 1 and 5),
  exercises jsonb not null
);
call make_synced('workout_logs');
create index on workout_logs (scope, date);
create index on workout_logs (scope, scheduled_workout_id);

create table exercise_records (
  name text not null,
  measure exercise_measure not null,
  load exercise_load not null,
  bests jsonb not null,
  new_best_count integer not null check (new_best_count >= 0),
  last_started_at timestamptz not null,
  last_sets jsonb not null,
  last_target jsonb,
  miss_streak integer not null check (miss_streak >= 0)
);
call make_synced('exercise_records');

create table personal_bests (
  exercise_id row_id not null,
  kind text not null check (kind in ('maxWeight', 'maxReps', 'estOneRepMax', 'longestTime')),
  value double precision not null check (value >= 0),
  previous_value double precision not null,
  date date not null,
  achieved_at timestamptz not null,
  workout_log_id row_id not null
);
call make_synced('personal_bests');
alter table personal_bests
  add foreign key (scope, workout_log_id) references workout_logs initially deferred;
create index on personal_bests (scope, workout_log_id);
create index on personal_bests (scope, date);

create table badges (
  type text not null check (type in ('first_pb', 'pb_count', 'streak')),
  threshold smallint not null,
  earned_at timestamptz not null,
  earned_by row_id not null
);
call make_synced('badges');
create unique index one_badge_per_threshold on badges (scope, type, threshold);
