CREATE TABLE erg_results (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigserial,
    member_id uuid NOT NULL REFERENCES members,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The challenge that was active when it was saved, and so holds its metres.
    challenge_id uuid REFERENCES challenges,
    -- The idempotency key that saved it, by which a phone knows it from the entry still in its outbox.
    request_key uuid,
    kind text NOT NULL CHECK (kind IN ('piece', 'intervals', 'test')),
    fixed text NOT NULL CHECK (fixed IN ('distance', 'time')),
    distance_m int NOT NULL CHECK (distance_m > 0),
    time_tenths int NOT NULL CHECK (time_tenths > 0),
    intervals jsonb,
    stroke_rate int,
    date date NOT NULL,
    notes text,
    -- From workoutOf and scoreOf in rules/erg.js.
    workout text NOT NULL,
    score int NOT NULL,
    is_pb boolean NOT NULL DEFAULT false,
    version int NOT NULL DEFAULT 1,
    sync_state text NOT NULL DEFAULT 'none' CHECK (sync_state IN ('none', 'pending', 'sent', 'failed')),
    sync_error text,
    logbook_id text,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON erg_results (member_id, date, seq);
CREATE INDEX ON erg_results (member_id, workout, date, seq) INCLUDE (score);
CREATE INDEX ON erg_results (user_id);

CREATE TABLE logbook_links (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- New at each connection, so that work begun on an old one cannot overwrite it.
    id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    username text NOT NULL,
    weight_class text NOT NULL CHECK (weight_class IN ('H', 'L')),
    sealed_tokens text NOT NULL,
    -- One job at a time uses the tokens. A lease, because no transaction may stay open over an outside call.
    leased_until timestamptz
);

-- A connection that the member has yet to approve at the logbook.
CREATE TABLE logbook_requests (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    state_hash text NOT NULL UNIQUE,
    weight_class text NOT NULL,
    expires_at timestamptz NOT NULL
);
