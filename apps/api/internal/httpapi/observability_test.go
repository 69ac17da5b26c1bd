package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
)

func TestLogLineOfARequestIDNamesTheModelFault(t *testing.T) {
	for expectedOutcome, options := range map[string]testserver.Options{
		"invalid_key":     {Model: testsupport.NewRawModel(http.StatusUnauthorized, "")},
		"unknown_model":   {Model: testsupport.NewRawModel(http.StatusNotFound, "")},
		"quota_exhausted": {Model: testsupport.NewRawModel(http.StatusTooManyRequests, `{"error": {"type": "insufficient_quota"}}`)},
		"invalid_plan":    {Model: fakemodel.Reply{Output: "No."}},
		"timeout":         {Model: testsupport.HangingModel, Environment: []string{"MODEL_TIMEOUT=10ms"}},
	} {
		t.Run(expectedOutcome, func(t *testing.T) {
			server := testserver.Start(t, options)

			actual := server.WaitForLogLine(`"request_id":"` + server.Generate(nil).Header.Get("X-Request-Id") + `"`)

			assert.Contains(t, actual, `"level":"ERROR"`)
			assert.Contains(t, actual, `"outcome":"`+expectedOutcome+`"`)
		})
	}
}

func TestMetricsCountGenerationsAndRefusals(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Environment: []string{"DAILY_GENERATION_LIMIT=1"}})
	for range 2 {
		server.WaitForLogLine(server.Generate(nil).Header.Get("X-Request-Id"))
	}

	actual := server.ReadMetrics()

	for _, expected := range []string{
		`pinstep_http_requests_total{route="/generate",status="200"} 1`,
		`pinstep_refusals_total{limit="DAILY_GENERATION_LIMIT"} 1`,
		`pinstep_generations_total{outcome="success"} 1`,
		`pinstep_model_tokens_total{direction="input"} 2000`,
		`pinstep_first_step_duration_seconds_count 1`,
		`pinstep_generation_duration_seconds_count 1`,
		`pinstep_running_generations 0`,
	} {
		assert.Contains(t, actual, expected)
	}
}

func TestFailedGenerationIsRecordedWithItsTokens(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Model: fakemodel.Reply{Output: "Not a plan."}})

	server.Generate(nil)

	actual := server.ReadUsage()[0]
	assert.Equal(t, []int{1, fakemodel.InputTokens, 3}, []int{actual.FailureCount, actual.InputTokens, actual.OutputTokens})
}

func TestCancelledGenerationIsNotRecordedAsAFailure(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Model: testsupport.NewPausingModel()})

	server.OpenStream().Body.Close()

	server.WaitForLogLine("/generate")
	assert.Zero(t, server.ReadUsage()[0].FailureCount)
}
