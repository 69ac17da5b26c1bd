package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/tmaxmax/go-sse"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
)

func assertError(t *testing.T, expectedStatus int, expectedCode contract.ErrorCode, actual testserver.Response) {
	t.Helper()
	assert.Equal(t, expectedStatus, actual.Status)
	assert.Equal(t, expectedCode, actual.Error.Code)
}

func TestGenerateRepliesWithThePlanAsJSON(t *testing.T) {
	server := testserver.Start(t, testserver.Options{})

	actual := server.Generate(nil)

	assert.JSONEq(t, `{"topic": "tidy", "title": "Clear the desk", "summary": "Dishes first.", "meta": null, "steps": [
		{"text": "Rinse the mug", "detail": null, "group": null, "region": {"x": 0.1, "y": 0.6, "w": 0.2, "h": 0.3}, "cheer": "Clean mug."},
		{"text": "Coil the cable", "detail": "The white one.", "group": null, "region": null, "cheer": "No knots."}]}`, actual.Body)
}

func TestStreamEndsWithTheJSONReply(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Model: fakemodel.Reply{Output: testsupport.ModelOutput, IsTokenized: true}})

	actual := server.Generate(testserver.StreamHeader)

	require.Equal(t, []string{"plan_header", "step", "step", "plan"}, actual.ListEventTypes())
	assert.Equal(t, server.Generate(nil).Body, actual.Events[3].Data)
}

func TestStepIsForwardedWhileTheModelIsStillWriting(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Model: testsupport.NewPausingModel()})
	stream := server.OpenStream()
	defer stream.Body.Close()

	var actual sse.Event
	for actual = range sse.Read(stream.Body, nil) {
		if actual.Type == "step" {
			break
		}
	}

	assert.Contains(t, actual.Data, "Rinse the mug")
	assert.Contains(t, server.ReadMetrics(), "pinstep_running_generations 1")
}

func TestPreferencesReachThePrompt(t *testing.T) {
	model, requests := testsupport.NewRecordingModel(t)
	server := testserver.Start(t, testserver.Options{Model: model})

	server.PostBody(testserver.BuildBody(t, map[string]any{"topicHint": "cook", "stepSize": "big", "voice": "coach", "language": "es"}), nil)

	assert.Regexp(t, `(?s)cook.*3 to 7.*Spanish.*Coach`, (<-requests).UserMessage)
}

func TestNothingRecognisableIsAPlanWithoutSteps(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Model: fakemodel.Reply{Output: `{"topic": "other", "steps": []}`}})

	assert.JSONEq(t, `{"topic": "other", "title": "", "summary": "", "meta": null, "steps": []}`, server.Generate(nil).Body)
}

func TestFailureBeforeTheFirstEventIsAnHTTPError(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Model: testsupport.NewRawModel(http.StatusUnauthorized, "")})

	assertError(t, http.StatusBadGateway, contract.ErrorCodeModelError, server.Generate(testserver.StreamHeader))
}

func TestFailureAfterTheFirstEventIsAnErrorEvent(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Model: fakemodel.Reply{Output: testsupport.OutputHeader + testsupport.OutputFirstStep}})

	actual := server.Generate(testserver.StreamHeader)

	require.Equal(t, []string{"plan_header", "step", "error"}, actual.ListEventTypes())
	assert.Contains(t, actual.Events[2].Data, "model_error")
}

func TestModelThatStopsWritingTimesOut(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Model: testsupport.NewPausingModel(), Environment: []string{"MODEL_TIMEOUT=100ms"}})

	assertError(t, http.StatusGatewayTimeout, contract.ErrorCodeModelTimeout, server.Generate(nil))
}

func TestDisconnectCancelsTheModelCall(t *testing.T) {
	model := testsupport.NewPausingModel()
	server := testserver.Start(t, testserver.Options{Model: model})

	server.OpenStream().Body.Close()

	<-model.Disconnected
	assert.Contains(t, server.WaitForLogLine("/generate"), `"outcome":"cancelled"`)
}
