package planner

import (
	"context"
	"errors"

	"pinstep/api/internal/llm"
)

// Errors of Planner.GeneratePlan. No error quotes the model's output.
var (
	ErrTimeout     = errors.New("model did not finish within MODEL_TIMEOUT")
	ErrInvalidPlan = errors.New("model wrote an invalid plan")
)

// ClassifyOutcome returns the label, for logs and metrics, of a generation that ended with err.
func ClassifyOutcome(err error) string {
	if failure, isFailure := errors.AsType[*llm.Error](err); isFailure {
		return string(failure.Cause)
	}
	switch {
	case err == nil:
		return "success"
	case errors.Is(err, context.Canceled):
		return "cancelled"
	case errors.Is(err, ErrTimeout):
		return "timeout"
	case errors.Is(err, ErrInvalidPlan):
		return "invalid_plan"
	default:
		return "internal_error"
	}
}
