create table users (
  id uuid primary key,
  email text not null unique,
  suspended boolean not null default false,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  -- When its holder last gave a code or a passkey.
  proved_at timestamptz
);
create index on sessions (user_id);

create table passkeys (
  id text primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  public_key bytea not null,
  counter bigint not null,
  created_at timestamptz not null
);
create index on passkeys (user_id);

create table passkey_challenges (
  id uuid primary key,
  challenge text not null,
  -- Null for signing in, where the passkey says who it is.
  user_id uuid references users on delete cascade,
  expires_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  expires_at timestamptz not null
);

-- In the form that rate-limiter-flexible reads. Keys are hashed.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
