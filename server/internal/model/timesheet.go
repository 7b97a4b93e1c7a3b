package model

import (
	"slices"
	"time"
)

const daysPerWeek = 7

// Timesheet is one sitter's ended sessions, newest first.
type Timesheet struct {
	Sessions []CareSession
	// Location is the family's time zone.
	Location *time.Location
}

// TimesheetWeek totals the sessions of one week that share a currency. Pay is in minor units.
type TimesheetWeek struct {
	// WeekStart is a Monday, as YYYY-MM-DD.
	WeekStart     string
	Currency      string
	WorkedMinutes int
	Pay           int64
	UnpaidPay     int64
	Sessions      []CareSession
}

// NewTimesheet keeps the ended ones of sessions, ordered by when the work began.
func NewTimesheet(sessions []CareSession, location *time.Location) Timesheet {
	sessions = slices.DeleteFunc(sessions, func(session CareSession) bool { return session.EndedAt == nil })
	slices.SortStableFunc(sessions, func(first, second CareSession) int {
		return second.GetWorkStart().Compare(first.GetWorkStart())
	})
	return Timesheet{Sessions: sessions, Location: location}
}

// GroupByWeek puts each session in the week in which its work began.
func (t Timesheet) GroupByWeek() []TimesheetWeek {
	var weeks []TimesheetWeek
	for _, session := range t.Sessions {
		weekStart := formatWeekStart(session.GetWorkStart().In(t.Location))
		index := slices.IndexFunc(weeks, func(week TimesheetWeek) bool {
			return week.WeekStart == weekStart && week.Currency == session.Currency
		})
		if index < 0 {
			index = len(weeks)
			weeks = append(weeks, TimesheetWeek{WeekStart: weekStart, Currency: session.Currency})
		}
		weeks[index].addSession(session)
	}
	return weeks
}

func (w *TimesheetWeek) addSession(session CareSession) {
	w.Sessions = append(w.Sessions, session)
	w.WorkedMinutes += session.CalculateWorkedMinutes(*session.EndedAt)
	if pay := session.CalculatePay(*session.EndedAt); pay != nil {
		w.Pay += *pay
		if !session.IsPaid {
			w.UnpaidPay += *pay
		}
	}
}

func formatWeekStart(localTime time.Time) string {
	daysSinceMonday := (int(localTime.Weekday()-time.Monday) + daysPerWeek) % daysPerWeek
	year, month, day := localTime.Date()
	return time.Date(year, month, day-daysSinceMonday, 0, 0, 0, 0, time.UTC).Format(time.DateOnly)
}
