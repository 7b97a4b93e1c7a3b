package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// activeLinkCondition is model.ShareLink.IsActive for share_links l, in the form of its index.
const activeLinkCondition = "l.revoked_at IS NULL AND coalesce(l.expires_at, 'infinity') > @now"

// CreateShareLink inserts link and its live session. An id in use gives model.ErrNotFound.
func (s *Store) CreateShareLink(ctx context.Context, link model.ShareLink) error {
	row, err := s.encodeShareLink(link)
	if err != nil {
		return err
	}
	if err := s.db.WithContext(ctx).Create(&row).Error; err != nil {
		return translateIDInUse(err)
	}
	return s.SaveCareSessions(ctx, *link.LiveSession)
}

// SaveShareLinks writes back links that this transaction has locked, with their live sessions.
func (s *Store) SaveShareLinks(ctx context.Context, links ...model.ShareLink) error {
	if err := upsertAll(ctx, s, links, s.encodeShareLink); err != nil {
		return err
	}
	var liveSessions []model.CareSession
	for _, link := range links {
		if link.LiveSession != nil {
			liveSessions = append(liveSessions, *link.LiveSession)
		}
	}
	return s.SaveCareSessions(ctx, liveSessions...)
}

// GetShareLink returns the user's link with linkID, or model.ErrNotFound.
func (s *Store) GetShareLink(ctx context.Context, userID, linkID uuid.UUID, now time.Time) (model.ShareLink, error) {
	return getFirst(s.findShareLinks(ctx, "l.id = @linkID", parameters{"userID": userID, "linkID": linkID}, now))
}

// ListShareLinks returns every active link and the newest inactiveLimit others, newest first.
func (s *Store) ListShareLinks(ctx context.Context, userID uuid.UUID, inactiveLimit int, now time.Time) ([]model.ShareLink, error) {
	condition := `l.id IN (
		SELECT l.id FROM share_links l WHERE l.user_id = @userID AND ` + activeLinkCondition + `
		UNION ALL
		(SELECT l.id FROM share_links l WHERE l.user_id = @userID AND NOT (` + activeLinkCondition + `)
		 ORDER BY l.created_at DESC LIMIT @inactiveLimit))`
	return s.findShareLinks(ctx, condition, parameters{"userID": userID, "now": now, "inactiveLimit": inactiveLimit}, now)
}

// ListAllShareLinks returns every link that the user ever made, newest first.
func (s *Store) ListAllShareLinks(ctx context.Context, userID uuid.UUID, now time.Time) ([]model.ShareLink, error) {
	return s.findShareLinks(ctx, "true", parameters{"userID": userID}, now)
}

// CountActiveShareLinks returns how many of the user's links are active at now.
func (s *Store) CountActiveShareLinks(ctx context.Context, userID uuid.UUID, now time.Time) (linkCount int, err error) {
	err = s.db.WithContext(ctx).Raw("SELECT count(*) FROM share_links l WHERE l.user_id = @userID AND "+activeLinkCondition,
		parameters{"userID": userID, "now": now}).Scan(&linkCount).Error
	return linkCount, err
}

// LockShareLink locks the link and then its live session. The caller has locked the user.
func (s *Store) LockShareLink(ctx context.Context, userID, linkID uuid.UUID, now time.Time) (model.ShareLink, error) {
	return getFirst(s.lockShareLinks(ctx, "l.id = @linkID", parameters{"userID": userID, "linkID": linkID}, now))
}

// LockActiveShareLinks is LockShareLink for all of the user's active links.
func (s *Store) LockActiveShareLinks(ctx context.Context, userID uuid.UUID, now time.Time) ([]model.ShareLink, error) {
	return s.lockShareLinks(ctx, activeLinkCondition, parameters{"userID": userID, "now": now}, now)
}

// IncrementLinkRevisions makes the user's open cards refresh.
func (s *Store) IncrementLinkRevisions(ctx context.Context, userID uuid.UUID, now time.Time) error {
	return s.db.WithContext(ctx).Exec("UPDATE share_links l SET revision = revision + 1 WHERE l.user_id = @userID AND "+activeLinkCondition,
		parameters{"userID": userID, "now": now}).Error
}

// RemoveDeletedRecordsFromLinks takes deleted children and pets out of every link, inactive ones too.
func (s *Store) RemoveDeletedRecordsFromLinks(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		UPDATE share_links SET child_ids = child_ids - deleted.ids, pet_ids = pet_ids - deleted.ids
		FROM (SELECT array_agg(id::text) AS ids FROM deleted_records WHERE user_id = @userID) deleted
		WHERE user_id = @userID AND jsonb_exists_any(child_ids || pet_ids, deleted.ids)`,
		parameters{"userID": userID}).Error
}

func (s *Store) findShareLinks(ctx context.Context, condition string, values parameters, now time.Time) ([]model.ShareLink, error) {
	links, _, err := s.queryShareLinks(ctx, `
		FROM share_links l
		LEFT JOIN care_sessions s ON s.share_link_id = l.id AND s.ended_at IS NULL
		WHERE l.user_id = @userID AND `+condition+`
		ORDER BY l.created_at DESC`, values, now)
	return links, err
}

// lockShareLinks also stores the end of a session that the clock has ended,
// so that the constraint of one live session admits the next.
func (s *Store) lockShareLinks(ctx context.Context, condition string, values parameters, now time.Time) ([]model.ShareLink, error) {
	links, endedSessions, err := s.queryShareLinks(ctx, `
		FROM (SELECT * FROM share_links l WHERE l.user_id = @userID AND `+condition+` FOR NO KEY UPDATE) l
		LEFT JOIN LATERAL (
			SELECT * FROM care_sessions WHERE share_link_id = l.id AND ended_at IS NULL FOR NO KEY UPDATE
		) s ON true`, values, now)
	if err != nil {
		return nil, err
	}
	return links, s.SaveCareSessions(ctx, endedSessions...)
}

func (s *Store) queryShareLinks(ctx context.Context, fromClause string, values parameters, now time.Time) (links []model.ShareLink, endedSessions []model.CareSession, err error) {
	var rows []linkWithSessionRow
	if err := s.db.WithContext(ctx).Raw("SELECT "+linkWithSessionColumns+fromClause, values).Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	for _, row := range rows {
		link, endedSession, err := s.decodeShareLink(row, now)
		if err != nil {
			return nil, nil, err
		}
		links = append(links, link)
		if endedSession != nil {
			endedSessions = append(endedSessions, *endedSession)
		}
	}
	return links, endedSessions, nil
}
