package httpapi_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
)

// postEndlessBody gets a reply only from a server that answers without reading the body.
func postEndlessBody(server *testserver.Server) testserver.Response {
	body, bodyWriter := io.Pipe()
	defer bodyWriter.Close()
	return server.ReadResponse(server.OpenResponse(http.MethodPost, "/generate", body, nil))
}

func startBusyServer(t *testing.T, environment ...string) *testserver.Server {
	server := testserver.Start(t, testserver.Options{
		Model:       testsupport.NewPausingModel(),
		Environment: append(environment, "MAX_CONCURRENT_GENERATIONS=1"),
	})
	stream := server.OpenStream()
	t.Cleanup(func() { stream.Body.Close() })
	return server
}

func TestHourlyLimitAppliesFirstAndBeforeTheBodyIsRead(t *testing.T) {
	actual := postEndlessBody(startBusyServer(t, "RATE_LIMIT_PER_HOUR=1"))

	assertError(t, http.StatusTooManyRequests, contract.ErrorCodeRateLimited, actual)
	assert.NotEmpty(t, actual.Header.Get("Retry-After"))
}

func TestConcurrencyLimitAppliesBeforeTheBodyIsRead(t *testing.T) {
	actual := postEndlessBody(startBusyServer(t))

	assertError(t, http.StatusServiceUnavailable, contract.ErrorCodeUnavailable, actual)
	assert.Equal(t, "5", actual.Header.Get("Retry-After"))
}

func TestRefusedRequestUsesNoneOfTheDailyLimit(t *testing.T) {
	server := startBusyServer(t)

	server.Generate(nil)

	assert.Equal(t, 1, server.ReadUsage()[0].GenerationCount)
}

func TestDailyLimitKeepsRequestsFromTheModel(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Environment: []string{"DAILY_GENERATION_LIMIT=1"}})
	server.Generate(nil)

	actual := server.Generate(nil)

	assertError(t, http.StatusServiceUnavailable, contract.ErrorCodeUnavailable, actual)
	assert.NotEmpty(t, actual.Header.Get("Retry-After"))
	assert.EqualValues(t, 1, server.Model.CallCount.Load())
}

func TestForwardedAddressCountsOnlyFromATrustedProxy(t *testing.T) {
	for name, test := range map[string]struct {
		trustedProxies, headerName, firstValue, secondValue string
		expectedStatus                                      int
	}{
		"trusted proxy":       {"127.0.0.0/8", "X-Forwarded-For", "203.0.113.1", "203.0.113.2", http.StatusOK},
		"no proxy":            {"none", "X-Forwarded-For", "203.0.113.1", "203.0.113.2", http.StatusTooManyRequests},
		"untrusted proxy":     {"192.0.2.0/24", "X-Forwarded-For", "203.0.113.1", "203.0.113.2", http.StatusTooManyRequests},
		"client's own prefix": {"127.0.0.1", "X-Forwarded-For", "203.0.113.1", "203.0.113.2, 203.0.113.1", http.StatusTooManyRequests},
		"another header":      {"127.0.0.1", "X-Real-Ip", "203.0.113.1", "203.0.113.2", http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t, testserver.Options{Environment: []string{"RATE_LIMIT_PER_HOUR=1", "TRUSTED_PROXIES=" + test.trustedProxies}})
			require.Equal(t, http.StatusOK, server.Generate(http.Header{test.headerName: {test.firstValue}}).Status)

			assert.Equal(t, test.expectedStatus, server.Generate(http.Header{test.headerName: {test.secondValue}}).Status)
		})
	}
}
