// Package media stores each farm's photos on the media volume.
package media

import (
	"context"
	"crypto/rand"
	"errors"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ankura/server/internal/problem"
)

// uploadTimeout is how long the files of an upload may exist without their media_files row.
const uploadTimeout = time.Hour

var errNotFound = problem.New(problem.NotFound, "the photo does not exist")

// Service implements the photo operations.
type Service struct {
	DB         *gorm.DB
	Directory  string
	QuotaBytes int64
	// Retention is how long the file of a deleted photo is kept, so that the deletion can be undone.
	Retention time.Duration
	Now       func() time.Time
}

type mediaFile struct {
	FarmID      string `gorm:"primaryKey"`
	ID          string `gorm:"primaryKey"`
	FileName    string
	ContentType string
	ByteCount   int64
}

type fileRemoval struct {
	FileName    string `gorm:"primaryKey"`
	RemoveAfter time.Time
}

// StorePhoto saves content as the photo id of the farm. If that photo exists, it does nothing.
func (s *Service) StorePhoto(ctx context.Context, farmID, id string, content []byte) error {
	contentType, thumbnail, err := createThumbnail(ctx, content)
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	photo := mediaFile{FarmID: farmID, ID: id, FileName: rand.Text(), ContentType: contentType, ByteCount: int64(len(content))}
	if err := s.deleteIfFileIsLost(db, farmID, id); err != nil {
		return err
	}

	// The removal is cancelled with the commit, so a crash before it leaves no orphaned file.
	removal := fileRemoval{FileName: photo.FileName, RemoveAfter: s.Now().Add(uploadTimeout)}
	if err := db.Create(&removal).Error; err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		isNew, err := s.insertWithinQuota(tx, photo)
		if err != nil || !isNew {
			return err
		}
		path := s.getPath(photo.FileName)
		if err := errors.Join(writeAtomically(path, content), writeAtomically(path+thumbnailSuffix, thumbnail)); err != nil {
			return err
		}
		return tx.Delete(&removal).Error
	})
}

// OpenPhoto returns the file of the farm's photo id, or its thumbnail. The caller closes it.
func (s *Service) OpenPhoto(ctx context.Context, farmID, id string, isThumbnail bool) (file *os.File, contentType string, err error) {
	photo, err := getMediaFile(s.DB.WithContext(ctx), farmID, id)
	if err != nil {
		return nil, "", err
	}
	path, contentType := s.getPath(photo.FileName), photo.ContentType
	if isThumbnail {
		path, contentType = path+thumbnailSuffix, "image/jpeg"
	}
	file, err = os.Open(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, "", errNotFound
	}
	return file, contentType, err
}

// deleteIfFileIsLost lets a phone upload a photo again that a restored media volume lacks.
func (s *Service) deleteIfFileIsLost(db *gorm.DB, farmID, id string) error {
	photo, err := getMediaFile(db, farmID, id)
	if errors.Is(err, errNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	if _, err := os.Stat(s.getPath(photo.FileName)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return db.Delete(&photo, "file_name = ?", photo.FileName).Error
}

func (s *Service) insertWithinQuota(tx *gorm.DB, photo mediaFile) (isNew bool, err error) {
	// The lock keeps parallel uploads of one farm from passing the quota together.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", photo.FarmID).Error; err != nil {
		return false, err
	}
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&photo)
	if insertion.Error != nil || insertion.RowsAffected == 0 {
		return false, insertion.Error
	}
	var usedBytes int64
	if err := tx.Raw("SELECT sum(byte_count) FROM media_files WHERE farm_id = ?", photo.FarmID).Scan(&usedBytes).Error; err != nil {
		return false, err
	}
	if usedBytes > s.QuotaBytes {
		return false, problem.New(problem.QuotaExceeded, "the farm's photos would exceed %d bytes", s.QuotaBytes)
	}
	return true, nil
}

func getMediaFile(db *gorm.DB, farmID, id string) (mediaFile, error) {
	photoID, err := uuid.Parse(id)
	if err != nil {
		return mediaFile{}, errNotFound
	}
	var photo mediaFile
	err = db.Take(&photo, "farm_id = ? AND id = ?", farmID, photoID.String()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return mediaFile{}, errNotFound
	}
	return photo, err
}
