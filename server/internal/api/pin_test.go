package api_test

import (
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

const (
	correctPIN = "4821"
	wrongPIN   = "1111"
)

func startFamilyWithPIN(t *testing.T) (*family, contract.ShareLink) {
	t.Helper()
	f := startFamily(t)
	return f, f.createLink(testserver.Object{"pin": correctPIN})
}

func (f *family) submitPIN(link contract.ShareLink, pin string) (pass string, err error) {
	f.t.Helper()
	return f.service.SubmitPIN(f.t.Context(), f.resolveCard(link, ""), pin)
}

func (f *family) obtainPass(link contract.ShareLink, pin string) string {
	f.t.Helper()
	pass, err := f.submitPIN(link, pin)
	require.NoError(f.t, err)
	return pass
}

func (f *family) triggerLockout(link contract.ShareLink) {
	f.t.Helper()
	for expectedTriesLeft := 4; expectedTriesLeft > 0; expectedTriesLeft-- {
		_, err := f.submitPIN(link, wrongPIN)
		var refusal *model.Error
		require.ErrorAs(f.t, err, &refusal)
		require.Equal(f.t, &expectedTriesLeft, refusal.TriesLeft)
	}
	_, err := f.submitPIN(link, wrongPIN)
	requireErrorCode(f.t, model.CodePINLocked, err)
}

func TestEveryCardCallNeedsThePIN(t *testing.T) {
	f, link := startFamilyWithPIN(t)
	ctx, access := t.Context(), f.resolveCard(link, "forged")
	getError := func(_ any, err error) error { return err }

	for _, err := range []error{
		getError(f.service.OpenCard(ctx, access)),
		getError(f.service.ReadCard(ctx, access, 1)),
		getError(f.service.ReadOfflineCard(ctx, access)),
		getError(f.service.ReadCardPhoto(ctx, access, uuid.New())),
		getError(f.service.CreateSitterEntry(ctx, access, model.SitterEntryInput{Type: model.EntryNap})),
		getError(f.service.RetractSitterEntry(ctx, access, uuid.New())),
		f.service.CheckIn(ctx, access, model.CheckInInput{Name: "Maya"}),
	} {
		requireErrorCode(t, model.CodePINRequired, err)
	}
}

func TestPINIsReadWithoutSpacesAndKeepsLeadingZeros(t *testing.T) {
	f := startFamily(t)
	link := f.createLink(testserver.Object{"pin": "00 42"})

	assert.NoError(t, f.resolveCard(link, f.obtainPass(link, "0042\u00a0")).RequirePass())
}

func TestMalformedPINCostsNoTry(t *testing.T) {
	f, link := startFamilyWithPIN(t)

	_, err := f.submitPIN(link, "482")

	requireErrorCode(t, model.CodeInvalidRequest, err)
	assert.Zero(t, f.getLink(link).FailedPinCount)
}

func TestLockoutRefusesTheCorrectPINForFifteenMinutes(t *testing.T) {
	f, link := startFamilyWithPIN(t)
	f.triggerLockout(link)
	assert.Equal(t, sharingStartTime.Add(15*time.Minute), f.getLink(link).LockedUntil.MustGet())

	f.server.Clock.Advance(15*time.Minute - time.Millisecond)
	_, err := f.submitPIN(link, correctPIN)
	requireErrorCode(t, model.CodePINLocked, err)

	f.server.Clock.Advance(time.Millisecond)
	assert.True(t, f.getLink(link).LockedUntil.IsNull())
	f.obtainPass(link, correctPIN)
}

func TestFiftyParallelWrongPINsGetFiveComparisons(t *testing.T) {
	f, link := startFamilyWithPIN(t)
	// Every attempt starts from before the lockout, so only the link's lock can stop it.
	access := f.resolveCard(link, "")
	var wrongCount, lockedCount atomic.Int32

	runConcurrently(50, func(int) {
		_, err := f.service.SubmitPIN(t.Context(), access, wrongPIN)
		if model.HasErrorCode(err, model.CodeWrongPIN) {
			wrongCount.Add(1)
		} else if model.HasErrorCode(err, model.CodePINLocked) {
			lockedCount.Add(1)
		}
	})

	assert.EqualValues(t, 4, wrongCount.Load())
	assert.EqualValues(t, 46, lockedCount.Load())
	assert.Equal(t, 5, f.getLink(link).FailedPinCount)
	assert.Equal(t, 1, f.getLink(link).LockoutCount)
}

func TestCorrectPINResetsTheCount(t *testing.T) {
	f, link := startFamilyWithPIN(t)
	_, err := f.submitPIN(link, wrongPIN)
	requireErrorCode(t, model.CodeWrongPIN, err)

	f.obtainPass(link, correctPIN)

	assert.Zero(t, f.getLink(link).FailedPinCount)
}

func TestLockoutDoesNotAffectAPass(t *testing.T) {
	f, link := startFamilyWithPIN(t)
	pass := f.obtainPass(link, correctPIN)

	f.triggerLockout(link)

	assert.NoError(t, f.resolveCard(link, pass).RequirePass())
	requireErrorCode(t, model.CodePINLocked, f.resolveCard(link, "").RequirePass())
}

func TestParentCanEndALockout(t *testing.T) {
	f, link := startFamilyWithPIN(t)
	f.triggerLockout(link)

	f.parent.Post(formatLinkPath(link)+"/unlock", nil).RequireStatus(http.StatusOK)

	f.obtainPass(link, correctPIN)
}

func TestChangingThePINEndsEveryPass(t *testing.T) {
	f, link := startFamilyWithPIN(t)
	pass := f.obtainPass(link, correctPIN)

	f.updateLink(link, testserver.Object{"pin": nil})
	assert.NoError(t, f.resolveCard(link, "").RequirePass())

	f.updateLink(link, testserver.Object{"pin": correctPIN})
	requireErrorCode(t, model.CodePINRequired, f.resolveCard(link, pass).RequirePass())
}

func TestPassIsValidForOneLinkOnly(t *testing.T) {
	f, link := startFamilyWithPIN(t)
	otherLink := f.createLink(testserver.Object{"pin": correctPIN})

	requireErrorCode(t, model.CodePINRequired, f.resolveCard(otherLink, f.obtainPass(link, correctPIN)).RequirePass())
}

func TestLockoutIsMailedAtMostOnceADay(t *testing.T) {
	f, link := startFamilyWithPIN(t)

	f.triggerLockout(link)
	f.server.Clock.Advance(23 * time.Hour)
	f.triggerLockout(link)
	assert.Equal(t, 1, f.countMail("PIN"))

	f.server.Clock.Advance(time.Hour)
	f.triggerLockout(link)
	assert.Equal(t, 2, f.countMail("PIN"))
}

func (f *family) countMail(subjectPart string) (mailCount int) {
	f.t.Helper()
	for _, mail := range f.server.ListMail(f.parent.Email) {
		if strings.Contains(mail.Subject, subjectPart) {
			mailCount++
		}
	}
	return mailCount
}
