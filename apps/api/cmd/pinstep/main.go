// Command pinstep is the production server and its operator commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"pinstep/api/internal/config"
	"pinstep/api/internal/repository"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process without waiting.
	context.AfterFunc(ctx, stop)

	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1) // cobra has printed err
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "pinstep",
		Short:             "Pinstep turns a photo into an ordered plan",
		Long:              "The Pinstep server and its operator commands. All read their configuration from environment variables.",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(newServeCommand(), newConfigCommand(), newUsageCommand(), newEvalCommand())
	return root
}

// openRepository serves the commands that need DATABASE_URL and no other variable.
func openRepository(ctx context.Context) (*repository.Repository, error) {
	databaseConfig, err := config.Load[config.Database](os.Environ())
	if err != nil {
		return nil, err
	}
	return repository.Open(ctx, databaseConfig.DatabaseURL)
}
