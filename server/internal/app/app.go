// Package app assembles the server from its packages and runs it.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ankura/server/internal/api"
	"ankura/server/internal/auth"
	"ankura/server/internal/config"
	"ankura/server/internal/database"
	"ankura/server/internal/jobs"
	"ankura/server/internal/mail"
	"ankura/server/internal/media"
	"ankura/server/internal/ratelimit"
	"ankura/server/internal/realtime"
	"ankura/server/internal/records"
)

// Options holds what an entry point hands to the server.
type Options struct {
	Config       config.Config
	Logger       *slog.Logger
	Now          func() time.Time
	PasswordCost int
	Queue        jobs.Queue
	Mailer       mail.Mailer
	Middleware   []gin.HandlerFunc
}

// Run migrates the database and serves on listener until ctx ends, then finishes open requests.
func Run(ctx context.Context, listener net.Listener, options Options) error {
	if err := os.MkdirAll(options.Config.MediaDirectory, 0o750); err != nil {
		return fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	db, err := database.Open(options.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	router, jobService, err := buildServices(ctx, db, options)
	if err != nil {
		return err
	}
	options.Logger.Info("listening", "address", listener.Addr().String())
	group.Go(func() error { return serveHTTP(ctx, listener, router) })
	group.Go(func() error { return jobService.Run(ctx) })
	return group.Wait()
}

func buildServices(ctx context.Context, db *gorm.DB, options Options) (*gin.Engine, *jobs.Service, error) {
	settings := options.Config
	validator, err := records.NewValidator()
	if err != nil {
		return nil, nil, err
	}
	hub, err := realtime.StartHub(ctx, settings.DatabaseURL, options.Logger)
	if err != nil {
		return nil, nil, err
	}
	limiter := &ratelimit.Limiter{DB: db, Now: options.Now}
	authService := &auth.Service{
		DB:             db,
		Limiter:        limiter,
		Secret:         []byte(settings.JWTSecret),
		AccessTokenTTL: settings.AccessTokenTTL,
		PasswordCost:   options.PasswordCost,
		Now:            options.Now,
	}
	mediaService := &media.Service{
		DB:         db,
		Directory:  settings.MediaDirectory,
		QuotaBytes: settings.MediaQuotaBytes,
		Retention:  settings.MediaRetention,
		Now:        options.Now,
	}
	jobService := &jobs.Service{
		Queue:    options.Queue,
		Mailer:   options.Mailer,
		Codes:    authService,
		Sweepers: []func(context.Context) error{mediaService.RemoveDeletedFiles, authService.DeleteExpired, limiter.DeleteExpired},
		Logger:   options.Logger,
	}
	handlers := &api.Handlers{
		Auth:         authService,
		Accounts:     authService,
		Records:      &records.Service{DB: db, Validator: validator, Now: options.Now},
		Photos:       mediaService,
		Jobs:         jobService,
		Hub:          hub,
		PingDatabase: func(ctx context.Context) error { return db.WithContext(ctx).Exec("SELECT 1").Error },
	}
	middleware := append(slices.Clone(options.Middleware), api.LimitAuthByAddress(limiter, settings.AuthRequestsPerMinute))
	router, err := api.NewRouter(handlers, options.Logger, settings.TrustedProxies, middleware...)
	return router, jobService, err
}
