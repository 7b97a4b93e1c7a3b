package standin

import (
	"cmp"
	"context"
	"errors"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// With no host or user, pgx connects to the local server as the current user.
	defaultDatabaseURL = "postgres:///backsoon_dev"

	missingDatabaseErrorCode = "3D000"
)

// GetDatabaseURL returns DATABASE_URL, or the local development database.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// CreateDatabaseIfMissing makes sure that databaseURL accepts a connection.
func CreateDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	err := checkConnection(ctx, databaseURL)
	if databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err); !isDatabaseError || databaseError.Code != missingDatabaseErrorCode {
		return err
	}
	err = createDatabase(ctx, databaseURL)
	if err != nil && checkConnection(ctx, databaseURL) == nil {
		return nil // Another process created it first.
	}
	return err
}

func checkConnection(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}

func createDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	databaseName := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize())
	return err
}
