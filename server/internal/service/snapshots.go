package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
	"backsoon/server/internal/storage"
)

// syncLinksWithGuide runs inside a guide edit's transaction, after the write, with the user locked.
func syncLinksWithGuide(ctx context.Context, tx *storage.Store, userID uuid.UUID, now time.Time) error {
	if err := tx.RemoveDeletedRecordsFromLinks(ctx, userID); err != nil {
		return err
	}
	// An expired link's snapshot would otherwise keep a code that the parent has just cleared.
	if err := tx.DeleteInactiveSnapshots(ctx, userID, now); err != nil {
		return err
	}
	links, err := tx.LockActiveShareLinks(ctx, userID, now)
	if err != nil || len(links) == 0 {
		return err
	}
	guide, err := tx.LoadGuide(ctx, userID)
	if err != nil {
		return err
	}
	if err := rebuildSnapshots(ctx, tx, guide, links...); err != nil {
		return err
	}
	return tx.SaveShareLinks(ctx, links...)
}

// rebuildSnapshots stores a new snapshot for each link. It also updates their
// live sessions in memory, which the caller then saves.
func rebuildSnapshots(ctx context.Context, tx *storage.Store, guide model.Guide, links ...model.ShareLink) error {
	snapshots := make([]storage.LinkSnapshot, len(links))
	for index, link := range links {
		snapshots[index] = storage.LinkSnapshot{LinkID: link.ID, Snapshot: link.RefreshSnapshot(guide)}
	}
	return tx.SaveSnapshots(ctx, snapshots...)
}
