package card

import (
	"fmt"
	"slices"
	"strconv"

	"backsoon/server/internal/model"
)

// logDraft is a refused log form, shown again as it was filled in.
type logDraft struct {
	Type       string
	Medicine   string
	SubjectIDs []string
	Text       string
	MinutesAgo string
	Problem    string
}

type logFormView struct {
	Types             []entryTypeView
	Medicines         []medicineView
	Subjects          []subjectOption
	Times             []timeOption
	MaximumTextLength int
	Draft             logDraft
}

type subjectOption struct {
	ID        string
	Field     string
	Label     string
	IsChecked bool
}

type timeOption struct {
	Value string
	Label string
}

var subjectFields = map[model.SubjectKind]string{model.SubjectChild: "childIds", model.SubjectPet: "petIds"}

// Relative times need no typing, and mean the same in every time zone and across midnight.
var timeOptions = buildTimeOptions(5, 10, 15, 20, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 720)

func buildTimeOptions(minuteCounts ...int) []timeOption {
	options := []timeOption{{Value: "0", Label: "Just now"}}
	for _, minuteCount := range minuteCounts {
		label := fmt.Sprintf("%d min ago", minuteCount)
		if minuteCount >= 60 {
			label = formatNumber(float64(minuteCount)/60) + " h ago"
		}
		options = append(options, timeOption{Value: strconv.Itoa(minuteCount), Label: label})
	}
	return options
}

// buildLogForm takes a nil draft for an empty form.
func buildLogForm(view model.CardView, formatter timeFormatter, draft *logDraft) logFormView {
	form := logFormView{Types: entryTypes, Times: timeOptions, MaximumTextLength: model.MaximumLogTextLength}
	subjects := view.Snapshot.ListSubjects()
	if draft != nil {
		form.Draft = *draft
	} else if len(view.Snapshot.Children) == 1 || len(subjects) == 1 {
		// An only child is preselected, which makes an entry three taps.
		form.Draft.SubjectIDs = []string{subjects[0].ID.String()}
	}

	for _, subject := range subjects {
		id := subject.ID.String()
		form.Subjects = append(form.Subjects, subjectOption{
			ID:        id,
			Field:     subjectFields[subject.Kind],
			Label:     subject.Name,
			IsChecked: slices.Contains(form.Draft.SubjectIDs, id),
		})
	}
	for _, child := range view.Snapshot.Children {
		form.Medicines = append(form.Medicines, buildMedicines(child, view, formatter)...)
	}
	return form
}

// distinguishNamesakes numbers the children who share a name, so that a dose is never logged
// for the wrong one. It returns a copy of snapshot.
func distinguishNamesakes(snapshot model.CardSnapshot) model.CardSnapshot {
	nameCounts, ordinals := map[string]int{}, map[string]int{}
	for _, child := range snapshot.Children {
		nameCounts[child.Name]++
	}
	snapshot.Children = slices.Clone(snapshot.Children)
	for index, child := range snapshot.Children {
		if nameCounts[child.Name] > 1 {
			ordinals[child.Name]++
			snapshot.Children[index].Name = fmt.Sprintf("%s (%d)", child.Name, ordinals[child.Name])
		}
	}
	return snapshot
}
