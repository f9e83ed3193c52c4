// Package provision creates and drops databases for development and tests.
package provision

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultURL = "postgres://localhost:5432/ankura_dev"

// GetDatabaseURL returns DATABASE_URL, or the address of the local development database.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, name, err := connectToCluster(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" ENCODING 'UTF8' TEMPLATE template0")
	return err
}

// CreateTemporary creates an empty database in the cluster of databaseURL and returns its URL.
func CreateTemporary(ctx context.Context, databaseURL string) (string, error) {
	address, err := url.Parse(databaseURL)
	if err != nil {
		return "", errors.New("DATABASE_URL is not a valid URL")
	}
	address.Path = "/ankura_temporary_" + strings.ToLower(rand.Text())
	return address.String(), CreateIfMissing(ctx, address.String())
}

// Drop removes the database that databaseURL names.
func Drop(ctx context.Context, databaseURL string) error {
	connection, name, err := connectToCluster(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return err
}

func connectToCluster(ctx context.Context, databaseURL string) (connection *pgx.Conn, databaseName string, err error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName, config.Database = config.Database, "postgres"
	connection, err = pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, "", fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	return connection, databaseName, nil
}
