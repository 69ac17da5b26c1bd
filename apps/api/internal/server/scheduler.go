package server

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// pruneSchedule is five minutes past each hour, when a replica with a slow clock has left the hour too.
const pruneSchedule = "5 * * * *"

// startScheduler starts the periodic jobs. Every replica runs them; they are idempotent.
func (s *Server) startScheduler(ctx context.Context) (*cron.Cron, error) {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.Recover(panicLogger)))
	_, err := scheduler.AddFunc(pruneSchedule, func() {
		if err := s.limiter.PruneCounters(ctx, time.Now()); err != nil {
			s.logger.Error("pruning of client counters failed", "error", err.Error())
		}
	})
	if err != nil {
		return nil, err
	}
	scheduler.Start()
	return scheduler, nil
}
