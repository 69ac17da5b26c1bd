package llm

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/testsupport"
)

var testRequest = Request{SystemMessage: "rules", UserMessage: "hint", JPEG: []byte("jpeg"), SchemaName: "plan", Schema: []byte(`{"z":1,"a":2}`)}

type completion struct {
	output       string
	usage        Usage
	err          error
	attemptCount int
}

func readCompletion(ctx context.Context, client *Client) completion {
	stream, err := client.OpenStream(ctx, testRequest)
	if err != nil {
		return completion{err: err}
	}
	defer stream.Close()
	output, err := io.ReadAll(stream)
	return completion{output: string(output), usage: stream.Usage, err: err}
}

func callModel(t *testing.T, handler http.Handler) completion {
	model := testsupport.StartModel(t, handler)
	result := readCompletion(t.Context(), NewClient(Options{BaseURL: model.URL}))
	result.attemptCount = int(model.CallCount.Load())
	return result
}

func readRecording(t *testing.T, name string) string {
	data, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return string(data)
}

func assertCause(t *testing.T, expected Cause, err error) {
	t.Helper()
	var failure *Error
	require.ErrorAs(t, err, &failure)
	assert.Equal(t, expected, failure.Cause)
}

func TestErrorResponseGivesItsCauseAndAttemptCount(t *testing.T) {
	for name, test := range map[string]struct {
		status               int
		body                 string
		expectedCause        Cause
		expectedAttemptCount int
	}{
		"llama.cpp context overflow": {400, readRecording(t, "llama_cpp_400_context_overflow.json"), CauseContextOverflow, 1},
		"llama.cpp invalid key":      {401, readRecording(t, "llama_cpp_401_invalid_key.json"), CauseInvalidKey, 1},
		"llama.cpp loading":          {503, readRecording(t, "llama_cpp_503_loading.json"), CauseProviderFailure, 3},
		"Ollama unknown model":       {404, readRecording(t, "ollama_404_unknown_model.json"), CauseUnknownModel, 1},
		"invalid key in an array":    {400, `[{"error": {"code": 400, "message": "API key not valid."}}]`, CauseInvalidKey, 1},
		"quota":                      {429, `{"error": {"code": "insufficient_quota"}}`, CauseQuotaExhausted, 1},
		"rate limit":                 {429, `{"error": {"code": "rate_limit_exceeded"}}`, CauseThrottled, 3},
		"request timeout":            {408, ``, CauseProviderFailure, 3},
		"HTML from a gateway":        {502, `<html>Bad Gateway</html>`, CauseProviderFailure, 3},
		"unknown field":              {400, `{"error": "unknown field store"}`, CauseRejectedRequest, 1},
		"transient error event":      {200, `data: {"error": {"code": 503}}`, CauseProviderFailure, 3},
		"permanent error event":      {200, `data: {"error": {"code": "insufficient_quota"}}`, CauseQuotaExhausted, 1},
		"error event in an array":    {200, `data: [{"error": {"code": 401}}]`, CauseInvalidKey, 1},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			actual := callModel(t, testsupport.NewRawModel(test.status, test.body))

			assertCause(t, test.expectedCause, actual.err)
			assert.Equal(t, test.expectedAttemptCount, actual.attemptCount)
		})
	}
}

func TestDroppedConnectionIsRetriedWithTheWholeRequest(t *testing.T) {
	var hasFailed atomic.Bool
	recordingModel, requests := testsupport.NewRecordingModel(t)

	actual := callModel(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if !hasFailed.Swap(true) {
			panic(http.ErrAbortHandler)
		}
		recordingModel(writer, request)
	}))

	require.NoError(t, actual.err)
	assert.Equal(t, testRequest.JPEG, (<-requests).JPEG)
}

func TestFailureAfterOutputIsNotRetried(t *testing.T) {
	actual := callModel(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		fakemodel.DiscardBody(request)
		fakemodel.WriteOutput(writer, "{")
		panic(http.ErrAbortHandler)
	}))

	assertCause(t, CauseConnection, actual.err)
	assert.Equal(t, 1, actual.attemptCount)
}

func TestRefusedConnectionIsNamed(t *testing.T) {
	closedServer := httptest.NewServer(nil)
	closedServer.Close()

	actual := readCompletion(t.Context(), NewClient(Options{BaseURL: url.URL{Scheme: "http", Host: closedServer.Listener.Addr().String()}}))

	assertCause(t, CauseConnection, actual.err)
	assert.ErrorContains(t, actual.err, "connection refused")
}

func TestRedirectIsNotFollowed(t *testing.T) {
	actual := callModel(t, http.RedirectHandler("/elsewhere", http.StatusFound))

	assert.EqualError(t, actual.err, "model call failed: rejected_request (HTTP 302)")
	assert.Equal(t, 1, actual.attemptCount)
}

// throttlingTransport answers 429 without a network, so that it works under synctest's fake clock.
type throttlingTransport struct {
	retryAfter string
}

func (t throttlingTransport) RoundTrip(*http.Request) (*http.Response, error) {
	header := http.Header{"Retry-After": {t.retryAfter}}
	return &http.Response{StatusCode: http.StatusTooManyRequests, Header: header, Body: io.NopCloser(strings.NewReader(""))}, nil
}

func TestRetryAfterIsHonouredWithinTheDeadline(t *testing.T) {
	for retryAfter, expectedTotalDelay := range map[string]time.Duration{"7": 14 * time.Second, "30": 30 * time.Second, "60": 0} {
		synctest.Test(t, func(t *testing.T) {
			ctx, cancel := context.WithTimeout(t.Context(), 40*time.Second)
			defer cancel()
			startedAt := time.Now()

			actual := readCompletion(ctx, &Client{httpClient: &http.Client{Transport: throttlingTransport{retryAfter}}})

			assertCause(t, CauseThrottled, actual.err)
			assert.Equal(t, expectedTotalDelay, time.Since(startedAt))
		})
	}
}

func TestRetryAfterMayBeADate(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, time.Minute, parseRetryAfter(time.Now().UTC().Add(time.Minute).Format(http.TimeFormat)))
	})
}
