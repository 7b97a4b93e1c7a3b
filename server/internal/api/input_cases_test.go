package api_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/model"
)

// inputCase is a row of testdata/input-cases.json, which the app's tests read too.
type inputCase struct {
	Typed      string
	IsAccepted bool
	// Value is what the app makes of Typed. It is absent when the text is sent as typed and refused.
	Value           any
	RepeatCount     int
	Unit            string
	DialString      string
	MinorUnits      int64
	MessageIncludes string
}

func (c inputCase) getSentValue() any {
	if _, isText := c.Value.(string); c.Value != nil && !isText {
		return c.Value
	}
	return strings.Repeat(c.Typed, cmp.Or(c.RepeatCount, 1))
}

func loadInputCases(t *testing.T, kind string) []inputCase {
	content, err := os.ReadFile("../../testdata/input-cases.json")
	require.NoError(t, err)
	var casesByKind map[string][]inputCase
	require.NoError(t, json.Unmarshal(content, &casesByKind))
	require.NotEmpty(t, casesByKind[kind])
	return casesByKind[kind]
}

func TestSharedInputCases(t *testing.T) {
	for kind, target := range map[string]struct{ path, field string }{
		"phone":      {"/v1/emergency-contacts", "phone"},
		"hourlyRate": {"/v1/sitters", "hourlyRate"},
		"weight":     {"/v1/children", "weight"},
		"name":       {"/v1/children", "name"},
		"text":       {"/v1/children", "bedtimeRoutine"},
		"date":       {"/v1/children", "birthDate"},
	} {
		for _, testCase := range loadInputCases(t, kind) {
			t.Run(fmt.Sprintf("%s %q", kind, testCase.Typed), func(t *testing.T) {
				input := testserver.Object{"name": "Sam", "weightUnit": cmp.Or(testCase.Unit, "kg")}
				input[target.field] = testCase.getSentValue()

				response := testserver.Start(t).CreateSubscriber().Post(target.path, input)

				if testCase.IsAccepted {
					assert.Equal(t, input[target.field], response.RequireStatus(http.StatusCreated).DecodeObject()[target.field])
					return
				}
				message := response.RequireError(http.StatusBadRequest, model.CodeInvalidRequest).Fields[target.field]
				assert.NotEmpty(t, message)
				assert.Contains(t, message, testCase.MessageIncludes)
			})
		}
	}
}

func TestSharedPhoneCasesAreDialable(t *testing.T) {
	for _, testCase := range loadInputCases(t, "phone") {
		if testCase.IsAccepted {
			assert.Equal(t, testCase.DialString, model.GetDialString(testCase.Typed))
		}
	}
}

func TestSharedHourlyRatesAreStoredInMinorUnits(t *testing.T) {
	server := testserver.Start(t)
	for _, testCase := range loadInputCases(t, "hourlyRate") {
		if !testCase.IsAccepted {
			continue
		}
		parent := server.CreateSubscriber()
		parent.Post("/v1/sitters", testserver.Object{"name": "Priya", "hourlyRate": testCase.Value}).RequireStatus(http.StatusCreated)

		guide, err := server.Application.Store.LoadGuide(t.Context(), parent.UserID)
		require.NoError(t, err)
		assert.Equal(t, &testCase.MinorUnits, guide.Sitters[0].HourlyRateMinorUnits)
	}
}
