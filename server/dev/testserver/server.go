// Package testserver starts the real server for a test: HTTP on loopback,
// PostgreSQL, and stand-ins for the other services.
package testserver

import (
	"context"
	"database/sql"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/standin"
	"backsoon/server/internal/application"
	"backsoon/server/internal/config"
)

// Packages run in parallel, and together must stay under PostgreSQL's default of 100 connections.
const poolSize = "5"

// Server is one running instance, stopped when its test ends.
type Server struct {
	URL         string
	Config      config.Config
	Application *application.Application
	Clock       *standin.Clock
	StandIns    *standin.StandIns
	// Database lets a test inspect the tables.
	Database *sql.DB
	// Stop shuts the instance down gracefully. A repeat does nothing.
	Stop func()

	t         testing.TB
	logPath   string
	transport *http.Transport
}

// Option changes the settings of a Server before it starts.
type Option func(t testing.TB, settings *config.Config)

// WithConfig lets change edit the settings.
func WithConfig(change func(settings *config.Config)) Option {
	return func(_ testing.TB, settings *config.Config) { change(settings) }
}

// WithOwnDatabase replaces the package's database with an empty one.
func WithOwnDatabase() Option {
	return func(t testing.TB, settings *config.Config) { settings.Database.URL = CreateDatabase(t) }
}

// Start runs an instance with its own clock and stand-ins.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	require.NotEmpty(t, packageDatabaseURL, "TestMain must call testserver.Main")
	standIns, err := standin.Start(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(standIns.Close)

	listener := listenOnLoopback(t)
	environment := standIns.GetEnvironment()
	environment["DATABASE_URL"] = packageDatabaseURL
	environment["DATABASE_POOL_SIZE"] = poolSize
	environment["BASE_URL"] = "http://" + listener.Addr().String()
	settings, err := config.Load(environment)
	require.NoError(t, err)
	for _, option := range options {
		option(t, &settings)
	}

	database, err := sql.Open("pgx", settings.Database.URL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close()) })
	server := &Server{Config: settings, Clock: standIns.Clock, StandIns: standIns, Database: database, t: t}
	server.runInstance(listener)
	return server
}

// StartSecondInstance runs another instance with the same settings, database, clock and stand-ins.
func (s *Server) StartSecondInstance() *Server {
	s.t.Helper()
	second := *s
	second.runInstance(listenOnLoopback(s.t))
	return &second
}

// GetLogs returns everything that the instance has logged.
func (s *Server) GetLogs() string {
	s.t.Helper()
	logs, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(logs)
}

func (s *Server) runInstance(listener net.Listener) {
	s.URL = "http://" + listener.Addr().String()
	s.transport = &http.Transport{MaxIdleConnsPerHost: 64}
	s.logPath = filepath.Join(s.t.TempDir(), "server.log")
	logFile, err := os.Create(s.logPath)
	require.NoError(s.t, err)
	logger := slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))

	s.Application, err = application.New(s.t.Context(), s.Config, s.Clock, logger)
	require.NoError(s.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	runErrors := make(chan error, 1)
	go func() { runErrors <- s.Application.Run(ctx, listener) }()

	s.Stop = sync.OnceFunc(func() {
		// Shutdown would wait five seconds for a connection that was opened but never used.
		s.transport.CloseIdleConnections()
		cancel()
		assert.NoError(s.t, <-runErrors)
		assert.NoError(s.t, s.Application.Close())
	})
	s.t.Cleanup(func() {
		s.Stop()
		assert.NoError(s.t, logFile.Close())
		if s.t.Failed() {
			s.printLoggedProblems()
		}
	})
}

func (s *Server) printLoggedProblems() {
	for line := range strings.Lines(s.GetLogs()) {
		if !strings.Contains(line, `"level":"INFO"`) {
			s.t.Log("server:", strings.TrimSpace(line))
		}
	}
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
