package limiter

import (
	"net/netip"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/repository"
)

const testClient = "203.0.113.1"

var testTime = time.Date(2030, time.March, 1, 22, 45, 0, 0, time.UTC)

// newReplica returns a limiter with its own connection pool and with limit as its hourly and daily limit.
func newReplica(t *testing.T, databaseURL string, limit int) *Limiter {
	repo, err := repository.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(repo.Close)
	return New(repo, Options{Secret: "secret", HourlyLimit: limit, DailyLimit: limit, ConcurrencyLimit: 1000})
}

func admitClient(t *testing.T, limiter *Limiter, address string, now time.Time) error {
	_, err := limiter.AdmitRequest(t.Context(), netip.MustParseAddr(address), now)
	return err
}

// countAllowedCalls makes 100 concurrent calls on two replicas whose limits are 25.
func countAllowedCalls(t *testing.T, call func(*Limiter) error) int {
	databaseURL := testsupport.CreateDatabase(t)
	replicas := []*Limiter{newReplica(t, databaseURL, 25), newReplica(t, databaseURL, 25)}
	var allowedCount atomic.Int32
	var calls sync.WaitGroup
	for index := range 100 {
		calls.Go(func() {
			if err := call(replicas[index%len(replicas)]); err != nil {
				assert.IsType(t, &ExceededError{}, err)
			} else {
				allowedCount.Add(1)
			}
		})
	}
	calls.Wait()
	return int(allowedCount.Load())
}

func TestHourlyLimitIsExactAcrossReplicas(t *testing.T) {
	assert.Equal(t, 25, countAllowedCalls(t, func(replica *Limiter) error { return admitClient(t, replica, testClient, testTime) }))
}

func TestDailyLimitIsExactAcrossReplicas(t *testing.T) {
	assert.Equal(t, 25, countAllowedCalls(t, func(replica *Limiter) error { return replica.ReserveGeneration(t.Context(), testTime) }))
}

func TestHourlyLimitSurvivesARestartUntilTheHourEnds(t *testing.T) {
	databaseURL := testsupport.CreateDatabase(t)
	require.NoError(t, admitClient(t, newReplica(t, databaseURL, 1), testClient, testTime))

	restarted := newReplica(t, databaseURL, 1)

	assert.Equal(t, &ExceededError{Limit: LimitHourly, RetryDelay: 15 * time.Minute}, admitClient(t, restarted, testClient, testTime))
	assert.NoError(t, admitClient(t, restarted, testClient, testTime.Add(15*time.Minute)))
}

func TestDailyLimitSurvivesARestartUntilTheUTCDayEnds(t *testing.T) {
	databaseURL := testsupport.CreateDatabase(t)
	localTime := testTime.In(time.FixedZone("UTC+5:30", 5*3600+1800))
	require.NoError(t, newReplica(t, databaseURL, 1).ReserveGeneration(t.Context(), localTime))

	restarted := newReplica(t, databaseURL, 1)

	assert.Equal(t, &ExceededError{Limit: LimitDaily, RetryDelay: 75 * time.Minute}, restarted.ReserveGeneration(t.Context(), localTime))
	assert.NoError(t, restarted.ReserveGeneration(t.Context(), localTime.Add(75*time.Minute)))
}

func TestClientIsAnIPv4AddressOrAnIPv6Prefix(t *testing.T) {
	limiter := New(nil, Options{Secret: "secret"})
	for addresses, expectedIsSameClient := range map[[2]string]bool{
		{"203.0.113.1", "203.0.113.2"}:              false,
		{"203.0.113.1", "::ffff:203.0.113.1"}:       true,
		{"2001:db8:0:1::1", "2001:db8:0:1:ffff::2"}: true,
		{"2001:db8:0:1::1", "2001:db8:0:2::1"}:      false,
	} {
		firstKey := limiter.hashClient(netip.MustParseAddr(addresses[0]), testTime)
		secondKey := limiter.hashClient(netip.MustParseAddr(addresses[1]), testTime)

		assert.Equal(t, expectedIsSameClient, string(firstKey) == string(secondKey), addresses)
	}
}

func TestClientKeyDependsOnTheSecretAndTheHour(t *testing.T) {
	hashClient := func(secret string, windowStart time.Time) []byte {
		return New(nil, Options{Secret: secret}).hashClient(netip.MustParseAddr(testClient), windowStart)
	}

	assert.NotEqual(t, hashClient("first", testTime), hashClient("second", testTime))
	assert.NotEqual(t, hashClient("first", testTime), hashClient("first", testTime.Add(time.Hour)))
}

func TestPruningDeletesOnlyPastHours(t *testing.T) {
	limiter := newReplica(t, testsupport.CreateDatabase(t), 1)
	previousHour := testTime.Add(-time.Hour)
	require.NoError(t, admitClient(t, limiter, testClient, previousHour))
	require.NoError(t, admitClient(t, limiter, testClient, testTime))

	require.NoError(t, limiter.PruneCounters(t.Context(), testTime))

	assert.NoError(t, admitClient(t, limiter, testClient, previousHour))
	assert.IsType(t, &ExceededError{}, admitClient(t, limiter, testClient, testTime))
}
