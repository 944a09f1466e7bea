CREATE TABLE admin_log_entries (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  arrival_index integer NOT NULL,
  encrypted_content bytea NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, arrival_index)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON admin_log_entries
  EXECUTE FUNCTION refuse_modification();

-- A subject identifies a person only for one issuer and client, so changing either replaces the row.
CREATE TABLE sso_providers (
  org_id uuid NOT NULL UNIQUE REFERENCES organisations,
  id uuid NOT NULL,
  issuer text NOT NULL,
  client_id text NOT NULL,
  encrypted_client_secret bytea,
  authorization_endpoint text NOT NULL,
  token_endpoint text NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE sso_links (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  provider_id uuid NOT NULL,
  subject text NOT NULL,
  PRIMARY KEY (org_id, user_id),
  UNIQUE (org_id, provider_id, subject),
  FOREIGN KEY (org_id, user_id) REFERENCES users,
  FOREIGN KEY (org_id, provider_id) REFERENCES sso_providers ON DELETE CASCADE
);
