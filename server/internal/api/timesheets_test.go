package api_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
)

func (f *family) createSitter(name string, hourlyRate any) uuid.UUID {
	f.t.Helper()
	return f.createRecord("/v1/sitters", testserver.Object{"name": name, "hourlyRate": hourlyRate})
}

// completeSession has the sitter open a new link, and ends its session after duration.
func (f *family) completeSession(sitterID uuid.UUID, duration time.Duration) contract.ShareLink {
	f.t.Helper()
	link := f.createLink(testserver.Object{"sitterId": sitterID, "durationHours": 24})
	f.openCard(link)
	f.server.Clock.Advance(duration)
	f.endSession(link)
	return link
}

func (f *family) getTimesheet(sitterID uuid.UUID) []contract.TimesheetWeek {
	f.t.Helper()
	return testserver.Decode[contract.Timesheet](f.parent.Get("/v1/sitters/" + sitterID.String() + "/timesheet").RequireStatus(http.StatusOK)).Weeks
}

func (f *family) exportTimesheet(sitterID uuid.UUID) [][]string {
	f.t.Helper()
	response := f.parent.Get("/v1/sitters/" + sitterID.String() + "/timesheet.csv").RequireStatus(http.StatusOK)
	rows, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(response.Body), "\uFEFF"))).ReadAll()
	require.NoError(f.t, err)
	return rows
}

func TestHoursRunFromCheckInToTheEnd(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"sitterId": f.createSitter("Maya", 18.5)})
	f.openCard(link)
	f.server.Clock.Advance(time.Hour)
	require.NoError(t, f.checkIn(link, "Maya", ""))
	f.server.Clock.Advance(3*time.Hour + 10*time.Minute)

	session := f.endSession(link)

	assert.Equal(t, 190, session.WorkedMinutes)
	assert.Equal(t, 58.58, session.Pay.MustGet())
}

func TestUnopenedSessionHasNoHours(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.server.Clock.Advance(time.Hour)

	assert.Zero(t, f.endSession(link).WorkedMinutes)
}

func TestCorrectedHoursReplaceTheMeasuredOnesUntilCleared(t *testing.T) {
	f := startFamily(t)
	link := f.completeSession(f.createSitter("Maya", 20), time.Hour)

	assert.Equal(t, 30.0, f.updateSession(link, testserver.Object{"correctedMinutes": 90}).Pay.MustGet())
	assert.Equal(t, 20.0, f.updateSession(link, testserver.Object{"correctedMinutes": nil}).Pay.MustGet())
}

func TestRateIsFrozenWhenTheSessionGetsItsSitter(t *testing.T) {
	f := startFamily(t)
	sitterID := f.createSitter("Maya", 18)
	link := f.createLink(testserver.Object{"sitterId": sitterID})

	f.replaceRecord("/v1/sitters", sitterID, testserver.Object{"name": "Maya", "hourlyRate": 25})

	assert.Equal(t, 18.0, f.updateSession(link, testserver.Object{"sitterId": sitterID}).HourlyRate.MustGet())
}

func TestNamingTheSitterAgainFillsInAMissingRate(t *testing.T) {
	f := startFamily(t)
	sitterID := f.createSitter("Maya", nil)
	link := f.completeSession(sitterID, time.Hour)

	f.replaceRecord("/v1/sitters", sitterID, testserver.Object{"name": "Maya", "hourlyRate": 25})

	assert.Equal(t, 25.0, f.updateSession(link, testserver.Object{"sitterId": sitterID}).Pay.MustGet())
}

func TestDeletingASitterKeepsTheHistory(t *testing.T) {
	f := startFamily(t)
	sitterID := f.createSitter("Maya", 18)
	link := f.completeSession(sitterID, 2*time.Hour)
	f.updateLink(link, testserver.Object{"sitterId": sitterID})

	f.deleteRecord("/v1/sitters", sitterID)

	session := f.getSession(link)
	assert.Equal(t, "Maya", session.SitterName)
	assert.Equal(t, 36.0, session.Pay.MustGet())
	assert.Empty(t, f.openCard(link).Session.SitterName)
}

