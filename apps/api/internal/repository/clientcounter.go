package repository

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// IncrementClientCounter counts one request, or reports false when the counter has reached limit.
// The check and the increment are one statement, so the limit is exact across replicas.
func (r *Repository) IncrementClientCounter(ctx context.Context, windowStart time.Time, clientKey []byte, limit int) (bool, error) {
	isIncremented := false
	err := r.runQuery(ctx, func(db *gorm.DB) *gorm.DB {
		return db.Raw(`
			INSERT INTO client_counters (window_start, client_key, request_count) VALUES (?, ?, 1)
			ON CONFLICT (window_start, client_key) DO UPDATE SET request_count = client_counters.request_count + 1
			WHERE client_counters.request_count < ?
			RETURNING true`, windowStart, clientKey, limit).Scan(&isIncremented)
	})
	return isIncremented, err
}

// DeleteClientCounters deletes the counters of the windows that started before cutoff.
func (r *Repository) DeleteClientCounters(ctx context.Context, cutoff time.Time) error {
	return r.runQuery(ctx, func(db *gorm.DB) *gorm.DB {
		return db.Exec("DELETE FROM client_counters WHERE window_start < ?", cutoff)
	})
}
