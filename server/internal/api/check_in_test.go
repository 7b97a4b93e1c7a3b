package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func startCheckedInFamily(t *testing.T) (f *family, link contract.ShareLink, childID uuid.UUID) {
	t.Helper()
	f = startFamily(t)
	childID = f.createChild("Leo")
	link = f.shareChildren(childID)
	require.NoError(t, f.checkIn(link, " Maya ", f.openCard(link).Snapshot.GetAllergyFingerprint()))
	return f, link, childID
}

func TestParentSeesTheCheckIn(t *testing.T) {
	f, link, _ := startCheckedInFamily(t)

	session := f.getSession(link)

	assert.Equal(t, "Maya", session.SitterName)
	assert.Equal(t, sharingStartTime, session.OpenedAt.MustGet())
	assert.Equal(t, sharingStartTime, session.AllergiesConfirmedAt.MustGet())
}

func TestOnlyAChangedAllergyAsksAgain(t *testing.T) {
	f, link, childID := startCheckedInFamily(t)

	f.replaceRecord("/v1/children", childID, testserver.Object{"name": "Leo", "bedtimeRoutine": "Two books"})
	assert.NotNil(t, f.readCard(link).Session.AllergiesConfirmedAt)

	f.replaceRecord("/v1/children", childID, testserver.Object{"name": "Leo", "allergies": "peanuts"})
	assert.Nil(t, f.readCard(link).Session.AllergiesConfirmedAt)
}

func TestAddedChildAsksAgain(t *testing.T) {
	f, link, childID := startCheckedInFamily(t)

	f.updateLink(link, testserver.Object{"childIds": []uuid.UUID{childID, f.createChild("Ava")}})

	assert.True(t, f.getSession(link).AllergiesConfirmedAt.IsNull())
}

func TestConfirmingStaleAllergiesDoesNotCount(t *testing.T) {
	f, link, childID := startCheckedInFamily(t)
	staleFingerprint := f.readCard(link).Snapshot.GetAllergyFingerprint()
	f.replaceRecord("/v1/children", childID, testserver.Object{"name": "Leo", "allergies": "peanuts"})

	require.NoError(t, f.checkIn(link, "Maya", staleFingerprint))

	assert.True(t, f.getSession(link).AllergiesConfirmedAt.IsNull())
}

func TestConfirmingAgainKeepsTheFirstCheckIn(t *testing.T) {
	f, link, childID := startCheckedInFamily(t)
	f.replaceRecord("/v1/children", childID, testserver.Object{"name": "Leo", "allergies": "peanuts"})
	f.server.Clock.Advance(time.Hour)

	require.NoError(t, f.checkIn(link, "", f.readCard(link).Snapshot.GetAllergyFingerprint()))

	session := f.getSession(link)
	assert.Equal(t, "Maya", session.CheckInName)
	assert.Equal(t, sharingStartTime, session.CheckedInAt.MustGet())
	assert.Equal(t, sharingStartTime.Add(time.Hour), session.AllergiesConfirmedAt.MustGet())
}

func TestEndedSessionKeepsItsConfirmation(t *testing.T) {
	f, link, childID := startCheckedInFamily(t)
	f.server.Clock.Advance(12 * time.Hour)

	f.replaceRecord("/v1/children", childID, testserver.Object{"name": "Leo", "allergies": "peanuts"})

	assert.False(t, f.getSession(link).AllergiesConfirmedAt.IsNull())
}

func TestFirstCheckInNeedsAName(t *testing.T) {
	f := startFamily(t)

	requireErrorCode(t, model.CodeInvalidRequest, f.checkIn(f.shareChildren(), " ", ""))
}

func TestCheckInNeedsALiveSession(t *testing.T) {
	f, link, _ := startCheckedInFamily(t)
	f.endSession(link)

	requireErrorCode(t, model.CodeStateConflict, f.checkIn(link, "Maya", ""))
}
