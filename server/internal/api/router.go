// Package api serves the HTTP routes of openapi.yaml.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"ankura/server/internal/problem"
	"ankura/server/internal/realtime"
)

// Handlers implements the generated ServerInterface.
type Handlers struct {
	Auth         Authenticator
	Records      Synchronizer
	Accounts     AccountManager
	Photos       PhotoStore
	Jobs         JobScheduler
	Hub          *realtime.Hub
	PingDatabase func(context.Context) error
}

// NewRouter registers handlers behind the standard middleware and any extra middleware.
func NewRouter(handlers *Handlers, logger *slog.Logger, trustedProxies []string, middleware ...gin.HandlerFunc) (*gin.Engine, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(logger), setSecurityHeaders)
	router.Use(middleware...)
	router.Use(gzip.Gzip(gzip.DefaultCompression,
		gzip.WithExcludedPaths([]string{"/auth", "/account", "/media", "/sync/live"})))
	router.Use(gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, cause any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
	}))

	router.HandleMethodNotAllowed = true
	router.NoMethod(func(c *gin.Context) {
		writeError(c, problem.New(problem.MethodNotAllowed, "the route does not accept this method"))
	})
	router.NoRoute(func(c *gin.Context) {
		writeError(c, problem.New(problem.NotFound, "the route does not exist"))
	})
	RegisterHandlersWithOptions(router, handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			writeError(c, problem.New(problem.InvalidRequest, "%s", err))
		},
	})
	return router, nil
}

// logRequests logs the route pattern, never the URL, headers or body.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		start := time.Now()
		c.Next()
		attributes := []any{
			"method", c.Request.Method,
			"route", c.FullPath(),
			"status", c.Writer.Status(),
			"duration_ms", time.Since(start).Milliseconds(),
		}
		if err := c.Errors.Last(); err != nil && c.Request.Context().Err() == nil {
			logger.Error("request failed", append(attributes, "error", err.Error())...)
			return
		}
		logger.Info("request", attributes...)
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
