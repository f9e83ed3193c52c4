-- +goose Up
CREATE TABLE media_files (
    farm_id      uuid NOT NULL REFERENCES farms ON DELETE CASCADE,
    id           uuid NOT NULL,
    file_name    text NOT NULL,
    content_type text NOT NULL,
    byte_count   bigint NOT NULL,
    PRIMARY KEY (farm_id, id)
);

-- A file stays listed here until a sweep has removed it from the media volume.
CREATE TABLE file_removals (
    file_name    text PRIMARY KEY,
    remove_after timestamptz NOT NULL DEFAULT '1970-01-01T00:00:00Z'
);

-- +goose StatementBegin
CREATE FUNCTION schedule_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_removals (file_name) VALUES (OLD.file_name);
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- A trigger also sees the rows that the deletion of an account cascades to.
CREATE TRIGGER media_file_deleted AFTER DELETE ON media_files
    FOR EACH ROW EXECUTE FUNCTION schedule_file_removal();

CREATE INDEX records_deleted_photos ON records (revision) WHERE type = 'photo' AND deleted;

-- +goose Down
DROP INDEX records_deleted_photos;
DROP TABLE media_files, file_removals;
DROP FUNCTION schedule_file_removal;
