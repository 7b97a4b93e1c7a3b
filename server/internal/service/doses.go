package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// CreateDose records a dose that the parent gave. A repeat of an id returns the stored dose.
func (s *Service) CreateDose(ctx context.Context, userID uuid.UUID, input model.DoseInput) (dose model.Dose, err error) {
	err = s.runWithUserLock(ctx, userID, func(tx *storage.Store, now time.Time) error {
		children, err := loadSharedChildren(ctx, tx, userID)
		if err != nil {
			return err
		}
		childMedicine, err := input.FindMedicine(children)
		if err != nil {
			return err
		}
		dose = childMedicine.NewDose(input.ID, model.AuthorParent, model.CorrectClientTime(input.GivenAt, nil, now))
		dose, err = recordDose(ctx, tx, userID, dose, childMedicine, now)
		return err
	})
	if err == nil {
		s.publishHints(userID, model.HintSessions)
	}
	return resolveRepeat(dose, err, input.ID, func(doseID uuid.UUID) (model.Dose, error) {
		return s.store.GetDose(ctx, userID, doseID)
	})
}

// RetractDose takes back a dose that the parent recorded. A sitter's dose is retracted with its entry.
func (s *Service) RetractDose(ctx context.Context, userID, doseID uuid.UUID) (dose model.Dose, err error) {
	err = s.runWithUserLock(ctx, userID, func(tx *storage.Store, now time.Time) error {
		if dose, err = tx.GetDose(ctx, userID, doseID); err != nil {
			return err
		}
		if dose.Author != model.AuthorParent {
			return errNotAuthor
		}
		if dose.RetractedAt != nil {
			return nil
		}
		dose.RetractedAt = &now
		return retractDose(ctx, tx, userID, doseID, now)
	})
	if err == nil {
		s.publishHints(userID, model.HintSessions)
	}
	return dose, err
}

// recordDose flags and stores dose. The caller holds the user's lock.
func recordDose(ctx context.Context, tx *storage.Store, userID uuid.UUID, dose model.Dose, childMedicine model.ChildMedicine, now time.Time) (model.Dose, error) {
	since := dose.GivenAt.Add(-childMedicine.GetLookbackPeriod())
	otherDoses, err := tx.ListRecentDoses(ctx, userID, []model.ChildMedicine{childMedicine}, since)
	if err != nil {
		return dose, err
	}
	dose.Flag = childMedicine.CalculateFlag(dose.GivenAt, otherDoses)
	if err := tx.CreateDose(ctx, userID, dose); err != nil {
		return dose, err
	}
	return dose, tx.IncrementLinkRevisions(ctx, userID, now)
}

func retractDose(ctx context.Context, tx *storage.Store, userID, doseID uuid.UUID, now time.Time) error {
	if err := tx.RetractDose(ctx, userID, doseID, now); err != nil {
		return err
	}
	return tx.IncrementLinkRevisions(ctx, userID, now)
}

// loadDoseStatuses takes one query, and none if children have no medicines.
func (s *Service) loadDoseStatuses(ctx context.Context, userID uuid.UUID, children []model.SharedChild, now time.Time) ([]model.DoseStatus, error) {
	childMedicines := model.ListChildMedicines(children)
	doses, err := s.store.ListRecentDoses(ctx, userID, childMedicines, now.Add(-model.DoseWindow))
	return model.CalculateDoseStatuses(childMedicines, doses, now), err
}

func loadSharedChildren(ctx context.Context, store *storage.Store, userID uuid.UUID) ([]model.SharedChild, error) {
	children, err := storage.NewRecords[model.Child](store).List(ctx, userID)
	sharedChildren := make([]model.SharedChild, len(children))
	for index, child := range children {
		sharedChildren[index] = model.ShareChild(child)
	}
	return sharedChildren, err
}
