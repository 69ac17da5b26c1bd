package main

import (
	"log/slog"
	"os"

	"github.com/spf13/cobra"

	"pinstep/api/internal/config"
	"pinstep/api/internal/planner"
	"pinstep/api/internal/repository"
	"pinstep/api/internal/server"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations and serve the API",
		Args:  cobra.NoArgs,
		RunE:  runServer,
	}
}

func runServer(command *cobra.Command, _ []string) error {
	serverConfig, err := config.Load[config.Server](os.Environ())
	if err != nil {
		return err
	}
	modelPlanner, err := planner.New(serverConfig.ToPlannerOptions())
	if err != nil {
		return err
	}
	repo, err := repository.Open(command.Context(), serverConfig.DatabaseURL)
	if err != nil {
		return err
	}
	defer repo.Close()

	apiServer, err := server.New(serverConfig, repo, modelPlanner, slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)))
	if err != nil {
		return err
	}
	return apiServer.Run(command.Context())
}
