create table communities (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  description text not null,
  goal goal not null,
  audience text not null check (audience in ('everyone', 'clients'))
);
create index on communities (owner_id);

create table memberships (
  community_id uuid not null references communities on delete cascade,
  user_id uuid not null references users on delete cascade,
  banned boolean not null default false,
  primary key (community_id, user_id)
);
create index on memberships (user_id);

create table posts (
  id uuid primary key,
  position bigint generated always as identity,
  community_id uuid not null references communities on delete cascade,
  -- Set on a comment.
  parent_id uuid references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  image_key text,
  aspect_ratio double precision,
  shared jsonb,
  created_at timestamptz not null,
  edited boolean not null default false,
  pinned boolean not null default false check (not pinned or parent_id is null),
  hidden boolean not null default false
);
create index on posts (community_id, position);
create index on posts (parent_id, position) where parent_id is not null;
create index on posts (author_id);
create index on posts (image_key) where image_key is not null;
create unique index one_pinned_post on posts (community_id) where pinned;

create table likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (post_id, user_id)
);
create index on likes (user_id);

create table reports (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- A reviewed report no longer counts, and stays so that its maker cannot report again.
  reviewed boolean not null default false,
  primary key (post_id, user_id)
);
create index open_reports on reports (post_id) where not reviewed;

create table blocks (
  user_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade check (blocked_id <> user_id),
  primary key (user_id, blocked_id)
);
create index on blocks (blocked_id);

create table unseen_replies (
  user_id uuid not null references users on delete cascade,
  post_id uuid not null references posts on delete cascade,
  primary key (user_id, post_id)
);
create index on unseen_replies (post_id);
