// Package storage holds all access to PostgreSQL.
package storage

import (
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"backsoon/server/internal/config"
	"backsoon/server/internal/encryption"
	"backsoon/server/internal/model"
)

const (
	connectionLifetime       = time.Hour
	uniqueViolationErrorCode = "23505"
)

// Store runs queries on the pool, or in one transaction when Transaction made it.
type Store struct {
	db               *gorm.DB
	pool             *sql.DB
	connectionConfig *pgx.ConnConfig
	keyring          *encryption.Keyring
}

// Open connects to the database. pgx prepares and caches each statement on first use.
func Open(ctx context.Context, settings config.Database, keyring *encryption.Keyring) (*Store, error) {
	connectionConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimesInUTC))
	pool.SetMaxOpenConns(settings.PoolSize)
	// The default of two idle connections would reconnect on most requests under load.
	pool.SetMaxIdleConns(settings.PoolSize)
	pool.SetConnMaxLifetime(connectionLifetime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// GORM's logger prints the values of a query.
		Logger: logger.Discard,
	})
	if err == nil {
		err = pool.PingContext(ctx)
	}
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to the database: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool, connectionConfig: connectionConfig, keyring: keyring}, nil
}

func scanTimesInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close closes the pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// Ping reports whether the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// Transaction commits the queries that run makes on tx, unless run returns an error.
// run must not use the outer Store: waiting for a second connection can exhaust the pool.
func (s *Store) Transaction(ctx context.Context, run func(tx *Store) error) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx := *s
		tx.db = db
		return run(&tx)
	})
}

// encryptJSON encodes value for an encrypted column of the row whose id is rowID.
func (s *Store) encryptJSON(rowID uuid.UUID, value any) ([]byte, error) {
	plaintext, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode row %s: %w", rowID, err)
	}
	return s.keyring.Encrypt(plaintext, rowID[:]), nil
}

// decryptJSON reverses encryptJSON into destination.
func (s *Store) decryptJSON(rowID uuid.UUID, ciphertext []byte, destination any) error {
	plaintext, err := s.keyring.Decrypt(ciphertext, rowID[:])
	if err != nil {
		return fmt.Errorf("read row %s: %w", rowID, err)
	}
	return json.Unmarshal(plaintext, destination)
}

func translateNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.ErrNotFound
	}
	return err
}

func isUniqueViolation(err error) bool {
	databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err)
	return isDatabaseError && databaseError.Code == uniqueViolationErrorCode
}
