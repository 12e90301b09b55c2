create table progress_photos (
  date date not null,
  pose text not null check (pose in ('front', 'side', 'back')),
  storage_key text not null,
  width smallint not null check (width between 1 and 2048),
  height smallint not null check (height between 1 and 2048)
);
call make_synced('progress_photos');
create index on progress_photos (scope, date);
create index on progress_photos (storage_key);
