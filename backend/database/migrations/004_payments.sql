CREATE UNIQUE INDEX ON members (id, club_id);

CREATE TABLE charges (
    id uuid PRIMARY KEY,
    seq bigserial,
    club_id uuid NOT NULL,
    member_id uuid NOT NULL,
    session_id uuid REFERENCES sessions,
    kind text NOT NULL CHECK (kind IN ('sub', 'session', 'event', 'topup')),
    description text NOT NULL,
    amount_pence int NOT NULL CHECK (amount_pence > 0),
    due_date date,
    status text NOT NULL CHECK (status IN ('due', 'paid', 'refunded', 'void')),
    -- Null until paid, except that a top-up begun by card says so from the start.
    method text CHECK (method IN ('card', 'bank', 'balance')),
    -- A treasurer has looked at the late withdrawal, and the fee stays.
    is_upheld boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (member_id, club_id) REFERENCES members (id, club_id)
);
CREATE INDEX ON charges (member_id, seq);
CREATE INDEX ON charges (session_id, member_id) WHERE session_id IS NOT NULL;
CREATE INDEX debts ON charges (club_id, member_id) INCLUDE (amount_pence, due_date)
    WHERE status = 'due' AND kind <> 'topup';
CREATE INDEX waiting_top_ups ON charges (club_id, seq) WHERE status = 'due' AND kind = 'topup' AND method IS NULL;
CREATE UNIQUE INDEX one_live_charge ON charges (session_id, member_id)
    WHERE session_id IS NOT NULL AND status IN ('due', 'paid');
CREATE INDEX late_answers ON attendance (member_id) WHERE late;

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

CREATE TABLE checkouts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES members,
    charge_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Keyed by the gateway's own id for the payment, so that a repeated confirmation counts once.
CREATE TABLE card_payments (
    id text PRIMARY KEY,
    checkout_id uuid NOT NULL REFERENCES checkouts,
    amount_pence int NOT NULL CHECK (amount_pence > 0),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON card_payments (checkout_id);

CREATE TABLE payment_reminders (
    member_id uuid PRIMARY KEY REFERENCES members,
    sent_on date NOT NULL
);
