// Command dev runs the production server's code with a fake model, CORS and development defaults.
package main

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net/http/httptest"
	"os"
	"os/signal"
	"syscall"

	"github.com/joho/godotenv"

	"pinstep/api/dev/localdb"
	"pinstep/api/internal/repository"
	"pinstep/api/internal/server"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) error {
	if err := godotenv.Load(); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("read .env: %w", err)
	}
	modes := newModeStore()
	fakeModel := httptest.NewServer(cannedModel{modes: modes, replyDuration: cannedReplyDuration})
	defer fakeModel.Close()

	settings, err := loadDevConfig(os.Environ(), fakeModel.URL)
	if err != nil {
		return err
	}
	devPlanner, err := newModePlanner(modes, settings)
	if err != nil {
		return err
	}
	if err := localdb.CreateIfMissing(ctx, settings.server.DatabaseURL); err != nil {
		return err
	}
	repo, err := repository.Open(ctx, settings.server.DatabaseURL)
	if err != nil {
		return err
	}
	defer repo.Close()

	devServer, err := server.New(settings.server, repo, devPlanner, slog.Default())
	if err != nil {
		return err
	}
	devServer.Handler = addDevRoutes(devServer.Handler, modes, settings.isCanned)
	devServer.ShutdownTimeout = 0 // a request in hang mode never finishes
	if settings.isCanned {
		slog.Info("plans are canned; set MODEL_BASE_URL and MODEL_NAME in apps/api/.env to use a model")
	}
	return devServer.Run(ctx)
}
