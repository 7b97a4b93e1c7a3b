package model

import "math"

const minorUnitsPerMajorUnit = 100

// ConvertToMinorUnits turns 18.5 into 1850. isExact is false if amount has more than two decimals.
func ConvertToMinorUnits(amount float64) (minorUnits int64, isExact bool) {
	minorUnits = int64(math.Round(amount * minorUnitsPerMajorUnit))
	return minorUnits, ConvertToMajorUnits(minorUnits) == amount
}

// ConvertToMajorUnits turns 1850 into 18.5.
func ConvertToMajorUnits(minorUnits int64) float64 {
	return float64(minorUnits) / minorUnitsPerMajorUnit
}
