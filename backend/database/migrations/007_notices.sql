CREATE TABLE notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigserial,
    member_id uuid NOT NULL REFERENCES members,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    -- The ids of what the notice is about, such as {"sessionId": …}.
    subject jsonb NOT NULL,
    -- A later notice with the same slot updates this one in place.
    slot text,
    read_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON notices (member_id, seq);
CREATE INDEX ON notices (member_id) WHERE read_at IS NULL;
CREATE UNIQUE INDEX ON notices (member_id, slot) WHERE slot IS NOT NULL;
