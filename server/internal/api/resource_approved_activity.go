package api

import (
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func applyApprovedActivityInput(input contract.ApprovedActivityInput, activity *model.ApprovedActivity) error {
	activity.Title = input.Title
	activity.Notes = valueOrZero(input.Notes)
	return nil
}

func encodeApprovedActivity(activity model.ApprovedActivity) contract.ApprovedActivity {
	return contract.ApprovedActivity{
		ID:        activity.ID,
		Version:   activity.Version,
		CreatedAt: activity.CreatedAt,
		UpdatedAt: activity.UpdatedAt,
		Title:     activity.Title,
		Notes:     &activity.Notes,
	}
}
