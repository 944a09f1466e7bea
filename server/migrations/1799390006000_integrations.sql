-- The endpoint is a column, so that a case change learns whether there is one with no extra query.
ALTER TABLE organisations
  ADD COLUMN encrypted_webhook_endpoint bytea,
  ADD COLUMN hact_codes jsonb NOT NULL DEFAULT '{
    "emergency": {"priorityCode": "1", "workClassCode": "0"},
    "safety": {"priorityCode": "2", "workClassCode": "0"},
    "preventative": {"priorityCode": "3", "workClassCode": "0"}
  }',
  ADD COLUMN edi_parties jsonb NOT NULL DEFAULT '{
    "sender": {"id": "DEWMARK", "qualifier": "ZZZ"},
    "recipient": {"id": "LANDLORD", "qualifier": "ZZZ"}
  }';

CREATE TABLE api_keys (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  scopes text[] NOT NULL,
  key_hash text NOT NULL UNIQUE,
  key_suffix text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz,
  revoked_at timestamptz,
  PRIMARY KEY (org_id, id)
);

-- The order of the survey feed. Its trigger is deferred to the commit, when the transaction holds
-- the organisation's row of case_counters, so one organisation's indexes commit in ascending order.
CREATE TABLE seal_arrivals (
  org_id uuid NOT NULL,
  arrival_index bigint GENERATED ALWAYS AS IDENTITY,
  survey_id uuid NOT NULL,
  byte_count integer NOT NULL,
  PRIMARY KEY (org_id, arrival_index)
);

CREATE FUNCTION record_seal_arrival() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO seal_arrivals (org_id, survey_id, byte_count)
  VALUES (NEW.org_id, NEW.survey_id, octet_length(NEW.encrypted_canonical_json));
  RETURN NULL;
END;
$$;

CREATE CONSTRAINT TRIGGER record_arrival AFTER INSERT ON seals
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_seal_arrival();

CREATE TABLE webhook_deliveries (
  org_id uuid NOT NULL REFERENCES organisations,
  -- The id of the event.
  id uuid NOT NULL,
  arrival_index bigint GENERATED ALWAYS AS IDENTITY,
  -- Text, so that every attempt sends the same bytes.
  body text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'delivered', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  retry_until timestamptz NOT NULL,
  next_attempt_at timestamptz,
  last_attempt_at timestamptz,
  last_result text,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX ON webhook_deliveries (org_id, arrival_index);
CREATE INDEX ON webhook_deliveries (org_id, next_attempt_at, arrival_index)
  WHERE next_attempt_at IS NOT NULL;
CREATE INDEX ON webhook_deliveries (created_at);

-- The due soon and overdue events that have been enqueued. The key admits each only once.
CREATE TABLE milestone_alerts (
  org_id uuid NOT NULL,
  case_id uuid NOT NULL,
  milestone_id text NOT NULL,
  state text NOT NULL CHECK (state IN ('dueSoon', 'overdue')),
  PRIMARY KEY (org_id, case_id, milestone_id, state),
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);
