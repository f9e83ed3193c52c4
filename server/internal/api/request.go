package api

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"ankura/server/internal/auth"
)

const (
	maxAuthBodyBytes = 4 << 10
	maxPushBodyBytes = 8 << 20
)

// readJSON decodes the request body into target. On failure it replies and returns false.
func readJSON(c *gin.Context, maxBytes int64, target any) bool {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if err == nil {
		err = json.Unmarshal(body, target)
	}
	if err != nil {
		writeError(c, convertBodyError(err, "JSON"))
	}
	return err == nil
}

// requireIdentity authenticates the bearer token. On failure it replies and returns false.
func (h *Handlers) requireIdentity(c *gin.Context) (auth.Identity, bool) {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	identity, err := h.Auth.Authenticate(c.Request.Context(), token)
	if err != nil {
		c.Header("WWW-Authenticate", "Bearer")
		writeError(c, err)
	}
	return identity, err == nil
}
