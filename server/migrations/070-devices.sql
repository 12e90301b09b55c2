create table connections (
  state text not null check (state in ('connecting', 'connected', 'error', 'revoked', 'disconnected')),
  kinds text[] not null,
  backfill_percent smallint not null check (backfill_percent between 0 and 100),
  last_sync_at timestamptz,
  delayed boolean not null,
  skipped jsonb not null
);
call make_synced('connections');

create domain provider as text check (value in ('garmin', 'fitbit', 'withings', 'myfitnesspal'));

-- A visit to a provider's consent page: first under its OAuth state, then under its ticket.
create table consents (
  key_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  sealed text not null,
  expires_at timestamptz not null
);
create index on consents (user_id);

create table grants (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  provider provider not null,
  external_id text not null,
  sealed_tokens text not null,
  kinds text[] not null,
  read_through date not null,
  -- Null once the provider has ended the grant.
  poll_at timestamptz,
  unique (user_id, provider)
);
create index on grants (provider, external_id);
create index on grants (poll_at);
