package records

import (
	"context"
	"time"

	"ankura/server/internal/problem"
)

const (
	defaultPageSize = 1000
	maxPageSize     = 5000
)

// PullResponse is one page of records in revision order.
type PullResponse struct {
	Records    []Record `json:"records"`
	Cursor     string   `json:"cursor"`
	HasMore    bool     `json:"hasMore"`
	Epoch      string   `json:"epoch"`
	ServerTime string   `json:"serverTime"`
}

// Pull returns up to limit records written after the cursor since. Both may be nil.
func (s *Service) Pull(ctx context.Context, farmID string, since *string, limit *int) (PullResponse, error) {
	after, pageSize, err := parsePage(since, limit)
	if err != nil {
		return PullResponse{}, err
	}
	db := s.DB.WithContext(ctx)
	current, err := getFarm(db, farmID)
	if err != nil {
		return PullResponse{}, err
	}
	var rows []row
	err = db.Table("records").
		Where("farm_id = ? AND revision > ? AND revision <= ?", farmID, after, current.LastRevision).
		Order("revision").Limit(pageSize + 1).Find(&rows).Error
	if err != nil {
		return PullResponse{}, err
	}

	cursor, hasMore := current.LastRevision, len(rows) > pageSize
	if hasMore {
		rows = rows[:pageSize]
		cursor = rows[pageSize-1].Revision
	}
	records := make([]Record, len(rows))
	for index, stored := range rows {
		records[index] = stored.toRecord()
	}
	return PullResponse{
		Records:    records,
		Cursor:     formatRevision(cursor),
		HasMore:    hasMore,
		Epoch:      current.Epoch,
		ServerTime: formatInstant(s.Now()),
	}, nil
}

func parsePage(since *string, limit *int) (after time.Time, pageSize int, err error) {
	if since != nil {
		if after, err = time.Parse(time.RFC3339, *since); err != nil {
			return after, 0, problem.New(problem.InvalidRequest, "since must be the cursor of an earlier reply")
		}
	}
	if limit == nil {
		return after, defaultPageSize, nil
	}
	if *limit < 1 {
		return after, 0, problem.New(problem.InvalidRequest, "limit is %d, expected at least 1", *limit)
	}
	return after, min(*limit, maxPageSize), nil
}
