package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"ankura/server/internal/app"
	"ankura/server/internal/config"
	"ankura/server/internal/database"
	"ankura/server/internal/database/provision"
	"ankura/server/internal/mail"
	"ankura/server/internal/standin"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 20 * time.Millisecond
	day          = 24 * time.Hour
)

// testServer is the whole server on a temporary database, with a clock that a test advances.
type testServer struct {
	t         *testing.T
	url       string
	options   app.Options
	db        *gorm.DB
	mails     channelMailer
	logPath   string
	elapsedNs *atomic.Int64
	stop      context.CancelFunc
}

type channelMailer chan mail.Message

func (m channelMailer) SendMessage(_ context.Context, message mail.Message) error {
	m <- message
	return nil
}

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	m.Run()
}

func startServer(t *testing.T, adjustments ...func(*app.Options)) testServer {
	t.Parallel()
	databaseURL, err := provision.CreateTemporary(t.Context(), provision.GetDatabaseURL())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, provision.Drop(context.Background(), databaseURL)) })
	db, err := database.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL": databaseURL, "JWT_SECRET": strings.Repeat("s", 32), "MEDIA_DIR": t.TempDir(),
	})
	require.NoError(t, err)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)

	server := testServer{t: t, db: db, mails: make(channelMailer, 10), logPath: logFile.Name(), elapsedNs: new(atomic.Int64)}
	startTime := time.Date(2027, 1, 9, 7, 0, 0, 0, time.UTC)
	server.options = app.Options{
		Config:       settings,
		Logger:       slog.New(slog.NewJSONHandler(logFile, nil)),
		Now:          func() time.Time { return startTime.Add(time.Duration(server.elapsedNs.Load())) },
		PasswordCost: bcrypt.MinCost,
		Queue:        standin.NewQueue(),
		Mailer:       server.mails,
	}
	for _, adjust := range adjustments {
		adjust(&server.options)
	}
	return server.startReplica()
}

// startReplica starts another replica on the same database. It sweeps as it starts.
func (s testServer) startReplica() testServer {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	ctx, stop := context.WithCancel(s.t.Context())
	s.url, s.stop = "http://"+listener.Addr().String(), stop
	result := make(chan error, 1)
	go func() { result <- app.Run(ctx, listener, s.options) }()
	s.t.Cleanup(func() { require.NoError(s.t, <-result) })
	require.Equal(s.t, http.StatusOK, s.connect().sendJSON("GET /readyz", nil).status)
	return s
}

func (s testServer) advanceClock(duration time.Duration) {
	s.elapsedNs.Add(int64(duration))
}

func (s testServer) countRows(table string) (rowCount int64) {
	require.NoError(s.t, s.db.Table(table).Count(&rowCount).Error)
	return rowCount
}

func receiveValue[Value any](t *testing.T, values <-chan Value) (value Value) {
	select {
	case value = <-values:
	case <-time.After(waitTimeout):
		t.Fatalf("no value was received within %s", waitTimeout)
	}
	return value
}
