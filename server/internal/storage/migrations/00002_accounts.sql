-- +goose Up

-- A row commits with the event that it reports, so no outage can lose a mail.
CREATE TABLE mail_outbox (
    id              uuid PRIMARY KEY,
    user_id         uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    kind            text        NOT NULL,
    recipient       text        NOT NULL,
    created_at      timestamptz NOT NULL,
    -- Null once the mail is sent or rejected. Compared with the database's
    -- clock, which every worker shares.
    next_attempt_at timestamptz DEFAULT now(),
    attempt_count   integer     NOT NULL DEFAULT 0,
    sent_at         timestamptz,
    -- Set by the worker for a mail that carries a code.
    code_hash       bytea,
    code_expires_at timestamptz,
    code_try_count  integer     NOT NULL DEFAULT 0
);
CREATE INDEX mail_outbox_user_id_kind ON mail_outbox (user_id, kind);
CREATE INDEX mail_outbox_next_attempt_at ON mail_outbox (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

-- The key is a keyed hash of an e-mail address, a network address or a user id.
CREATE TABLE rate_counters (
    key           bytea PRIMARY KEY,
    attempt_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- Every applied subscription change. The id stops replays; occurred_at orders events.
CREATE TABLE billing_events (
    user_id     uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    id          text        NOT NULL,
    occurred_at timestamptz NOT NULL,
    status      text        NOT NULL,
    renews_at   timestamptz,
    PRIMARY KEY (user_id, id)
);

-- +goose Down
DROP TABLE billing_events, rate_counters, mail_outbox;