func TestSendingBackASessionKeepsADeletedSittersPay(t *testing.T) {
	f := startFamily(t)
	sitterID := f.createSitter("Maya", 18)
	link := f.completeSession(sitterID, 2*time.Hour)
	f.deleteRecord("/v1/sitters", sitterID)
	expected := f.getSession(link)

	actual := f.updateSession(link, f.parent.Get(formatSessionPath(link)).DecodeObject())

	assert.Equal(t, expected, actual)
}

func TestTimesheetTotalsWeeksInTheFamilysTimeZone(t *testing.T) {
	f := startFamily(t)
	f.parent.Put("/v1/profile", testserver.Object{"timeZone": "America/Chicago"}).RequireStatus(http.StatusOK)
	sitterID := f.createSitter("Maya", 20)
	f.updateSession(f.completeSession(sitterID, time.Hour), testserver.Object{"isPaid": true})
	sundayNightInChicago := time.Date(2027, time.October, 11, 3, 0, 0, 0, time.UTC)
	f.server.Clock.Freeze(sundayNightInChicago)
	f.completeSession(sitterID, 2*time.Hour)
	f.completeSession(sitterID, 30*time.Minute)
	f.createLink(testserver.Object{"sitterId": sitterID})

	weeks := f.getTimesheet(sitterID)

	require.Len(t, weeks, 2)
	assert.Len(t, weeks[0].Sessions, 1)
	weeks[0].Sessions, weeks[1].Sessions = nil, nil
	assert.Equal(t, []contract.TimesheetWeek{
		{WeekStart: "2027-10-11", Currency: "USD", WorkedMinutes: 30, Pay: 10, UnpaidPay: 10},
		{WeekStart: "2027-10-04", Currency: "USD", WorkedMinutes: 180, Pay: 60, UnpaidPay: 40},
	}, weeks)
}

func TestTimesheetNeverAddsTwoCurrencies(t *testing.T) {
	f := startFamily(t)
	sitterID := f.createSitter("Maya", 20)
	f.completeSession(sitterID, time.Hour)
	f.parent.Put("/v1/profile", testserver.Object{"currency": "EUR"}).RequireStatus(http.StatusOK)
	f.completeSession(sitterID, time.Hour)

	weeks := f.getTimesheet(sitterID)

	require.Len(t, weeks, 2)
	assert.Equal(t, []string{"EUR", "USD"}, []string{weeks[0].Currency, weeks[1].Currency})
}

func TestTimesheetCSVCountsElapsedHoursAcrossAClockChange(t *testing.T) {
	f := startFamily(t)
	f.parent.Put("/v1/profile", testserver.Object{"timeZone": "America/New_York"}).RequireStatus(http.StatusOK)
	f.server.Clock.Freeze(time.Date(2027, time.November, 7, 0, 0, 0, 0, time.UTC))
	sitterID := f.createSitter("Оля", 18.5)
	f.completeSession(sitterID, 11*time.Hour)

	assert.Equal(t, [][]string{
		{"Sitter", "Start", "End", "Time zone", "Hours", "Hourly rate", "Pay", "Currency", "Paid"},
		{"Оля", "2027-11-06 20:00", "2027-11-07 06:00", "America/New_York", "11.00", "18.50", "203.50", "USD", "No"},
	}, f.exportTimesheet(sitterID))
}

func TestTimesheetCSVKeepsNamesLiteral(t *testing.T) {
	f := startFamily(t)
	for name, expectedCell := range map[string]string{
		"=1+1": "'=1+1", " @SUM(1)": "' @SUM(1)", "-2": "'-2", "Ann;=1+1": "Ann;'=1+1",
		"<b>hi</b>": "<b>hi</b>", "{{.}}": "{{.}}", `Mary-Jo "MJ", O'Neil`: `Mary-Jo "MJ", O'Neil`,
	} {
		sitterID := f.createSitter(name, nil)
		f.completeSession(sitterID, time.Hour)
		assert.Equal(t, expectedCell, f.exportTimesheet(sitterID)[1][0])
	}
}
