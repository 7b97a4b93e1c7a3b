package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"backsoon/server/internal/model"
)

// LinkSnapshot is the snapshot of the link with LinkID.
type LinkSnapshot struct {
	LinkID   uuid.UUID
	Snapshot model.CardSnapshot
}

// Card is what a link's token resolves to.
type Card struct {
	Link       model.ShareLink
	IsEntitled bool

	store             *Store
	encryptedSnapshot []byte
}

type cardSnapshotRow struct {
	ID               uuid.UUID
	EncryptedContent []byte
}

func (cardSnapshotRow) TableName() string { return "card_snapshots" }

type cardRow struct {
	Joined               linkWithSessionRow `gorm:"embedded"`
	EncryptedSnapshot    []byte
	SubscriptionStatus   model.SubscriptionStatus
	SubscriptionRenewsAt *time.Time
}

var selectCardStatement = `
	SELECT ` + linkWithSessionColumns + `,
	       c.encrypted_content AS encrypted_snapshot, u.subscription_status, u.subscription_renews_at
	FROM share_links l
	JOIN card_snapshots c ON c.id = l.id
	JOIN users u ON u.id = l.user_id
	LEFT JOIN care_sessions s ON s.share_link_id = l.id AND s.ended_at IS NULL
	WHERE l.token_hash = ?`

// GetCard loads in one query all that every card request needs.
// It returns model.ErrLinkInactive unless token names an active link.
func (s *Store) GetCard(ctx context.Context, token string, now time.Time) (card Card, err error) {
	var row cardRow
	result := s.db.WithContext(ctx).Raw(selectCardStatement, s.hashLinkToken(token)).Find(&row)
	if result.Error != nil {
		return card, result.Error
	}
	if result.RowsAffected == 0 {
		return card, model.ErrLinkInactive
	}
	if card.Link, _, err = s.decodeShareLink(row.Joined, now); err != nil {
		return card, err
	}
	if !card.Link.IsActive(now) {
		return Card{}, model.ErrLinkInactive
	}
	owner := model.User{SubscriptionStatus: row.SubscriptionStatus, SubscriptionRenewsAt: row.SubscriptionRenewsAt}
	card.IsEntitled = owner.IsEntitled(now)
	card.store, card.encryptedSnapshot = s, row.EncryptedSnapshot
	return card, nil
}

// DecodeSnapshot costs as much as the query, and an unchanged card never needs it.
func (c Card) DecodeSnapshot() (snapshot model.CardSnapshot, err error) {
	err = c.store.decryptJSON(c.Link.ID, c.encryptedSnapshot, &snapshot)
	return snapshot, err
}

// DecodeSubjects is a faster DecodeSnapshot that fills only the ids and names of children and pets.
func (c Card) DecodeSubjects() (snapshot model.CardSnapshot, err error) {
	var subjects struct{ Children, Pets []model.Subject }
	err = c.store.decryptJSON(c.Link.ID, c.encryptedSnapshot, &subjects)
	for _, child := range subjects.Children {
		snapshot.Children = append(snapshot.Children, model.SharedChild{ID: child.ID, Name: child.Name})
	}
	for _, pet := range subjects.Pets {
		snapshot.Pets = append(snapshot.Pets, model.SharedPet{ID: pet.ID, Name: pet.Name})
	}
	return snapshot, err
}

// SaveSnapshots replaces the snapshots of links that this transaction has locked.
func (s *Store) SaveSnapshots(ctx context.Context, snapshots ...LinkSnapshot) error {
	return upsertAll(ctx, s, snapshots, func(linkSnapshot LinkSnapshot) (cardSnapshotRow, error) {
		encryptedContent, err := s.encryptJSON(linkSnapshot.LinkID, linkSnapshot.Snapshot)
		return cardSnapshotRow{ID: linkSnapshot.LinkID, EncryptedContent: encryptedContent}, err
	})
}

// DeleteInactiveSnapshots removes the copies of the guide that no link can serve any more.
func (s *Store) DeleteInactiveSnapshots(ctx context.Context, userID uuid.UUID, now time.Time) error {
	return s.db.WithContext(ctx).Exec(`
		DELETE FROM card_snapshots c USING share_links l
		WHERE c.id = l.id AND l.user_id = @userID AND NOT (`+activeLinkCondition+`)`,
		parameters{"userID": userID, "now": now}).Error
}

// DeleteSnapshot removes the snapshot of a link that this transaction has locked.
func (s *Store) DeleteSnapshot(ctx context.Context, link model.ShareLink) error {
	return s.db.WithContext(ctx).Where("id = ?", link.ID).Delete(&cardSnapshotRow{}).Error
}
