package application_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

func TestEveryParentOperationRefusesAnInvalidToken(t *testing.T) {
	server := testserver.Start(t)
	family, signedOut := server.CreateFamily(), server.CreateSubscriber()
	signedOut.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	// The same database, so this token names a live session and only its signature is wrong.
	otherSigner := testserver.Start(t, testserver.WithConfig(func(settings *config.Config) { settings.Secrets.JWTSecret += "other" }))
	clients := map[string]*testserver.Client{
		"no token":          server.NewClient(),
		"signed out":        signedOut,
		"another signature": otherSigner.CreateSubscriber().ConnectTo(server),
	}

	runOnOperations(t, operation.needsToken, func(t *testing.T, operation operation) {
		for name, client := range clients {
			response := operation.send(client, operation.buildPath(t, family), operation.buildBody(family))

			require.Equal(t, http.StatusUnauthorized, response.Status, name)
			require.Contains(t, string(response.Body), model.CodeUnauthenticated, name)
		}
	})
}

func TestEveryOperationHidesAnotherAccountsPathID(t *testing.T) {
	server := testserver.Start(t)
	stranger := server.CreateFamily()

	runOnOperations(t, operation.hasPathID, func(t *testing.T, operation operation) {
		owner := server.CreateFamily()
		path, body := operation.buildPath(t, owner), operation.buildBody(owner)

		require.Equal(t, http.StatusNotFound, operation.send(stranger.Parent, path, body).Status)
		// The owner's answer shows that the 404 came from ownership, and that the record is intact.
		require.NotContains(t, []int{http.StatusBadRequest, http.StatusNotFound, http.StatusConflict}, operation.send(owner.Parent, path, body).Status)
	})
}

func TestNoBodyReachesAnotherAccountsRecords(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Freeze(time.Now())
	owner := server.CreateFamily()
	expectedExport := owner.Parent.Get("/v1/account/export").RequireStatus(http.StatusOK).Body

	runOnOperations(t, operation.hasJSONBody, func(t *testing.T, operation operation) {
		for name, property := range operation.getBodySchema().Properties {
			isIDList := property.Value.Items != nil && property.Value.Items.Value.Format == "uuid"
			if property.Value.Format != "uuid" && !isIDList {
				continue
			}
			// The stranger's own texts also begin with the marker, so the owner's ids are what must not come back.
			stranger := server.CreateFamily()
			for _, ownerID := range owner.IDs {
				body := operation.buildBody(stranger)
				body[name] = ownerID
				if isIDList {
					body[name] = []string{ownerID}
				}

				response := operation.send(operation.selectClient(stranger), operation.buildPath(t, stranger), body)

				requireNoServerError(t, response, name)
				// A client chooses a new record's id, and ids of different collections may coincide.
				if name != "id" {
					require.NotContains(t, string(response.Body), ownerID, name)
				}
				require.NotContains(t, string(response.Body), owner.Link.Token, name)
			}
		}
	})

	require.JSONEq(t, string(expectedExport), string(owner.Parent.Get("/v1/account/export").Body))
}
