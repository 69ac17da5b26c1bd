package config

import (
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/internal/planner"
)

var requiredEnvironment = []string{
	"DATABASE_URL=postgres:///pinstep",
	"MODEL_BASE_URL=http://model.test/v1",
	"MODEL_NAME=vision",
	"RATE_LIMIT_SECRET=0123456789abcdef",
	"TRUSTED_PROXIES=none",
}

func loadServer(entries ...string) (Server, error) {
	return Load[Server](slices.Concat(requiredEnvironment, entries))
}

func TestOptionalVariablesHaveDefaults(t *testing.T) {
	actual, err := loadServer()

	require.NoError(t, err)
	assert.Equal(t, Server{
		Database: Database{DatabaseURL: "postgres:///pinstep"},
		Model: Model{
			ModelBaseURL:   url.URL{Scheme: "http", Host: "model.test", Path: "/v1"},
			ModelName:      "vision",
			ModelBoxFormat: planner.BoxFormat{Key: "bbox_2d"},
			ModelTimeout:   40 * time.Second,
		},
		ListenAddress:            "127.0.0.1:8080",
		RequestReadTimeout:       30 * time.Second,
		RateLimitSecret:          "0123456789abcdef",
		RateLimitPerHour:         60,
		DailyGenerationLimit:     10000,
		MaxConcurrentGenerations: 512,
	}, actual)
}

func TestAllMissingVariablesAreNamedAtOnce(t *testing.T) {
	_, err := Load[Server]([]string{"MODEL_NAME="})

	for _, entry := range requiredEnvironment {
		name, _, _ := strings.Cut(entry, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for _, entry := range []string{
		"LISTEN_ADDR=8080", "METRICS_ADDR=on", "TRUSTED_PROXIES=nginx", "TRUSTED_PROXIES=192.0.2.0/33",
		"MODEL_BASE_URL=model.test/v1", "MODEL_BASE_URL=http://model.test/v1/chat/completions",
		"MODEL_BOX_FORMAT=xywh", "MODEL_EXTRA_BODY=[1]", "MODEL_TIMEOUT=40", "MODEL_TIMEOUT=0s", "REQUEST_READ_TIMEOUT=-1s",
		"RATE_LIMIT_PER_HOUR=0", "DAILY_GENERATION_LIMIT=10k", "MAX_CONCURRENT_GENERATIONS=-1",
	} {
		_, err := loadServer(entry)

		name, _, _ := strings.Cut(entry, "=")
		assert.ErrorContains(t, err, name+": ", entry)
	}
}

func TestInvalidCredentialIsNotQuoted(t *testing.T) {
	for _, entry := range []string{
		"RATE_LIMIT_SECRET=hunter2", "MODEL_API_KEY=Bearer hunter2", "MODEL_BASE_URL=http://user:hunter2@bad host", "MODEL_EXTRA_BODY={hunter2",
	} {
		_, err := loadServer(entry)

		require.Error(t, err, entry)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestTrustedProxiesIsACommaSeparatedList(t *testing.T) {
	actual, err := loadServer("TRUSTED_PROXIES=192.0.2.0/24, ::1")

	require.NoError(t, err)
	assert.Equal(t, TrustedProxies{"192.0.2.0/24", "::1"}, actual.TrustedProxies)
}

func TestModelVariablesReachTheClientOptions(t *testing.T) {
	loaded, err := loadServer("MODEL_API_KEY=key==\n", `MODEL_EXTRA_BODY={"store":null}`)
	require.NoError(t, err)

	actual := loaded.ToPlannerOptions().Client

	assert.Equal(t, "key==", actual.APIKey)
	assert.Equal(t, "null", string(actual.ExtraBody["store"]))
}
