-- +goose Up
-- A link's status is derived from revoked_at, expires_at and the clock.
CREATE TABLE share_links (
    id                uuid PRIMARY KEY,
    user_id           uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash        bytea       NOT NULL UNIQUE,
    -- The token, the care address and the next session's outing.
    encrypted_content bytea       NOT NULL,
    child_ids         jsonb       NOT NULL,
    pet_ids           jsonb       NOT NULL,
    sections          jsonb       NOT NULL,
    duration_hours    integer,
    expires_at        timestamptz,
    revoked_at        timestamptz,
    pin_hash          text        NOT NULL,
    pin_version       integer     NOT NULL,
    failed_pin_count  integer     NOT NULL,
    locked_until      timestamptz,
    lockout_count     integer     NOT NULL,
    lockout_mailed_at timestamptz,
    next_sitter_id    uuid REFERENCES records ON DELETE SET NULL,
    last_opened_at    timestamptz,
    revision          bigint      NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX share_links_user_id_created_at ON share_links (user_id, created_at);
CREATE INDEX share_links_active ON share_links (user_id, coalesce(expires_at, 'infinity'))
    WHERE revoked_at IS NULL;
CREATE INDEX share_links_next_sitter_id ON share_links (next_sitter_id)
    WHERE next_sitter_id IS NOT NULL;

CREATE TABLE card_snapshots (
    id                uuid PRIMARY KEY REFERENCES share_links ON DELETE CASCADE,
    encrypted_content bytea NOT NULL
);
-- A usual snapshot stays in its row instead of being moved to the TOAST table.
ALTER TABLE card_snapshots ALTER COLUMN encrypted_content SET STORAGE MAIN;

-- ended_at can still be null after the link has expired or the session has gone idle.
-- Every entry updates this row, so pages keep room for updates that touch no index.
CREATE TABLE care_sessions (
    id                      uuid PRIMARY KEY,
    user_id                 uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    share_link_id           uuid        NOT NULL REFERENCES share_links ON DELETE CASCADE,
    -- The outing, the subjects and the sitter's names.
    encrypted_content       bytea       NOT NULL,
    started_at              timestamptz NOT NULL,
    ended_at                timestamptz,
    opened_at               timestamptz,
    last_activity_at        timestamptz NOT NULL,
    checked_in_at           timestamptz,
    allergies_confirmed_at  timestamptz,
    sitter_id               uuid REFERENCES records ON DELETE SET NULL,
    hourly_rate_minor_units bigint,
    currency                text        NOT NULL,
    corrected_minutes       integer,
    is_paid                 boolean     NOT NULL,
    entry_count             integer     NOT NULL DEFAULT 0,
    last_entry_id           uuid,
    -- The greatest updated_at of the session's entries.
    entries_updated_at      timestamptz,
    revision                bigint      NOT NULL
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX care_sessions_one_live_per_link ON care_sessions (share_link_id)
    WHERE ended_at IS NULL;
CREATE INDEX care_sessions_share_link_id ON care_sessions (share_link_id);
CREATE INDEX care_sessions_user_id_started_at ON care_sessions (user_id, started_at, id);
CREATE INDEX care_sessions_sitter_id ON care_sessions (sitter_id) WHERE sitter_id IS NOT NULL;

CREATE TABLE log_entries (
    id                uuid PRIMARY KEY,
    session_id        uuid        NOT NULL REFERENCES care_sessions ON DELETE CASCADE,
    -- No foreign key: its check would lock the user after the session, against the lock order.
    user_id           uuid        NOT NULL,
    type              text        NOT NULL,
    author            text        NOT NULL,
    is_incident       boolean     NOT NULL,
    -- The text, the subjects and a copy of the dose.
    encrypted_content bytea       NOT NULL,
    occurred_at       timestamptz NOT NULL,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    retracted_at      timestamptz,
    acknowledged_at   timestamptz
);
CREATE UNIQUE INDEX log_entries_session_id_updated_at ON log_entries (session_id, updated_at);
CREATE INDEX log_entries_unacknowledged_incidents ON log_entries (user_id, created_at)
    WHERE is_incident AND acknowledged_at IS NULL AND retracted_at IS NULL;

CREATE TABLE doses (
    id                uuid PRIMARY KEY,
    user_id           uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    child_id          uuid        NOT NULL REFERENCES records ON DELETE CASCADE,
    medicine_id       uuid        NOT NULL,
    author            text        NOT NULL,
    flag              text        NOT NULL,
    -- The medicine's name, amount and kind at the time.
    encrypted_content bytea       NOT NULL,
    given_at          timestamptz NOT NULL,
    retracted_at      timestamptz
);
CREATE INDEX doses_user_id ON doses (user_id);
CREATE INDEX doses_child_id_medicine_id_given_at ON doses (child_id, medicine_id, given_at);

-- However an auth session is revoked, every instance closes its WebSockets. The payload is a Hint.
-- +goose StatementBegin
CREATE FUNCTION notify_auth_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('hints', json_build_object('userId', OLD.user_id, 'revokedAuthSessionId', OLD.id)::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER auth_session_revoked AFTER DELETE ON auth_sessions
    FOR EACH ROW EXECUTE FUNCTION notify_auth_session_revoked();

-- +goose Down
DROP FUNCTION notify_auth_session_revoked CASCADE;
DROP TABLE doses, log_entries, care_sessions, card_snapshots, share_links;
