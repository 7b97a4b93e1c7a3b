package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

const replacementPassword = "a different password"

func postResetRequest(server *testserver.Server, email string) *testserver.Response {
	return server.NewClient().Post("/auth/password-reset", testserver.Object{"email": email})
}

// requestResetCode returns the code of the mail that the request causes.
func requestResetCode(server *testserver.Server, email string) string {
	postResetRequest(server, email).RequireStatus(http.StatusAccepted)
	return server.WaitForMail(email, "reset code").GetCode()
}

func postResetConfirmation(server *testserver.Server, email, code, password string) *testserver.Response {
	return server.NewClient().Post("/auth/password-reset/confirm", testserver.Object{"email": email, "code": code, "password": password})
}

func postSignIn(server *testserver.Server, email, password string) *testserver.Response {
	return server.NewClient().Post("/auth/login", testserver.Object{"email": email, "password": password})
}

// countStatuses sends requestCount requests at once, and counts the responses by status.
func countStatuses(requestCount int, send func() *testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send().Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func TestPasswordResetReplacesThePassword(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()

	postResetConfirmation(server, parent.Email, requestResetCode(server, parent.Email), replacementPassword).RequireStatus(http.StatusOK)

	postSignIn(server, parent.Email, parent.Password).RequireError(http.StatusUnauthorized, model.CodeInvalidCredentials)
	postSignIn(server, parent.Email, replacementPassword).RequireStatus(http.StatusOK)
}

func TestPasswordResetLeavesOnlyTheCallerSignedIn(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()

	response := postResetConfirmation(server, parent.Email, requestResetCode(server, parent.Email), replacementPassword)

	parent.Get("/v1/me").RequireError(http.StatusUnauthorized, model.CodeUnauthenticated)
	parent.Token = testserver.Decode[contract.Authentication](response).Token
	parent.Get("/v1/me").RequireStatus(http.StatusOK)
}

func TestPasswordResetAcceptsInputAsTyped(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	code := requestResetCode(server, parent.Email)

	postResetConfirmation(server, " "+parent.Email+" ", code[:3]+"\u00a0"+code[3:]+" ", replacementPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeWorksOnceEvenInParallel(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	code := requestResetCode(server, parent.Email)

	actual := countStatuses(4, func() *testserver.Response {
		return postResetConfirmation(server, parent.Email, code, replacementPassword)
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, actual)
}

func TestResetCodeLastsFifteenMinutes(t *testing.T) {
	for age, expectedStatus := range map[time.Duration]int{15*time.Minute - time.Second: http.StatusOK, 15 * time.Minute: http.StatusBadRequest} {
		t.Run(age.String(), func(t *testing.T) {
			server := testserver.Start(t)
			server.Clock.Freeze(time.Now())
			parent := server.CreateUser()
			code := requestResetCode(server, parent.Email)

			server.Clock.Advance(age)

			postResetConfirmation(server, parent.Email, code, replacementPassword).RequireStatus(expectedStatus)
		})
	}
}

func TestResetCodeAllowsFiveTries(t *testing.T) {
	server := testserver.Start(t)
	for wrongTryCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		parent := server.CreateUser()
		code := requestResetCode(server, parent.Email)

		countStatuses(wrongTryCount, func() *testserver.Response {
			return postResetConfirmation(server, parent.Email, "0", replacementPassword)
		})

		postResetConfirmation(server, parent.Email, code, replacementPassword).RequireStatus(expectedStatus)
	}
}

func TestShortPasswordDoesNotUseTheResetCode(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	code := requestResetCode(server, parent.Email)

	refusal := postResetConfirmation(server, parent.Email, code, "short").RequireError(http.StatusBadRequest, model.CodeInvalidRequest)

	require.Contains(t, refusal.Fields, "password")
	postResetConfirmation(server, parent.Email, code, replacementPassword).RequireStatus(http.StatusOK)
}

func TestNewResetCodeEndsTheEarlierOne(t *testing.T) {
	server := testserver.Start(t)
	parent := server.CreateUser()
	earlierCode := requestResetCode(server, parent.Email)

	laterCode := requestResetCode(server, parent.Email)

	postResetConfirmation(server, parent.Email, earlierCode, replacementPassword).RequireStatus(http.StatusBadRequest)
	postResetConfirmation(server, parent.Email, laterCode, replacementPassword).RequireStatus(http.StatusOK)
}

func TestResetCodeWorksOnlyForItsAccount(t *testing.T) {
	server := testserver.Start(t)
	parent, otherParent := server.CreateUser(), server.CreateUser()
	requestResetCode(server, otherParent.Email)

	postResetConfirmation(server, otherParent.Email, requestResetCode(server, parent.Email), replacementPassword).RequireStatus(http.StatusBadRequest)
}

func TestPasswordResetAnswersAlikeWithAndWithoutAnAccount(t *testing.T) {
	server := testserver.Start(t, testserver.WithConfig(func(settings *config.Config) { settings.Rates.ResetMailsPerAccount = 3 }))
	server.Clock.Freeze(time.Now())
	recordResponses := func(email string) (statuses []int, bodies []string) {
		responses := []*testserver.Response{
			postResetRequest(server, email), postResetRequest(server, email), postResetRequest(server, email),
			postResetRequest(server, email), postResetConfirmation(server, email, "0", replacementPassword),
		}
		for _, response := range responses {
			statuses, bodies = append(statuses, response.Status), append(bodies, string(response.Body))
		}
		return statuses, bodies
	}
	parent := server.CreateUser()

	expectedStatuses, expectedBodies := recordResponses(parent.Email)
	actualStatuses, actualBodies := recordResponses("nobody." + parent.Email)

	require.Equal(t, []int{202, 202, 202, 429, 400}, expectedStatuses)
	require.Equal(t, expectedStatuses, actualStatuses)
	require.Equal(t, expectedBodies, actualBodies)
	require.Empty(t, server.ListMail("nobody."+parent.Email))
}
