package card

import (
	"html/template"
	"strings"

	"backsoon/server/internal/model"
)

// The most lines that an emergency sheet holds on one Letter page, at each type size.
const (
	largeTypeLineLimit   = 24
	regularTypeLineLimit = 36
)

const (
	bytesPerPrintedLine = 100
	printedColumnCount  = 3
	linesPerPrintedRow  = 3
)

// paperPage is the data of the "paper" template.
type paperPage struct {
	Head      template.HTML
	Title     string
	Date      string
	TypeSize  string
	Emergency emergencyView
	Codes     []detailView
	Sections  []sectionView
}

func buildEmergencySheet(view model.CardView) paperPage {
	page, builder := buildPaperPage(view, "Emergency sheet")
	if household := view.Snapshot.Household; household != nil {
		page.Codes = builder.listEntryCodes(*household)
	}
	if lineCount := estimateLineCount(page); lineCount <= largeTypeLineLimit {
		page.TypeSize = "large"
	} else if lineCount > regularTypeLineLimit {
		page.TypeSize = "small"
	}
	return page
}

func buildFullGuide(view model.CardView, getPhotoURL photoURLGetter) paperPage {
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
		TypeSize:  "regular",
		Date:      formatter.now.Format(dateLayout),
		Emergency: buildEmergencyView(view, formatter),
	}
	return page, sectionBuilder{view: view, formatter: formatter}
}

// estimateLineCount counts the lines of the sheet's parts that vary in length.
func estimateLineCount(page paperPage) int {
	lineCount := 0
	for _, itemCount := range []int{len(page.Emergency.AllContacts), len(page.Emergency.Evacuation), len(page.Codes)} {
		lineCount += linesPerPrintedRow * ((itemCount + printedColumnCount - 1) / printedColumnCount)
	}
	for _, patient := range page.Emergency.Patients {
		// The heading and the callout's padding take two lines.
		lineCount += 2 + countPrintedLines(patient.Allergies)
		for _, fact := range patient.Facts {
			lineCount += countPrintedLines(fact.Label + fact.Text)
		}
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
