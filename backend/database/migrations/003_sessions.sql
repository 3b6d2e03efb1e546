-- A weekly repeat, in the club's time. Monday is weekday 1.
CREATE TABLE series (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    weekday int NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    time time NOT NULL,
    until_date date NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs,
    series_id uuid REFERENCES series,
    title text NOT NULL,
    type text NOT NULL CHECK (type IN ('water', 'land', 'erg', 'event')),
    start timestamptz NOT NULL,
    "end" timestamptz NOT NULL CHECK ("end" > start),
    place text,
    squad text,
    coach_id uuid NOT NULL REFERENCES members,
    capacity int CHECK (capacity > 0),
    fee_pence int NOT NULL CHECK (fee_pence >= 0),
    cancel_reason text,
    cancelled_at timestamptz,
    cancelled_by uuid REFERENCES members
);
CREATE INDEX ON sessions (club_id, start, id);
CREATE INDEX ON sessions (club_id, squad);
CREATE INDEX ON sessions (series_id);

CREATE TABLE attendance (
    session_id uuid NOT NULL REFERENCES sessions,
    member_id uuid NOT NULL REFERENCES members,
    state text NOT NULL CHECK (state IN ('signed_up', 'withdrawn', 'unavailable')),
    reason text,
    version int NOT NULL,
    late boolean NOT NULL,
    -- The idempotency key of the request that gave this answer.
    written_by uuid,
    tapped_at timestamptz,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (session_id, member_id)
);
