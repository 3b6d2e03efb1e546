CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    email text UNIQUE,
    password_hash text,
    apple_subject text UNIQUE,
    -- Apple's refresh token and the client that it was issued to, kept only to revoke it.
    apple_grant jsonb,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE tokens (
    hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON tokens (user_id);

-- A row with no fingerprint is a spent key: its request was replaced before it arrived.
CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key uuid NOT NULL,
    fingerprint text,
    status int,
    body json,
    PRIMARY KEY (user_id, key)
);

CREATE TABLE reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    hash text NOT NULL,
    tries_left int NOT NULL,
    expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible fixes these columns and their order.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points int NOT NULL DEFAULT 0,
    expire bigint
);
