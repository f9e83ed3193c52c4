-- +goose Up
CREATE TABLE accounts (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE,
    password_hash bytea NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE farms (
    id            uuid PRIMARY KEY,
    account_id    uuid NOT NULL UNIQUE REFERENCES accounts ON DELETE CASCADE,
    epoch         uuid NOT NULL DEFAULT gen_random_uuid(),
    last_revision timestamptz NOT NULL DEFAULT '1970-01-01T00:00:00Z'
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX sessions_by_account ON sessions (account_id);

CREATE TABLE refresh_tokens (
    hash        text PRIMARY KEY,
    session_id  uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    parent_hash text NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);

CREATE TABLE records (
    farm_id    uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    id         uuid NOT NULL,
    type       text NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted    boolean NOT NULL,
    generated  boolean NOT NULL,
    data       jsonb NOT NULL,
    revision   timestamptz NOT NULL,
    device_id  uuid NOT NULL,
    PRIMARY KEY (farm_id, id)
);
CREATE INDEX records_by_revision ON records (farm_id, revision);

-- +goose Down
DROP TABLE records, refresh_tokens, sessions, farms, accounts;
