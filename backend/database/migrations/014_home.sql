-- Home reads the first few sessions of each squad, and a member's own answers.
DROP INDEX sessions_club_id_squad_idx;
CREATE INDEX ON sessions (club_id, coalesce(squad, ''), start);
CREATE INDEX ON attendance (member_id);
