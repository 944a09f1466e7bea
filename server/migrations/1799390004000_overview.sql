-- Derived from the encrypted events on every change, so that lists can filter and sort on them.
ALTER TABLE cases
  ADD COLUMN review_state text CHECK (review_state IN ('awaiting', 'approved', 'returned')),
  ADD COLUMN outstanding_work_count integer NOT NULL DEFAULT 0,
  ADD COLUMN work_target_at timestamptz;

-- Sort orders of the case table. A view that can be a small share of the cases has a partial index.
CREATE INDEX ON cases (org_id, address, id) WHERE revision > 0;
CREATE INDEX ON cases (org_id, reported_at, id) WHERE status <> 'closed';
CREATE INDEX ON cases (org_id, status, (NOT emergency), coalesce(next_due_at, 'infinity'), id)
  WHERE revision > 0;
CREATE INDEX ON cases (org_id, (NOT emergency), coalesce(next_due_at, 'infinity'), id)
  WHERE revision > 0;
CREATE INDEX ON cases (org_id, (NOT emergency), coalesce(next_due_at, 'infinity'), id)
  WHERE status <> 'closed';
CREATE INDEX ON cases (org_id, (NOT emergency), coalesce(next_due_at, 'infinity'), id)
  WHERE emergency;
CREATE INDEX ON cases (org_id, (NOT emergency), coalesce(next_due_at, 'infinity'), id)
  WHERE status <> 'closed' AND assignee_id IS NULL;
CREATE INDEX ON cases (org_id, (NOT emergency), coalesce(next_due_at, 'infinity'), id)
  WHERE status <> 'closed' AND review_state = 'awaiting';
CREATE INDEX ON cases (org_id, coalesce(work_target_at, 'infinity'), id)
  WHERE status <> 'closed' AND outstanding_work_count > 0;

-- The text search parser would read "14/2" as a path, and "HS-1001" as a word and a negative number.
CREATE FUNCTION remove_punctuation(content text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN translate(replace(content, '’', ''), '-/.@<>''', '      ');

-- The last term is the postcode without its space.
CREATE FUNCTION build_search_vector(address text, identifiers text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE
  RETURN to_tsvector('simple', remove_punctuation(
    address || ' ' || identifiers || ' ' || replace(right(address, 8), ' ', '')
  ));

ALTER TABLE cases ADD COLUMN search_vector tsvector NOT NULL
  GENERATED ALWAYS AS (build_search_vector(address, uprn || ' ' || coalesce(external_ref, ''))) STORED;
ALTER TABLE properties ADD COLUMN search_vector tsvector NOT NULL
  GENERATED ALWAYS AS (build_search_vector(address, uprn)) STORED;

-- Without a pending list, which every search would have to scan.
CREATE INDEX ON cases USING gin (search_vector) WITH (fastupdate = off);
-- A short pending list, because imports insert in bulk.
CREATE INDEX ON properties USING gin (search_vector) WITH (gin_pending_list_limit = 512);

-- The overview reads these totals, so its time does not grow with the number of cases. Their
-- triggers are deferred to the commit, when the transaction holds the organisation's row of
-- case_counters: two transactions therefore never lock totals in opposite orders.
CREATE TABLE open_case_totals (
  org_id uuid NOT NULL REFERENCES organisations,
  -- Infinity for cases with no open milestone.
  next_due_at timestamptz NOT NULL,
  emergency boolean NOT NULL,
  is_unassigned boolean NOT NULL,
  case_count integer NOT NULL,
  PRIMARY KEY (org_id, next_due_at, emergency, is_unassigned)
);

CREATE FUNCTION add_to_totals(case_row cases, delta integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO open_case_totals AS totals
  SELECT case_row.org_id, coalesce(case_row.next_due_at, 'infinity'), case_row.emergency,
    case_row.assignee_id IS NULL, delta
  WHERE case_row.status <> 'closed'
  ON CONFLICT ON CONSTRAINT open_case_totals_pkey
    DO UPDATE SET case_count = totals.case_count + delta;
  DELETE FROM open_case_totals
  WHERE org_id = case_row.org_id AND next_due_at = case_row.next_due_at AND case_count = 0;
END;
$$;

CREATE TABLE milestone_totals (
  org_id uuid NOT NULL REFERENCES organisations,
  -- The London date on which the result is decided: the completion or the deadline, if earlier.
  result_date date NOT NULL,
  kind text NOT NULL,
  result text NOT NULL CHECK (result IN ('open', 'met', 'missed', 'notRequired')),
  milestone_count integer NOT NULL,
  PRIMARY KEY (org_id, result_date, kind, result)
);

CREATE FUNCTION add_to_totals(milestone milestones, delta integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO milestone_totals AS totals
  SELECT milestone.org_id,
    (least(milestone.done_at, milestone.due_at) AT TIME ZONE 'Europe/London')::date,
    milestone.kind, coalesce(milestone.result, 'open'), delta
  ON CONFLICT ON CONSTRAINT milestone_totals_pkey
    DO UPDATE SET milestone_count = totals.milestone_count + delta;
END;
$$;

CREATE FUNCTION update_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    PERFORM add_to_totals(OLD, -1);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM add_to_totals(NEW, 1);
  END IF;
  RETURN NULL;
END;
$$;

CREATE CONSTRAINT TRIGGER update_totals AFTER INSERT OR UPDATE OR DELETE ON milestones
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_totals();
CREATE CONSTRAINT TRIGGER update_totals AFTER INSERT OR DELETE ON cases
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_totals();
CREATE CONSTRAINT TRIGGER update_changed_totals AFTER UPDATE ON cases
  INITIALLY DEFERRED FOR EACH ROW
  WHEN ((OLD.status = 'closed', OLD.next_due_at, OLD.emergency, OLD.assignee_id IS NULL)
    IS DISTINCT FROM (NEW.status = 'closed', NEW.next_due_at, NEW.emergency, NEW.assignee_id IS NULL))
  EXECUTE FUNCTION update_totals();

-- The result of the last complete nightly check of every chain.
CREATE TABLE chain_checks (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  finished_at timestamptz NOT NULL,
  intact_count integer NOT NULL,
  failure_count integer NOT NULL,
  failures jsonb NOT NULL
);
