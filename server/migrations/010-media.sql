create table media_files (
  key text primary key,
  owner_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('image', 'video')),
  bytes bigint not null check (bytes > 0),
  -- Null until the whole file has arrived and been checked.
  content_type text,
  -- Null while some row is known to name the file.
  kept_until timestamptz
);
create index on media_files (owner_id);

create index on exercises (video_key);
create index on exercises (poster_key);
