package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func TestCreateShareLinkReturnsItsSettings(t *testing.T) {
	f := startFamily(t)
	childID, petID := f.createChild("Leo"), f.createRecord("/v1/pets", testserver.Object{"name": "Biscuit"})

	link := f.createLink(testserver.Object{
		"childIds": []uuid.UUID{childID, childID}, "petIds": []uuid.UUID{petID}, "sections": []string{"safety"},
		"durationHours": 4, "pin": "0042", "parentLocation": "Luca's", "careAddress": "9 Elm Street",
	})

	assert.Regexp(t, `^[A-Za-z0-9]{22}$`, link.Token)
	assert.Equal(t, f.server.URL+"/c/"+link.Token, link.URL)
	assert.Equal(t, []uuid.UUID{childID}, link.ChildIds)
	assert.Equal(t, []uuid.UUID{petID}, link.PetIds)
	assert.Equal(t, sharingStartTime.Add(4*time.Hour), link.ExpiresAt.MustGet())
	assert.Equal(t, "Luca's", link.ParentLocation)
	assert.True(t, link.HasPin)
	assert.Equal(t, link, f.getLink(link))
}

func TestCreateShareLinkStartsAnUnopenedSession(t *testing.T) {
	f := startFamily(t)

	session := f.getSession(f.shareChildren(f.createChild("Leo")))

	assert.EqualValues(t, model.SessionLive, session.State)
	assert.True(t, session.OpenedAt.IsNull())
	assert.Equal(t, "Leo", session.Subjects[0].Name)
}

func TestRepeatedShareLinkIDReturnsTheStoredLink(t *testing.T) {
	f := startFamily(t)
	fields := testserver.Object{"id": uuid.New(), "durationHours": 8}

	assert.Equal(t, f.createLink(fields), f.createLink(fields))
	assert.Len(t, f.listSessions("").Items, 1)
}

func TestShareLinkRefusesInvalidFields(t *testing.T) {
	f := startFamily(t)
	for field, value := range map[string]any{
		"durationHours": 5, "pin": "482", "venuePhone": "555-01", "expectedReturn": "0001-01-01T00:00:00+14:00",
	} {
		refusal := f.parent.Post("/v1/share-links", testserver.Object{field: value}).RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
		assert.Contains(t, refusal.Fields, field)
	}
}

func TestReturnTimeIsStoredInUTC(t *testing.T) {
	f := startFamily(t)

	link := f.createLink(testserver.Object{"expectedReturn": "2027-10-04T15:00:00-05:00"})

	assert.Equal(t, sharingStartTime.Add(2*time.Hour), f.getLink(link).ExpectedReturn.MustGet())
}

func TestActiveLinkLimitIgnoresInactiveLinks(t *testing.T) {
	f := startFamily(t)
	f.createLink(testserver.Object{"durationHours": 4})
	for range model.MaximumActiveLinkCount - 1 {
		f.shareChildren()
	}

	f.parent.Post("/v1/share-links", testserver.Object{}).RequireError(http.StatusBadRequest, model.CodeLimitExceeded)
	f.server.Clock.Advance(4 * time.Hour)
	f.shareChildren()
}

func TestListShareLinksKeepsOldActiveLinksAndTwentyInactiveOnes(t *testing.T) {
	f := startFamily(t)
	permanentLink := f.shareChildren()
	var newestLink contract.ShareLink
	for range 22 {
		newestLink = f.createLink(testserver.Object{"durationHours": 4})
		f.server.Clock.Advance(4 * time.Hour)
	}

	links := testserver.Decode[contract.ShareLinkList](f.parent.Get("/v1/share-links").RequireStatus(http.StatusOK)).Items

	require.Len(t, links, 21)
	assert.Equal(t, newestLink.ID, links[0].ID)
	assert.Equal(t, permanentLink.ID, links[20].ID)
}

func TestLinkExpiresByElapsedTimeAcrossAClockChange(t *testing.T) {
	f := startFamily(t)
	newYork, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	f.server.Clock.Freeze(time.Date(2027, time.November, 6, 23, 0, 0, 0, newYork))

	link := f.createLink(testserver.Object{"durationHours": 4})

	assert.Equal(t, "02:00 EST", link.ExpiresAt.MustGet().In(newYork).Format("15:04 MST"))
}

