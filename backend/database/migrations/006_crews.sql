CREATE TABLE crews (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigserial,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    boat_id uuid NOT NULL REFERENCES boats
);
CREATE INDEX ON crews (session_id);
CREATE INDEX ON crews (boat_id);

-- Seat 0 is the cox.
CREATE TABLE crew_seats (
    crew_id uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
    seat int NOT NULL CHECK (seat BETWEEN 0 AND 8),
    session_id uuid NOT NULL,
    member_id uuid NOT NULL,
    PRIMARY KEY (crew_id, seat),
    UNIQUE (session_id, member_id),
    FOREIGN KEY (session_id, member_id) REFERENCES attendance
);
