// Package server wires the API together and runs it. Both entry points use it.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"pinstep/api/internal/config"
	"pinstep/api/internal/httpapi"
	"pinstep/api/internal/limiter"
	"pinstep/api/internal/metrics"
	"pinstep/api/internal/repository"
)

const (
	readHeaderTimeout = 5 * time.Second
	// writeAllowance is the time for a generation's queries and writes, on top of the upload and the model.
	writeAllowance = 10 * time.Second
	// idleTimeout exceeds the keep-alive time of common proxies, so that they close first.
	idleTimeout    = 3 * time.Minute
	maxHeaderBytes = 16 << 10
)

// Server is one replica.
type Server struct {
	// Handler is the API. A caller may wrap it before Run.
	Handler http.Handler
	// ShutdownTimeout is how long Run waits for running requests. The default lets all of them finish.
	ShutdownTimeout time.Duration

	config  config.Server
	logger  *slog.Logger
	limiter *limiter.Limiter
	metrics *metrics.Metrics
}

// New returns a server that is not listening yet.
func New(serverConfig config.Server, repo *repository.Repository, planner httpapi.Planner, logger *slog.Logger) (*Server, error) {
	server := &Server{
		ShutdownTimeout: getMaxRequestDuration(serverConfig),
		config:          serverConfig,
		logger:          logger,
		metrics:         metrics.New(),
		limiter: limiter.New(repo, limiter.Options{
			Secret:           string(serverConfig.RateLimitSecret),
			HourlyLimit:      serverConfig.RateLimitPerHour,
			DailyLimit:       serverConfig.DailyGenerationLimit,
			ConcurrencyLimit: serverConfig.MaxConcurrentGenerations,
		}),
	}
	router, err := httpapi.NewRouter(httpapi.Dependencies{
		Planner:    planner,
		Limiter:    server.limiter,
		Repository: repo,
		Metrics:    server.metrics,
		Logger:     logger,
	}, serverConfig.TrustedProxies)
	if err != nil {
		return nil, err
	}
	server.Handler = router
	return server, nil
}

// Run serves until ctx is cancelled, then stops accepting connections and waits for running requests.
func (s *Server) Run(ctx context.Context) error {
	scheduler, err := s.startScheduler(ctx)
	if err != nil {
		return err
	}
	defer scheduler.Stop()

	serveErrors := make(chan error, 2)
	if s.config.MetricsAddress != "" {
		metricsServer, err := s.startHTTPServer("metrics", s.config.MetricsAddress, s.metrics.Handler, serveErrors)
		if err != nil {
			return fmt.Errorf("METRICS_ADDR: %w", err)
		}
		defer metricsServer.Close()
	}
	apiServer, err := s.startHTTPServer("api", s.config.ListenAddress, s.Handler, serveErrors)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDR: %w", err)
	}
	defer apiServer.Close()

	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		return s.drainRequests(apiServer)
	}
}

func (s *Server) startHTTPServer(name string, address config.Address, handler http.Handler, serveErrors chan<- error) (*http.Server, error) {
	listener, err := net.Listen("tcp", string(address))
	if err != nil {
		return nil, err
	}
	httpServer := s.newHTTPServer(handler)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	s.logger.Info("listening", "listener", name, "address", listener.Addr().String())
	return httpServer, nil
}

func (s *Server) newHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: min(readHeaderTimeout, s.config.RequestReadTimeout),
		ReadTimeout:       s.config.RequestReadTimeout,
		WriteTimeout:      getMaxRequestDuration(s.config),
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelError),
	}
}

func (s *Server) drainRequests(apiServer *http.Server) error {
	s.logger.Info("shutting down")
	ctx, cancel := context.WithTimeout(context.Background(), s.ShutdownTimeout)
	defer cancel()
	err := apiServer.Shutdown(ctx)
	if errors.Is(err, context.DeadlineExceeded) {
		s.logger.Warn("closing the connections that outlasted the shutdown timeout", "timeout", s.ShutdownTimeout.String())
		return nil
	}
	return err
}

func getMaxRequestDuration(serverConfig config.Server) time.Duration {
	return serverConfig.RequestReadTimeout + serverConfig.ModelTimeout + writeAllowance
}
