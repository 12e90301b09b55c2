create domain check_in_weeks as smallint check (value between 0 and 4);

create table check_in_forms (
  title text not null,
  every_weeks check_in_weeks not null
);
call make_synced('check_in_forms');

create table check_in_questions (
  form_id row_id not null,
  position double precision not null,
  kind text not null check (kind in ('scale', 'choice', 'text', 'measurements', 'photos')),
  label text not null,
  low text not null,
  high text not null,
  choices text not null,
  body_fields text[] not null
);
call make_synced('check_in_questions');
alter table check_in_questions
  add foreign key (scope, form_id) references check_in_forms initially deferred;
create index on check_in_questions (scope, form_id);

create table check_ins (
  title text not null,
  every_weeks check_in_weeks not null,
  start_date date not null,
  questions jsonb not null
);
call make_synced('check_ins');

create table check_in_answers (
  check_in_id row_id not null,
  title text not null,
  date date not null,
  entries jsonb not null,
  measurement_id row_id,
  photo_ids text[] not null
);
call make_synced('check_in_answers');
create index on check_in_answers (scope, date);
