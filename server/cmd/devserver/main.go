// Command devserver is the development entry point. It creates its database, has a default
// secret, needs no Redis or mail server, and allows the origin of the browser preview.
package main

import (
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/url"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"golang.org/x/crypto/bcrypt"

	"ankura/server/internal/app"
	"ankura/server/internal/config"
	"ankura/server/internal/database/provision"
	"ankura/server/internal/standin"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and drop it on exit")
	flag.Parse()
	gin.SetMode(gin.ReleaseMode)
	if err := runServer(*isTemporary); err != nil {
		firstLine, _, _ := strings.Cut(err.Error(), "\n")
		fmt.Fprintln(os.Stderr, firstLine)
		os.Exit(1)
	}
}

func runServer(isTemporary bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := map[string]string{"JWT_SECRET": "development-secret-never-used-in-production", "LOG_LEVEL": "warn"}
	maps.Copy(environment, env.ToMap(os.Environ()))
	environment["DATABASE_URL"] = provision.GetDatabaseURL()
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	if isTemporary {
		if settings.DatabaseURL, err = provision.CreateTemporary(ctx, settings.DatabaseURL); err != nil {
			return err
		}
		settings.MediaDirectory = filepath.Join(os.TempDir(), "ankura-media-"+rand.Text())
		defer func() {
			err = errors.Join(err, provision.Drop(context.Background(), settings.DatabaseURL), os.RemoveAll(settings.MediaDirectory))
		}()
	} else if err := provision.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	return app.Run(ctx, listener, app.Options{
		Config:       settings,
		Logger:       logger,
		Now:          time.Now,
		PasswordCost: bcrypt.DefaultCost,
		Queue:        standin.NewQueue(),
		Mailer:       standin.ConsoleMailer{},
		Middleware:   []gin.HandlerFunc{allowPreviewOrigin()},
	})
}

func allowPreviewOrigin() gin.HandlerFunc {
	policy := cors.DefaultConfig()
	policy.AddAllowHeaders("Authorization")
	policy.AllowOriginFunc = func(origin string) bool {
		address, err := url.Parse(origin)
		return err == nil && (address.Hostname() == "localhost" || net.ParseIP(address.Hostname()).IsLoopback())
	}
	return cors.New(policy)
}
