package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	maximumLinkExtension = 7 * 24 * time.Hour
	earliestReturnYear   = 2000
	latestReturnYear     = 2200
)

var allowedDurationHours = []int{4, 8, 12, 24}

// Optional is a field of a partial update. The zero value changes nothing.
type Optional[T any] struct {
	IsSet bool
	Value T
}

// ApplyTo overwrites target if the field was given.
func (o Optional[T]) ApplyTo(target *T) {
	if o.IsSet {
		*target = o.Value
	}
}

// ShareLinkInput describes a new link.
type ShareLinkInput struct {
	ID            *uuid.UUID
	Selection     Selection
	DurationHours *int
	PIN           string
	SitterID      *uuid.UUID
	Outing        Outing
}

// ShareLinkUpdate changes an active link. An empty PIN removes the PIN.
type ShareLinkUpdate struct {
	ExpiresAt          *time.Time
	ChildIDs           Optional[[]uuid.UUID]
	PetIDs             Optional[[]uuid.UUID]
	Sections           Optional[[]Section]
	CareAddress        Optional[string]
	CareEpiPenLocation Optional[string]
	PIN                Optional[string]
	SitterID           Optional[*uuid.UUID]
	ParentLocation     Optional[string]
	VenuePhone         Optional[string]
	ExpectedReturn     Optional[*time.Time]
	Note               Optional[string]
}

// Validate applies the rules that openapi.yaml cannot express.
func (i ShareLinkInput) Validate() error {
	problems := FieldErrors{}
	if i.DurationHours != nil && !slices.Contains(allowedDurationHours, *i.DurationHours) {
		problems.Add("durationHours", "Choose 4, 8, 12 or 24 hours, or a permanent link.")
	}
	problems.checkOptionalPIN(i.PIN)
	problems.checkOuting(i.Outing.VenuePhone, i.Outing.ExpectedReturn)
	return problems.ToError()
}

// Validate applies the rules that openapi.yaml cannot express.
func (u ShareLinkUpdate) Validate(now time.Time) error {
	problems := FieldErrors{}
	if u.ExpiresAt != nil && u.ExpiresAt.After(now.Add(maximumLinkExtension)) {
		problems.Add("expiresAt", "A link can be extended to at most 7 days from now. For longer, create a permanent link.")
	}
	problems.checkOptionalPIN(u.PIN.Value)
	problems.checkOuting(u.VenuePhone.Value, u.ExpectedReturn.Value)
	return problems.ToError()
}

func (f FieldErrors) checkOuting(venuePhone string, expectedReturn *time.Time) {
	f.CheckPhone("venuePhone", venuePhone)
	if expectedReturn != nil && (expectedReturn.Year() < earliestReturnYear || expectedReturn.Year() > latestReturnYear) {
		f.Add("expectedReturn", "Check the year of the return time.")
	}
}

// NewShareLink returns a link without a PIN, with its first session live.
func NewShareLink(userID uuid.UUID, input ShareLinkInput, guide Guide, now time.Time) (ShareLink, error) {
	token, err := generateLinkToken()
	if err != nil {
		return ShareLink{}, err
	}
	link := ShareLink{
		ID:            getIDOrGenerate(input.ID),
		UserID:        userID,
		Token:         token,
		Selection:     input.Selection,
		DurationHours: input.DurationHours,
		NextOuting:    input.Outing,
		NextSitterID:  input.SitterID,
		CreatedAt:     now,
	}
	link.NextOuting.ExpectedReturn = normalizeTime(input.Outing.ExpectedReturn)
	if input.DurationHours != nil {
		link.ExpiresAt = new(now.Add(time.Duration(*input.DurationHours) * time.Hour))
	}
	if err := link.Selection.Normalize(guide); err != nil {
		return ShareLink{}, err
	}
	if err := link.StartSession(guide, now); err != nil {
		return ShareLink{}, err
	}
	return link, nil
}

// ApplyUpdate changes everything in update but the PIN, which needs hashing.
func (l *ShareLink) ApplyUpdate(update ShareLinkUpdate, guide Guide) error {
	if update.ExpiresAt != nil && l.ExpiresAt != nil && update.ExpiresAt.After(*l.ExpiresAt) {
		l.ExpiresAt = normalizeTime(update.ExpiresAt)
	}

	outing := &l.NextOuting
	if l.LiveSession != nil {
		outing = &l.LiveSession.Outing
	}
	update.ParentLocation.ApplyTo(&outing.ParentLocation)
	update.VenuePhone.ApplyTo(&outing.VenuePhone)
	update.ExpectedReturn.ApplyTo(&outing.ExpectedReturn)
	update.Note.ApplyTo(&outing.Note)
	outing.ExpectedReturn = normalizeTime(outing.ExpectedReturn)

	update.ChildIDs.ApplyTo(&l.Selection.ChildIDs)
	update.PetIDs.ApplyTo(&l.Selection.PetIDs)
	update.Sections.ApplyTo(&l.Selection.Sections)
	update.CareAddress.ApplyTo(&l.Selection.CareAddress)
	update.CareEpiPenLocation.ApplyTo(&l.Selection.CareEpiPenLocation)
	if err := l.Selection.Normalize(guide); err != nil {
		return err
	}

	if !update.SitterID.IsSet {
		return nil
	}
	if l.LiveSession != nil {
		return l.LiveSession.AssignSitter(guide, update.SitterID.Value)
	}
	l.NextSitterID = update.SitterID.Value
	_, err := guide.FindSitter(l.NextSitterID)
	return err
}

// normalizeTime gives a client's time the form of the Clock's: UTC in whole milliseconds.
func normalizeTime(value *time.Time) *time.Time {
	if value == nil {
		return nil
	}
	return new(value.UTC().Truncate(time.Millisecond))
}

func getIDOrGenerate(id *uuid.UUID) uuid.UUID {
	if id == nil || *id == uuid.Nil {
		return uuid.New()
	}
	return *id
}
