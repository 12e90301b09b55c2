create domain row_id as text collate "C";

create table scopes (
  id text collate "C" primary key,
  owner_id uuid references users on delete cascade,
  epoch uuid not null default gen_random_uuid(),
  -- Each changed row takes the next number. Writers lock this row, so numbers commit in order.
  version bigint not null default 0
);
create index on scopes (owner_id);

create table tombstones (
  scope text collate "C" not null references scopes on delete cascade,
  entity text not null,
  id row_id not null,
  version bigint not null,
  stamp timestamptz not null,
  primary key (scope, entity, id)
);
create index on tombstones (scope, version);

create table writes (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  stamp timestamptz not null,
  received_at timestamptz not null,
  primary key (user_id, id)
);

-- Gives a table the columns, key and index that the feed reads.
create procedure make_synced(synced regclass) language plpgsql as $$
begin
  execute format(
    'alter table %s
       add scope text collate "C" not null references scopes on delete cascade,
       add id row_id not null,
       add version bigint not null,
       add stamps jsonb not null,
       add primary key (scope, id)',
    synced
  );
  execute format('create index on %s (scope, version)', synced);
end
$$;

create domain level as text check (value in ('beginner', 'intermediate', 'advanced'));
create domain goal as text
  check (value in ('strength', 'muscle', 'fatLoss', 'endurance', 'mobility', 'general'));
create domain time_of_day as text check (value ~ '^([01]\d|2[0-3]):[0-5]\d$');

create table profiles (
  display_name text not null,
  picture_key text,
  roles text[] not null check (roles <@ '{client,coach}' and cardinality(roles) > 0),
  units text not null check (units in ('metric', 'imperial')),
  goal goal,
  level level,
  timezone text not null,
  first_weekday smallint not null check (first_weekday between 1 and 7),
  coach_id uuid references users on delete set null,
  onboarded boolean not null
);
call make_synced('profiles');
create index on profiles (coach_id);
create index on profiles (picture_key);
