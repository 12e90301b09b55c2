create domain diet as text check (value in ('omnivore', 'pescatarian', 'vegetarian', 'vegan'));
create domain meals_per_day as smallint check (value between 2 and 6);
create domain nutrient as double precision check (value >= 0);
create domain meal_slot as text check (
  value in ('breakfast', 'morningSnack', 'lunch', 'afternoonSnack', 'dinner', 'eveningSnack')
);

create table nutrition_profiles (
  height_cm double precision not null check (height_cm between 100 and 250),
  weight_kg double precision not null check (weight_kg between 20 and 400),
  birth_year smallint not null,
  sex text not null check (sex in ('female', 'male', 'unstated')),
  activity text not null check (activity in ('sedentary', 'light', 'moderate', 'high', 'extreme')),
  pregnant boolean not null,
  diet diet not null,
  allergies text[] not null,
  dislikes text not null,
  meals_per_day meals_per_day not null
);
call make_synced('nutrition_profiles');

create table foods (
  name text not null,
  kcal nutrient not null,
  protein_g nutrient not null,
  carbs_g nutrient not null,
  fat_g nutrient not null,
  portion jsonb,
  aisle text,
  contains text[]
);
call make_synced('foods');

create table recipes (
  name text not null,
  course text not null check (course in ('breakfast', 'main', 'snack')),
  servings smallint not null check (servings > 0),
  ingredients jsonb not null,
  minutes smallint not null check (minutes > 0),
  steps text[] not null
);
call make_synced('recipes');

create table saved_meals (dish jsonb not null);
call make_synced('saved_meals');

create table meal_templates (
  title text not null,
  targets jsonb not null,
  rest_targets jsonb,
  training_days smallint[] not null,
  times jsonb not null,
  hide_numbers boolean not null,
  diet diet not null,
  allergies text[] not null,
  dislikes text not null,
  meals_per_day meals_per_day not null
);

create table meal_plans (
  like meal_templates,
  template_id row_id not null,
  assigned_by uuid references users on delete set null,
  start_date date not null,
  end_date date check (end_date >= start_date),
  meals jsonb not null
);
call make_synced('meal_templates');
call make_synced('meal_plans');
create unique index one_open_meal_plan on meal_plans (scope) where end_date is null;

create table template_meals (
  template_id row_id not null,
  weekday smallint not null check (weekday between 1 and 7),
  slot meal_slot not null,
  dish jsonb not null
);
call make_synced('template_meals');
alter table template_meals
  add foreign key (scope, template_id) references meal_templates initially deferred;
create index on template_meals (scope, template_id);

create table meal_ticks (
  date date not null,
  slot meal_slot not null,
  name text not null,
  kcal nutrient not null,
  protein_g nutrient not null,
  carbs_g nutrient not null,
  fat_g nutrient not null
);
call make_synced('meal_ticks');
create index on meal_ticks (scope, date);

create table meal_swaps (
  date date not null,
  slot meal_slot not null,
  plan_id row_id not null,
  dish jsonb not null
);
call make_synced('meal_swaps');
create index on meal_swaps (scope, date);

create table food_entries (date date not null, dish jsonb not null);
call make_synced('food_entries');
create index on food_entries (scope, date);

create table nutrition_entries (
  date date not null,
  source text not null,
  kcal nutrient not null,
  protein_g nutrient not null,
  carbs_g nutrient not null,
  fat_g nutrient not null
);
call make_synced('nutrition_entries');
create index on nutrition_entries (scope, date);
