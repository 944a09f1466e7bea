CREATE TABLE case_events (
  org_id uuid NOT NULL,
  case_id uuid NOT NULL,
  id uuid NOT NULL,
  arrival_index integer NOT NULL,
  type text NOT NULL,
  occurred_at timestamptz NOT NULL,
  encrypted_content bytea NOT NULL,
  PRIMARY KEY (org_id, case_id, id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);

CREATE TABLE audit_events (
  org_id uuid NOT NULL,
  case_id uuid NOT NULL,
  id uuid NOT NULL,
  arrival_index integer NOT NULL,
  action text NOT NULL,
  at timestamptz NOT NULL,
  encrypted_content bytea NOT NULL,
  PRIMARY KEY (org_id, case_id, id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);

CREATE TABLE photos (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  sha256 text NOT NULL,
  content_type text NOT NULL,
  byte_count integer NOT NULL,
  uploaded_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);

CREATE TABLE seals (
  org_id uuid NOT NULL,
  survey_id uuid NOT NULL,
  case_id uuid NOT NULL,
  uprn text NOT NULL,
  chain_index integer NOT NULL,
  version integer NOT NULL,
  sealed_at timestamptz NOT NULL,
  encrypted_canonical_json bytea NOT NULL,
  prev_seal_hash text,
  seal_hash text NOT NULL,
  signature text NOT NULL,
  key_id text NOT NULL,
  PRIMARY KEY (org_id, survey_id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases
);
-- The predicate is always true. It keeps lookups by survey_id on the primary key.
CREATE UNIQUE INDEX ON seals (org_id, uprn, chain_index) WHERE uprn IS NOT NULL;

-- Seals that a restore from backup lost and a device returned. `signature` covers the replacement.
CREATE TABLE lost_seals (
  org_id uuid NOT NULL REFERENCES organisations,
  uprn text NOT NULL,
  seal_hash text NOT NULL,
  replacement_seal_hash text NOT NULL,
  encrypted_entry bytea NOT NULL,
  signature text NOT NULL,
  key_id text NOT NULL,
  PRIMARY KEY (org_id, uprn, seal_hash)
);

CREATE FUNCTION refuse_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END;
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON case_events
  EXECUTE FUNCTION refuse_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  EXECUTE FUNCTION refuse_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON photos
  EXECUTE FUNCTION refuse_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON seals
  EXECUTE FUNCTION refuse_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON lost_seals
  EXECUTE FUNCTION refuse_modification();
