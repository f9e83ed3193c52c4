package api

import (
	"context"
	"encoding/json"
	"net/http"

	"github.com/gin-gonic/gin"

	"ankura/server/internal/records"
)

// Synchronizer stores and lists the records of a farm.
type Synchronizer interface {
	Push(ctx context.Context, farmID, deviceID string, rawRecords []json.RawMessage) (records.PushResponse, error)
	Pull(ctx context.Context, farmID string, since *string, limit *int) (records.PullResponse, error)
}

// PushRecords handles POST /sync/push.
func (h *Handlers) PushRecords(c *gin.Context) {
	var body PushRequest
	if identity, ok := h.requireIdentity(c); ok && readJSON(c, maxPushBodyBytes, &body) {
		response, err := h.Records.Push(c.Request.Context(), identity.FarmID, body.DeviceId, body.Records)
		writeResult(c, http.StatusOK, response, err)
	}
}

// PullRecords handles GET /sync/pull.
func (h *Handlers) PullRecords(c *gin.Context, params PullRecordsParams) {
	if identity, ok := h.requireIdentity(c); ok {
		response, err := h.Records.Pull(c.Request.Context(), identity.FarmID, params.Since, params.Limit)
		writeResult(c, http.StatusOK, response, err)
	}
}
