-- Deleting a row looks for the rows that name it.
create index on enrollments (assigned_by);
create index on habit_checks (scope, habit_id);
create index on habits (assigned_by);
create index on held_assignments (coach_id);
create index on invites (used_by);
create index on meal_plans (assigned_by);
create index on passkey_challenges (user_id);
create index on profiles (thread_id);
create index on reports (user_id);
create index on unread_mails (user_id);
