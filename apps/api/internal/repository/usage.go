package repository

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// DailyUsage is the total of one UTC day.
type DailyUsage struct {
	Day time.Time
	// GenerationCount includes failed and cancelled generations, because they cost tokens too.
	GenerationCount int
	FailureCount    int
	InputTokens     int
	OutputTokens    int
}

// GenerationResult is what one finished generation adds to its day.
type GenerationResult struct {
	IsFailure    bool
	InputTokens  int
	OutputTokens int
}

// IncrementGenerationCount counts one generation on the UTC day of startedAt, or reports false when
// that day has reached limit. Like IncrementClientCounter, it is exact across replicas.
func (r *Repository) IncrementGenerationCount(ctx context.Context, startedAt time.Time, limit int) (bool, error) {
	isIncremented := false
	err := r.runQuery(ctx, func(db *gorm.DB) *gorm.DB {
		return db.Raw(`
			INSERT INTO daily_usage (day, generation_count) VALUES (?, 1)
			ON CONFLICT (day) DO UPDATE SET generation_count = daily_usage.generation_count + 1
			WHERE daily_usage.generation_count < ?
			RETURNING true`, formatDay(startedAt), limit).Scan(&isIncremented)
	})
	return isIncremented, err
}

// RecordGenerationResult adds result to the day that IncrementGenerationCount counted it on.
func (r *Repository) RecordGenerationResult(ctx context.Context, startedAt time.Time, result GenerationResult) error {
	return r.runQuery(ctx, func(db *gorm.DB) *gorm.DB {
		return db.Table("daily_usage").Where("day = ?", formatDay(startedAt)).Updates(map[string]any{
			"failure_count": gorm.Expr("failure_count + CASE WHEN ? THEN 1 ELSE 0 END", result.IsFailure),
			"input_tokens":  gorm.Expr("input_tokens + ?", result.InputTokens),
			"output_tokens": gorm.Expr("output_tokens + ?", result.OutputTokens),
		})
	})
}

// ListDailyUsage returns the days with generations from the UTC day of since, oldest first.
func (r *Repository) ListDailyUsage(ctx context.Context, since time.Time) ([]DailyUsage, error) {
	var days []DailyUsage
	err := r.runQuery(ctx, func(db *gorm.DB) *gorm.DB {
		return db.Table("daily_usage").Where("day >= ?", formatDay(since)).Order("day").Find(&days)
	})
	return days, err
}

func formatDay(instant time.Time) string {
	return instant.UTC().Format(time.DateOnly)
}
