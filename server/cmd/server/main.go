// Command server is the production entry point.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"ankura/server/internal/app"
	"ankura/server/internal/config"
)

const passwordCost = 12

func main() {
	gin.SetMode(gin.ReleaseMode)
	if err := runServer(); err != nil {
		slog.New(slog.NewJSONHandler(os.Stderr, nil)).Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return err
	}
	return app.Run(ctx, listener, app.Options{Config: settings, Logger: logger, Now: time.Now, PasswordCost: passwordCost})
}
