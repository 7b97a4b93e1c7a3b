package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/model"
)

func putPassword(parent *testserver.Client, currentPassword, newPassword string) *testserver.Response {
	return parent.Put("/v1/account/password", testserver.Object{"currentPassword": currentPassword, "newPassword": newPassword})
}

func postEmailChange(parent *testserver.Client, newEmail string) *testserver.Response {
	return parent.Post("/v1/account/email-change", testserver.Object{"email": newEmail, "password": parent.Password})
}

func requestEmailChangeCode(server *testserver.Server, parent *testserver.Client, newEmail string) string {
	postEmailChange(parent, newEmail).RequireStatus(http.StatusAccepted)
	return server.WaitForMail(model.NormalizeEmail(newEmail), "confirm").GetCode()
}

func postEmailConfirmation(parent *testserver.Client, code string) *testserver.Response {
	return parent.Post("/v1/account/email-change/confirm", testserver.Object{"code": code})
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()

	putPassword(parent, parent.Password, replacementPassword).RequireStatus(http.StatusNoContent)

	postSignIn(server, parent.Email, parent.Password).RequireStatus(http.StatusUnauthorized)
	postSignIn(server, parent.Email, replacementPassword).RequireStatus(http.StatusOK)
}

func TestPasswordChangeSignsOutOnlyOtherDevices(t *testing.T) {
	server := testserver.Start(t)
	parent, otherDevice := server.CreateUser(), server.NewClient()
	otherDevice.Token = testserver.Decode[contract.Authentication](postSignIn(server, parent.Email, parent.Password)).Token

	putPassword(parent, parent.Password, replacementPassword).RequireStatus(http.StatusNoContent)

	parent.Get("/v1/me").RequireStatus(http.StatusOK)
	otherDevice.Get("/v1/me").RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
}

func TestPasswordChangeNamesTheInvalidField(t *testing.T) {
	parent := testserver.Start(t).CreateUser()

	wrongCurrent := putPassword(parent, "not the password", replacementPassword).RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)
	longNew := putPassword(parent, parent.Password, strings.Repeat("x", 73)).RequireError(http.StatusBadRequest, model.CodeInvalidRequest)

	require.Contains(t, wrongCurrent.Fields, "currentPassword")
	require.Contains(t, longNew.Fields, "newPassword")
}

func TestPasswordChangeIsReportedInTheFamilysTimeZone(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Freeze(time.Date(2027, time.March, 2, 1, 5, 0, 0, time.UTC))
	parent := server.CreateSubscriber()
	parent.Put("/v1/profile", testserver.Object{"timeZone": "America/Chicago"}).RequireStatus(http.StatusOK)

	putPassword(parent, parent.Password, replacementPassword).RequireStatus(http.StatusNoContent)

	require.Contains(t, server.WaitForMail(parent.Email, "password was changed").Text, "Monday, March 1 at 7:05 PM CST")
}

func TestPasswordChangeEndsAPendingEmailChange(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	code := requestEmailChangeCode(server, parent, "new."+parent.Email)

	putPassword(parent, parent.Password, replacementPassword).RequireStatus(http.StatusNoContent)

	postEmailConfirmation(parent, code).RequireStatus(http.StatusBadRequest)
}

func TestEmailChangeTakesEffectOnlyWhenConfirmed(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	newEmail := "new." + parent.Email
	code := requestEmailChangeCode(server, parent, " "+strings.ToUpper(newEmail))
	postSignIn(server, newEmail, parent.Password).RequireStatus(http.StatusUnauthorized)

	user := testserver.Decode[contract.User](postEmailConfirmation(parent, code).RequireStatus(http.StatusOK))

	require.Equal(t, newEmail, user.Email)
	postSignIn(server, newEmail, parent.Password).RequireStatus(http.StatusOK)
	postSignIn(server, parent.Email, parent.Password).RequireStatus(http.StatusUnauthorized)
}

func TestEmailChangeIsReportedToTheOldAddress(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()

	postEmailConfirmation(parent, requestEmailChangeCode(server, parent, "new."+parent.Email)).RequireStatus(http.StatusOK)

	require.NotContains(t, server.WaitForMail(parent.Email, "address was changed").Text, "new."+parent.Email)
}

func TestEmailChangeEndsAResetCodeSentToTheOldAddress(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	resetCode := requestResetCode(server, parent.Email)

	postEmailConfirmation(parent, requestEmailChangeCode(server, parent, "new."+parent.Email)).RequireStatus(http.StatusOK)

	postResetConfirmation(server, "new."+parent.Email, resetCode, replacementPassword).RequireStatus(http.StatusBadRequest)
}

func TestEmailChangeNeedsThePassword(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	parent.Password = "not the password"

	postEmailChange(parent, "new."+parent.Email).RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)

	require.Empty(t, server.ListMail("new."+parent.Email))
}

func TestEmailChangeToATakenAddressTellsOnlyItsOwner(t *testing.T) {
	server := testserver.Start(t)
	parent, owner := server.CreateUser(), server.CreateUser()

	response := postEmailChange(parent, owner.Email).RequireStatus(http.StatusAccepted)

	require.Empty(t, response.Body)
	require.Empty(t, server.WaitForMail(owner.Email, "already has").GetCode())
}

func TestEmailChangeIsRefusedIfTheAddressWasTakenMeanwhile(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	code := requestEmailChangeCode(server, parent, "new."+parent.Email)

	server.NewClient().Post("/auth/signup", testserver.Object{"email": "new." + parent.Email, "password": replacementPassword}).RequireStatus(http.StatusCreated)

	postEmailConfirmation(parent, code).RequireError(http.StatusConflict, model.CodeEmailTaken)
}
