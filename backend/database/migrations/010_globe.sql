CREATE TABLE challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigserial,
    club_id uuid NOT NULL REFERENCES clubs,
    route_id text NOT NULL,
    total_m int NOT NULL,
    done_m bigint NOT NULL DEFAULT 0 CHECK (done_m >= 0),
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'complete')),
    started_at timestamptz NOT NULL DEFAULT now(),
    completed_at timestamptz
);
CREATE INDEX ON challenges (club_id, seq);
CREATE UNIQUE INDEX ON challenges (club_id) WHERE status = 'active';

-- Each member's running total, so that the leaderboard never reads the results.
CREATE TABLE challenge_metres (
    challenge_id uuid NOT NULL REFERENCES challenges,
    member_id uuid NOT NULL REFERENCES members,
    distance_m bigint NOT NULL,
    PRIMARY KEY (challenge_id, member_id)
);
CREATE INDEX ON challenge_metres (challenge_id, distance_m, member_id);
