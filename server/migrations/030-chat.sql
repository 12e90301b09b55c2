-- A thread is the scope of one coach link, and has that link's id.
alter table scopes add link_id uuid unique references coach_links on delete cascade;
alter table profiles add thread_id uuid references coach_links on delete set null;
create index on coach_links (client_id);

create table messages (
  sender_id uuid not null,
  text text not null,
  image_key text,
  video_key text,
  aspect_ratio double precision,
  topic jsonb,
  sent_at timestamptz not null,
  read_at timestamptz
);
call make_synced('messages');
create unique index on messages (scope, sent_at);
create index unread_messages on messages (scope, sender_id, sent_at) where read_at is null;
create index on messages (image_key) where image_key is not null;
create index on messages (video_key) where video_key is not null;

create table saved_replies (text text not null);
call make_synced('saved_replies');

create table scheduled_messages (
  client_ids uuid[] not null,
  text text not null,
  send_at timestamptz not null
);
call make_synced('scheduled_messages');

create table notification_settings (
  has_quiet_hours boolean not null,
  quiet_from time_of_day not null,
  quiet_until time_of_day not null,
  shows_text boolean not null,
  mails_unread boolean not null
);
call make_synced('notification_settings');

-- When each person was last mailed about a thread.
create table unread_mails (
  thread_id uuid not null references coach_links on delete cascade,
  user_id uuid not null references users on delete cascade,
  sent_at timestamptz not null,
  primary key (thread_id, user_id)
);
