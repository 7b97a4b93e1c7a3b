package card_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

func (l link) submitPINForm(pin string) *testserver.Response {
	return l.sitter.PostForm(l.Path+"/pin", url.Values{"pin": {pin}})
}

// lockOut returns the response to the fifth wrong PIN.
func (l link) lockOut() *testserver.Response {
	for range 4 {
		l.submitPINForm("1111").RequireStatus(http.StatusUnauthorized)
	}
	return l.submitPINForm("1111").RequireStatus(http.StatusLocked)
}

func TestPINGateShowsNoFamilyData(t *testing.T) {
	f := createFamily(t)
	childID := f.addChild(object{"name": "Leo"})
	f.uploadPhoto(childID)
	l := f.createLink(object{"pin": "4821"})

	responses := []*testserver.Response{l.get("").RequireStatus(http.StatusOK)}
	for _, suffix := range []string{"/content", "/offline", "/emergency-sheet", "/photos/" + childID} {
		responses = append(responses, l.get(suffix).RequireStatus(http.StatusUnauthorized))
	}

	for _, response := range responses {
		requireInOrder(t, extractText(response), "Enter the PIN", "In an emergency, call 911")
		assert.NotRegexp(t, "Leo|Dana|Alder", extractText(response))
	}
}

func TestPostsNeedThePIN(t *testing.T) {
	l := createFamily(t).createLink(object{"pin": "4821"})

	for _, suffix := range postSuffixes {
		if suffix != "/pin" {
			l.sitter.Post(l.Path+suffix, object{"type": "nap", "name": "Maya"}).RequireError(http.StatusUnauthorized, model.CodePINRequired)
		}
	}
}

func TestPastedPINOpensTheCard(t *testing.T) {
	l := createFamily(t).createLink(object{"pin": "4821"})

	response := l.submitPINForm("48 21").RequireStatus(http.StatusSeeOther)

	assert.Contains(t, extractText(l.sitter.Get(response.Header.Get("Location"))), "418 Alder Street")
}

func TestPassCookieIsLimitedToItsLink(t *testing.T) {
	for baseURL, expectedSecure := range map[string]bool{"http://127.0.0.1": false, "https://example.com": true} {
		t.Run(baseURL, func(t *testing.T) {
			f := createFamily(t, testserver.WithConfig(func(settings *config.Config) { settings.BaseURL = baseURL }))
			l := f.createLink(object{"pin": "0042"})

			response := l.sitter.Post(l.Path+"/pin", object{"pin": "0042"}).RequireStatus(http.StatusOK)

			cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
			require.NoError(t, err)
			assert.Equal(t, l.Path, cookie.Path)
			assert.True(t, cookie.HttpOnly)
			assert.Equal(t, http.SameSiteLaxMode, cookie.SameSite)
			assert.Positive(t, cookie.MaxAge)
			assert.Equal(t, expectedSecure, cookie.Secure)
		})
	}
}

func TestWrongPINStatesTheTriesLeft(t *testing.T) {
	l := createFamily(t).createLink(object{"pin": "4821"})

	refusal := l.sitter.Post(l.Path+"/pin", object{"pin": "1111"}).RequireError(http.StatusUnauthorized, model.CodeWrongPIN)

	assert.Equal(t, 4, *refusal.TriesLeft)
	assert.Contains(t, extractText(l.submitPINForm("1111")), "That’s not it. 3 tries left.")
}

func TestShortPINIsRefusedBesideTheField(t *testing.T) {
	l := createFamily(t).createLink(object{"pin": "4821"})

	page := string(l.submitPINForm("482").RequireStatus(http.StatusBadRequest).Body)

	assert.Contains(t, findMatch(t, `id="pin-error"[^>]*>([^<]+)`, page), "4 to 6 digits")
}

func TestLockedPageCountsDown(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(object{"pin": "4821"})
	require.Contains(t, extractText(l.lockOut()), "Try again in 15 minutes")

	f.server.Clock.Advance(14 * time.Minute)

	assert.Contains(t, extractText(l.get("").RequireStatus(http.StatusLocked)), "Try again in 1 minute,")
}

func TestLockoutSparesABrowserThatHasPassed(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(object{"pin": "4821"})
	l.submitPINForm("4821").RequireStatus(http.StatusSeeOther)

	link{Path: l.Path, sitter: f.server.NewClient()}.lockOut()

	assert.Contains(t, l.readText(""), "418 Alder Street")
}

func TestChangedPINEndsThePassEvenForAnUnchangedVersion(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(object{"pin": "4821"})
	l.submitPINForm("4821").RequireStatus(http.StatusSeeOther)
	l.sitter.Header.Set("If-None-Match", l.get("/content").Header.Get("ETag"))

	f.save("/v1/share-links/"+l.ID, object{"pin": "9305"})

	assert.Equal(t, "pin", l.get("/content").RequireStatus(http.StatusUnauthorized).Header.Get("Card-Page"))
}
