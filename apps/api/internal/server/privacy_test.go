package server_test

import (
	"context"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/httpapi"
	"pinstep/api/internal/planner"
)

const (
	photoMarker   = "PRIVATEPHOTO"
	planText      = "Rinse the mug"
	modelKey      = "private-model-key"
	clientAddress = "203.0.113.77"
	// base64JPEGPrefix starts every JPEG from the standard encoder.
	base64JPEGPrefix = "/9j/2w"

	// echoedText stands for a provider's message that repeats the request and the output.
	echoedText = planText + " " + base64JPEGPrefix + " " + photoMarker + " " + modelKey
)

// panickingPlanner panics with the photo and the plan after the stream has started.
type panickingPlanner struct{ httpapi.Planner }

func newPanickingPlanner(inner httpapi.Planner) httpapi.Planner { return panickingPlanner{inner} }

func (p panickingPlanner) GeneratePlan(ctx context.Context, request planner.Request, observer planner.Observer) (planner.Result, error) {
	result, _ := p.Planner.GeneratePlan(ctx, request, observer)
	panic(fmt.Errorf("%s %v", request.Photo.JPEG, result.Plan))
}

func writeMalformedHTTP(writer http.ResponseWriter, request *http.Request) {
	fakemodel.DiscardBody(request)
	if connection, _, err := http.NewResponseController(writer).Hijack(); err == nil {
		fmt.Fprintln(connection, photoMarker)
		connection.Close()
	}
}

func dumpDatabase(t *testing.T, databaseURL string) string {
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	queryColumn := func(query string) []string {
		rows, _ := connection.Query(t.Context(), query) // CollectRows reports the error
		values, err := pgx.CollectRows(rows, pgx.RowTo[string])
		require.NoError(t, err)
		return values
	}
	var rows []string
	for _, table := range queryColumn("SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		rows = append(rows, queryColumn("SELECT record::text FROM "+table+" AS record")...)
	}
	require.NotEmpty(t, rows)
	return strings.Join(rows, "\n")
}

func TestPrivateDataIsInNoLogDatabaseMetricOrError(t *testing.T) {
	errorBody := fmt.Sprintf(`{"error": {"code": %[1]q, "type": %[1]q, "message": %[1]q}}`, echoedText)
	for name, test := range map[string]struct {
		model           http.Handler
		environment     []string
		wrapPlanner     func(httpapi.Planner) httpapi.Planner
		bodyOverrides   map[string]any
		expectedLogText string
	}{
		"success":          {expectedLogText: "success"},
		"invalid field":    {bodyOverrides: map[string]any{"voice": echoedText}, expectedLogText: "field voice"},
		"wrong field type": {bodyOverrides: map[string]any{"voice": map[string]int{echoedText: 1}}, expectedLogText: "field voice"},
		"invalid image":    {bodyOverrides: map[string]any{"image": []byte(photoMarker)}, expectedLogText: "image has type"},
		"hourly limit":     {environment: []string{"RATE_LIMIT_PER_HOUR=1"}, expectedLogText: "RATE_LIMIT"},
		"daily limit":      {environment: []string{"DAILY_GENERATION_LIMIT=1"}, expectedLogText: "DAILY"},
		"error response":   {model: testsupport.NewRawModel(http.StatusBadRequest, errorBody), expectedLogText: "rejected_request"},
		"error event":      {model: newEventModel(errorBody), expectedLogText: "provider_failure"},
		"invalid event":    {model: newEventModel(echoedText), expectedLogText: "invalid_stream"},
		"invalid HTTP":     {model: http.HandlerFunc(writeMalformedHTTP), expectedLogText: "connection"},
		"refusal":          {model: newEventModel(`{"choices": [{"delta": {"refusal": "` + echoedText + `"}}]}`), expectedLogText: "refusal"},
		"plan syntax":      {model: fakemodel.Reply{Output: `{"` + planText + `": ` + planText}, expectedLogText: "invalid_plan"},
		"plan type":        {model: fakemodel.Reply{Output: `{"steps": ["` + planText + `"]}`}, expectedLogText: "invalid_plan"},
		"timeout":          {model: testsupport.HangingModel, environment: []string{"MODEL_TIMEOUT=50ms"}, expectedLogText: "timeout"},
		"panic":            {wrapPlanner: newPanickingPlanner, expectedLogText: "panic"},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t, testserver.Options{
				Model:       test.model,
				Environment: append(test.environment, "MODEL_API_KEY="+modelKey, "TRUSTED_PROXIES=127.0.0.1"),
				WrapPlanner: test.wrapPlanner,
			})

			errorBodies := sendPrivateRequests(t, server, test.bodyOverrides)

			require.Contains(t, server.ReadLog(), test.expectedLogText)
			observableText := errorBodies + server.ReadLog() + server.ReadMetrics() + dumpDatabase(t, server.DatabaseURL)
			for _, secret := range []string{photoMarker, base64JPEGPrefix, planText, "Clear the desk", modelKey, clientAddress} {
				assert.NotContains(t, observableText, secret)
				assert.NotContains(t, observableText, hex.EncodeToString([]byte(secret)))
			}
		})
	}
}

// sendPrivateRequests asks for a JSON reply and for a stream, and returns the error bodies of both.
func sendPrivateRequests(t *testing.T, server *testserver.Server, bodyOverrides map[string]any) string {
	fields := map[string]any{"image": base64.StdEncoding.EncodeToString(append(testsupport.EncodeJPEG(t, 8, 8), photoMarker...))}
	require.Contains(t, fields["image"], base64JPEGPrefix)
	maps.Copy(fields, bodyOverrides)

	var errorBodies strings.Builder
	for _, accept := range []string{"application/json", "text/event-stream"} {
		response := server.PostBody(testserver.BuildBody(t, fields), http.Header{"Accept": {accept}, "X-Forwarded-For": {clientAddress}})
		server.WaitForLogLine(response.Header.Get("X-Request-Id"))
		_, errorBody, _ := strings.Cut(response.Body, `{"error":`)
		errorBodies.WriteString(errorBody)
	}
	return errorBodies.String()
}

func newEventModel(data string) http.Handler {
	return testsupport.NewRawModel(http.StatusOK, "data: "+data)
}

func TestPanicGivesAnInternalErrorAndReleasesItsSlot(t *testing.T) {
	server := testserver.Start(t, testserver.Options{WrapPlanner: newPanickingPlanner, Environment: []string{"MAX_CONCURRENT_GENERATIONS=1"}})

	for range 2 {
		assert.Equal(t, http.StatusInternalServerError, server.Generate(nil).Status)
	}
}
