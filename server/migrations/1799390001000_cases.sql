-- A sequence would not do: its values commit out of order, and a pull would skip the late ones.
CREATE TABLE case_counters (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  revision bigint NOT NULL DEFAULT 0,
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  epoch_start_revision bigint NOT NULL DEFAULT 0
);

-- Separate from case_counters, so that a long register update delays no case change.
CREATE TABLE property_counters (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  revision bigint NOT NULL DEFAULT 0
);

CREATE TABLE properties (
  org_id uuid NOT NULL REFERENCES organisations,
  uprn text NOT NULL,
  address text NOT NULL,
  lat double precision,
  lng double precision,
  revision bigint NOT NULL,
  PRIMARY KEY (org_id, uprn),
  CHECK (num_nulls(lat, lng) IN (0, 2))
);
-- The predicate is always true. It keeps lookups by UPRN on the primary key: without statistics for
-- a new organisation, the planner would scan all of its rows through this index instead.
CREATE INDEX ON properties (org_id, revision, uprn) WHERE revision > 0;

CREATE TABLE cases (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  uprn text NOT NULL,
  address text NOT NULL,
  lat double precision,
  lng double precision,
  pin_source text,
  hazard_types text[] NOT NULL,
  reported_at timestamptz NOT NULL,
  assignee_id uuid,
  external_ref text,
  appointment_at timestamptz,
  encrypted_household bytea NOT NULL,
  clock_defaults jsonb NOT NULL,
  -- Derived from the events on every change. None of these three depends on the current time.
  status text NOT NULL,
  emergency boolean NOT NULL,
  next_due_at timestamptz,
  revision bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, assignee_id) REFERENCES users,
  CHECK (num_nulls(lat, lng, pin_source) IN (0, 3))
);
-- As for properties, every index has a predicate that keeps lookups by other columns off it. A
-- comparison implies IS NOT NULL; a query that sorts has to state `revision > 0`.
CREATE UNIQUE INDEX ON cases (org_id, external_ref) WHERE external_ref IS NOT NULL;
CREATE INDEX ON cases (org_id, uprn) WHERE uprn IS NOT NULL;
CREATE INDEX ON cases (org_id, revision, id) WHERE revision > 0;
CREATE INDEX ON cases (org_id, reported_at, id) WHERE revision > 0;
CREATE INDEX ON cases (org_id, assignee_id) WHERE assignee_id IS NOT NULL;
CREATE INDEX ON cases (org_id, next_due_at, id) WHERE next_due_at IS NOT NULL;

-- Everyone to whom a case is or has been assigned.
CREATE TABLE case_assignees (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  case_id uuid NOT NULL,
  PRIMARY KEY (org_id, user_id, case_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);

CREATE TABLE milestones (
  org_id uuid NOT NULL,
  case_id uuid NOT NULL,
  id text NOT NULL,
  sort_index integer NOT NULL,
  kind text NOT NULL,
  basis text NOT NULL,
  starts_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  done_at timestamptz,
  -- Null while open. Whether an open milestone is due soon or overdue is derived when it is read.
  result text CHECK (result IN ('met', 'missed', 'notRequired')),
  PRIMARY KEY (org_id, case_id, id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);
CREATE INDEX ON milestones (org_id, due_at) WHERE result IS NULL;
CREATE INDEX ON milestones (org_id, done_at) WHERE done_at IS NOT NULL;

CREATE TABLE survey_drafts (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  encrypted_content bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, case_id, id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);

-- Outbox items that have been applied, so that a replay changes nothing.
CREATE TABLE accepted_items (
  org_id uuid NOT NULL,
  case_id uuid NOT NULL,
  id uuid NOT NULL,
  PRIMARY KEY (org_id, case_id, id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);
