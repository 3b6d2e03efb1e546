CREATE TABLE charges (
    id uuid PRIMARY KEY,
    seq bigserial,
    club_id uuid NOT NULL REFERENCES clubs,
    member_id uuid NOT NULL REFERENCES members,
    session_id uuid REFERENCES sessions,
    kind text NOT NULL CHECK (kind IN ('sub', 'session', 'event', 'topup')),
    description text NOT NULL,
    amount_pence int NOT NULL CHECK (amount_pence > 0),
    due_date date,
    status text NOT NULL CHECK (status IN ('due', 'paid', 'refunded', 'void')),
    method text CHECK (method IN ('card', 'bank', 'balance')),
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON charges (member_id, seq);
CREATE INDEX ON charges (session_id, member_id);
CREATE INDEX ON charges (club_id, member_id) WHERE status = 'due';
CREATE UNIQUE INDEX one_live_charge ON charges (session_id, member_id) WHERE status IN ('due', 'paid');

CREATE TABLE ledger (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    seq bigserial,
    member_id uuid NOT NULL REFERENCES members,
    charge_id uuid REFERENCES charges,
    amount_pence int NOT NULL CHECK (amount_pence <> 0),
    balance_after_pence bigint NOT NULL CHECK (balance_after_pence >= 0),
    note text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (member_id, seq)
);
CREATE INDEX ON ledger (charge_id) WHERE amount_pence > 0;

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE 'Ledger entries are never edited or deleted';
END $$;
CREATE TRIGGER ledger_is_permanent BEFORE UPDATE OR DELETE ON ledger
    FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
