create table reminder_settings (
  enabled boolean not null,
  lead_minutes smallint not null check (lead_minutes between 0 and 120),
  time time_of_day not null,
  weekdays smallint[] not null check (weekdays <@ '{1,2,3,4,5,6,7}')
);
call make_synced('reminder_settings');

create table push_addresses (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  service text not null check (service in ('apns', 'apnsSandbox', 'fcm', 'web')),
  "to" text not null unique,
  keys jsonb
);
create index on push_addresses (user_id);

-- The reminders that a device holds itself, or has been sent.
create table given_reminders (
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null,
  key text not null,
  due_at timestamptz not null,
  primary key (session_id, key)
);

-- A user is looked at again when this time comes, or when their scopes have moved on.
create table reminder_alarms (
  user_id uuid primary key references users on delete cascade,
  rings_at timestamptz not null,
  scope_versions bigint not null
);
