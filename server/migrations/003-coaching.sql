create table invites (
  code text primary key check (length(code) = 8),
  id uuid not null unique,
  coach_id uuid not null references users on delete cascade,
  -- With a name, an unused invite is a pending client.
  name text,
  email text,
  expires_at timestamptz not null,
  used_at timestamptz,
  used_by uuid references users on delete set null
);
create index on invites (coach_id, expires_at);

create table coach_links (
  id uuid primary key,
  coach_id uuid not null references users on delete cascade,
  client_id uuid not null references users on delete cascade,
  invite_code text unique references invites on delete set null,
  started_at timestamptz not null,
  ended_at timestamptz,
  check (coach_id <> client_id)
);
create unique index one_coach_at_a_time on coach_links (client_id) where ended_at is null;
create index on coach_links (coach_id);
