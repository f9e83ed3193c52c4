// Package realtime tells open sockets about commits on any replica, through LISTEN/NOTIFY.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
)

const reconnectDelay = time.Second

// event is the payload that the database triggers send on the live_events channel.
type event struct {
	AccountID      string `json:"accountId"`
	Cursor         string `json:"cursor"`
	EndedSessionID string `json:"endedSessionId"`
}

// Subscription receives the cursors of one farm for one session.
type Subscription struct {
	sessionID string
	// cursors holds only the latest one, so publishing never waits for a slow client.
	cursors chan string
	ctx     context.Context
	cancel  context.CancelFunc
}

// Hub routes events to the subscriptions of this process.
type Hub struct {
	mutex                  sync.Mutex
	subscriptionsByAccount map[string]map[*Subscription]bool
}

// StartHub listens for events until ctx ends, and then ends every subscription.
func StartHub(ctx context.Context, databaseURL string, logger *slog.Logger) (*Hub, error) {
	connection, err := openListener(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	hub := &Hub{subscriptionsByAccount: map[string]map[*Subscription]bool{}}
	go func() {
		for {
			if err == nil {
				err = hub.receiveEvents(ctx, connection)
			}
			if ctx.Err() != nil {
				hub.cancelSubscriptions()
				return
			}
			logger.Error("live event listener failed", "error", err)
			time.Sleep(reconnectDelay)
			connection, err = openListener(ctx, databaseURL)
			// Events were missed. Clients reconnect, which authenticates them again and makes them pull.
			hub.cancelSubscriptions()
		}
	}()
	return hub, nil
}

// Subscribe returns a subscription that lasts until ctx or the session ends.
func (h *Hub) Subscribe(ctx context.Context, accountID, sessionID string) *Subscription {
	ctx, cancel := context.WithCancel(ctx)
	subscription := &Subscription{sessionID: sessionID, cursors: make(chan string, 1), ctx: ctx, cancel: cancel}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscriptionsByAccount[accountID] == nil {
		h.subscriptionsByAccount[accountID] = map[*Subscription]bool{}
	}
	h.subscriptionsByAccount[accountID][subscription] = true
	context.AfterFunc(ctx, func() { h.removeSubscription(accountID, subscription) })
	return subscription
}

func (h *Hub) removeSubscription(accountID string, subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptionsByAccount[accountID], subscription)
	if len(h.subscriptionsByAccount[accountID]) == 0 {
		delete(h.subscriptionsByAccount, accountID)
	}
}

func (h *Hub) cancelSubscriptions() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptionsByAccount {
		for subscription := range subscriptions {
			subscription.cancel()
		}
	}
}

func (h *Hub) publishEvent(received event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptionsByAccount[received.AccountID] {
		if received.EndedSessionID == subscription.sessionID {
			subscription.cancel()
		}
		if received.Cursor != "" {
			select {
			case <-subscription.cursors:
			default:
			}
			subscription.cursors <- received.Cursor
		}
	}
}

func (h *Hub) receiveEvents(ctx context.Context, connection *pgx.Conn) error {
	defer connection.Close(ctx)
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var received event
		if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
			return err
		}
		h.publishEvent(received)
	}
}

func openListener(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if _, err := connection.Exec(ctx, "LISTEN live_events"); err != nil {
		connection.Close(ctx)
		return nil, err
	}
	return connection, nil
}
