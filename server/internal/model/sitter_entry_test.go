package model_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"backsoon/server/internal/model"
)

func TestCorrectClientTime(t *testing.T) {
	now := time.Date(2027, time.October, 4, 19, 40, 0, 0, time.UTC)
	earlier := now.Add(-35 * time.Minute)
	for name, testCase := range map[string]struct {
		reportedAt, sentAt *time.Time
		expected           time.Time
	}{
		"no time":                     {nil, nil, now},
		"earlier time":                {&earlier, nil, earlier},
		"network delay":               {&earlier, new(now.Add(-3 * time.Second)), earlier},
		"clock three hours fast":      {new(earlier.Add(3 * time.Hour)), new(now.Add(3 * time.Hour)), earlier},
		"clock decades slow":          {new(earlier.AddDate(-56, 0, 0)), new(now.AddDate(-56, 0, 0)), earlier},
		"future time":                 {new(now.Add(time.Hour)), nil, now},
		"reset clock without sentAt":  {new(time.Unix(0, 0)), nil, now},
		"times beyond a Duration":     {&time.Time{}, new(now.AddDate(7000, 0, 0)), now},
		"fraction of one millisecond": {new(earlier.Add(time.Microsecond)), nil, earlier},
	} {
		assert.Equal(t, testCase.expected, model.CorrectClientTime(testCase.reportedAt, testCase.sentAt, now), name)
	}
}

func TestFormLineBreakCountsAsOneCharacter(t *testing.T) {
	input := model.SitterEntryInput{Type: model.EntryNote, Text: strings.Repeat("a\r\n", model.MaximumLogTextLength/2)}

	assert.NoError(t, input.Validate())
}

func TestUnknownEntryTypeIsRefused(t *testing.T) {
	assert.True(t, model.HasErrorCode(model.SitterEntryInput{Type: "bath"}.Validate(), model.CodeInvalidRequest))
}

func TestMedicineSharedByTwinsNeedsOneChild(t *testing.T) {
	medicines := []model.Medicine{{ID: uuid.New()}}
	twins := []model.SharedChild{{ID: uuid.New(), Medicines: medicines}, {ID: uuid.New(), Medicines: medicines}}

	for _, childIDs := range [][]uuid.UUID{nil, {twins[0].ID, twins[1].ID}} {
		_, err := model.SitterEntryInput{MedicineID: &medicines[0].ID, ChildIDs: childIDs}.FindMedicine(twins)
		assert.True(t, model.HasErrorCode(err, model.CodeInvalidRequest))
	}
}
