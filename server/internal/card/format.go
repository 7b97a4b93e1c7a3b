package card

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"backsoon/server/internal/model"
)

const (
	clockLayout = "3:04 PM"
	dateLayout  = "January 2, 2006"
	// An age below this many months is given in months.
	monthAgeLimit = 24
)

// timeView is a time in the family's zone. The page shows Zone only to a viewer in another one.
type timeView struct {
	Text string
	Zone string
}

// timeFormatter formats times for one rendering.
type timeFormatter struct {
	// now is in the family's time zone.
	now time.Time
	// includesDate adds the date to today's times too.
	includesDate bool
}

func newTimeFormatter(view model.CardView) timeFormatter {
	return timeFormatter{now: view.Now.In(view.Snapshot.GetLocation())}
}

func (f timeFormatter) isToday(instant time.Time) bool {
	local := instant.In(f.now.Location())
	return local.Year() == f.now.Year() && local.YearDay() == f.now.YearDay()
}

// formatTime returns nil for nil.
func (f timeFormatter) formatTime(instant *time.Time) *timeView {
	if instant == nil {
		return nil
	}
	local := instant.In(f.now.Location())
	layout := clockLayout
	if local.Year() != f.now.Year() {
		layout = "Mon, Jan 2, 2006, " + clockLayout
	} else if f.includesDate || !f.isToday(local) {
		layout = "Mon, Jan 2, " + clockLayout
	}
	zone, _ := local.Zone()
	// A zone without an abbreviation is named by its bare offset, such as "+04".
	if strings.ContainsAny(zone, "+-") {
		zone = "UTC" + zone
	}
	return &timeView{Text: local.Format(layout), Zone: zone}
}

// formatAge returns "" for an empty birthDate.
func (f timeFormatter) formatAge(birthDate string) string {
	birth, err := time.Parse(time.DateOnly, birthDate)
	if err != nil {
		return ""
	}
	today := time.Date(f.now.Year(), f.now.Month(), f.now.Day(), 0, 0, 0, 0, time.UTC)
	monthCount := (today.Year()-birth.Year())*12 + int(today.Month()-birth.Month())
	if today.Day() < birth.Day() {
		monthCount--
	}
	switch {
	case monthCount >= monthAgeLimit:
		return formatCount(monthCount/12, "year", "years") + " old"
	case monthCount >= 1:
		return formatCount(monthCount, "month", "months") + " old"
	}
	return formatCount(max(0, int(today.Sub(birth).Hours()/24)), "day", "days") + " old"
}

// formatDate formats YYYY-MM-DD without converting between zones, and returns "" for an empty date.
func formatDate(date string) string {
	parsed, err := time.Parse(time.DateOnly, date)
	if err != nil {
		return ""
	}
	return parsed.Format(dateLayout)
}

func formatCount(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return fmt.Sprintf("%d %s", count, plural)
}

func formatNumber(number float64) string {
	return strconv.FormatFloat(number, 'f', -1, 64)
}

func formatHours(hours float64) string {
	switch {
	case hours < 1:
		return formatNumber(time.Duration(hours*float64(time.Hour)).Round(time.Second).Minutes()) + " minutes"
	case hours == 1:
		return "1 hour"
	}
	return formatNumber(hours) + " hours"
}

func formatWeight(child model.SharedChild) string {
	if child.Weight == nil {
		return ""
	}
	return formatNumber(*child.Weight) + " " + string(child.WeightUnit)
}

// joinNames returns "Leo", "Leo and Ava" or "Leo, Ava and Sam".
func joinNames(names []string) string {
	if len(names) < 2 {
		return strings.Join(names, "")
	}
	lastIndex := len(names) - 1
	return strings.Join(names[:lastIndex], ", ") + " and " + names[lastIndex]
}

// joinFilled joins the parts that are not blank.
func joinFilled(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, model.IsBlank), separator)
}

// getApplicableText returns text trimmed, or "" if the parent answered "None".
func getApplicableText(text string) string {
	if model.IsNone(text) {
		return ""
	}
	return strings.TrimSpace(text)
}
