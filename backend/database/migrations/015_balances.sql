-- The treasurer's list, by the name that money records keep.
CREATE INDEX ON members (club_id, lower(coalesce(kept_name, name)), id);
CREATE INDEX ON payment_reminders (sent_on);
