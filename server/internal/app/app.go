// Package app assembles the server from its packages and runs it.
package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"ankura/server/internal/api"
	"ankura/server/internal/auth"
	"ankura/server/internal/config"
	"ankura/server/internal/database"
	"ankura/server/internal/records"
)

const shutdownTimeout = 20 * time.Second

// Options holds what an entry point hands to the server.
type Options struct {
	Config       config.Config
	Logger       *slog.Logger
	Now          func() time.Time
	PasswordCost int
	Middleware   []gin.HandlerFunc
}

// Run migrates the database and serves on listener until ctx ends, then finishes open requests.
func Run(ctx context.Context, listener net.Listener, options Options) error {
	db, err := database.Open(options.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	handler, err := buildHandler(db, options)
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	options.Logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}

func buildHandler(db *gorm.DB, options Options) (http.Handler, error) {
	validator, err := records.NewValidator()
	if err != nil {
		return nil, err
	}
	handlers := &api.Handlers{
		Auth: &auth.Service{
			DB:             db,
			Secret:         []byte(options.Config.JWTSecret),
			AccessTokenTTL: options.Config.AccessTokenTTL,
			PasswordCost:   options.PasswordCost,
			Now:            options.Now,
		},
		Records:      &records.Service{DB: db, Validator: validator, Now: options.Now},
		PingDatabase: func(ctx context.Context) error { return db.WithContext(ctx).Exec("SELECT 1").Error },
	}
	return api.NewRouter(handlers, options.Logger, options.Config.TrustedProxies, options.Middleware...)
}
