package storage

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"backsoon/server/internal/model"
)

const (
	// The trigger on auth_sessions notifies the same channel.
	hintChannel = "hints"
	// A connection that is only read from cannot tell silence from a lost network.
	listenerPingInterval = 30 * time.Second
	listenerTimeout      = 5 * time.Second
)

// NotifyHints sends hints to every instance. PostgreSQL delivers equal hints of one call once.
func (s *Store) NotifyHints(ctx context.Context, hints []model.Hint) error {
	encodedHints, err := json.Marshal(hints)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Exec("SELECT pg_notify(?, hint::text) FROM json_array_elements(?) AS hint",
		hintChannel, string(encodedHints)).Error
}

// ListenForHints calls onListening once it is subscribed, then onHint for each
// hint, until ctx ends or its connection fails. It always returns an error.
func (s *Store) ListenForHints(ctx context.Context, onListening func(), onHint func(model.Hint)) error {
	connectContext, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(connectContext, s.connectionConfig)
	if err != nil {
		return fmt.Errorf("connect the hint listener: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(connectContext, "LISTEN "+hintChannel); err != nil {
		return fmt.Errorf("listen on channel %q: %w", hintChannel, err)
	}

	onListening()
	for {
		hint, err := waitForHint(ctx, connection)
		switch {
		case err == nil:
			onHint(hint)
		case ctx.Err() != nil || !pgconn.Timeout(err):
			return err
		default:
			if err := pingListener(ctx, connection); err != nil {
				return err
			}
		}
	}
}

func waitForHint(ctx context.Context, connection *pgx.Conn) (hint model.Hint, err error) {
	ctx, cancel := context.WithTimeout(ctx, listenerPingInterval)
	defer cancel()
	notification, err := connection.WaitForNotification(ctx)
	if err != nil {
		return hint, err
	}
	err = json.Unmarshal([]byte(notification.Payload), &hint)
	return hint, err
}

func pingListener(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	return connection.Ping(ctx)
}
