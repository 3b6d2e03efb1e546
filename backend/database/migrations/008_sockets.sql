-- Where @socket.io/postgres-adapter puts a message too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial UNIQUE,
    created_at timestamptz DEFAULT now(),
    payload bytea
);
