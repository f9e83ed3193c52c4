-- +goose Up
-- +goose StatementBegin
CREATE FUNCTION notify_farm_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('live_events', json_build_object(
        'accountId', NEW.account_id,
        'cursor', to_char(NEW.last_revision AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'))::text);
    RETURN NULL;
END $$;

CREATE FUNCTION notify_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('live_events', json_build_object(
        'accountId', OLD.account_id, 'endedSessionId', OLD.id)::text);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER farm_changed AFTER UPDATE OF last_revision ON farms
    FOR EACH ROW EXECUTE FUNCTION notify_farm_change();
CREATE TRIGGER session_ended AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_end();

-- +goose Down
DROP FUNCTION notify_farm_change, notify_session_end CASCADE;
