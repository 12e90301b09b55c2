create domain body_length_cm as double precision check (value between 10 and 300);

create table measurements (
  date date not null,
  source text not null,
  weight_kg double precision check (weight_kg between 20 and 400),
  body_fat_pct double precision check (body_fat_pct between 2 and 75),
  waist_cm body_length_cm,
  hip_cm body_length_cm,
  chest_cm body_length_cm,
  arm_cm body_length_cm,
  thigh_cm body_length_cm,
  check (num_nonnulls(weight_kg, body_fat_pct, waist_cm, hip_cm, chest_cm, arm_cm, thigh_cm) > 0)
);
call make_synced('measurements');
create index on measurements (scope, date);
