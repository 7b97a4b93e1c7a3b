package card_test

import (
	"html"
	"maps"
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
	"backsoon/server/internal/model"
)

var hiddenInputPattern = regexp.MustCompile(`type="hidden" name="(\w+)" value="([^"]*)"`)

// fillLogForm returns what a browser without a script posts from page.
func fillLogForm(page string, answers url.Values) url.Values {
	form := url.Values{"minutesAgo": {"0"}}
	_, logForm, _ := strings.Cut(page, `id="log-form"`)
	for _, match := range hiddenInputPattern.FindAllStringSubmatch(logForm, -1) {
		form.Add(match[1], html.UnescapeString(match[2]))
	}
	maps.Copy(form, answers)
	return form
}

func (l link) submitLogForm(form url.Values) *testserver.Response {
	return l.sitter.PostForm(l.Path+"/log", form)
}

func TestLogFormRedirectsToTheEntry(t *testing.T) {
	f := createFamily(t)
	childID := f.addChild(object{"name": "Leo"})
	l := f.createLink(nil)
	form := fillLogForm(l.readHTML(""), url.Values{"type": {"nap"}, "childIds": {childID}, "minutesAgo": {"30"}})

	address := l.submitLogForm(form).RequireStatus(http.StatusSeeOther).Header.Get("Location")

	requireInOrder(t, extractText(l.sitter.Get(address)), "Nap · Leo", "5:30 PM")
}

func TestMultipartFormIsLogged(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	body := "--boundary\r\nContent-Disposition: form-data; name=\"type\"\r\n\r\nnap\r\n--boundary--\r\n"

	l.sitter.SendRaw(http.MethodPost, l.Path+"/log", "multipart/form-data; boundary=boundary", strings.NewReader(body)).RequireStatus(http.StatusSeeOther)

	assert.Len(t, f.listEntries(l), 1)
}

func TestRepeatedFormPostGivesOneEntry(t *testing.T) {
	f := createFamily(t)
	childID, medicineID := f.addChildWithMedicine("Leo", nil)
	l := f.createLink(nil)
	form := fillLogForm(l.readHTML(""), url.Values{"type": {"medication"}, "medicine": {childID + ":" + medicineID}})

	for range 4 {
		l.submitLogForm(form).RequireStatus(http.StatusSeeOther)
	}

	assert.Len(t, f.listEntries(l), 1)
}

func TestSameFormPostedHoursLaterIsASecondEntry(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	form := fillLogForm(l.readHTML(""), url.Values{"type": {"diaper"}})
	l.submitLogForm(form)
	f.server.Clock.Advance(2 * time.Hour)

	l.submitLogForm(form)
	l.submitLogForm(form)

	assert.Len(t, f.listEntries(l), 2)
}

func TestDifferentEntriesFromOnePageAreBothSaved(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	page := l.readHTML("")

	l.submitLogForm(fillLogForm(page, url.Values{"type": {"nap"}}))
	l.submitLogForm(fillLogForm(page, url.Values{"type": {"meal"}}))

	assert.Len(t, f.listEntries(l), 2)
}

func TestRepeatedJSONPostGivesOneEntry(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	entry := object{"id": uuid.NewString(), "type": "nap"}

	for range 4 {
		l.logEntry(entry)
	}

	assert.Len(t, f.listEntries(l), 1)
}

func TestRefusedFormKeepsItsAnswers(t *testing.T) {
	l := createFamily(t).createLink(nil)
	text := strings.Repeat("😴", 501)

	response := l.submitLogForm(fillLogForm(l.readHTML(""), url.Values{"type": {"nap"}, "text": {text}, "minutesAgo": {"15"}}))

	page := string(response.RequireStatus(http.StatusBadRequest).Body)
	requireInOrder(t, page, `value="nap" data-label="Nap" required checked`, text+"</textarea>", `value="15" selected`, "Use at most 500 characters.")
}

func TestFormPostToAnInactiveLinkListsTheEntry(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	f.revoke(l)

	response := l.submitLogForm(url.Values{"type": {"nap"}, "text": {"Out by 7"}}).RequireStatus(http.StatusGone)

	assert.Contains(t, extractText(response), "Nap: Out by 7")
}

func TestFiveHundredEmojiAreAccepted(t *testing.T) {
	text := strings.Repeat("😴", 500)

	assert.Equal(t, text, createFamily(t).createLink(nil).logEntry(object{"type": "note", "text": text}).Text)
}

func TestInvalidEntryNamesItsField(t *testing.T) {
	l := createFamily(t).createLink(nil)
	for _, testCase := range []struct {
		expectedField string
		entry         object
	}{
		{"type", object{}},
		{"type", object{"type": "party"}},
		{"text", object{"type": "note", "text": strings.Repeat("😴", 501)}},
		{"text", object{"type": "note", "text": "a\x00b"}},
		{"text", object{"type": "note", "text": 7}},
		{"id", object{"type": "nap", "id": "7"}},
		{"childIds", object{"type": "nap", "childIds": []string{"Leo"}}},
		{"occurredAt", object{"type": "nap", "occurredAt": "yesterday"}},
	} {
		refusal := l.sitter.Post(l.Path+"/log", testCase.entry).RequireError(http.StatusBadRequest, model.CodeInvalidRequest)

		assert.Contains(t, refusal.Fields, testCase.expectedField)
	}
}

