package main

import (
	"net"
	"os/exec"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/serverprocess"
	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
)

func TestBinaryLinksNoDevPackage(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "pinstep/api/internal/llm")
	assert.NotContains(t, string(packages), "pinstep/api/dev")
}

func TestBinaryAsAProcess(t *testing.T) {
	binaryPath, err := serverprocess.BuildBinary(t.Context(), t.TempDir())
	require.NoError(t, err)

	t.Run("invalid configuration stops start-up", func(t *testing.T) {
		command := exec.CommandContext(t.Context(), binaryPath, "serve")
		command.Env = []string{"MODEL_TIMEOUT=soon"}

		actual, err := command.CombinedOutput()

		assert.EqualError(t, err, "exit status 1")
		assert.Contains(t, string(actual), `MODEL_TIMEOUT: "soon" is not a positive duration`)
	})

	t.Run("SIGTERM lets a running generation finish", func(t *testing.T) {
		model := testsupport.NewPausingModel()
		environment := serverprocess.BuildEnvironment(testsupport.CreateDatabase(t), testsupport.StartModel(t, model).URL.String())
		process, err := serverprocess.Start(t.Context(), binaryPath, environment)
		require.NoError(t, err)
		client := testserver.Client{T: t, URL: process.URL}
		stream := client.OpenStream()

		require.NoError(t, process.Process.Signal(syscall.SIGTERM))
		waitUntilNotListening(t, process.URL)
		model.Resume()

		assert.Contains(t, client.ReadResponse(stream).ListEventTypes(), "plan")
		assert.NoError(t, process.Wait())
	})
}

func waitUntilNotListening(t *testing.T, serverURL string) {
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(serverURL, "http://"))
		if err == nil {
			connection.Close()
		}
		return err != nil
	}, time.Minute, time.Millisecond)
}
