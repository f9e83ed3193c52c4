package records

import (
	"encoding/json"
	"maps"
	"reflect"
	"time"

	"github.com/google/uuid"

	"ankura/server/internal/problem"
)

var historyNamespace = uuid.MustParse("5d3f0c1e-8a47-4b6e-9c52-7e1b6a90d4f3")

// merger applies the records of one push to the stored versions, in memory.
type merger struct {
	deviceID     string
	now          time.Time
	lastRevision time.Time
	stored       map[string]row
	changed      map[string]row
}

// comparison describes how the data of a pushed version relates to the stored data.
type comparison struct {
	mergedData   json.RawMessage // The stored data, overwritten by the pushed keys.
	changesData  bool
	hasExtraKeys bool // The stored data has keys that the push left out.
}

func (m *merger) mergeRecord(record pushedRecord) (Result, error) {
	pushed := m.buildRow(record)
	result := Result{ID: pushed.ID, Status: Accepted}
	stored, exists := m.stored[pushed.ID]
	if !exists {
		m.storeRow(pushed)
		return result, nil
	}
	if stored.Type != pushed.Type {
		return rejectRecord(pushed.ID, "id belongs to a record of type "+stored.Type), nil
	}
	compared, err := compareData(stored.Data, pushed.Data)
	if err != nil {
		return Result{}, err
	}
	if err := validateDataSize(pushed.Type, compared.mergedData); err != nil {
		return rejectRecord(pushed.ID, err.Error()), nil
	}

	changesContent := compared.changesData || stored.Deleted != pushed.Deleted
	isSequential := record.BaseRevision == formatRevision(stored.Revision) || stored.DeviceID == m.deviceID
	pushWins := pushed.UpdatedAt.After(stored.UpdatedAt)
	switch {
	case pushed.Generated:
		pushWins = false
	case stored.Generated:
		pushWins = true
	case changesContent && !isSequential:
		loser := pushed
		if pushWins {
			loser = stored
		}
		result.Status = Conflict
		if result.History, err = m.storeHistory(loser); err != nil {
			return Result{}, err
		}
	}

	isStoredAsPushed := !changesContent && hasSameMetadata(stored, pushed)
	if pushWins {
		pushed.Data = compared.mergedData
		stored, isStoredAsPushed = m.storeRow(pushed), true
	}
	if !isStoredAsPushed || compared.hasExtraKeys {
		result.Record = new(stored.toRecord())
	}
	return result, nil
}

func (m *merger) buildRow(record pushedRecord) row {
	return row{
		ID:        record.ID,
		Type:      record.Type,
		CreatedAt: record.CreatedAt.UTC().Truncate(time.Millisecond),
		UpdatedAt: record.UpdatedAt.UTC().Truncate(time.Millisecond),
		Deleted:   record.Deleted,
		Generated: record.Generated,
		Data:      record.Data,
		DeviceID:  m.deviceID,
	}
}

// storeRow gives version the farm's next revision and marks it for writing.
func (m *merger) storeRow(version row) row {
	m.lastRevision = m.lastRevision.Add(time.Microsecond)
	if m.now.After(m.lastRevision) {
		m.lastRevision = m.now
	}
	version.Revision = m.lastRevision
	m.stored[version.ID], m.changed[version.ID] = version, version
	return version
}

func (m *merger) storeHistory(loser row) (*Record, error) {
	history, err := m.buildHistory(loser)
	if err != nil {
		return nil, err
	}
	stored, exists := m.stored[history.ID]
	if !exists {
		stored = m.storeRow(history)
	}
	return new(stored.toRecord()), nil
}

// buildHistory wraps loser in a recordVersion whose id derives from its content.
func (m *merger) buildHistory(loser row) (row, error) {
	// Decoding and encoding sorts the keys, so equal content gives an equal id.
	var fields map[string]any
	if err := json.Unmarshal(loser.Data, &fields); err != nil {
		return row{}, err
	}
	data, err := json.Marshal(map[string]any{
		"recordType": loser.Type,
		"recordId":   loser.ID,
		"reviewed":   false,
		"version":    map[string]any{"updatedAt": formatInstant(loser.UpdatedAt), "deleted": loser.Deleted, "data": fields},
	})
	return m.buildRow(pushedRecord{
		Type:      historyType,
		ID:        uuid.NewSHA1(historyNamespace, data).String(),
		CreatedAt: m.now,
		UpdatedAt: m.now,
		Generated: true,
		Data:      data,
	}), err
}

func compareData(storedData, pushedData json.RawMessage) (comparison, error) {
	var stored, pushed map[string]any
	if err := json.Unmarshal(storedData, &stored); err != nil {
		return comparison{}, err
	}
	if err := json.Unmarshal(pushedData, &pushed); err != nil {
		return comparison{}, err
	}
	merged := maps.Clone(stored)
	maps.Copy(merged, pushed)
	mergedData, err := json.Marshal(merged)
	return comparison{
		mergedData:   mergedData,
		changesData:  !reflect.DeepEqual(merged, stored),
		hasExtraKeys: len(merged) > len(pushed),
	}, err
}

func hasSameMetadata(stored, pushed row) bool {
	return stored.CreatedAt.Equal(pushed.CreatedAt) && stored.UpdatedAt.Equal(pushed.UpdatedAt) &&
		stored.Generated == pushed.Generated
}

func rejectRecord(id, detail string) Result {
	return Result{ID: id, Status: Rejected, Error: &problem.Error{Code: problem.InvalidRecord, Detail: detail}}
}
