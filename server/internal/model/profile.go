package model

import (
	"regexp"
	"strings"
	"sync"
	"time"
	_ "time/tzdata" // A minimal container image has no time zone database.
)

var (
	currencyPattern = regexp.MustCompile(`^[A-Z]{3}$`)
	// time.LoadLocation alone also accepts file paths such as "./UTC", which phones do not.
	timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)
)

// locationsByName caches time.LoadLocation, which reads a file on every call.
var locationsByName sync.Map

// Profile holds the parent's own details and the family's region.
type Profile struct {
	RecordMetadata
	Name                string `json:"name"`
	Phone               string `json:"phone"`
	TimeZone            string `json:"timeZone"`
	Currency            string `json:"currency"`
	EmergencyNumber     string `json:"emergencyNumber"`
	PoisonControlNumber string `json:"poisonControlNumber"`
}

// newDefaultProfile applies until the app sends the device's region.
func newDefaultProfile() *Profile {
	return &Profile{TimeZone: "UTC", Currency: "USD", EmergencyNumber: "911", PoisonControlNumber: "1-800-222-1222"}
}

// GetRecordKind implements Record.
func (*Profile) GetRecordKind() RecordKind { return "profile" }

// Normalize implements Record.
func (p *Profile) Normalize(time.Time) error {
	p.TimeZone = strings.TrimSpace(p.TimeZone)
	p.Currency = strings.ToUpper(strings.TrimSpace(p.Currency))

	problems := FieldErrors{}
	problems.CheckPhone("phone", p.Phone)
	problems.checkRequiredDigits("emergencyNumber", p.EmergencyNumber, minimumServiceNumberDigitCount)
	problems.checkOptionalDigits("poisonControlNumber", p.PoisonControlNumber, minimumServiceNumberDigitCount)
	if _, isKnown := findLocation(p.TimeZone); !isKnown {
		problems.Add("timeZone", "Choose a time zone, such as America/Chicago.")
	}
	if !currencyPattern.MatchString(p.Currency) {
		problems.Add("currency", "Enter a three-letter currency code, such as USD.")
	}
	return problems.ToError()
}

// GetLocation returns the family's time zone.
func (p Profile) GetLocation() *time.Location {
	location, _ := findLocation(p.TimeZone)
	return location
}

// findLocation returns UTC and false unless name is an IANA time zone.
func findLocation(name string) (location *time.Location, isKnown bool) {
	if cached, isCached := locationsByName.Load(name); isCached {
		return cached.(*time.Location), true
	}
	if !timeZonePattern.MatchString(name) || name == "Local" {
		return time.UTC, false
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return time.UTC, false
	}
	locationsByName.Store(name, location)
	return location, true
}
