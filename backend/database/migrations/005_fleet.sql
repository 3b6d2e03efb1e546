CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE boats (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs,
    name text NOT NULL,
    class text NOT NULL,
    status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'damaged', 'out_of_service', 'retired')),
    bookable boolean NOT NULL
);
CREATE INDEX ON boats (club_id);

-- One diary for crews and bookings. A row has the id of the crew or booking that holds the boat.
CREATE TABLE boat_uses (
    id uuid PRIMARY KEY,
    boat_id uuid NOT NULL REFERENCES boats,
    during tstzrange NOT NULL,
    CONSTRAINT one_use_at_a_time EXCLUDE USING gist (boat_id WITH =, during WITH &&)
);
