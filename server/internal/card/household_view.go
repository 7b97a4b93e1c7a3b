package card

import (
	"slices"

	"backsoon/server/internal/model"
)

func (b sectionBuilder) buildHomeSection() sectionView {
	section := sectionView{ID: "home", Title: "Home", Tone: "blue", Icon: "home"}
	household := b.view.Snapshot.Household
	if household == nil {
		return section
	}
	wifiPassword := b.buildCode("wifi-password", "WiFi password", household.WifiPassword)
	wifiPassword.IsCopyable = true
	section.Details = removeBlankDetails(slices.Concat(
		[]detailView{{Icon: "wifi", Label: "WiFi name", Text: household.WifiName}, wifiPassword},
		b.listEntryCodes(*household),
		[]detailView{{Icon: "note", Label: "House rules", Text: household.HouseRules}},
	))
	return section
}

// listEntryCodes returns what it takes to get into the home.
func (b sectionBuilder) listEntryCodes(household model.SharedHousehold) []detailView {
	return removeBlankDetails([]detailView{
		b.buildCode("alarm-code", "Alarm code", household.AlarmCode),
		b.buildCode("gate-code", "Gate code", household.GateCode),
		b.buildCode("garage-code", "Garage code", household.GarageCode),
		// These notes often hold a code, so a printed card leaves them out too.
		{Icon: "lock", Label: "Door locks", Text: household.DoorLockNotes, IsScreenOnly: b.masksCodes},
	})
}

func (b sectionBuilder) buildCode(id, label, code string) detailView {
	detail := detailView{Icon: "lock", Label: label, Text: code}
	if b.masksCodes && !model.IsNone(code) {
		detail.SecretID = id
	}
	return detail
}

func (b sectionBuilder) buildSafetySection() sectionView {
	section := sectionView{ID: "safety", Title: "Safety", Tone: "teal", Icon: "shield"}
	safetyInfo := b.view.Snapshot.SafetyInfo
	if safetyInfo == nil {
		return section
	}
	if isCareElsewhere(b.view.Snapshot) {
		section.Subtitle = "At home"
	}
	section.Details = append(listEvacuationDetails(*safetyInfo, false), removeBlankDetails([]detailView{
		{Icon: "hospital", Label: "First-aid kit", Text: safetyInfo.FirstAidLocation},
		{Icon: "fire", Label: "Fire extinguisher", Text: safetyInfo.ExtinguisherLocation},
		{Icon: "flashlight", Label: "Flashlight", Text: safetyInfo.FlashlightLocation},
		{Icon: "water", Label: "Water shutoff", Text: safetyInfo.WaterShutoff},
		{Icon: "gas", Label: "Gas shutoff", Text: safetyInfo.GasShutoff},
	})...)
	return section
}

func listEvacuationDetails(safetyInfo model.SharedSafetyInfo, needsHomeLabel bool) []detailView {
	suffix := ""
	if needsHomeLabel {
		suffix = " at home"
	}
	return removeBlankDetails([]detailView{
		{Icon: "location", Label: "Fire meeting place" + suffix, Text: getApplicableText(safetyInfo.EvacuationMeetingPlace)},
		{Icon: "walk", Label: "Ways out" + suffix, Text: getApplicableText(safetyInfo.ExitRoutes)},
	})
}

func (b sectionBuilder) buildUrgentCareSection() sectionView {
	return sectionView{
		ID:       "urgent-care",
		Title:    "Urgent care",
		Tone:     "orange",
		Icon:     "hospital",
		Contacts: listFacilities(b.view.Snapshot.UrgentCareCenters, "Urgent care", isCareElsewhere(b.view.Snapshot)),
	}
}

func (b sectionBuilder) buildActivitiesSection() sectionView {
	section := sectionView{ID: "activities", Title: "Activities", Subtitle: "Approved by the parent", Tone: "green", Icon: "activity"}
	for _, activity := range b.view.Snapshot.Activities {
		section.Details = append(section.Details, detailView{Icon: "check", Title: activity.Title, Text: getApplicableText(activity.Notes)})
	}
	return section
}
