package main_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"backsoon/server/dev/testserver"
)

// writeInterval keeps the writers far below a session's limit of entries.
const writeInterval = 20 * time.Millisecond

// writers log entries and edit the guide on several instances. Like the card
// and the app's outbox, they repeat a write until it is acknowledged.
type writers struct {
	t      *testing.T
	family *testserver.Family
	stop   func()

	mutex            sync.Mutex
	instances        []*instance
	entryIDs         []string
	lastHouseRules   string
	failedWriteCount int
}

func startWriters(t *testing.T, family *testserver.Family, instances ...*instance) *writers {
	w := &writers{t: t, family: family, instances: instances}
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	for _, write := range []func(){w.writeEntry, w.writeEntry, w.writeHouseRules} {
		group.Go(func() {
			for ctx.Err() == nil {
				write()
			}
		})
	}
	w.stop = func() {
		cancel()
		group.Wait()
	}
	t.Cleanup(w.stop)
	return w
}

func (w *writers) writeEntry() {
	entryID := uuid.NewString()
	if w.sendUntilAcknowledged(w.family.Sitter, http.MethodPost, w.family.CardPath+"/log", testserver.Object{"id": entryID, "type": "nap"}) {
		w.mutex.Lock()
		defer w.mutex.Unlock()
		w.entryIDs = append(w.entryIDs, entryID)
	}
}

func (w *writers) writeHouseRules() {
	houseRules := uuid.NewString()
	if w.sendUntilAcknowledged(w.family.Parent, http.MethodPut, "/v1/household", testserver.Object{"houseRules": houseRules}) {
		w.mutex.Lock()
		defer w.mutex.Unlock()
		w.lastHouseRules = houseRules
	}
}

// sendUntilAcknowledged gives up only when the test ends, or on a refusal that a client would not retry.
func (w *writers) sendUntilAcknowledged(client *testserver.Client, method, path string, body testserver.Object) bool {
	ticker := time.NewTicker(writeInterval)
	defer ticker.Stop()
	for {
		select {
		case <-w.t.Context().Done():
			return false
		case <-ticker.C:
		}
		response := client.ConnectTo(w.selectInstance().Server).TrySend(method, path, body)
		if response.Status != 0 && response.Status < http.StatusInternalServerError {
			return assert.Equal(w.t, 2, response.Status/100, "%s %s: %s", method, path, response.Body)
		}
		w.mutex.Lock()
		w.failedWriteCount++
		w.mutex.Unlock()
	}
}

// selectInstance takes the instances in turn, as a load balancer does.
func (w *writers) selectInstance() *instance {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.instances = append(w.instances[1:], w.instances[0])
	return w.instances[0]
}

func (w *writers) getCounts() (entryCount, failedWriteCount int) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return len(w.entryIDs), w.failedWriteCount
}

func (w *writers) waitForProgress() {
	w.t.Helper()
	initialCount, _ := w.getCounts()
	testserver.WaitUntil(w.t, "more entries are acknowledged", func() bool {
		entryCount, _ := w.getCounts()
		return entryCount >= initialCount+20
	})
}

func (w *writers) waitForFailures() {
	w.t.Helper()
	testserver.WaitUntil(w.t, "writes fail", func() bool {
		_, failedWriteCount := w.getCounts()
		return failedWriteCount >= 10
	})
}
