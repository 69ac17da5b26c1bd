// Package httpapi implements the routes of openapi.yaml on Gin.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/metrics"
	"pinstep/api/internal/photo"
	"pinstep/api/internal/planner"
	"pinstep/api/internal/repository"
)

// Planner turns a photo into a plan.
type Planner interface {
	PreparePhoto(jpeg []byte) (photo.Photo, error)
	GeneratePlan(ctx context.Context, request planner.Request, observer planner.Observer) (planner.Result, error)
}

// Limiter decides whether a request may use the model.
type Limiter interface {
	AdmitRequest(ctx context.Context, client netip.Addr, now time.Time) (releaseSlot func(), err error)
	ReserveGeneration(ctx context.Context, now time.Time) error
}

// Repository is the database access of the handlers.
type Repository interface {
	Ping(ctx context.Context) error
	GetRemoteConfig(ctx context.Context) (contract.RemoteConfig, error)
	RecordGenerationResult(ctx context.Context, startedAt time.Time, result repository.GenerationResult) error
}

// Dependencies are the collaborators of the handlers.
type Dependencies struct {
	Planner    Planner
	Limiter    Limiter
	Repository Repository
	Metrics    *metrics.Metrics
	Logger     *slog.Logger
}

// handlers implements the generated ServerInterface.
type handlers struct {
	Dependencies
}

// NewRouter returns the API. X-Forwarded-For counts only from the networks in trustedProxies.
func NewRouter(dependencies Dependencies, trustedProxies []string) (http.Handler, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}

	h := &handlers{dependencies}
	router.Use(h.observeRequest, recoverPanic)
	router.NoRoute(func(c *gin.Context) { writeError(c, errUnknownRoute) })
	router.NoMethod(func(c *gin.Context) { writeError(c, errUnknownMethod) })
	RegisterHandlers(router, h)
	return router, nil
}

func (h *handlers) GetConfig(c *gin.Context) {
	remoteConfig, err := h.Repository.GetRemoteConfig(c.Request.Context())
	if err != nil {
		writeError(c, err)
		return
	}
	writeJSON(c, http.StatusOK, remoteConfig)
}

func (h *handlers) GetHealth(c *gin.Context) {
	if err := h.Repository.Ping(c.Request.Context()); err != nil {
		writeError(c, err)
		return
	}
	c.Status(http.StatusOK)
}
