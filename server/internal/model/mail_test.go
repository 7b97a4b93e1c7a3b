package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"backsoon/server/internal/model"
)

func TestMailRetryDelayDoublesUpToTwoMinutes(t *testing.T) {
	for attemptCount, expected := range map[int]time.Duration{1: 2 * time.Second, 2: 4 * time.Second, 6: 64 * time.Second, 7: 2 * time.Minute, 5000: 2 * time.Minute} {
		require.Equal(t, expected, model.Mail{AttemptCount: attemptCount}.GetRetryDelay(), attemptCount)
	}
}
