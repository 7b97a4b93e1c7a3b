package api_test

import (
	"maps"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

// A field added to openapi.yaml fails here first, and then in the round trip until it is stored.
func TestResourceCasesCoverEveryInputField(t *testing.T) {
	specification, err := contract.LoadSpecification()
	require.NoError(t, err)
	for _, resource := range resourceCases {
		expected := slices.DeleteFunc(
			slices.Sorted(maps.Keys(specification.Components.Schemas[resource.inputSchema].Value.Properties)),
			func(field string) bool { return field == "id" || field == "version" },
		)
		assert.Equal(t, expected, slices.Sorted(maps.Keys(mergeFields(resource.required, resource.optional))), resource.path)
	}
}

func TestResourceRoundTripsEveryField(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		assert.Subset(t, f.record, mergeFields(f.required, f.optional))
		assert.Equal(t, f.record, f.getStoredRecord())
	})
}

func TestResourceAppearsInTheGuide(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		var expected any = f.record
		if f.isCollection {
			expected = []any{f.record}
		}
		assert.Equal(t, expected, f.parent.Get("/v1/guide").RequireStatus(http.StatusOK).DecodeObject()[f.guideKey])
	})
}

func TestResourceRefusesInvalidInputAndKeepsTheRecord(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		for field, value := range f.invalid {
			response := f.parent.Put(f.recordPath, mergeFields(f.record, testserver.Object{field: value}))

			refusal := response.RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
			assert.Equal(t, []string{field}, slices.Collect(maps.Keys(refusal.Fields)))
		}
		assert.Equal(t, f.record, f.getStoredRecord())
	})
}

func TestResourceUpdateClearsOmittedFields(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		f.parent.Put(f.recordPath, mergeFields(f.required, testserver.Object{"version": f.record["version"]})).RequireStatus(http.StatusOK)

		actual := f.getStoredRecord()
		for field, value := range f.optional {
			require.Contains(t, actual, field)
			if slices.Contains(f.keptWhenOmitted, field) {
				assert.Equal(t, value, actual[field], field)
			} else {
				assert.Empty(t, actual[field], field)
			}
		}
	})
}

func TestResourceUpdateIgnoresReadOnlyAndUnknownFields(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		ignored := testserver.Object{
			"id": uuid.NewString(), "userId": uuid.NewString(), "photoId": uuid.NewString(),
			"photoUrl": "/other.jpg", "createdAt": "2001-01-01T00:00:00Z",
		}

		actual := f.parent.Put(f.recordPath, mergeFields(f.record, ignored)).RequireStatus(http.StatusOK).DecodeObject()

		changed := testserver.Object{"version": f.record["version"].(float64) + 1, "updatedAt": actual["updatedAt"]}
		assert.Equal(t, mergeFields(f.record, changed), f.getStoredRecord())
	})
}

func TestResourceAnswersAStaleVersionWithTheCurrentRecord(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		clearing := mergeFields(f.required, testserver.Object{"version": f.record["version"]})
		expected := f.parent.Put(f.recordPath, clearing).RequireStatus(http.StatusOK).DecodeObject()

		refusal := f.parent.Put(f.recordPath, f.record).RequireError(http.StatusConflict, model.CodeVersionConflict)

		assert.Equal(t, &expected, refusal.Current)
		assert.Equal(t, expected, f.getStoredRecord())
	})
}

func TestResourceAcceptsOneOfSeveralConcurrentUpdates(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		actual := countConcurrentStatuses(8, func() *testserver.Response { return f.parent.Put(f.recordPath, f.record) })

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, actual)
	})
}

func TestResourceIsReadOnlyWithoutASubscription(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		require.NoError(t, f.server.Application.Store.SetSubscription(t.Context(), f.parent.UserID, model.SubscriptionExpired, nil))

		f.parent.Put(f.recordPath, f.record).RequireError(http.StatusPaymentRequired, model.CodeSubscriptionRequired)
		if f.isCollection {
			f.parent.Post(f.path, f.required).RequireError(http.StatusPaymentRequired, model.CodeSubscriptionRequired)
			f.parent.Delete(f.recordPath).RequireError(http.StatusPaymentRequired, model.CodeSubscriptionRequired)
		}
		assert.Equal(t, f.record, f.getStoredRecord())
	})
}

func TestResourceIsEncryptedAtRest(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f resourceFixture) {
		var stored []byte
		require.NoError(t, f.server.Database.QueryRow("SELECT encrypted_content FROM records WHERE id = $1", f.record["id"]).Scan(&stored))

		for field, value := range mergeFields(f.required, f.optional) {
			// A short text could occur in a ciphertext by chance.
			if text, isText := value.(string); isText && len(text) > 5 {
				assert.NotContains(t, string(stored), text, field)
			}
		}
	})
}

func TestSingletonBelongsToOneAccount(t *testing.T) {
	runForEachSingleton(t, func(t *testing.T, f resourceFixture) {
		otherParent := f.server.CreateSubscriber()

		otherRecord := otherParent.Put(f.path, testserver.Object{"id": f.record["id"]}).RequireStatus(http.StatusOK).DecodeObject()

		assert.NotEqual(t, f.record["id"], otherRecord["id"])
		assert.Equal(t, f.record, f.getStoredRecord())
	})
}

func countConcurrentStatuses(requestCount int, send func() *testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send().Status })
	}
	group.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
