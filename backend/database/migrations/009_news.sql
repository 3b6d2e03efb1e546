CREATE TABLE news_posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigserial,
    club_id uuid NOT NULL REFERENCES clubs,
    author_id uuid NOT NULL REFERENCES members,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    edited_at timestamptz
);
CREATE INDEX ON news_posts (club_id, seq);
