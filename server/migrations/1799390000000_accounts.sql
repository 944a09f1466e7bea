CREATE TABLE organisations (
  id uuid PRIMARY KEY,
  org_code text NOT NULL UNIQUE,
  name text NOT NULL,
  clock_defaults jsonb NOT NULL,
  bank_holidays text[] NOT NULL,
  contact jsonb NOT NULL DEFAULT '{"address": "", "phone": "", "email": ""}',
  duty_phone text NOT NULL DEFAULT '',
  is_setup_dismissed boolean NOT NULL DEFAULT false,
  wrapped_data_key bytea NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE users (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  username text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('surveyor', 'lead', 'admin')),
  password_hash text NOT NULL,
  disabled boolean NOT NULL DEFAULT false,
  sso_email text NOT NULL DEFAULT '',
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, username)
);
CREATE UNIQUE INDEX ON users (org_id, sso_email) WHERE sso_email <> '';

-- One row per sign-in.
CREATE TABLE sessions (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  device_name text NOT NULL,
  -- Set for a console session, which has no row in session_tokens.
  cookie_hash text UNIQUE,
  created_at timestamptz NOT NULL,
  is_revoked boolean NOT NULL DEFAULT false,
  last_sync_at timestamptz,
  queued_record_count integer NOT NULL DEFAULT 0,
  queued_photo_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users
);
CREATE INDEX ON sessions (org_id, user_id);

-- One row per issued pair of tokens. A refresh issues a pair of the next generation.
CREATE TABLE session_tokens (
  access_token_hash text PRIMARY KEY,
  refresh_token_hash text NOT NULL UNIQUE,
  org_id uuid NOT NULL,
  session_id uuid NOT NULL,
  generation integer NOT NULL,
  issued_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON session_tokens (org_id, session_id);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE login_failures (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
