package api_test

import (
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

const incorrectPassword = "not the password"

func startWithSignInLimits(t *testing.T, perAccount, perAddress int) *testserver.Server {
	return testserver.Start(t, testserver.WithOwnDatabase(), testserver.WithConfig(func(settings *config.Config) {
		settings.Rates.SignInFailuresPerAccount = perAccount
		settings.Rates.SignInFailuresPerAddress = perAddress
		settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	}))
}

func postSignInFrom(server *testserver.Server, clientAddress, email, password string) *testserver.Response {
	client := server.NewClient()
	client.Header.Set("X-Forwarded-For", clientAddress)
	return client.Post("/auth/login", testserver.Object{"email": email, "password": password})
}

func TestParallelSignInGuessesGetTenComparisons(t *testing.T) {
	server := startWithSignInLimits(t, 10, 100)
	for _, email := range []string{server.CreateUser().Email, "nobody@example.com"} {
		actual := countStatuses(25, func() *testserver.Response { return postSignIn(server, email, incorrectPassword) })

		require.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 15}, actual, email)
	}
}

func TestSignInLimitHoldsOnEveryInstanceForFifteenMinutes(t *testing.T) {
	server := startWithSignInLimits(t, 2, 100)
	server.Clock.Freeze(time.Now())
	parent, second := server.CreateUser(), server.StartSecondInstance()
	countStatuses(2, func() *testserver.Response { return postSignIn(server, parent.Email, incorrectPassword) })

	server.Clock.Advance(14 * time.Minute)
	refusal := postSignIn(second, parent.Email, parent.Password).RequireError(http.StatusTooManyRequests, model.CodeRateLimited)
	require.Equal(t, "The limit is 2 failed sign-ins for this e-mail address in 15 minutes. Try again in 1 minute.", refusal.Message)

	server.Clock.Advance(time.Minute)
	postSignIn(second, parent.Email, parent.Password).RequireStatus(http.StatusOK)
}

func TestSuccessfulSignInsAreNotCounted(t *testing.T) {
	server := startWithSignInLimits(t, 1, 1)
	parent := server.CreateUser()

	for range 3 {
		postSignIn(server, parent.Email, parent.Password).RequireStatus(http.StatusOK)
	}
}

func TestSignInLimitCountsOneNetworkAcrossAccounts(t *testing.T) {
	server := startWithSignInLimits(t, 10, 2)
	parent := server.CreateUser()
	postSignInFrom(server, "2001:db8:0:1::1", "first@example.com", incorrectPassword)
	postSignInFrom(server, "2001:db8:0:1::2", "second@example.com", incorrectPassword)

	postSignInFrom(server, "2001:db8:0:1::3", parent.Email, parent.Password).RequireStatus(http.StatusTooManyRequests)
	postSignInFrom(server, "2001:db8:0:2::1", parent.Email, parent.Password).RequireStatus(http.StatusOK)
}

func TestPasswordResetEndsASignInLockout(t *testing.T) {
	server := startWithSignInLimits(t, 1, 100)
	parent := server.CreateUser()
	postSignIn(server, parent.Email, incorrectPassword).RequireStatus(http.StatusUnauthorized)

	postResetConfirmation(server, parent.Email, requestResetCode(server, parent.Email), replacementPassword).RequireStatus(http.StatusOK)

	postSignIn(server, parent.Email, replacementPassword).RequireStatus(http.StatusOK)
}

func TestATokenCannotBeUsedToGuessThePassword(t *testing.T) {
	parent := startWithSignInLimits(t, 2, 100).CreateUser()

	actual := countStatuses(5, func() *testserver.Response { return putPassword(parent, incorrectPassword, replacementPassword) })

	require.Equal(t, map[int]int{http.StatusUnauthorized: 2, http.StatusTooManyRequests: 3}, actual)
}
