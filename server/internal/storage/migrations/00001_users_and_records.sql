-- +goose Up
CREATE TABLE users (
    id                     uuid PRIMARY KEY,
    email                  text        NOT NULL UNIQUE,
    password_hash          text        NOT NULL,
    subscription_status    text        NOT NULL DEFAULT 'none'
        CHECK (subscription_status IN ('none', 'trialing', 'active', 'expired')),
    subscription_renews_at timestamptz,
    created_at             timestamptz NOT NULL
);

CREATE TABLE auth_sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX auth_sessions_user_id ON auth_sessions (user_id);

-- Every record of the care guide. Nothing queries by a record's fields, so they are one
-- encrypted JSON document, and a whole guide is one index scan.
CREATE TABLE records (
    id                uuid PRIMARY KEY,
    user_id           uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    kind              text        NOT NULL,
    creation_order    bigint GENERATED ALWAYS AS IDENTITY,
    version           integer     NOT NULL,
    encrypted_content bytea       NOT NULL,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL
);
CREATE INDEX records_user_id_kind ON records (user_id, kind);

-- Tombstones, so that a replayed create cannot bring back a deleted record.
CREATE TABLE deleted_records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id      uuid NOT NULL,
    kind    text NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- One row for each object in the bucket. Deleting a record or its account leaves the row
-- as an orphan, which stays until its object has been deleted too.
CREATE TABLE photos (
    id              uuid PRIMARY KEY,
    record_id       uuid UNIQUE REFERENCES records ON DELETE SET NULL,
    -- Set while the upload is in progress, when the row has no record yet.
    upload_deadline timestamptz
);

-- +goose Down
DROP TABLE photos, deleted_records, records, auth_sessions, users;
