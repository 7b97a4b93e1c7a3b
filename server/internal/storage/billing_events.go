package storage

import (
	"context"

	"gorm.io/gorm/clause"

	"backsoon/server/internal/model"
)

// InsertBillingEvent stores event, unless it is a replay or older than a stored
// event of its user. The caller holds the user's lock.
func (s *Store) InsertBillingEvent(ctx context.Context, event model.BillingEvent) (isInserted bool, err error) {
	var newerEventCount int64
	err = s.db.WithContext(ctx).Model(&model.BillingEvent{}).
		Where("user_id = ? AND occurred_at > ?", event.UserID, event.OccurredAt).Count(&newerEventCount).Error
	if err != nil || newerEventCount > 0 {
		return false, err
	}
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&event)
	return result.RowsAffected == 1, result.Error
}
