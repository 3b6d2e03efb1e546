CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE boats (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs,
    name text NOT NULL,
    class text NOT NULL,
    status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'damaged', 'out_of_service', 'retired')),
    bookable boolean NOT NULL
);
CREATE INDEX ON boats (club_id, lower(name), id);

-- One diary for crews and bookings. A row has the id of the crew or booking that holds the boat.
CREATE TABLE boat_uses (
    id uuid PRIMARY KEY,
    boat_id uuid NOT NULL REFERENCES boats,
    during tstzrange NOT NULL,
    CONSTRAINT one_use_at_a_time EXCLUDE USING gist (boat_id WITH =, during WITH &&)
);

CREATE TABLE bookings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id uuid NOT NULL REFERENCES clubs,
    boat_id uuid NOT NULL REFERENCES boats,
    member_id uuid NOT NULL REFERENCES members,
    start timestamptz NOT NULL,
    "end" timestamptz NOT NULL CHECK ("end" > start),
    status text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'out', 'returned', 'cancelled')),
    returned_at timestamptz
);
CREATE INDEX ON bookings (club_id, start, id);
CREATE INDEX ON bookings (boat_id, start, id);
CREATE INDEX ON bookings (boat_id, status, "end");
CREATE INDEX ON bookings (member_id, status, "end");
CREATE UNIQUE INDEX one_outing_at_a_time ON bookings (boat_id) WHERE status = 'out';

-- Both sizes are JPEG.
CREATE TABLE photos (
    key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    full_size bytea NOT NULL,
    small_size bytea NOT NULL
);

CREATE TABLE damage_reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigserial,
    club_id uuid NOT NULL REFERENCES clubs,
    boat_id uuid NOT NULL REFERENCES boats,
    reporter_id uuid NOT NULL REFERENCES members,
    photo_key uuid REFERENCES photos,
    description text NOT NULL,
    severity text NOT NULL CHECK (severity IN ('minor', 'unsafe')),
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_repair', 'resolved')),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON damage_reports (club_id, seq);
CREATE INDEX ON damage_reports (boat_id, seq);
CREATE INDEX ON damage_reports (boat_id) WHERE status <> 'resolved';
