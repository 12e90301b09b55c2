create table routines (
  title text not null,
  items jsonb not null
);
call make_synced('routines');

create table training_maxes (
  weight_kg double precision check (weight_kg > 0)
);
call make_synced('training_maxes');

create table exercise_notes (
  note text not null
);
call make_synced('exercise_notes');

create table training_settings (
  rack jsonb,
  missing_equipment text[] not null,
  logs_rpe boolean not null,
  speaks boolean not null
);
call make_synced('training_settings');
