CREATE TABLE channels (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs,
    kind text NOT NULL CHECK (kind IN ('channel', 'dm')),
    name text,
    is_general boolean NOT NULL DEFAULT false,
    -- A DM's two member ids, in order, so that they share one.
    pair text UNIQUE,
    -- The lone adult and junior whom officers were last told of.
    flagged_pair text,
    last_seq bigint NOT NULL DEFAULT 0,
    last_overseen_seq bigint NOT NULL DEFAULT 0,
    overseen_at timestamptz(3) NOT NULL DEFAULT now(),
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON channels (club_id) WHERE is_general;
CREATE INDEX ON channels (club_id, overseen_at, id);

-- General has no rows here: it holds whoever is active.
CREATE TABLE channel_members (
    channel_id uuid NOT NULL REFERENCES channels,
    member_id uuid NOT NULL REFERENCES members,
    -- The member reads only what follows this message.
    from_seq bigint NOT NULL,
    added_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (channel_id, member_id)
);
CREATE INDEX ON channel_members (member_id);

CREATE TABLE channel_reads (
    channel_id uuid NOT NULL REFERENCES channels,
    member_id uuid NOT NULL REFERENCES members,
    read_seq bigint NOT NULL,
    PRIMARY KEY (channel_id, member_id)
);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    channel_id uuid NOT NULL REFERENCES channels,
    -- Counted under the channel's lock, so it is also the order of commits.
    seq bigint NOT NULL,
    author_id uuid NOT NULL REFERENCES members,
    body text NOT NULL,
    -- Whether a junior was in the conversation as it was sent. It never changes.
    overseen boolean NOT NULL,
    removed boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (channel_id, seq)
);
CREATE INDEX ON messages (channel_id, seq) WHERE overseen;

CREATE TABLE blocks (
    member_id uuid NOT NULL REFERENCES members,
    blocked_id uuid NOT NULL REFERENCES members,
    PRIMARY KEY (member_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE message_reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigserial,
    club_id uuid NOT NULL REFERENCES clubs,
    message_id uuid NOT NULL REFERENCES messages,
    author_id uuid NOT NULL REFERENCES members,
    body text NOT NULL,
    reporter_id uuid NOT NULL REFERENCES members,
    reason text NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
    officer_id uuid REFERENCES members,
    reviewed_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (reporter_id, message_id, reason)
);
CREATE INDEX ON message_reports (club_id, seq);
CREATE INDEX ON message_reports (club_id, status, seq);
