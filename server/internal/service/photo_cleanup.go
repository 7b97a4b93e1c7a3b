package service

import (
	"context"
	"time"
)

const (
	photoCleanupInterval  = time.Minute
	photoCleanupBatchSize = 100
	// A request waits no longer than this for objects to be deleted.
	photoCleanupRequestTimeout = 2 * time.Second
)

// RunPhotoCleanup retries, until ctx ends, the deletions that an outage or a crash left undone.
func (s *Service) RunPhotoCleanup(ctx context.Context) error {
	runPeriodically(ctx, photoCleanupInterval, s.CleanUpPhotos)
	return nil
}

// CleanUpPhotos deletes the objects of photos that no record has. A failure is
// only logged, because the rows stay for the next run.
func (s *Service) CleanUpPhotos(ctx context.Context) {
	for {
		deletedCount, err := s.deleteOrphanedPhotoBatch(ctx)
		if err != nil {
			s.logger.WarnContext(ctx, "photo cleanup postponed", "error", err)
		}
		if deletedCount < photoCleanupBatchSize {
			return
		}
	}
}

// deleteOrphanedPhotos is CleanUpPhotos for a request that has just committed a deletion.
func (s *Service) deleteOrphanedPhotos(ctx context.Context) {
	ctx, cancel := context.WithTimeout(ctx, photoCleanupRequestTimeout)
	defer cancel()
	s.CleanUpPhotos(ctx)
}

func (s *Service) deleteOrphanedPhotoBatch(ctx context.Context) (deletedCount int, err error) {
	photoIDs, err := s.store.ListOrphanedPhotoIDs(ctx, s.clock.Now(), photoCleanupBatchSize)
	if err != nil {
		return 0, err
	}
	for _, photoID := range photoIDs {
		if err := s.objects.Delete(ctx, getPhotoObjectKey(photoID)); err != nil {
			return deletedCount, err
		}
		if err := s.store.DeletePhoto(ctx, photoID); err != nil {
			return deletedCount, err
		}
		deletedCount++
	}
	return deletedCount, nil
}
