package media

import (
	"context"
	"errors"
)

// RemoveDeletedFiles removes the files of deleted photos, deleted accounts and failed uploads.
func (s *Service) RemoveDeletedFiles(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	err := db.Exec(`DELETE FROM media_files USING records
		WHERE records.farm_id = media_files.farm_id AND records.id = media_files.id
			AND records.type = 'photo' AND records.deleted AND records.revision <= ?`,
		s.Now().Add(-s.Retention)).Error
	if err != nil {
		return err
	}
	var removals []fileRemoval
	if err := db.Find(&removals, "remove_after <= ?", s.Now()).Error; err != nil {
		return err
	}
	var failures error
	for _, removal := range removals {
		err := s.removeFiles(removal.FileName)
		if err == nil {
			err = db.Delete(&removal).Error
		}
		failures = errors.Join(failures, err)
	}
	return failures
}
