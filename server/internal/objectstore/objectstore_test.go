package objectstore_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/standin"
	"backsoon/server/internal/objectstore"
)

const key = "photos/one.jpg"

var content = []byte("\xff\xd8 photo bytes")

func startStore(t *testing.T, directory string) (*objectstore.Store, *standin.ObjectStore) {
	server, err := standin.StartObjectStore(directory)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return objectstore.New(server.GetSettings()), server
}

func TestGetReturnsWhatAnEarlierProcessPut(t *testing.T) {
	directory := t.TempDir()
	firstStore, _ := startStore(t, directory)
	require.NoError(t, firstStore.Put(t.Context(), key, "image/jpeg", content))

	secondStore, _ := startStore(t, directory)
	actual, err := secondStore.Get(t.Context(), key)

	require.NoError(t, err)
	assert.Equal(t, content, actual)
}

func TestDeletedObjectIsNotFound(t *testing.T) {
	store, _ := startStore(t, t.TempDir())
	require.NoError(t, store.Put(t.Context(), key, "image/jpeg", content))

	require.NoError(t, store.Delete(t.Context(), key))

	_, err := store.Get(t.Context(), key)
	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

func TestDeletingAMissingObjectSucceeds(t *testing.T) {
	store, _ := startStore(t, t.TempDir())

	assert.NoError(t, store.Delete(t.Context(), key))
}

func TestOutageIsNotReportedAsAMissingObject(t *testing.T) {
	store, server := startStore(t, t.TempDir())
	server.SetDown(true)

	_, err := store.Get(t.Context(), key)

	require.Error(t, err)
	assert.NotErrorIs(t, err, objectstore.ErrNotFound)
}
