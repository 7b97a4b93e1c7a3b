package api_test

import (
	"bufio"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/application"
)

func TestShutdownFinishesAWriteInProgress(t *testing.T) {
	server := testserver.Start(t)
	address, body := strings.TrimPrefix(server.URL, "http://"), `{"address":"14 Elm Street"}`
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer connection.Close()
	reader := bufio.NewReader(connection)
	readStatus := func() int {
		response, err := http.ReadResponse(reader, nil)
		require.NoError(t, err)
		defer response.Body.Close()
		return response.StatusCode
	}
	// "100 Continue" shows that the handler has started and waits for the body.
	fmt.Fprintf(connection, "PUT /v1/household HTTP/1.1\r\nHost: %s\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: application/json\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n",
		address, server.CreateSubscriber().Token, len(body))
	require.Equal(t, http.StatusContinue, readStatus())

	go server.Stop()
	testserver.WaitUntil(t, "the listener is closed", func() bool {
		probe, err := net.Dial("tcp", address)
		if err == nil {
			probe.Close()
		}
		return err != nil
	})
	fmt.Fprint(connection, body)

	assert.Equal(t, http.StatusOK, readStatus())
}

func TestInstancesCanMigrateAnEmptyDatabaseTogether(t *testing.T) {
	server := testserver.Start(t)
	settings := server.Config
	settings.Database.URL = testserver.CreateDatabase(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			instance, err := application.New(t.Context(), settings, server.Clock, slog.New(slog.DiscardHandler))
			if err != nil {
				return err
			}
			return instance.Close()
		})
	}

	assert.NoError(t, group.Wait())
}
