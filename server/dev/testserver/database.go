package testserver

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/standin"
)

// packageDatabaseURL locates the database that the tests of one package share.
var packageDatabaseURL string

// Main runs a package's tests with a throwaway database on DATABASE_URL's server. Call it from TestMain.
func Main(m *testing.M) {
	databaseURL, dropDatabase, err := createDatabase()
	if err != nil {
		fmt.Fprintln(os.Stderr, "cannot create a test database: start PostgreSQL, or set DATABASE_URL to a user with CREATEDB:", err)
		os.Exit(1)
	}
	packageDatabaseURL = databaseURL
	exitCode := m.Run()
	if err := dropDatabase(); err != nil {
		fmt.Fprintln(os.Stderr, "cannot drop the test database:", err)
		exitCode = 1
	}
	os.Exit(exitCode)
}

// CreateDatabase returns the URL of an empty database that is dropped when t ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, dropDatabase, err := createDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, dropDatabase()) })
	return databaseURL
}

func createDatabase() (databaseURL string, dropDatabase func() error, err error) {
	location, err := url.Parse(standin.GetDatabaseURL())
	if err != nil {
		return "", nil, err
	}
	location.Path = "/postgres"
	maintenanceURL := location.String()
	databaseName := "backsoon_test_" + strings.ToLower(rand.Text())
	location.Path = "/" + databaseName

	dropDatabase = func() error { return executeStatement(maintenanceURL, "DROP DATABASE "+databaseName+" WITH (FORCE)") }
	return location.String(), dropDatabase, executeStatement(maintenanceURL, "CREATE DATABASE "+databaseName)
}

func executeStatement(databaseURL, statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
