package storage

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"backsoon/server/internal/model"
)

type doseRow struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	ChildID          uuid.UUID
	MedicineID       uuid.UUID
	Author           model.Author
	Flag             model.DoseFlag
	EncryptedContent []byte
	GivenAt          time.Time
	RetractedAt      *time.Time
}

func (doseRow) TableName() string { return "doses" }

type doseContent struct {
	MedicineName string
	Amount       string
	IsRescue     bool
}

// CreateDose inserts dose. An id in use gives model.ErrNotFound.
func (s *Store) CreateDose(ctx context.Context, userID uuid.UUID, dose model.Dose) error {
	encryptedContent, err := s.encryptJSON(dose.ID, doseContent{MedicineName: dose.MedicineName, Amount: dose.Amount, IsRescue: dose.IsRescue})
	if err != nil {
		return err
	}
	return translateIDInUse(s.db.WithContext(ctx).Create(&doseRow{
		ID:               dose.ID,
		UserID:           userID,
		ChildID:          dose.ChildID,
		MedicineID:       dose.MedicineID,
		Author:           dose.Author,
		Flag:             dose.Flag,
		EncryptedContent: encryptedContent,
		GivenAt:          dose.GivenAt,
	}).Error)
}

// RetractDose marks the user's dose as retracted at now.
func (s *Store) RetractDose(ctx context.Context, userID, doseID uuid.UUID, now time.Time) error {
	return s.db.WithContext(ctx).Model(&doseRow{}).Where("id = ? AND user_id = ?", doseID, userID).
		Update("retracted_at", now).Error
}

// GetDose returns the user's dose with doseID, or model.ErrNotFound.
func (s *Store) GetDose(ctx context.Context, userID, doseID uuid.UUID) (model.Dose, error) {
	return getFirst(s.findDoses(s.db.WithContext(ctx).Where("id = ? AND user_id = ?", doseID, userID)))
}

// ListRecentDoses returns for each of childMedicines its last dose, however old,
// and all doses from since on. Retracted doses are left out.
func (s *Store) ListRecentDoses(ctx context.Context, userID uuid.UUID, childMedicines []model.ChildMedicine, since time.Time) ([]model.Dose, error) {
	if len(childMedicines) == 0 {
		return nil, nil
	}
	keys := make([]map[string]uuid.UUID, len(childMedicines))
	for index, childMedicine := range childMedicines {
		keys[index] = map[string]uuid.UUID{"child_id": childMedicine.Child.ID, "medicine_id": childMedicine.Medicine.ID}
	}
	encodedKeys, err := json.Marshal(keys)
	if err != nil {
		return nil, err
	}
	// ORDER BY keeps the planner from flattening the subquery into a scan of all the user's doses.
	return s.findDoses(s.db.WithContext(ctx).Raw(`
		SELECT d.id, d.child_id, d.medicine_id, d.author, d.flag, d.encrypted_content, d.given_at
		FROM jsonb_to_recordset(?) AS k (child_id uuid, medicine_id uuid), LATERAL (
			SELECT * FROM doses
			WHERE child_id = k.child_id AND medicine_id = k.medicine_id AND retracted_at IS NULL AND user_id = ?
			  AND given_at >= least(?, (
				SELECT max(given_at) FROM doses
				WHERE child_id = k.child_id AND medicine_id = k.medicine_id AND retracted_at IS NULL))
			ORDER BY given_at
		) d`, string(encodedKeys), userID, since))
}

// ListAllDoses returns every dose of the user's children, oldest first.
func (s *Store) ListAllDoses(ctx context.Context, userID uuid.UUID) ([]model.Dose, error) {
	return s.findDoses(s.db.WithContext(ctx).Where("user_id = ?", userID).Order("given_at"))
}

func (s *Store) findDoses(query *gorm.DB) ([]model.Dose, error) {
	var rows []doseRow
	if err := query.Find(&rows).Error; err != nil {
		return nil, err
	}
	return convertAll(rows, func(row doseRow) (model.Dose, error) {
		var content doseContent
		err := s.decryptJSON(row.ID, row.EncryptedContent, &content)
		return model.Dose{
			ID:           row.ID,
			ChildID:      row.ChildID,
			MedicineID:   row.MedicineID,
			MedicineName: content.MedicineName,
			Amount:       content.Amount,
			IsRescue:     content.IsRescue,
			Author:       row.Author,
			GivenAt:      row.GivenAt,
			Flag:         row.Flag,
			RetractedAt:  row.RetractedAt,
		}, err
	})
}
