package card

import (
	"html/template"
	"slices"
	"strings"

	"backsoon/server/internal/model"
)

// With more printed lines than this, the emergency sheet needs smaller type to stay on one page.
const (
	regularSheetLineLimit = 30
	bytesPerPrintedLine   = 100
	contactsPerPrintedRow = 3
)

// paperPage is the data of the "paper" template.
type paperPage struct {
	Head      template.HTML
	Title     string
	Date      string
	IsDense   bool
	Emergency emergencyView
	Codes     []detailView
	Sections  []sectionView
}

func buildEmergencySheet(view model.CardView) paperPage {
	page, builder := buildPaperPage(view, "Emergency sheet")
	if household := view.Snapshot.Household; household != nil {
		page.Codes = builder.listEntryCodes(*household)
	}
	page.IsDense = estimateLineCount(page) > regularSheetLineLimit
	return page
}

func buildFullGuide(view model.CardView, getPhotoURL func(child model.SharedChild) template.URL) paperPage {
	page, builder := buildPaperPage(view, "Care guide")
	builder.getPhotoURL = getPhotoURL
	page.Sections = builder.buildSections()
	// The Safety section has these.
	page.Emergency.Evacuation = nil
	return page
}

func buildPaperPage(view model.CardView, title string) (paperPage, sectionBuilder) {
	view.Snapshot = distinguishNamesakes(view.Snapshot)
	// Paper outlives any dose time.
	view.DoseStatuses = nil
	formatter := newTimeFormatter(view)
	page := paperPage{
		Head:      paperHead,
		Title:     title,
		Date:      formatter.now.Format(dateLayout),
		Emergency: buildEmergencyView(view, formatter),
	}
	return page, sectionBuilder{view: view, formatter: formatter}
}

// estimateLineCount counts the lines of the sheet's parts that vary in length.
func estimateLineCount(page paperPage) int {
	lineCount := 3 * (len(page.Emergency.AllContacts) + contactsPerPrintedRow - 1) / contactsPerPrintedRow
	for _, patient := range page.Emergency.Patients {
		// The heading and the callout's padding take two lines.
		lineCount += 2 + countPrintedLines(patient.Allergies)
		for _, fact := range patient.Facts {
			lineCount += countPrintedLines(fact.Label + fact.Text)
		}
	}
	for _, detail := range slices.Concat(page.Emergency.Evacuation, page.Codes) {
		lineCount += 1 + countPrintedLines(detail.Text)
	}
	return lineCount
}

func countPrintedLines(text string) int {
	lineCount := 0
	for line := range strings.Lines(text) {
		lineCount += 1 + len(line)/bytesPerPrintedLine
	}
	return lineCount
}
