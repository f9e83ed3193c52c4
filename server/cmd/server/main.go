// Command server is the production entry point. "server reset-epoch" completes a restore.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"ankura/server/internal/app"
	"ankura/server/internal/config"
	"ankura/server/internal/database"
	"ankura/server/internal/jobs"
	"ankura/server/internal/mail"
	"ankura/server/internal/records"
)

const passwordCost = 12

func main() {
	gin.SetMode(gin.ReleaseMode)
	if err := runCommand(strings.Join(os.Args[1:], " ")); err != nil {
		slog.New(slog.NewJSONHandler(os.Stderr, nil)).Error("server failed", "error", err.Error())
		os.Exit(1)
	}
}

func runCommand(command string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	switch command {
	case "":
		return runServer(ctx, settings)
	case "reset-epoch":
		return resetEpochs(ctx, settings)
	default:
		return fmt.Errorf("command is %q, expected reset-epoch or none", command)
	}
}

func runServer(ctx context.Context, settings config.Config) error {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	queue, err := jobs.NewRedisQueue(settings.RedisURL, logger)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return err
	}
	return app.Run(ctx, listener, app.Options{
		Config:       settings,
		Logger:       logger,
		Now:          time.Now,
		PasswordCost: passwordCost,
		Queue:        queue,
		Mailer:       mail.SMTPMailer{Config: settings.SMTP},
	})
}

func resetEpochs(ctx context.Context, settings config.Config) error {
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return records.ResetEpochs(ctx, db)
}
