package api

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"ankura/server/internal/problem"
)

const bearerSubprotocol = "bearer"

// OpenLiveUpdates handles GET /sync/live.
func (h *Handlers) OpenLiveUpdates(c *gin.Context) {
	if protocols := websocket.Subprotocols(c.Request); len(protocols) == 2 && protocols[0] == bearerSubprotocol {
		c.Request.Header.Set("Authorization", "Bearer "+protocols[1])
	}
	identity, ok := h.requireIdentity(c)
	if !ok {
		return
	}
	subscription := h.Hub.Subscribe(c.Request.Context(), identity.AccountID, identity.SessionID)
	// A session that ended just before the subscription began sends it no event.
	if _, ok := h.requireIdentity(c); !ok {
		return
	}

	upgrader := websocket.Upgrader{
		Subprotocols: []string{bearerSubprotocol},
		// The token is sent explicitly, never as a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			writeError(c, problem.New(problem.InvalidRequest, "request must be a WebSocket handshake"))
		},
	}
	if socket, err := upgrader.Upgrade(c.Writer, c.Request, nil); err == nil {
		subscription.ServeSocket(socket)
	}
}
