package realtime

import (
	"time"

	"github.com/gorilla/websocket"
)

const (
	pingInterval    = 45 * time.Second
	pongTimeout     = 2 * pingInterval
	writeTimeout    = 10 * time.Second
	maxMessageBytes = 256
)

// ServeSocket is the only writer of socket. It sends cursors until either side ends, then closes it.
func (s *Subscription) ServeSocket(socket *websocket.Conn) {
	defer socket.Close()
	go s.readUntilClosed(socket)
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	for err := error(nil); err == nil; {
		select {
		case cursor := <-s.cursors:
			_ = socket.SetWriteDeadline(time.Now().Add(writeTimeout))
			err = socket.WriteJSON(map[string]string{"cursor": cursor})
		case <-pings.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-s.ctx.Done():
			closeFrame := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
			_ = socket.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(writeTimeout))
			return
		}
	}
}

// readUntilClosed discards messages. Reading is what processes pongs and close frames.
func (s *Subscription) readUntilClosed(socket *websocket.Conn) {
	defer s.cancel()
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxMessageBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
}
