create table imports (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  bytes bigint not null,
  created_at timestamptz not null,
  state text not null
    check (state in ('uploading', 'reading', 'ready', 'storing', 'done', 'undone', 'failed')),
  percent smallint not null default 0,
  answers jsonb not null default '{}',
  preview jsonb,
  problem jsonb,
  undoing jsonb
);
create index on imports (user_id, created_at);
