package model_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/internal/model"
)

var doseTestTime = time.Date(2027, time.October, 4, 18, 0, 0, 0, time.UTC)

// buildDoses returns doses at the given hours relative to doseTestTime.
func buildDoses(hourOffsets ...float64) []model.Dose {
	var doses []model.Dose
	for _, hourOffset := range hourOffsets {
		doses = append(doses, model.Dose{GivenAt: doseTestTime.Add(time.Duration(hourOffset * float64(time.Hour)))})
	}
	return doses
}

func TestDoseFlag(t *testing.T) {
	medicine := model.ChildMedicine{Medicine: model.Medicine{MinimumIntervalHours: new(6.0), MaximumDosesPerDay: new(3)}}
	for name, testCase := range map[string]struct {
		hourOffsets  []float64
		expectedFlag model.DoseFlag
	}{
		"first dose":                           {nil, model.DoseFlagNone},
		"inside the interval":                  {[]float64{-5.99}, model.DoseFlagEarly},
		"exactly at the interval":              {[]float64{-6}, model.DoseFlagNone},
		"backdated to just before a dose":      {[]float64{2}, model.DoseFlagEarly},
		"fourth in 24 hours":                   {[]float64{-23, -14, -7}, model.DoseFlagExcess},
		"oldest dose exactly 24 hours ago":     {[]float64{-24, -14, -7}, model.DoseFlagNone},
		"both early and excess":                {[]float64{-14, -7, -1}, model.DoseFlagExcess},
		"backdated into a full window":         {[]float64{-7, 7, 14}, model.DoseFlagExcess},
		"backdated between two windows of two": {[]float64{-20, -10, 15, 22}, model.DoseFlagNone},
	} {
		assert.Equal(t, testCase.expectedFlag, medicine.CalculateFlag(doseTestTime, buildDoses(testCase.hourOffsets...)), name)
	}
}

func TestMedicineWithoutLimitsIsNeverFlagged(t *testing.T) {
	assert.Equal(t, model.DoseFlagNone, model.ChildMedicine{}.CalculateFlag(doseTestTime, buildDoses(0, 0, -1)))
}

func TestNextAllowedAtIsTheFirstUnflaggedMoment(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 1000 {
		medicine := model.ChildMedicine{Medicine: model.Medicine{
			MinimumIntervalHours: new(float64(1+random.IntN(120)) / 4), MaximumDosesPerDay: new(1 + random.IntN(5)),
		}}
		var doses []model.Dose
		for range 1 + random.IntN(7) {
			doses = append(doses, buildDoses(-float64(random.IntN(40)))...)
		}

		status := model.CalculateDoseStatuses([]model.ChildMedicine{medicine}, doses, doseTestTime)[0]

		require.Equal(t, status.NextAllowedAt == nil, status.FlagIfGivenNow == model.DoseFlagNone)
		if status.NextAllowedAt != nil {
			require.Equal(t, model.DoseFlagNone, medicine.CalculateFlag(*status.NextAllowedAt, doses))
			require.NotEqual(t, model.DoseFlagNone, medicine.CalculateFlag(status.NextAllowedAt.Add(-time.Millisecond), doses))
		}
	}
}
