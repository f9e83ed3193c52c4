-- +goose Up
CREATE TABLE password_resets (
    account_id  uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    code_hash   bytea NOT NULL,
    guess_count integer NOT NULL,
    expires_at  timestamptz NOT NULL
);

CREATE UNLOGGED TABLE rate_limits (
    key           text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);

-- +goose Down
DROP INDEX refresh_tokens_by_expiry;
DROP TABLE password_resets, rate_limits;
