package server

import (
	"log/slog"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/config"
	"pinstep/api/internal/repository"
)

func TestScheduledJobPrunesExpiredCounters(t *testing.T) {
	repo, err := repository.Open(t.Context(), testsupport.CreateDatabase(t))
	require.NoError(t, err)
	defer repo.Close()
	server, err := New(config.Server{RateLimitPerHour: 1, MaxConcurrentGenerations: 2}, repo, nil, slog.Default())
	require.NoError(t, err)
	scheduler, err := server.startScheduler(t.Context())
	require.NoError(t, err)
	defer scheduler.Stop()
	previousHour := time.Now().Add(-time.Hour)
	_, err = server.limiter.AdmitRequest(t.Context(), netip.IPv6Loopback(), previousHour)
	require.NoError(t, err)

	scheduler.Entries()[0].Job.Run()

	_, err = server.limiter.AdmitRequest(t.Context(), netip.IPv6Loopback(), previousHour)
	assert.NoError(t, err, "the full counter still exists")
}
