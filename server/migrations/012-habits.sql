create table daily_activities (
  date date not null,
  source text not null,
  steps integer check (steps between 0 and 200000),
  sleep_minutes smallint check (sleep_minutes between 0 and 1440)
);
call make_synced('daily_activities');
create unique index on daily_activities (scope, date, source);

create table habits (
  title text not null,
  assigned_by uuid references users on delete set null,
  schedules jsonb not null,
  reminder_time time_of_day,
  goal jsonb
);
call make_synced('habits');

create table habit_checks (
  habit_id row_id not null,
  date date not null,
  done boolean not null,
  made_on date not null
);
call make_synced('habit_checks');
alter table habit_checks add foreign key (scope, habit_id) references habits initially deferred;
create unique index on habit_checks (scope, date, habit_id);

create table habit_records (
  settled jsonb not null,
  open_days date[] not null
);
call make_synced('habit_records');
alter table habit_records add foreign key (scope, id) references habits initially deferred;
