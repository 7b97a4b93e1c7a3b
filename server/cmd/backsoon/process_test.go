package main_test

import (
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

// deployment runs the release binary as processes, on a database and stand-ins of its own.
type deployment struct {
	t *testing.T
	// server is stopped. It holds the database and the stand-ins, and makes clients.
	server      *testserver.Server
	environment map[string]string
	// shellPrefix runs before each process starts, in the same shell.
	shellPrefix string
}

// instance is one `backsoon serve`.
type instance struct {
	*testserver.Server
	process *exec.Cmd
	// waitForExit returns the error of a status other than 0.
	waitForExit func() error
}

func newDeployment(t *testing.T) *deployment {
	server := testserver.Start(t, testserver.WithOwnDatabase())
	server.Stop()
	environment := server.StandIns.GetEnvironment()
	environment["DATABASE_URL"] = server.Config.Database.URL
	environment["DATABASE_POOL_SIZE"] = "5"
	environment["BASE_URL"] = "http://care.example.com"
	return &deployment{t: t, server: server, environment: environment}
}

// The directory is the same in every run, so the go command relinks only after a change.
var buildExecutable = sync.OnceValues(func() (string, error) {
	path, err := filepath.Abs("../../../build/backsoon")
	if err != nil {
		return "", err
	}
	if output, err := exec.Command("go", "build", "-o", path, ".").CombinedOutput(); err != nil {
		return "", fmt.Errorf("go build: %w: %s", err, output)
	}
	return path, nil
})

func (d *deployment) newCommand(arguments ...string) *exec.Cmd {
	executablePath, err := buildExecutable()
	require.NoError(d.t, err)
	command := exec.Command("sh", append([]string{"-c", d.shellPrefix + `exec "$0" "$@"`, executablePath}, arguments...)...)
	command.Env = os.Environ()
	for name, value := range d.environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// runCommand returns the output of a command that must succeed.
func (d *deployment) runCommand(arguments ...string) string {
	d.t.Helper()
	output, err := d.newCommand(arguments...).CombinedOutput()
	require.NoError(d.t, err, "%s", output)
	return string(output)
}

// runFailingCommand returns the output of a command that must fail.
func (d *deployment) runFailingCommand(arguments ...string) string {
	d.t.Helper()
	output, err := d.newCommand(arguments...).CombinedOutput()
	require.Error(d.t, err, "%s", output)
	return string(output)
}

// startInstance returns once the new process is ready. It is killed when the test ends.
func (d *deployment) startInstance() *instance {
	port := findFreePort(d.t)
	logFile, err := os.Create(filepath.Join(d.t.TempDir(), "server.log"))
	require.NoError(d.t, err)
	process := d.newCommand("serve")
	process.Env = append(process.Env, "PORT="+port, "LOG_LEVEL=warn")
	process.Stderr = logFile
	require.NoError(d.t, process.Start())

	server := *d.server
	server.URL = "http://127.0.0.1:" + port
	started := &instance{Server: &server, process: process, waitForExit: sync.OnceValue(process.Wait)}
	d.t.Cleanup(func() {
		started.killProcess()
		require.NoError(d.t, logFile.Close())
		if logs, err := os.ReadFile(logFile.Name()); err == nil && d.t.Failed() {
			d.t.Logf("instance on port %s: %.4000s", port, logs)
		}
	})
	started.waitForReadiness(d.t, http.StatusOK)
	return started
}

func (i *instance) waitForReadiness(t *testing.T, expectedStatus int) {
	t.Helper()
	testserver.WaitUntil(t, fmt.Sprint("/readyz answers ", expectedStatus), func() bool {
		return i.NewClient().TrySend(http.MethodGet, "/readyz", nil).Status == expectedStatus
	})
}

func (i *instance) killProcess() {
	// Both fail for a process that has exited, which is the aim.
	_ = i.process.Process.Signal(syscall.SIGKILL)
	_ = i.waitForExit()
}

func findFreePort(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}
