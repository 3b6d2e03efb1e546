-- The last good reading from each outside service, and when it may next be asked.
CREATE TABLE readings (
    club_id uuid NOT NULL REFERENCES clubs,
    service text NOT NULL CHECK (service IN ('weather', 'river')),
    -- The gauge or the position that the reading is for.
    place text NOT NULL,
    reading jsonb,
    due_at timestamptz NOT NULL,
    PRIMARY KEY (club_id, service)
);
