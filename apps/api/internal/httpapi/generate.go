package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/netip"
	"strings"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/limiter"
	"pinstep/api/internal/planner"
	"pinstep/api/internal/repository"
)

func (h *handlers) GeneratePlan(c *gin.Context) {
	generatedPlan, err := h.generateWithinLimits(c)
	if refusal, isRefusal := errors.AsType[*limiter.ExceededError](err); isRefusal {
		h.Metrics.Refusals.WithLabelValues(string(refusal.Limit)).Inc()
	}
	switch {
	case err != nil:
		writeError(c, err)
	case acceptsEventStream(c):
		writeEvent(c, "plan", generatedPlan)
	default:
		writeJSON(c, http.StatusOK, generatedPlan)
	}
}

// generateWithinLimits reads the body only after admission, so that a refused request costs no
// memory, and uses the daily limit only after validation.
func (h *handlers) generateWithinLimits(c *gin.Context) (contract.GeneratedPlan, error) {
	ctx := c.Request.Context()
	// Peers without an address, such as link-local ones, share the zero Addr and so one limit.
	client, _ := netip.ParseAddr(c.ClientIP())
	releaseSlot, err := h.Limiter.AdmitRequest(ctx, client, time.Now())
	if err != nil {
		return contract.GeneratedPlan{}, err
	}
	defer releaseSlot()

	request, err := h.readGenerateRequest(c)
	if err != nil {
		return contract.GeneratedPlan{}, err
	}
	startedAt := time.Now()
	if err := h.Limiter.ReserveGeneration(ctx, startedAt); err != nil {
		return contract.GeneratedPlan{}, err
	}
	result, err := h.runPlanner(c, request)
	h.recordGeneration(c, startedAt, result, err)
	return result.Plan, err
}

func (h *handlers) runPlanner(c *gin.Context, request planner.Request) (planner.Result, error) {
	h.Metrics.RunningGenerations.Inc()
	defer h.Metrics.RunningGenerations.Dec()
	defer prometheus.NewTimer(h.Metrics.GenerationSeconds).ObserveDuration()

	return h.Planner.GeneratePlan(c.Request.Context(), request, progressObserver{
		c:               c,
		recordFirstStep: sync.OnceValue(prometheus.NewTimer(h.Metrics.FirstStepSeconds).ObserveDuration),
	})
}

func (h *handlers) recordGeneration(c *gin.Context, startedAt time.Time, result planner.Result, generationErr error) {
	outcome, usage := planner.ClassifyOutcome(generationErr), result.Usage
	h.Metrics.Generations.WithLabelValues(outcome).Inc()
	h.Metrics.Tokens.WithLabelValues("input").Add(float64(usage.InputTokens))
	h.Metrics.Tokens.WithLabelValues("output").Add(float64(usage.OutputTokens))
	getLogEntry(c).addAttributes(slog.LevelInfo, "outcome", outcome, "input_tokens", usage.InputTokens, "output_tokens", usage.OutputTokens)

	err := h.Repository.RecordGenerationResult(context.WithoutCancel(c.Request.Context()), startedAt, repository.GenerationResult{
		IsFailure:    generationErr != nil && !errors.Is(generationErr, context.Canceled),
		InputTokens:  usage.InputTokens,
		OutputTokens: usage.OutputTokens,
	})
	if err != nil {
		// The plan is already paid for, so it is delivered even when its statistics are lost.
		getLogEntry(c).addAttributes(slog.LevelError, "usage_error", err.Error())
	}
}

func acceptsEventStream(c *gin.Context) bool {
	return strings.Contains(strings.ToLower(c.GetHeader("Accept")), eventStreamType)
}

// progressObserver forwards the parts of a plan to a client that accepts an event stream.
type progressObserver struct {
	c               *gin.Context
	recordFirstStep func() time.Duration
}

func (o progressObserver) ObserveHeader(header contract.PlanHeader) {
	if acceptsEventStream(o.c) {
		writeEvent(o.c, "plan_header", header)
	}
}

func (o progressObserver) ObserveStep(step contract.GeneratedStep) {
	o.recordFirstStep()
	if acceptsEventStream(o.c) {
		writeEvent(o.c, "step", step)
	}
}
