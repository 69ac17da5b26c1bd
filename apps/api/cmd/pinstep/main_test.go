package main

import (
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
)

func runCommand(t *testing.T, arguments ...string) (string, error) {
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func startServerForCommands(t *testing.T) *testserver.Server {
	server := testserver.Start(t, testserver.Options{})
	t.Setenv("DATABASE_URL", server.DatabaseURL)
	return server
}

func configureOnlyModel(t *testing.T, handler http.Handler) {
	t.Setenv("DATABASE_URL", "")
	t.Setenv("MODEL_BASE_URL", testsupport.StartModel(t, handler).URL.String())
	t.Setenv("MODEL_NAME", "fake")
}

func TestConfigSetTakesEffectWithoutARestart(t *testing.T) {
	server := startServerForCommands(t)

	for _, planCount := range []string{"5", "0"} {
		_, err := runCommand(t, "config", "set", "free-plans", planCount)

		require.NoError(t, err)
		assert.JSONEq(t, `{"freePlans": `+planCount+`}`, server.Get("/config").Body)
	}
}

func TestConfigPrintsTheCurrentValue(t *testing.T) {
	t.Setenv("DATABASE_URL", testsupport.CreateDatabase(t))

	actual, err := runCommand(t, "config")

	require.NoError(t, err)
	assert.Equal(t, "free-plans 3\n", actual)
}

func TestUsagePrintsOneRowPerDay(t *testing.T) {
	startServerForCommands(t).Generate(nil)

	actual, err := runCommand(t, "usage")

	require.NoError(t, err)
	assert.Regexp(t, `^DAY +GENERATIONS +FAILURES +INPUT TOKENS +OUTPUT TOKENS\n\d{4}-\d\d-\d\d +1 +0 +2000 +\d+\n$`, actual)
}

func TestEvalPrintsProgressAndScoresWithoutADatabase(t *testing.T) {
	configureOnlyModel(t, fakemodel.Reply{Output: testsupport.ModelOutput})

	actual, err := runCommand(t, "eval", testsupport.CreateSampleDirectory(t))

	require.NoError(t, err)
	assert.Regexp(t, `(?s)^\[1/1\] desk.jpg\n.*\ntotal +1/1 +1/1 +0/1 +1/1 \(100%\)`, actual)
}

func TestEvalWritesOverlaysOnRequest(t *testing.T) {
	configureOnlyModel(t, fakemodel.Reply{Output: testsupport.ModelOutput})
	outputDirectory := t.TempDir()

	_, err := runCommand(t, "eval", testsupport.CreateSampleDirectory(t), "--output-directory", outputDirectory)

	require.NoError(t, err)
	assert.FileExists(t, filepath.Join(outputDirectory, "desk.jpg.png"))
}

func TestEvalFailsWhenNoPlanIsValid(t *testing.T) {
	configureOnlyModel(t, testsupport.NewRawModel(http.StatusUnauthorized, ""))

	actual, err := runCommand(t, "eval", testsupport.CreateSampleDirectory(t))

	require.Error(t, err)
	assert.Contains(t, actual, "desk.jpg: model call failed: invalid_key")
}

func TestInvalidArgumentIsNamed(t *testing.T) {
	for arguments, expected := range map[string]string{
		"config set free-plans -1":   `free-plans is "-1"`,
		"config set free-plans many": `free-plans is "many"`,
		"config set plans 5":         `unknown key "plans"`,
		"usage --days 0":             "--days is 0",
		"eval . --step-size huge":    `--step-size is "huge"`,
	} {
		_, err := runCommand(t, strings.Fields(arguments)...)

		assert.ErrorContains(t, err, expected)
	}
}
