// Package testserver runs the whole server inside a test, on a database of its own.
package testserver

import (
	"log/slog"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/serverprocess"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/config"
	"pinstep/api/internal/httpapi"
	"pinstep/api/internal/planner"
	"pinstep/api/internal/repository"
	"pinstep/api/internal/server"
)

// Options are all optional.
type Options struct {
	// Model defaults to one that answers with testsupport.ModelOutput.
	Model http.Handler
	// DatabaseURL defaults to a new database.
	DatabaseURL string
	Environment []string
	WrapPlanner func(httpapi.Planner) httpapi.Planner
}

// Server is a running server with a client for it.
type Server struct {
	Client
	Model       *testsupport.Model
	DatabaseURL string
	Repository  *repository.Repository

	logMutex sync.Mutex
	log      strings.Builder
}

// Start runs a server until the test ends.
func Start(t testing.TB, options Options) *Server {
	t.Helper()
	if options.Model == nil {
		options.Model = fakemodel.Reply{Output: testsupport.ModelOutput}
	}
	if options.DatabaseURL == "" {
		options.DatabaseURL = testsupport.CreateDatabase(t)
	}
	running := &Server{Client: Client{T: t}, Model: testsupport.StartModel(t, options.Model), DatabaseURL: options.DatabaseURL}
	apiServer := running.buildServer(options)

	var runner sync.WaitGroup
	runner.Go(func() { assert.NoError(t, apiServer.Run(t.Context())) })
	t.Cleanup(runner.Wait)
	running.URL = running.waitForListener("api")
	return running
}

func (s *Server) buildServer(options Options) *server.Server {
	environment := append(serverprocess.BuildEnvironment(s.DatabaseURL, s.Model.URL.String()), "METRICS_ADDR=127.0.0.1:0")
	serverConfig, err := config.Load[config.Server](append(environment, options.Environment...))
	require.NoError(s.T, err)

	var modelPlanner httpapi.Planner
	modelPlanner, err = planner.New(serverConfig.ToPlannerOptions())
	require.NoError(s.T, err)
	if options.WrapPlanner != nil {
		modelPlanner = options.WrapPlanner(modelPlanner)
	}
	s.Repository, err = repository.Open(s.T.Context(), s.DatabaseURL)
	require.NoError(s.T, err)
	s.T.Cleanup(s.Repository.Close)

	apiServer, err := server.New(serverConfig, s.Repository, modelPlanner, slog.New(slog.NewJSONHandler(s, nil)))
	require.NoError(s.T, err)
	apiServer.ShutdownTimeout = 0
	return apiServer
}

// Write appends to the captured log.
func (s *Server) Write(line []byte) (int, error) {
	s.logMutex.Lock()
	defer s.logMutex.Unlock()
	return s.log.Write(line)
}

// ReadLog returns all log lines so far.
func (s *Server) ReadLog() string {
	s.logMutex.Lock()
	defer s.logMutex.Unlock()
	return s.log.String()
}

// WaitForLogLine returns the first line that contains text. A request is logged after its reply.
func (s *Server) WaitForLogLine(text string) string {
	s.T.Helper()
	require.Eventually(s.T, func() bool { return strings.Contains(s.ReadLog(), text) }, time.Minute, time.Millisecond)
	return regexp.MustCompile(".*" + regexp.QuoteMeta(text) + ".*").FindString(s.ReadLog())
}

// ReadMetrics returns the reply of the metrics listener.
func (s *Server) ReadMetrics() string {
	return Client{T: s.T, URL: s.waitForListener("metrics")}.Get("/metrics").Body
}

// ReadUsage returns the usage of all days.
func (s *Server) ReadUsage() []repository.DailyUsage {
	days, err := s.Repository.ListDailyUsage(s.T.Context(), time.Time{})
	require.NoError(s.T, err)
	return days
}

func (s *Server) waitForListener(name string) string {
	line := s.WaitForLogLine(`"listener":"` + name + `"`)
	return "http://" + regexp.MustCompile(`127\.0\.0\.1:\d+`).FindString(line)
}
