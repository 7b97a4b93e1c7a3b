package card_test

import (
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

var (
	pageSuffixes = []string{"", "/content", "/offline", "/emergency-sheet"}
	postSuffixes = []string{"/open", "/pin", "/log", "/check-in", "/entries/" + uuid.NewString() + "/retract"}
)

func TestEveryPageSendsThePrivacyHeaders(t *testing.T) {
	f := createFamily(t)
	links := []link{f.createLink(nil), f.createLink(object{"pin": "4821"}), {Path: "/c/unknown", sitter: f.server.NewClient()}}
	for _, l := range links {
		for _, suffix := range pageSuffixes {
			response := l.get(suffix)
			styleHash := sha256.Sum256([]byte(findMatch(t, `(?s)<style>(.*)</style>`, string(response.Body))))

			assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
			assert.Equal(t, "same-origin", response.Header.Get("Referrer-Policy"))
			assert.Contains(t, response.Header.Get("X-Robots-Tag"), "noindex")
			policy := response.Header.Get("Content-Security-Policy")
			assert.Contains(t, policy, "default-src 'none'")
			assert.Contains(t, policy, "style-src 'sha256-"+base64.StdEncoding.EncodeToString(styleHash[:])+"'")
		}
	}
}

func TestHeadIsTheSameForEveryFamilyAndPage(t *testing.T) {
	f := createFullFamily(t)
	const headPattern = `(?s)<head>(.*)</head>`

	assert.Equal(t,
		findMatch(t, headPattern, string(f.server.NewClient().Get("/c/unknown").Body)),
		findMatch(t, headPattern, f.createLink(nil).readHTML("")))
}

func TestUnknownExpiredAndRevokedLinksGetTheSamePage(t *testing.T) {
	f := createFamily(t)
	expired, revoked := f.createLink(object{"durationHours": 4}), f.createLink(object{"pin": "4821"})
	f.revoke(revoked)
	f.server.Clock.Advance(4 * time.Hour)
	expected := f.server.NewClient().Get("/c/unknown").RequireStatus(http.StatusGone)
	require.Contains(t, extractText(expected), "This link is no longer active.")

	for _, l := range []link{expired, revoked} {
		for _, suffix := range append(pageSuffixes, "/photos/"+uuid.NewString()) {
			assert.Equal(t, string(expected.Body), string(l.get(suffix).RequireStatus(http.StatusGone).Body))
		}
	}
}

func TestEveryPostToAnInactiveLinkIsGone(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.revoke(l)

	for _, suffix := range postSuffixes {
		l.sitter.Post(l.Path+suffix, object{}).RequireError(http.StatusGone, model.CodeLinkInactive)
	}
}

func TestEveryPostFromAnotherSiteIsRefused(t *testing.T) {
	l := createFamily(t).createLink(nil)
	l.sitter.Header.Set("Sec-Fetch-Site", "cross-site")

	for _, suffix := range postSuffixes {
		l.sitter.Post(l.Path+suffix, object{"type": "nap"}).RequireError(http.StatusForbidden, model.CodeForbidden)
	}
}

func TestPostsAreLimitedPerMinute(t *testing.T) {
	l := createFamily(t, testserver.WithConfig(func(settings *config.Config) { settings.Rates.CardPostsPerLink = 1 })).createLink(nil)
	l.logEntry(object{"type": "nap"})

	l.sitter.Post(l.Path+"/log", object{"type": "nap"}).RequireError(http.StatusTooManyRequests, model.CodeRateLimited)
}

func TestAutomatedRequestGetsNoFamilyDataAndStartsNoSession(t *testing.T) {
	for _, header := range [][2]string{
		{"Sec-Purpose", "prefetch;prerender"},
		{"Purpose", "prefetch"},
		{"User-Agent", "WhatsApp/2.23.20.0"},
		{"User-Agent", "Slackbot-LinkExpanding 1.0"},
		{"User-Agent", "Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0"},
	} {
		t.Run(header[1], func(t *testing.T) {
			f := createFamily(t)
			l := f.createLink(nil)
			f.endSession(l)
			l.sitter.Header.Set(header[0], header[1])

			for _, suffix := range pageSuffixes {
				assert.NotContains(t, l.readHTML(suffix), "Alder")
			}
			assert.Empty(t, f.listLiveSessions())
		})
	}
}

func TestHeadRequestStartsNoSession(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.endSession(l)

	l.sitter.Send(http.MethodHead, l.Path, nil).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listLiveSessions())
}

func TestPersonMistakenForAPreviewAgentOpensTheCardWithTheButton(t *testing.T) {
	l := createFamily(t).createLink(nil)
	l.sitter.Header.Set("User-Agent", "Mozilla/5.0 (Linux; Android 13; CUBOT P80) Chrome/140.0 Mobile")
	action := findMatch(t, `action="([^"]+)"`, l.readHTML(""))

	address := l.sitter.PostForm(action, url.Values{}).RequireStatus(http.StatusSeeOther).Header.Get("Location")

	assert.Contains(t, extractText(l.sitter.Get(address)), "418 Alder Street")
}

