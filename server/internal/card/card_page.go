package card

import (
	"cmp"
	"html/template"
	"strings"
	"time"

	"backsoon/server/internal/model"
)

const (
	expiryWarningPeriod   = 30 * time.Minute
	permanentLinkLifetime = 24 * time.Hour
)

// cardOptions is what a rendering of the card needs beside its model.CardView.
type cardOptions struct {
	// Path is /c/<token>, or empty in a preview.
	Path string
	// EndedSessionID is the session that the page was showing, if it has ended since.
	// Entries logged from the page still join it.
	EndedSessionID string
	IsOfflineCopy  bool
	IsPreview      bool
	Message        string
	draft          *logDraft
}

// cardPage is the data of the "card" template.
type cardPage struct {
	cardOptions
	Head    template.HTML
	Version string
	// LifetimeSeconds is how long a browser may show this page without reaching the server.
	LifetimeSeconds  int
	SessionID        string
	TimeZone         string
	HasEnded         bool
	Greeting         string
	Heading          string
	Parent           contactView
	IsLapsed         bool
	IsExpiring       bool
	ExpiresAt        *timeView
	OpenIncident     *entryView
	LatestParentNote *entryView
	Outing           *outingView
	Emergency        emergencyView
	CheckIn          *checkInView
	Sections         []sectionView
	Entries          []entryView
	HasOlderEntries  bool
	LogForm          logFormView
}

type outingView struct {
	Return     *timeView
	Detail     string
	Phone      string
	DialString string
	Note       string
}

type checkInView struct {
	Name string
	// AllergyFingerprint is empty when the link includes no child.
	AllergyFingerprint string
	// IsRepeat is true when the sitter has checked in, but an allergy has changed since.
	IsRepeat bool
}

func buildCardPage(view model.CardView, options cardOptions, getPhotoURL photoURLGetter) cardPage {
	view.Snapshot = distinguishNamesakes(view.Snapshot)
	formatter := newTimeFormatter(view)
	// The offline copy may be read on a later day.
	formatter.includesDate = options.IsOfflineCopy
	hasEnded := options.EndedSessionID != "" || (view.Session == nil && !options.IsOfflineCopy)
	if hasEnded {
		// Any outing details now belong to the next session.
		view.Outing = model.Outing{}
	}

	page := cardPage{
		cardOptions:     options,
		Head:            servedPageHead,
		Version:         view.ContentVersion,
		LifetimeSeconds: int(calculateLifetime(view).Seconds()),
		SessionID:       options.EndedSessionID,
		TimeZone:        view.Snapshot.GetLocation().String(),
		HasEnded:        hasEnded,
		Parent:          buildParent(view.Snapshot),
		IsLapsed:        view.IsLapsed,
		ExpiresAt:       formatter.formatTime(view.ExpiresAt),
		Outing:          buildOuting(view.Outing, formatter),
		Emergency:       buildEmergencyView(view, formatter),
		LogForm:         buildLogForm(view, formatter, options.draft),
	}
	if options.IsPreview {
		page.Head = previewHead
	}
	if options.IsOfflineCopy {
		// Without a version the first refresh replaces the copy by the whole card.
		page.Version = ""
	}
	if hasEnded {
		page.Greeting, page.Heading = "Thank you", "This session has ended"
		return page
	}
	page.addSession(view, formatter)
	page.Sections = sectionBuilder{view: view, formatter: formatter, getPhotoURL: getPhotoURL, masksCodes: true}.buildSections()
	return page
}

// addSession fills in the parts that belong to a sitting.
func (p *cardPage) addSession(view model.CardView, formatter timeFormatter) {
	sitterName := ""
	if session := view.Session; session != nil {
		p.SessionID, sitterName = session.ID.String(), strings.TrimSpace(session.SitterName)
		if !p.IsOfflineCopy {
			p.CheckIn = buildCheckIn(*session, view.Snapshot)
		}
	}
	p.Greeting, p.Heading = buildHeader(sitterName, view.Snapshot)
	p.IsExpiring = view.ExpiresAt != nil && view.ExpiresAt.Sub(view.Now) <= expiryWarningPeriod
	p.Entries, p.HasOlderEntries = buildEntries(view, formatter), view.HasOlderEntries
	p.OpenIncident = findEntry(p.Entries, func(entry entryView) bool { return entry.IsOpenIncident })
	p.LatestParentNote = findEntry(p.Entries, func(entry entryView) bool { return entry.IsParentNote })
}

// calculateLifetime leaves out the time for which this page may be served from the cache.
func calculateLifetime(view model.CardView) time.Duration {
	if view.ExpiresAt == nil {
		return permanentLinkLifetime
	}
	return view.ExpiresAt.Sub(view.Now.Add(cachedPageLifetime))
}

func buildHeader(sitterName string, snapshot model.CardSnapshot) (greeting, heading string) {
	var names []string
	for _, subject := range snapshot.ListSubjects() {
		if subject.Kind == model.SubjectChild || len(snapshot.Children) == 0 {
			names = append(names, subject.Name)
		}
	}
	salutation := joinFilled(" ", "Hi", sitterName)
	if len(names) == 0 {
		return salutation + ", here is", "Your care card"
	}
	return salutation + ", you’re with", joinNames(names)
}

// buildOuting returns nil when the parent gave no details.
func buildOuting(outing model.Outing, formatter timeFormatter) *outingView {
	row := outingView{
		Return:     formatter.formatTime(outing.ExpectedReturn),
		Detail:     strings.TrimSpace(outing.ParentLocation),
		Phone:      getApplicableText(outing.VenuePhone),
		DialString: model.GetDialString(outing.VenuePhone),
		Note:       strings.TrimSpace(outing.Note),
	}
	if row == (outingView{}) {
		return nil
	}
	return &row
}

// buildCheckIn returns nil when there is nothing left to ask.
func buildCheckIn(session model.CardSession, snapshot model.CardSnapshot) *checkInView {
	hasChildren := len(snapshot.Children) > 0
	isCheckedIn := session.CheckedInAt != nil
	if isCheckedIn && (session.AllergiesConfirmedAt != nil || !hasChildren) {
		return nil
	}
	checkIn := checkInView{Name: cmp.Or(session.CheckInName, session.SitterName), IsRepeat: isCheckedIn}
	if hasChildren {
		checkIn.AllergyFingerprint = snapshot.GetAllergyFingerprint()
	}
	return &checkIn
}
