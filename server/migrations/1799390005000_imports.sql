-- In the database, because the console's progress requests may reach any server process.
CREATE TABLE import_progress (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  saved_count integer NOT NULL,
  total_count integer NOT NULL,
  PRIMARY KEY (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users
);