func TestOnlyOpeningStartsASession(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.endSession(l)
	for _, suffix := range pageSuffixes[1:] {
		l.readHTML(suffix)
	}
	require.Empty(t, f.listLiveSessions())

	l.readHTML("")

	assert.Len(t, f.listLiveSessions(), 1)
}

func TestEndedPageKeepsOnlyTheEmergencyBlock(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.endSession(l)

	text := l.readText("/content")

	requireInOrder(t, text, "This session has ended", "Open the card", "In an emergency", "418 Alder Street")
	assert.NotContains(t, text, "739104")
}

func TestPageOfAnEndedSessionDoesNotShowTheNextOne(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.endSession(l)
	l.logEntry(object{"type": "note", "text": "from the next sitter"})

	assert.NotContains(t, l.readText("/content?session="+l.SessionID), "from the next sitter")
}

func TestContentIsNotModifiedUntilTheGuideChanges(t *testing.T) {
	f := createFamily(t)
	childID := f.addChild(object{"name": "Leo"})
	l := f.createLink(nil)
	l.sitter.Header.Set("If-None-Match", `"`+findMatch(t, `data-version="([^"]+)"`, l.readHTML(""))+`"`)
	l.get("/content").RequireStatus(http.StatusNotModified)

	f.updateChild(childID, object{"allergies": "sesame"})

	assert.Contains(t, l.readText("/content"), "sesame")
}

func TestContentStatesHowLongItMayBeShown(t *testing.T) {
	f := createFamily(t)

	assert.Contains(t, f.createLink(object{"durationHours": 4}).readHTML(""), `data-lifetime-seconds="14340"`)
	assert.Contains(t, f.createLink(nil).readHTML(""), `data-lifetime-seconds="86400"`)
}

func TestPhotoIsServedOnlyForAnIncludedChild(t *testing.T) {
	f := createFamily(t)
	includedID, excludedID := f.addChild(object{"name": "Leo"}), f.addChild(object{"name": "Ava"})
	f.uploadPhoto(includedID)
	f.uploadPhoto(excludedID)
	l := f.createLink(object{"childIds": []string{includedID}})

	photo := l.sitter.Get(findMatch(t, `<img src="([^"]+)"`, l.readHTML(""))).RequireStatus(http.StatusOK)

	assert.Equal(t, "image/jpeg", photo.Header.Get("Content-Type"))
	l.get("/photos/" + excludedID).RequireStatus(http.StatusNotFound)
}

func TestFormAddressRedirectsToTheCard(t *testing.T) {
	l := createFamily(t).createLink(nil)

	for _, suffix := range []string{"/", "/log", "/pin"} {
		assert.Equal(t, l.Path+"/content", l.get(suffix).RequireStatus(http.StatusSeeOther).Header.Get("Location"))
	}
}

func TestAssetsAreCachedUnderTheirContentHash(t *testing.T) {
	l := createFamily(t).createLink(nil)
	paths := regexp.MustCompile(`/c/assets/[^"]+`).FindAllString(l.readHTML(""), -1)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		assert.Contains(t, l.sitter.Get(path).RequireStatus(http.StatusOK).Header.Get("Cache-Control"), "immutable")
	}
}

func TestAssetOfAnotherReleaseIsNotCached(t *testing.T) {
	response := testserver.Start(t).NewClient().Get("/c/assets/000000000000/main.js").RequireStatus(http.StatusOK)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestLogsHoldNoToken(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	l.readHTML("")
	l.get("/log")
	l.logEntry(object{"type": "nap"})

	assert.NotContains(t, f.server.GetLogs(), strings.TrimPrefix(l.Path, "/c/"))
}

func TestCardReadJustBeforeAChangeIsNotServedAgain(t *testing.T) {
	f := createFamily(t)
	childID, medicineID := f.addChildWithMedicine("Leo", nil)
	l := f.createLink(nil)
	for _, testCase := range []struct {
		expectedText string
		change       func()
	}{
		{"sesame", func() { f.updateChild(childID, object{"allergies": "sesame"}) }},
		{"Next from", func() { f.create("/v1/doses", object{"childId": childID, "medicineId": medicineID}) }},
		{"Luca’s", func() { f.save("/v1/share-links/"+l.ID, object{"parentLocation": "Luca’s"}) }},
		{"Out by 7", func() { l.logEntry(object{"type": "nap", "text": "Out by 7"}) }},
		{"This session has ended", func() { f.endSession(l) }},
	} {
		require.NotContains(t, l.readText("/content"), testCase.expectedText)

		testCase.change()

		assert.Contains(t, l.readText("/content"), testCase.expectedText)
	}
}

func TestClientWithoutGzipGetsPlainHTML(t *testing.T) {
	l := createFamily(t).createLink(nil)
	l.sitter.Header.Set("Accept-Encoding", "identity")

	assert.Contains(t, l.readText(""), "418 Alder Street")
}
