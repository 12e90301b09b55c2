-- A hash of each deleted account's id, so that its devices can be told to wipe their copies.
create table deleted_accounts (id_hash bytea primary key);