func TestLinkIsActiveUntilItsExpiry(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"durationHours": 4})

	f.server.Clock.Advance(4*time.Hour - time.Millisecond)
	assert.EqualValues(t, model.LinkActive, f.getLink(link).Status)
	f.server.Clock.Advance(time.Millisecond)
	assert.EqualValues(t, model.LinkExpired, f.getLink(link).Status)
}

func TestUnknownExpiredAndRevokedTokensGetTheSameRefusal(t *testing.T) {
	f := startFamily(t)
	expiredLink, revokedLink := f.createLink(testserver.Object{"durationHours": 4}), f.revokeLink(f.shareChildren())
	f.server.Clock.Advance(4 * time.Hour)

	for _, token := range []string{"unknown", "\xff\x00", expiredLink.Token, revokedLink.Token} {
		_, err := f.service.ResolveCard(t.Context(), token, "")
		assert.Equal(t, model.ErrLinkInactive, err)
	}
}

func TestRevokeEndsTheLiveSessionOnce(t *testing.T) {
	f := startFamily(t)
	link := f.shareChildren()
	f.server.Clock.Advance(time.Hour)

	revokedLink := f.revokeLink(link)
	f.server.Clock.Advance(time.Hour)

	assert.EqualValues(t, model.LinkRevoked, revokedLink.Status)
	assert.Equal(t, revokedLink, f.revokeLink(link))
	assert.Equal(t, sharingStartTime.Add(time.Hour), f.getSession(link).EndedAt.MustGet())
}

func TestInactiveLinkCannotBeChanged(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"durationHours": 4})
	f.server.Clock.Advance(4 * time.Hour)

	f.parent.Put(formatLinkPath(link), testserver.Object{"expiresAt": sharingStartTime.Add(8 * time.Hour)}).
		RequireError(http.StatusConflict, model.CodeStateConflict)
	f.parent.Post(formatLinkPath(link)+"/unlock", nil).RequireError(http.StatusConflict, model.CodeStateConflict)
}

func TestUpdateShareLinkKeepsOmittedFieldsAndClearsEmptyOnes(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{
		"pin": "4821", "sections": []string{"safety"}, "parentLocation": "Luca's", "note": "Pizza", "expectedReturn": sharingStartTime,
	})

	f.updateLink(link, testserver.Object{"note": "", "expectedReturn": nil})

	link.Note = ""
	link.ExpectedReturn.SetNull()
	assert.Equal(t, link, f.getLink(link))
}

func TestExtendingALinkKeepsItsSessionLive(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"durationHours": 4})

	f.updateLink(link, testserver.Object{"expiresAt": sharingStartTime.Add(6 * time.Hour)})
	f.server.Clock.Advance(5 * time.Hour)

	assert.Equal(t, link.LiveSessionID.MustGet(), f.readCard(link).Session.ID)
}

func TestSendingBackALinkChangesNothing(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"durationHours": 4, "pin": "4821", "childIds": []uuid.UUID{f.createChild("Leo")}, "note": "Pizza"})

	assert.Equal(t, link, f.updateLink(link, f.parent.Get(formatLinkPath(link)).DecodeObject()))
}

func TestExpiresAtNeverShortensALink(t *testing.T) {
	f := startFamily(t)
	for _, link := range []contract.ShareLink{f.createLink(testserver.Object{"durationHours": 4}), f.shareChildren()} {
		updatedLink := f.updateLink(link, testserver.Object{"expiresAt": sharingStartTime.Add(time.Hour)})
		assert.Equal(t, link.ExpiresAt, updatedLink.ExpiresAt)
	}
}

func TestExtensionPastSevenDaysIsRefused(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"durationHours": 4})

	refusal := f.parent.Put(formatLinkPath(link), testserver.Object{"expiresAt": sharingStartTime.AddDate(0, 0, 8)}).
		RequireError(http.StatusBadRequest, model.CodeInvalidRequest)

	assert.Contains(t, refusal.Fields, "expiresAt")
}
