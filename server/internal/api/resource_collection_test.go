package api_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/model"
)

func TestCollectionNamesEachMissingRequiredField(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, f resourceFixture) {
		refusal := f.parent.Post(f.path, f.optional).RequireError(http.StatusBadRequest, model.CodeInvalidRequest)

		assert.Equal(t, slices.Sorted(maps.Keys(f.required)), slices.Sorted(maps.Keys(refusal.Fields)))
	})
}

func TestCollectionKeepsEqualRecordsApartInCreationOrder(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, f resourceFixture) {
		second := f.parent.Post(f.path, mergeFields(f.required, f.optional)).RequireStatus(http.StatusCreated).DecodeObject()

		first := f.parent.Put(f.recordPath, f.record).RequireStatus(http.StatusOK).DecodeObject()

		assert.Equal(t, []testserver.Object{first, second}, listItems(f.parent, f.path))
	})
}

func TestCollectionAnswersARepeatedCreateWithTheStoredRecord(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, f resourceFixture) {
		response := f.parent.Post(f.path, mergeFields(f.required, testserver.Object{"id": f.record["id"]}))

		assert.Equal(t, f.record, response.RequireStatus(http.StatusCreated).DecodeObject())
		assert.Equal(t, []testserver.Object{f.record}, listItems(f.parent, f.path))
	})
}

func TestCollectionCreatesOneRecordFromConcurrentRepeats(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, f resourceFixture) {
		input := mergeFields(f.required, testserver.Object{"id": uuid.NewString()})

		actual := countConcurrentStatuses(8, func() *testserver.Response { return f.parent.Post(f.path, input) })

		assert.Equal(t, map[int]int{http.StatusCreated: 8}, actual)
		assert.Len(t, listItems(f.parent, f.path), 2)
	})
}

func TestCollectionUpdateNeedsAVersion(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, f resourceFixture) {
		refusal := f.parent.Put(f.recordPath, f.required).RequireError(http.StatusBadRequest, model.CodeInvalidRequest)

		assert.Contains(t, refusal.Fields, "version")
	})
}

func TestCollectionNeverBringsBackADeletedRecord(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, f resourceFixture) {
		f.parent.Delete(f.recordPath).RequireStatus(http.StatusNoContent)

		f.parent.Post(f.path, f.record).RequireError(http.StatusNotFound, model.CodeNotFound)
		f.parent.Put(f.recordPath, f.record).RequireError(http.StatusNotFound, model.CodeNotFound)
		assert.Empty(t, listItems(f.parent, f.path))
	})
}

func TestCollectionAcceptsARepeatedDelete(t *testing.T) {
	runForEachCollection(t, func(_ *testing.T, f resourceFixture) {
		f.parent.Delete(f.recordPath).RequireStatus(http.StatusNoContent)

		f.parent.Delete(f.recordPath).RequireStatus(http.StatusNoContent)
	})
}

func TestCollectionHidesAnotherAccountsRecord(t *testing.T) {
	runForEachCollection(t, func(t *testing.T, f resourceFixture) {
		otherParent := f.server.CreateSubscriber()

		otherParent.Post(f.path, f.record).RequireError(http.StatusNotFound, model.CodeNotFound)
		requireRecordNotFound(otherParent, f.recordPath, f.record)
		assert.Empty(t, listItems(otherParent, f.path))
		assert.Equal(t, f.record, f.getStoredRecord())
	})
}

func TestCollectionDoesNotFindAnIDThatIsNotItsOwn(t *testing.T) {
	runForEachCollection(t, func(_ *testing.T, f resourceFixture) {
		householdID := f.parent.Get("/v1/household").DecodeObject()["id"].(string)

		for _, id := range []string{householdID, uuid.NewString(), "1%20OR%201=1"} {
			requireRecordNotFound(f.parent, f.path+"/"+id, f.record)
		}
	})
}

func TestCollectionStopsAtItsLimitUnderConcurrentCreates(t *testing.T) {
	parent := testserver.Start(t).CreateSubscriber()
	createActivity := func() *testserver.Response { return parent.Post("/v1/activities", testserver.Object{"title": "Park"}) }
	for range model.MaximumRecordCount - 3 {
		createActivity().RequireStatus(http.StatusCreated)
	}

	actual := countConcurrentStatuses(8, createActivity)

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusBadRequest: 5}, actual)
	assert.Contains(t, createActivity().RequireError(http.StatusBadRequest, model.CodeLimitExceeded).Message, "200")
}

func requireRecordNotFound(client *testserver.Client, recordPath string, input testserver.Object) {
	client.Get(recordPath).RequireError(http.StatusNotFound, model.CodeNotFound)
	client.Put(recordPath, input).RequireError(http.StatusNotFound, model.CodeNotFound)
	client.Delete(recordPath).RequireError(http.StatusNotFound, model.CodeNotFound)
}
