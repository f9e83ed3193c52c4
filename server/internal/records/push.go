package records

import (
	"context"
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ankura/server/internal/problem"
)

const maxPushRecords = 1000

// Status is the outcome of one pushed record.
type Status string

// The statuses of a Result.
const (
	Accepted Status = "accepted"
	Conflict Status = "conflict"
	Rejected Status = "rejected"
)

// Result reports what happened to one pushed record.
type Result struct {
	ID      string         `json:"id"`
	Status  Status         `json:"status"`
	Record  *Record        `json:"record,omitempty"`
	History *Record        `json:"history,omitempty"`
	Error   *problem.Error `json:"error,omitempty"`
}

// PushResponse is the reply to a push. Results keep the order of the request.
type PushResponse struct {
	Results        []Result `json:"results"`
	PreviousCursor string   `json:"previousCursor"`
	Cursor         string   `json:"cursor"`
	Epoch          string   `json:"epoch"`
	ServerTime     string   `json:"serverTime"`
}

type indexedRecord struct {
	pushedRecord
	requestIndex int
}

// Push merges rawRecords into the farm in one transaction.
func (s *Service) Push(ctx context.Context, farmID, deviceID string, rawRecords []json.RawMessage) (PushResponse, error) {
	device, err := uuid.Parse(deviceID)
	if err != nil || rawRecords == nil {
		return PushResponse{}, problem.New(problem.InvalidRequest, "deviceId must be a UUID and records an array")
	}
	if len(rawRecords) > maxPushRecords {
		return PushResponse{}, problem.New(problem.TooLarge, "records has %d items, the limit is %d", len(rawRecords), maxPushRecords)
	}

	response := PushResponse{Results: make([]Result, len(rawRecords))}
	var validRecords []indexedRecord
	for index, raw := range rawRecords {
		record, err := s.Validator.parseRecord(raw)
		if err != nil {
			response.Results[index] = rejectRecord(record.ID, err.Error())
			continue
		}
		validRecords = append(validRecords, indexedRecord{record, index})
	}

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes revisions commit in order. Without it a pull could pass an uncommitted one.
		locked, err := getFarm(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), farmID)
		if err != nil {
			return err
		}
		merge := &merger{
			deviceID:     device.String(),
			now:          s.Now().Truncate(time.Microsecond),
			lastRevision: locked.LastRevision,
			stored:       map[string]row{},
			changed:      map[string]row{},
		}
		if err := loadStoredVersions(tx, farmID, validRecords, merge); err != nil {
			return err
		}
		for _, record := range validRecords {
			if response.Results[record.requestIndex], err = merge.mergeRecord(record.pushedRecord); err != nil {
				return err
			}
		}
		response.Epoch = locked.Epoch
		response.PreviousCursor = formatRevision(locked.LastRevision)
		response.Cursor = formatRevision(merge.lastRevision)
		return writeChanges(tx, farmID, merge)
	})
	response.ServerTime = formatInstant(s.Now())
	return response, err
}

// loadStoredVersions reads the stored version of each record, then every recordVersion that a
// conflict between the two could produce.
func loadStoredVersions(tx *gorm.DB, farmID string, records []indexedRecord, merge *merger) error {
	recordIDs := make([]string, len(records))
	for index, record := range records {
		recordIDs[index] = record.ID
	}
	if err := loadRows(tx, farmID, recordIDs, merge.stored); err != nil {
		return err
	}
	var historyIDs []string
	for _, record := range records {
		stored, exists := merge.stored[record.ID]
		if !exists || stored.DeviceID == merge.deviceID {
			continue
		}
		for _, loser := range []row{stored, merge.buildRow(record.pushedRecord)} {
			history, err := merge.buildHistory(loser)
			if err != nil {
				return err
			}
			historyIDs = append(historyIDs, history.ID)
		}
	}
	return loadRows(tx, farmID, historyIDs, merge.stored)
}

func loadRows(tx *gorm.DB, farmID string, ids []string, rowsByID map[string]row) error {
	if len(ids) == 0 {
		return nil
	}
	// LATERAL with LIMIT forces one key lookup per id, also before the farm has planner statistics.
	var rows []row
	err := tx.Raw(`SELECT stored.* FROM unnest(string_to_array(?, ',')::uuid[]) AS requested (id),
		LATERAL (SELECT * FROM records WHERE farm_id = ? AND id = requested.id LIMIT 1) AS stored`,
		strings.Join(ids, ","), farmID).Scan(&rows).Error
	for _, stored := range rows {
		rowsByID[stored.ID] = stored
	}
	return err
}

func writeChanges(tx *gorm.DB, farmID string, merge *merger) error {
	if len(merge.changed) == 0 {
		return nil
	}
	rows := slices.SortedFunc(maps.Values(merge.changed), func(a, b row) int { return a.Revision.Compare(b.Revision) })
	payload, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	err = tx.Exec(`
		INSERT INTO records (farm_id, id, type, created_at, updated_at, deleted, generated, data, revision, device_id)
		SELECT ?, id, type, created_at, updated_at, deleted, generated, data, revision, device_id
		FROM jsonb_populate_recordset(NULL::records, ?)
		ON CONFLICT (farm_id, id) DO UPDATE SET
			created_at = excluded.created_at, updated_at = excluded.updated_at, deleted = excluded.deleted,
			generated = excluded.generated, data = excluded.data, revision = excluded.revision,
			device_id = excluded.device_id`,
		farmID, string(payload)).Error
	if err != nil {
		return err
	}
	return tx.Model(&farm{ID: farmID}).Update("last_revision", merge.lastRevision).Error
}
