// Package limiter enforces the hourly limit per client, the concurrency limit and the daily limit.
package limiter

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/netip"
	"time"

	"pinstep/api/internal/repository"
)

const (
	dayDuration = 24 * time.Hour
	// concurrencyRetryDelay is a fraction of one generation, after which some slots are free.
	concurrencyRetryDelay = 5 * time.Second
	// ipv6PrefixLength identifies a subscriber, who can use any address in the prefix.
	ipv6PrefixLength = 64
)

// Limit names a limit by its environment variable.
type Limit string

// The limits, in the order in which they apply.
const (
	LimitHourly      Limit = "RATE_LIMIT_PER_HOUR"
	LimitConcurrency Limit = "MAX_CONCURRENT_GENERATIONS"
	LimitDaily       Limit = "DAILY_GENERATION_LIMIT"
)

// ExceededError is a refusal that ends after RetryDelay.
type ExceededError struct {
	Limit      Limit
	RetryDelay time.Duration
}

func (e *ExceededError) Error() string { return string(e.Limit) + " is reached" }

// Options hold the limits, each at least 1.
type Options struct {
	// Secret is the HMAC key for client addresses. All replicas need the same one.
	Secret           string
	HourlyLimit      int
	DailyLimit       int
	ConcurrencyLimit int
}

// Limiter counts in windows of one UTC hour and one UTC day. It is safe for concurrent use.
type Limiter struct {
	options    Options
	repository *repository.Repository
	slots      chan struct{}
}

// New returns a limiter that shares its hourly and daily counters with every user of repo's database.
func New(repo *repository.Repository, options Options) *Limiter {
	return &Limiter{options: options, repository: repo, slots: make(chan struct{}, options.ConcurrencyLimit)}
}

// AdmitRequest applies the hourly limit, then takes a concurrency slot, which the caller releases.
func (l *Limiter) AdmitRequest(ctx context.Context, client netip.Addr, now time.Time) (releaseSlot func(), err error) {
	windowStart := now.Truncate(time.Hour)
	isAllowed, err := l.repository.IncrementClientCounter(ctx, windowStart, l.hashClient(client, windowStart), l.options.HourlyLimit)
	if err != nil {
		return nil, err
	}
	if !isAllowed {
		return nil, &ExceededError{Limit: LimitHourly, RetryDelay: getRemainingTime(now, time.Hour)}
	}
	select {
	case l.slots <- struct{}{}:
		return func() { <-l.slots }, nil
	default:
		return nil, &ExceededError{Limit: LimitConcurrency, RetryDelay: concurrencyRetryDelay}
	}
}

// ReserveGeneration uses one unit of the daily limit.
func (l *Limiter) ReserveGeneration(ctx context.Context, now time.Time) error {
	isAllowed, err := l.repository.IncrementGenerationCount(ctx, now, l.options.DailyLimit)
	if err != nil {
		return err
	}
	if !isAllowed {
		return &ExceededError{Limit: LimitDaily, RetryDelay: getRemainingTime(now, dayDuration)}
	}
	return nil
}

// PruneCounters deletes the client counters of the hours before now's.
func (l *Limiter) PruneCounters(ctx context.Context, now time.Time) error {
	return l.repository.DeleteClientCounters(ctx, now.Truncate(time.Hour))
}

// hashClient includes the window, so that the keys of one client in two hours cannot be linked.
func (l *Limiter) hashClient(client netip.Addr, windowStart time.Time) []byte {
	client = client.Unmap()
	if client.Is6() {
		client = netip.PrefixFrom(client, ipv6PrefixLength).Masked().Addr()
	}
	mac := hmac.New(sha256.New, []byte(l.options.Secret))
	fmt.Fprintf(mac, "%d %s", windowStart.Unix(), client)
	return mac.Sum(nil)
}

func getRemainingTime(now time.Time, window time.Duration) time.Duration {
	return now.Truncate(window).Add(window).Sub(now)
}
