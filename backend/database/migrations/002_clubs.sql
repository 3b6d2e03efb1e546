CREATE TABLE clubs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    plan text NOT NULL CHECK (plan IN ('free', 'paid')),
    time_zone text NOT NULL,
    bank_name text,
    sort_code text,
    account_no text,
    booking_enabled boolean NOT NULL DEFAULT true,
    per_outing_billing boolean NOT NULL DEFAULT false,
    gauge_station_id text,
    lat double precision,
    lon double precision,
    join_code text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Changing a UNIQUE column would take the lock that also blocks foreign-key checks, and could deadlock.
    EXCLUDE (join_code WITH =)
);

CREATE TABLE owner_codes (
    club_id uuid PRIMARY KEY REFERENCES clubs,
    hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

CREATE TABLE members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    name text NOT NULL,
    -- Once the account is deleted, the name that only money and safeguarding records show.
    kept_name text,
    birth_date date,
    status text NOT NULL CHECK (status IN ('pending', 'active', 'removed')),
    roles text[] NOT NULL,
    balance_pence bigint NOT NULL DEFAULT 0 CHECK (balance_pence >= 0),
    payment_reference text NOT NULL,
    joined_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, club_id)
);
CREATE INDEX ON members (club_id, lower(name), id);
CREATE INDEX ON members (club_id, status, lower(name), id);
CREATE INDEX ON members (club_id, lower(name), id) WHERE cardinality(roles) > 1;

-- Only where a club differs from the defaults in rules/permissions.js.
CREATE TABLE permissions (
    club_id uuid NOT NULL REFERENCES clubs,
    role text NOT NULL,
    action text NOT NULL,
    allowed boolean NOT NULL,
    PRIMARY KEY (club_id, role, action)
);
