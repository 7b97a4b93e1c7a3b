package card

import (
	"net/http"
	"slices"
	"strings"
)

// personCookieName marks a browser whose user pressed a button, whatever its User-Agent says.
const personCookieName = "card_opened"

// Lower-case parts of the User-Agent of services that fetch a link to preview or scan it.
var previewAgentMarkers = []string{
	"bot", "crawler", "spider", "preview", "facebookexternalhit", "meta-external", "whatsapp",
	"slack", "telegram", "discord", "skype", "viber", "snapchat", "mattermost", "synapse", "iframely",
	"embedly", "pagerenderer", "googlemessages", "google-safety", "googleimageproxy",
	"com.apple.social", "linkpresentation", "ms-office", "microsoft office",
}

// withNeutralPage keeps a request that no person made from seeing family data or starting a session.
func withNeutralPage(handler linkHandler) linkHandler {
	return func(request linkRequest) error {
		if isAutomatedRequest(request.Request()) {
			return request.respondWithGate(http.StatusOK, gatePage{
				Kind:    pageKindNeutral,
				Icon:    "heart",
				Title:   "Backsoon care card",
				Message: "Everything you need for this sitting, in one link.",
			})
		}
		return handler(request)
	}
}

func isAutomatedRequest(request *http.Request) bool {
	if request.Method == http.MethodHead || request.Header.Get("Sec-Purpose") != "" || request.Header.Get("Purpose") != "" {
		return true
	}
	if len(request.CookiesNamed(personCookieName)) > 0 {
		return false
	}
	userAgent := strings.ToLower(request.UserAgent())
	return slices.ContainsFunc(previewAgentMarkers, func(marker string) bool { return strings.Contains(userAgent, marker) })
}
