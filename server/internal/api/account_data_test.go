package api_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func sendAccountDeletion(parent *testserver.Client, password string) *testserver.Response {
	return parent.Send(http.MethodDelete, "/account", testserver.Object{"password": password})
}

func countStoredObjects(t *testing.T, server *testserver.Server) int {
	objectCount, err := server.StandIns.ObjectStore.CountObjects()
	require.NoError(t, err)
	return objectCount
}

func TestExportHoldsOneFamilysDataAfterALapse(t *testing.T) {
	server := testserver.Start(t)
	family := server.CreateFamily()
	server.CreateFamily()
	require.NoError(t, server.Application.Service.SetSubscription(t.Context(), family.Parent.Email, model.SubscriptionExpired, nil))

	export := testserver.Decode[contract.AccountExport](family.Parent.Get("/v1/account/export").RequireStatus(http.StatusOK))

	require.Equal(t, family.Parent.Email, export.User.Email)
	require.Equal(t, testserver.Decode[contract.Guide](family.Parent.Get("/v1/guide")), export.Guide)
	require.Equal(t, []int{1, 1, 1, 1, 1}, []int{len(export.ShareLinks), len(export.Sessions), len(export.Entries), len(export.Doses), len(export.Photos)})
	require.Equal(t, testserver.Marker+" incident", export.Entries[0].Text)
	require.Equal(t, family.Parent.Get("/v1/children/"+family.IDs["/v1/children"]+"/photo").Body, export.Photos[0].Jpeg)
}

func TestExportIsNeverPartial(t *testing.T) {
	server := testserver.Start(t)
	family := server.CreateFamily()
	server.StandIns.ObjectStore.SetDown(true)

	family.Parent.Get("/v1/account/export").RequireError(http.StatusServiceUnavailable, model.CodeUnavailable)
}

func TestAccountDeletionLeavesNoRowAndNoObject(t *testing.T) {
	server := testserver.Start(t, testserver.WithOwnDatabase())
	family := server.CreateFamily()
	parent := family.Parent
	parent.Delete("/v1/pets/" + family.IDs["/v1/pets"]).RequireStatus(http.StatusNoContent)
	requestResetCode(server, parent.Email)
	requestEmailChangeCode(server, parent, "new."+parent.Email)
	require.NoError(t, server.Application.Service.SetSubscription(t.Context(), parent.Email, model.SubscriptionExpired, nil))
	for table, rows := range server.DumpTables() {
		require.NotEmpty(t, rows, "this test must fill the table %s", table)
	}

	sendAccountDeletion(parent, parent.Password).RequireStatus(http.StatusNoContent)

	for table, rows := range server.DumpTables() {
		require.Empty(t, rows, table)
	}
	require.Zero(t, countStoredObjects(t, server))
}

func TestAccountDeletionEndsTokensAndLinks(t *testing.T) {
	family := testserver.Start(t).CreateFamily()

	sendAccountDeletion(family.Parent, family.Parent.Password).RequireStatus(http.StatusNoContent)

	family.Parent.Get("/v1/me").RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
	family.Sitter.Get(family.CardPath).RequireStatus(http.StatusGone)
}

func TestAccountDeletionLeavesOtherAccountsAlone(t *testing.T) {
	server := testserver.Start(t, testserver.WithOwnDatabase())
	server.ListMail(server.CreateFamily().Parent.Email)
	expected := server.DumpTables()
	parent := server.CreateFamily().Parent

	sendAccountDeletion(parent, parent.Password).RequireStatus(http.StatusNoContent)

	require.Equal(t, expected, server.DumpTables())
	require.Equal(t, 1, countStoredObjects(t, server))
}

func TestAccountDeletionSucceedsWhileASitterWrites(t *testing.T) {
	server := testserver.Start(t)
	for range 10 {
		family := server.CreateFamily()
		var group sync.WaitGroup
		for _, post := range []struct{ path, field, value string }{{"/log", "type", "nap"}, {"/log", "type", "incident"}, {"/pin", "pin", testserver.FamilyPIN}} {
			group.Go(func() {
				status := http.StatusOK
				for tryCount := 0; status < http.StatusBadRequest && tryCount < 1000; tryCount++ {
					status = family.Sitter.Post(family.CardPath+post.path, testserver.Object{post.field: post.value}).Status
				}
				assert.Less(t, status, http.StatusInternalServerError, post.value)
			})
		}

		deletion := sendAccountDeletion(family.Parent, family.Parent.Password)

		group.Wait()
		deletion.RequireStatus(http.StatusNoContent)
	}
}

func TestAccountDeletionNeedsThePassword(t *testing.T) {
	parent := testserver.Start(t).CreateUser()

	sendAccountDeletion(parent, incorrectPassword).RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)

	parent.Get("/v1/me").RequireStatus(http.StatusOK)
}

func TestPhotosOfADeletedAccountGoWhenTheObjectStoreReturns(t *testing.T) {
	server := testserver.Start(t, testserver.WithOwnDatabase())
	parent := server.CreateFamily().Parent
	server.StandIns.ObjectStore.SetDown(true)
	sendAccountDeletion(parent, parent.Password).RequireStatus(http.StatusNoContent)
	require.Equal(t, 1, countStoredObjects(t, server))

	server.StandIns.ObjectStore.SetDown(false)
	server.Application.Service.CleanUpPhotos(t.Context())

	require.Zero(t, countStoredObjects(t, server))
}
