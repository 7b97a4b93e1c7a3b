package card_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
)

var paperKinds = []string{"emergencySheet", "fullGuide"}

func (f *family) renderDocument(name string, body object) string {
	return testserver.Decode[contract.HTMLDocument](f.parent.Post("/v1/documents/"+name, body).RequireStatus(http.StatusOK)).HTML
}

func TestPreviewStoresNothing(t *testing.T) {
	f := createFullFamily(t)

	f.renderDocument("card-preview", object{"childIds": f.childIDs})

	assert.Empty(t, f.listLiveSessions())
}

func TestPreviewShowsWhatTheLinkWould(t *testing.T) {
	f := createFullFamily(t)
	selection := object{"childIds": f.childIDs[:1], "petIds": f.petIDs, "sections": []string{"safety"}, "note": "Pizza at six"}
	const mainPattern = `(?s)<main(.*)<footer`

	preview := findMatch(t, mainPattern, f.renderDocument("card-preview", selection))
	card := findMatch(t, mainPattern, f.createLink(selection).readHTML(""))

	assert.Equal(t, tagPattern.ReplaceAllString(card, ""), tagPattern.ReplaceAllString(preview, ""))
}

func TestDocumentsNeedNoRequest(t *testing.T) {
	f := createFullFamily(t)
	f.uploadPhoto(f.childIDs[0])

	for _, document := range []string{
		f.renderDocument("card-preview", object{"childIds": f.childIDs}),
		f.renderDocument("print", object{"kind": "fullGuide"}),
	} {
		assert.Contains(t, document, `src="data:image/jpeg;base64,`)
		assert.NotRegexp(t, `<script|<link|(src|href)="(/|http)`, document)
	}
}

func TestPaperHasCodesOnlyWhenChosen(t *testing.T) {
	f := createFamily(t)

	for _, kind := range paperKinds {
		assert.NotContains(t, f.renderDocument("print", object{"kind": kind}), "739104")
		assert.Contains(t, f.renderDocument("print", object{"kind": kind, "includeCodes": true}), `<span class="lines">739104`)
	}
}

func TestPaperKeepsTextLiteral(t *testing.T) {
	f := createFamily(t)
	f.addChild(object{"name": "Leo", "emergencyPlan": "<b>hi</b>\n{{.}}"})

	for _, kind := range paperKinds {
		assert.Contains(t, f.renderDocument("print", object{"kind": kind}), "&lt;b&gt;hi&lt;/b&gt;\n{{.}}")
	}
}

func TestSitterSavesTheEmergencySheetAsAFile(t *testing.T) {
	response := createFamily(t).createLink(nil).get("/emergency-sheet").RequireStatus(http.StatusOK)

	assert.Contains(t, response.Header.Get("Content-Disposition"), "attachment")
	requireInOrder(t, extractText(response), "call 911", "418 Alder Street", "Poison Control")
}
