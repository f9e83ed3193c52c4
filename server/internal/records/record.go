// Package records stores each farm's records and implements push and pull.
package records

import (
	"encoding/json"
	"errors"
	"time"

	"gorm.io/gorm"

	"ankura/server/internal/problem"
)

const (
	instantLayout  = "2006-01-02T15:04:05.000Z"
	revisionLayout = "2006-01-02T15:04:05.000000Z"
	historyType    = "recordVersion"
)

// Record is a stored record in its wire format.
type Record struct {
	Type      string          `json:"type"`
	ID        string          `json:"id"`
	CreatedAt string          `json:"createdAt"`
	UpdatedAt string          `json:"updatedAt"`
	Deleted   bool            `json:"deleted"`
	Generated bool            `json:"generated"`
	Revision  string          `json:"revision"`
	Data      json.RawMessage `json:"data"`
}

// Service implements the sync operations.
type Service struct {
	DB        *gorm.DB
	Validator *Validator
	Now       func() time.Time
}

// row is one version of a record. Its JSON keys are the columns of the records table.
type row struct {
	ID        string          `json:"id"`
	Type      string          `json:"type"`
	CreatedAt time.Time       `json:"created_at"`
	UpdatedAt time.Time       `json:"updated_at"`
	Deleted   bool            `json:"deleted"`
	Generated bool            `json:"generated"`
	Data      json.RawMessage `json:"data"`
	Revision  time.Time       `json:"revision"`
	DeviceID  string          `json:"device_id"`
}

type farm struct {
	ID           string
	Epoch        string
	LastRevision time.Time
}

func (r row) toRecord() Record {
	return Record{
		Type:      r.Type,
		ID:        r.ID,
		CreatedAt: formatInstant(r.CreatedAt),
		UpdatedAt: formatInstant(r.UpdatedAt),
		Deleted:   r.Deleted,
		Generated: r.Generated,
		Revision:  formatRevision(r.Revision),
		Data:      r.Data,
	}
}

func getFarm(db *gorm.DB, farmID string) (farm, error) {
	var stored farm
	err := db.Take(&stored, "id = ?", farmID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return farm{}, problem.New(problem.Unauthorized, "the account was deleted")
	}
	return stored, err
}

func formatInstant(instant time.Time) string {
	return instant.UTC().Format(instantLayout)
}

func formatRevision(revision time.Time) string {
	return revision.UTC().Format(revisionLayout)
}
