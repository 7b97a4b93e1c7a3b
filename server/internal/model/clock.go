// Package model holds the product's types and rules. It does no I/O.
package model

import "time"

// Clock is the only source of the current time, so that tests can move it.
type Clock interface {
	Now() time.Time
}

// SystemClock reads the operating system's time.
type SystemClock struct{}

// Now returns UTC in whole milliseconds, which PostgreSQL and JavaScript both keep exactly.
func (SystemClock) Now() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
