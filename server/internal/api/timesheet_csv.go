package api

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"regexp"
	"time"

	"backsoon/server/internal/model"
)

const (
	// Without it, Excel reads UTF-8 names as a legacy encoding.
	byteOrderMark = "\uFEFF"
	csvTimeLayout = "2006-01-02 15:04"
)

var (
	timesheetHeader = []string{"Sitter", "Start", "End", "Time zone", "Hours", "Hourly rate", "Pay", "Currency", "Paid"}
	// A formula can begin a cell, or follow a character at which some locales' spreadsheets split cells.
	formulaStartPattern = regexp.MustCompile(`(^|[;\t\r\n])([\s\p{Z}"]*[=+\-@＝＋－＠])`)
)

// encodeTimesheetCSV writes one row for each session, with times in the family's time zone.
func encodeTimesheetCSV(timesheet model.Timesheet) ([]byte, error) {
	rows := [][]string{timesheetHeader}
	for _, session := range timesheet.Sessions {
		endedAt := *session.EndedAt
		worked := time.Duration(session.CalculateWorkedMinutes(endedAt)) * time.Minute
		rows = append(rows, []string{
			escapeFormulas(session.GetSitterName()),
			session.GetWorkStart().In(timesheet.Location).Format(csvTimeLayout),
			endedAt.In(timesheet.Location).Format(csvTimeLayout),
			timesheet.Location.String(),
			fmt.Sprintf("%.2f", worked.Hours()),
			formatAmount(session.HourlyRateMinorUnits),
			formatAmount(session.CalculatePay(endedAt)),
			session.Currency,
			formatYesOrNo(session.IsPaid),
		})
	}

	document := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(document)
	writer.UseCRLF = true
	err := writer.WriteAll(rows)
	return document.Bytes(), err
}

// escapeFormulas adds the apostrophe that makes a spreadsheet show text literally.
func escapeFormulas(text string) string {
	return formulaStartPattern.ReplaceAllString(text, "$1'$2")
}

func formatAmount(minorUnits *int64) string {
	if minorUnits == nil {
		return ""
	}
	return fmt.Sprintf("%.2f", model.ConvertToMajorUnits(*minorUnits))
}

func formatYesOrNo(value bool) string {
	if value {
		return "Yes"
	}
	return "No"
}
