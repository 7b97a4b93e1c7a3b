package application_test

import (
	"encoding/hex"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2/server"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
)

// Ids, hashes and times are long runs of digits, in which any six can occur by chance.
var machineValuePattern = regexp.MustCompile(`[0-9a-f-]{12,}|\.\d+`)

// recordRedisCommands returns a function that lists every argument sent to Redis since, including data that was deleted again.
func recordRedisCommands(instance *testserver.Server) (getArguments func() string) {
	var mutex sync.Mutex
	var arguments []string
	instance.StandIns.Redis.Server().SetPreHook(func(_ *server.Peer, _ string, commandArguments ...string) bool {
		mutex.Lock()
		defer mutex.Unlock()
		arguments = append(arguments, commandArguments...)
		return false
	})
	return func() string {
		mutex.Lock()
		defer mutex.Unlock()
		return strings.Join(arguments, " ")
	}
}

// runSecretScenario sends secrets through accepted, refused and failing requests, and returns them.
func runSecretScenario(t *testing.T, instance *testserver.Server) (secrets []string, mailedCode, email string) {
	family := instance.CreateFamily()
	parent, stranger := family.Parent, instance.NewClient()
	family.Sitter.PostForm(family.CardPath+"/log", url.Values{"type": {"note"}, "text": {testserver.Marker}})
	family.Sitter.Post(family.CardPath+"/log", testserver.Object{"type": testserver.Marker}).RequireStatus(http.StatusBadRequest)
	stranger.Get(family.CardPath + "/" + testserver.Marker + "?query=" + testserver.Marker)
	for range 5 {
		stranger.Post(family.CardPath+"/pin", testserver.Object{"pin": "1111"})
	}
	stranger.Post("/auth/login", testserver.Object{"email": parent.Email, "password": testserver.Marker}).RequireStatus(http.StatusUnauthorized)
	stranger.Post("/auth/password-reset", testserver.Object{"email": parent.Email}).RequireStatus(http.StatusAccepted)
	parent.Post("/v1/sessions/"+family.IDs["/v1/sessions"]+"/end", nil).RequireStatus(http.StatusOK)
	parent.Get("/v1/account/export").RequireStatus(http.StatusOK)
	mailedCode = instance.WaitForMail(parent.Email, "reset code").GetCode()

	// A database error is logged in full, so it must not quote the failing row.
	_, err := instance.Database.Exec("ALTER TABLE log_entries ADD CONSTRAINT refuse_all CHECK (false) NOT VALID")
	require.NoError(t, err)
	family.Sitter.Post(family.CardPath+"/log", testserver.Object{"type": "note", "text": testserver.Marker}).RequireStatus(http.StatusInternalServerError)

	return []string{testserver.Marker, family.Link.Token, parent.Token, parent.Password}, mailedCode, parent.Email
}

func TestNoSecretLeavesTheServerInPlainText(t *testing.T) {
	instance := testserver.Start(t, testserver.WithOwnDatabase())
	getRedisArguments := recordRedisCommands(instance)

	secrets, mailedCode, email := runSecretScenario(t, instance)

	require.Len(t, instance.ListMail(email), 3, "expected mails for the incident, the lockout and the reset")
	transientOutputs := map[string]string{"logs": instance.GetLogs(), "Redis": getRedisArguments()}
	require.Contains(t, transientOutputs["logs"], "refuse_all")
	require.Contains(t, transientOutputs["Redis"], "mail:send")
	outputs := map[string]string{"database": fmt.Sprint(instance.DumpTables()), "mail": fmt.Sprint(instance.ListMail(email))}
	maps.Copy(outputs, transientOutputs)

	for name, output := range outputs {
		for _, secret := range secrets {
			require.NotContains(t, output, secret, name)
			require.NotContains(t, output, hex.EncodeToString([]byte(secret)), name)
		}
		codes := []string{testserver.FamilyPIN, mailedCode}
		if name == "mail" {
			codes = codes[:1]
		}
		for _, code := range codes {
			require.NotContains(t, machineValuePattern.ReplaceAllString(output, ""), code, name)
			require.NotContains(t, output, hex.EncodeToString([]byte(code)), name)
		}
	}
	for name, output := range transientOutputs {
		require.NotContains(t, output, email, name)
	}
}
