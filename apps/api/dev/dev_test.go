package main

import (
	"context"
	"math"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"slices"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
	"pinstep/api/internal/httpapi"
)

// startDevServer puts the dev routes and planner around a test server. Its fake model has no delay.
func startDevServer(t *testing.T, environment ...string) testserver.Client {
	modes := newModeStore()
	settings, err := loadDevConfig(environment, testsupport.StartModel(t, cannedModel{modes: modes}).URL.String())
	require.NoError(t, err)
	devPlanner, err := newModePlanner(modes, settings)
	require.NoError(t, err)
	apiURL, err := url.Parse(testserver.Start(t, testserver.Options{WrapPlanner: func(httpapi.Planner) httpapi.Planner { return devPlanner }}).URL)
	require.NoError(t, err)

	devServer := httptest.NewServer(addDevRoutes(httputil.NewSingleHostReverseProxy(apiURL), modes, settings.isCanned))
	t.Cleanup(devServer.Close)
	return testserver.Client{T: t, URL: devServer.URL}
}

func putMode(client testserver.Client, mode generationMode) testserver.Response {
	return client.ReadResponse(client.OpenResponse(http.MethodPut, "/dev/generation-mode", strings.NewReader(`{"mode": "`+string(mode)+`"}`), nil))
}

func generatePlan(client testserver.Client, overrides map[string]any) contract.GeneratedPlan {
	response := client.PostBody(testserver.BuildBody(client.T, overrides), nil)
	require.Equal(client.T, http.StatusOK, response.Status)
	var generatedPlan contract.GeneratedPlan
	require.NoError(client.T, json.Unmarshal([]byte(response.Body), &generatedPlan))
	return generatedPlan
}

func recordGenerateReply(ctx context.Context, mode generationMode) *httptest.ResponseRecorder {
	modes, recorder := newModeStore(), httptest.NewRecorder()
	modes.setMode(mode)
	addDevRoutes(http.NotFoundHandler(), modes, true).ServeHTTP(recorder, httptest.NewRequestWithContext(ctx, http.MethodPost, "/generate", nil))
	return recorder
}

func computeCentreDistance(first, second contract.Region) float64 {
	return math.Hypot(first.X+first.W/2-(second.X+second.W/2), first.Y+first.H/2-(second.Y+second.H/2))
}

func TestEveryTopicHintHasACannedPlanWithRegions(t *testing.T) {
	expectedTextsWithoutRegion := []string{"Check the pot’s drainage hole", "Give the plant a quarter turn"}
	client := startDevServer(t)
	for _, topicHint := range testsupport.ListEnumValues[contract.TopicHint](t) {
		actual := generatePlan(client, map[string]any{"topicHint": topicHint})

		assert.EqualValues(t, strings.Replace(string(topicHint), "auto", "tidy", 1), actual.Topic)
		for _, step := range actual.Steps {
			assert.Equal(t, slices.Contains(expectedTextsWithoutRegion, step.Text), step.Region == nil, step.Text)
		}
	}
}

func TestCannedPlantPlanKeepsItsMarkersApart(t *testing.T) {
	const minDistance = 0.12
	steps := generatePlan(startDevServer(t), map[string]any{"topicHint": "plant"}).Steps
	steps = slices.DeleteFunc(steps, func(step contract.GeneratedStep) bool { return step.Region == nil })

	for index, first := range steps {
		for _, second := range steps[index+1:] {
			assert.GreaterOrEqual(t, computeCentreDistance(*first.Region, *second.Region), minDistance, "%q and %q", first.Text, second.Text)
		}
	}
}

func TestCannedTidyPlanFollowsLanguageAndStepSize(t *testing.T) {
	client := startDevServer(t)
	languages := testsupport.ListEnumValues[contract.Language](t)
	for stepSize, expectedStepCount := range map[string]int{"big": 5, "tiny": 8} {
		titles := map[string]bool{}
		for _, language := range languages {
			actual := generatePlan(client, map[string]any{"language": language, "stepSize": stepSize})

			assert.Len(t, actual.Steps, expectedStepCount)
			titles[actual.Title] = true
		}
		assert.Len(t, titles, len(languages))
	}
}

func TestSelectedModeIsReported(t *testing.T) {
	client := startDevServer(t)
	const expected = `{"mode": "hang", "isCanned": true}`

	assert.JSONEq(t, expected, putMode(client, modeHang).Body)
	assert.JSONEq(t, expected, client.Get("/dev/generation-mode").Body)
}

func TestUnknownModeIsRejected(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, putMode(startDevServer(t), "slow").Status)
}

func TestErrorModeGivesAModelError(t *testing.T) {
	client := startDevServer(t)
	putMode(client, modeError)

	assert.Equal(t, contract.ErrorCodeModelError, client.Generate(nil).Error.Code)
}

func TestEmptyModeGivesNothingRecognisable(t *testing.T) {
	client := startDevServer(t)
	putMode(client, modeEmpty)

	assert.Equal(t, contract.GeneratedPlan{Topic: contract.TopicOther, Steps: []contract.GeneratedStep{}}, generatePlan(client, nil))
}

func TestMalformedModeGivesInvalidJSON(t *testing.T) {
	_, data, hasData := strings.Cut(recordGenerateReply(t.Context(), modeMalformed).Body.String(), "data: ")

	require.True(t, hasData)
	assert.False(t, jsontext.Value(data).IsValid())
}

func TestHangModeWaitsUntilTheClientDisconnects(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), time.Hour)
		defer cancel()

		actual := recordGenerateReply(ctx, modeHang)

		assert.Error(t, ctx.Err())
		assert.Empty(t, actual.Body.String())
	})
}

func TestConfiguredModelIsCalledOnlyInSuccessMode(t *testing.T) {
	recordingModel, _ := testsupport.NewRecordingModel(t)
	client := startDevServer(t, "MODEL_BASE_URL="+testsupport.StartModel(t, recordingModel).URL.String(), "MODEL_NAME=vision")
	assert.Equal(t, "Clear the desk", generatePlan(client, nil).Title)

	assert.JSONEq(t, `{"mode": "empty", "isCanned": false}`, putMode(client, modeEmpty).Body)

	assert.Empty(t, generatePlan(client, nil).Steps)
}

func TestEveryRouteAllowsOtherOrigins(t *testing.T) {
	client := startDevServer(t)
	for path, method := range map[string]string{"/generate": http.MethodPost, "/config": http.MethodGet, "/dev/generation-mode": http.MethodPut} {
		actual := client.ReadResponse(client.OpenResponse(http.MethodOptions, path, nil, http.Header{
			"Origin":                         {"http://app.test"},
			"Access-Control-Request-Method":  {method},
			"Access-Control-Request-Headers": {"content-type"},
		}))

		assert.Equal(t, "*", actual.Header.Get("Access-Control-Allow-Origin"), path)
	}
}

func TestOnlyANonEmptyVariableOverridesItsDefault(t *testing.T) {
	for entry, expected := range map[string]string{"LISTEN_ADDR=": "0.0.0.0:8080", "LISTEN_ADDR=127.0.0.1:9": "127.0.0.1:9"} {
		actual, err := loadDevConfig([]string{entry}, "http://model.test")

		require.NoError(t, err)
		assert.EqualValues(t, expected, actual.server.ListenAddress)
	}
}
