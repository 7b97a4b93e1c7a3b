package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func postCredentials(server *testserver.Server, path, email, password string) *testserver.Response {
	return server.NewClient().Post(path, testserver.Object{"email": email, "password": password})
}

func TestNewAccountHasNoEntitlement(t *testing.T) {
	parent := testserver.Start(t).CreateUser()

	actual := parent.Get("/v1/me").RequireStatus(http.StatusOK).DecodeObject()

	assert.Subset(t, actual, testserver.Object{"email": parent.Email, "subscriptionStatus": "none", "isEntitled": false})
}

func TestNewAccountHasTheDefaultRegion(t *testing.T) {
	actual := testserver.Start(t).CreateUser().Get("/v1/profile").RequireStatus(http.StatusOK).DecodeObject()

	assert.Subset(t, actual, testserver.Object{
		"timeZone": "UTC", "currency": "USD", "emergencyNumber": "911", "poisonControlNumber": "1-800-222-1222",
	})
}

func TestSignUpRefusesInvalidCredentials(t *testing.T) {
	server := testserver.Start(t)
	for _, testCase := range []struct{ email, password, expectedField string }{
		{"dana", "long enough", "email"},
		{"dana@example", "long enough", "email"},
		{"Dana <dana@example.com>", "long enough", "email"},
		{"dana@example.com", "seven77", "password"},
		{"dana@example.com", strings.Repeat("😀", 7), "password"},
		{"dana@example.com", strings.Repeat("é", 37), "password"},
	} {
		response := postCredentials(server, "/auth/signup", testCase.email, testCase.password)

		assert.Contains(t, response.RequireError(http.StatusBadRequest, model.CodeInvalidRequest).Fields, testCase.expectedField)
	}
}

func TestEmailIsTrimmedAndCaseInsensitive(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	typedEmail := " " + strings.ToUpper(parent.Email) + " "

	postCredentials(server, "/auth/signup", typedEmail, parent.Password).RequireError(http.StatusConflict, model.CodeEmailTaken)
	postCredentials(server, "/auth/login", typedEmail, parent.Password).RequireStatus(http.StatusOK)
}

func TestSignInDoesNotRevealWhetherAnAddressHasAnAccount(t *testing.T) {
	server := testserver.Start(t)

	knownAddress := postCredentials(server, "/auth/login", server.CreateUser().Email, "wrong password")
	unknownAddress := postCredentials(server, "/auth/login", uuid.NewString()+"@example.com", "wrong password")

	assert.Equal(t,
		knownAddress.RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials),
		unknownAddress.RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials))
}

func TestSignInRefusesBytesPastTheLongestPassword(t *testing.T) {
	server := testserver.Start(t)
	email, password := uuid.NewString()+"@example.com", strings.Repeat("a", 72)
	postCredentials(server, "/auth/signup", email, password).RequireStatus(http.StatusCreated)

	postCredentials(server, "/auth/login", email, password+"b").RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)
}

func TestSignOutRevokesOneDeviceOnEveryInstance(t *testing.T) {
	server := testserver.Start(t)
	phone, tablet := server.CreateUser(), server.NewClient()
	tablet.Token = testserver.Decode[contract.Authentication](postCredentials(server, "/auth/login", phone.Email, phone.Password)).Token

	phone.ConnectTo(server.StartSecondInstance()).Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/v1/me").RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
	tablet.Get("/v1/me").RequireStatus(http.StatusOK)
}

func TestAuthSessionExpiresOnlyAfterNinetyIdleDays(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()

	for range 2 {
		server.Clock.Advance(89 * 24 * time.Hour)
		parent.Get("/v1/me").RequireStatus(http.StatusOK)
	}
	server.Clock.Advance(90 * 24 * time.Hour)
	parent.Get("/v1/me").RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
}

func TestTokenNeedsTheServersSignature(t *testing.T) {
	parent := testserver.Start(t).CreateUser()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(parent.Token, &claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		parent.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		parent.Get("/v1/me").RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
	}
}

func TestEntitlementLapsesAtTheRenewalTime(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	renewsAt := server.Clock.Now().Add(time.Hour)
	require.NoError(t, server.Application.Store.SetSubscription(t.Context(), parent.UserID, model.SubscriptionTrialing, &renewsAt))
	parent.Put("/v1/household", testserver.Object{}).RequireStatus(http.StatusOK)

	server.Clock.Freeze(renewsAt)

	parent.Put("/v1/household", testserver.Object{}).RequireError(http.StatusPaymentRequired, model.CodeSubscriptionRequired)
	assert.Subset(t, parent.Get("/v1/me").DecodeObject(), testserver.Object{"subscriptionStatus": "expired", "isEntitled": false})
}