func TestFormPostAfterTheSessionEndedJoinsThatSession(t *testing.T) {
	f := createFamily(t)
	l := f.createLink(nil)
	form := fillLogForm(l.readHTML(""), url.Values{"type": {"nap"}})
	f.endSession(l)

	address := l.submitLogForm(form).RequireStatus(http.StatusSeeOther).Header.Get("Location")

	assert.Contains(t, extractText(l.sitter.Get(address)), "Your entry was saved.")
	assert.Len(t, f.listEntries(l), 1)
	assert.Empty(t, f.listLiveSessions())
}

func TestRetractedEntryStaysStruckThrough(t *testing.T) {
	l := createFamily(t).createLink(nil)
	l.logEntry(object{"type": "nap"})

	l.sitter.PostForm(findMatch(t, `action="([^"]+/retract)"`, l.readHTML("")), nil).RequireStatus(http.StatusSeeOther)

	assert.Contains(t, l.readHTML(""), "<s>Nap</s>")
}

func TestCheckInAsksAgainAfterAnAllergyChanges(t *testing.T) {
	f := createFamily(t)
	childID := f.addChild(object{"name": "Leo", "allergies": "peanut"})
	l := f.createLink(nil)
	fingerprint := findMatch(t, `name="allergyFingerprint" value="(\w+)"`, l.readHTML(""))
	l.sitter.PostForm(l.Path+"/check-in", url.Values{"name": {"Maya"}, "allergyFingerprint": {fingerprint}}).RequireStatus(http.StatusSeeOther)
	require.NotContains(t, l.readText(""), "I’ve read the allergies")

	f.updateChild(childID, object{"allergies": "peanut, sesame"})

	requireInOrder(t, l.readText(""), "Hi Maya", "The allergies have changed.", "sesame", "I’ve read the allergies")
}

func TestEarlyDoseWarningNamesTheNextTime(t *testing.T) {
	f := createFamily(t)
	childID, medicineID := f.addChildWithMedicine("Leo", nil)
	f.addChildWithMedicine("Ava", object{"id": medicineID})
	f.create("/v1/doses", object{"childId": childID, "medicineId": medicineID})
	f.server.Clock.Advance(2 * time.Hour)

	text := f.createLink(nil).readText("")

	requireInOrder(t, text, "Leo · Ibuprofen", "It’s too soon", "Next from Tue, Oct 5, 12:00 AM", "Call Dana", "Ava · Ibuprofen")
	assert.Equal(t, 1, strings.Count(text, "It’s too soon"), "only Leo's dose is early")
}

func TestOldDoseShowsItsDate(t *testing.T) {
	f := createFamily(t)
	childID, medicineID := f.addChildWithMedicine("Leo", nil)
	f.create("/v1/doses", object{"childId": childID, "medicineId": medicineID, "givenAt": "2027-10-04T14:00:00-05:00"})
	f.server.Clock.Advance(3 * 24 * time.Hour)

	assert.Contains(t, f.createLink(nil).readText(""), "Given Mon, Oct 4, 2:00 PM")
}

func TestStaleFormIsWarnedOnceAndThenRecordsTheEarlyDose(t *testing.T) {
	f := createFamily(t)
	childID, medicineID := f.addChildWithMedicine("Leo", nil)
	l := f.createLink(nil)
	answers := url.Values{"type": {"medication"}, "medicine": {childID + ":" + medicineID}}
	staleForm := fillLogForm(l.readHTML(""), answers)
	f.create("/v1/doses", object{"childId": childID, "medicineId": medicineID})

	warning := l.submitLogForm(staleForm).RequireStatus(http.StatusConflict)
	require.Empty(t, f.listEntries(l))
	l.submitLogForm(fillLogForm(string(warning.Body), answers)).RequireStatus(http.StatusSeeOther)

	assert.Contains(t, l.readText(""), "This dose was early.")
}

func TestMedicineFormNeedsAMedicine(t *testing.T) {
	f := createFamily(t)
	f.addChildWithMedicine("Leo", nil)
	l := f.createLink(nil)

	response := l.submitLogForm(fillLogForm(l.readHTML(""), url.Values{"type": {"medication"}}))

	assert.Contains(t, extractText(response.RequireStatus(http.StatusBadRequest)), "Choose the medicine.")
}

func TestRescueMedicineIsNeverDiscouraged(t *testing.T) {
	f := createFamily(t)
	childID, medicineID := f.addChildWithMedicine("Leo", object{"isRescue": true})
	l := f.createLink(nil)

	l.logEntry(object{"type": "medication", "childIds": []string{childID}, "medicineId": medicineID})

	text := l.readText("")
	assert.Contains(t, text, "Incident logged")
	assert.NotRegexp(t, "too soon|Next from", text)
}
