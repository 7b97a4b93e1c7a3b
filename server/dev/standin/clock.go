package standin

import (
	"sync"
	"time"

	"backsoon/server/internal/model"
)

// Clock follows the system's time until it is moved. The zero value is ready to use.
type Clock struct {
	mutex    sync.RWMutex
	frozenAt time.Time
	offset   time.Duration
}

// Now implements model.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	base := c.frozenAt
	if base.IsZero() {
		base = model.SystemClock{}.Now()
	}
	return base.Add(c.offset).UTC().Truncate(time.Millisecond)
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset += duration
}

// Freeze stops the clock at instant, from where only Advance moves it.
func (c *Clock) Freeze(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.frozenAt, c.offset = instant, 0
}
