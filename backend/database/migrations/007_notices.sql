-- Members who are told the same thing at once share its id and seq, so one socket message reaches them all.
CREATE TABLE notices (
    member_id uuid NOT NULL REFERENCES members,
    seq bigserial,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    -- The ids of what the notice is about, such as {"sessionId": …}.
    subject jsonb NOT NULL,
    -- A later notice with the same slot updates this one in place.
    slot text,
    read_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (member_id, seq)
);
CREATE INDEX ON notices (member_id) WHERE read_at IS NULL;
CREATE UNIQUE INDEX ON notices (slot, member_id) WHERE slot IS NOT NULL;

CREATE TABLE muted_topics (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    topic text NOT NULL,
    PRIMARY KEY (user_id, topic)
);

-- A phone is pushed to for as long as its sign-in lasts.
CREATE TABLE push_devices (
    push_token text PRIMARY KEY,
    token_hash text NOT NULL REFERENCES tokens ON DELETE CASCADE,
    platform text NOT NULL
);
CREATE INDEX ON push_devices (token_hash);
