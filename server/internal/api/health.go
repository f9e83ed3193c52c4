package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"ankura/server/internal/problem"
)

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, ServiceStatus{Status: "ok"})
}

// GetReadiness handles GET /readyz.
func (h *Handlers) GetReadiness(c *gin.Context) {
	if err := h.PingDatabase(c.Request.Context()); err != nil {
		_ = c.Error(err)
		writeError(c, problem.New(problem.Unavailable, "the database is not reachable"))
		return
	}
	c.JSON(http.StatusOK, ServiceStatus{Status: "ok"})
}
