package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/limiter"
	"pinstep/api/internal/llm"
	"pinstep/api/internal/photo"
	"pinstep/api/internal/planner"
	"pinstep/api/internal/repository"
)

const (
	databaseRetryDelay = 5 * time.Second
	// statusClientClosedRequest is nginx's status for a disconnect. Only logs and metrics show it.
	statusClientClosedRequest = 499
)

// apiError is an error as the client sees it.
type apiError struct {
	status  int
	code    contract.ErrorCode
	message string
	// retryDelay becomes the Retry-After header unless it is 0.
	retryDelay time.Duration
}

func (e apiError) Error() string { return e.message }

var (
	errUnknownRoute  = apiError{http.StatusNotFound, contract.ErrorCodeInvalidRequest, "route does not exist", 0}
	errUnknownMethod = apiError{http.StatusMethodNotAllowed, contract.ErrorCodeInvalidRequest, "route does not accept this method", 0}
	errBodyTooLarge  = apiError{
		http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge,
		fmt.Sprintf("request body exceeds the maximum of %d bytes", maxBodyBytes), 0,
	}
)

func newInvalidRequestError(message string) apiError {
	return apiError{http.StatusBadRequest, contract.ErrorCodeInvalidRequest, message, 0}
}

// toAPIError is the only mapping from errors to statuses. It masks the errors that can name
// internal hosts; the log has their full text.
func toAPIError(err error) apiError {
	var (
		requestErr apiError
		photoErr   *photo.InvalidError
		limitErr   *limiter.ExceededError
		modelErr   *llm.Error
	)
	switch {
	case errors.As(err, &requestErr):
		return requestErr
	case errors.Is(err, context.Canceled):
		return apiError{statusClientClosedRequest, contract.ErrorCodeInvalidRequest, "client closed the connection", 0}
	case errors.As(err, &photoErr):
		return apiError{http.StatusBadRequest, contract.ErrorCodeInvalidImage, photoErr.Error(), 0}
	case errors.As(err, &limitErr) && limitErr.Limit == limiter.LimitHourly:
		return apiError{http.StatusTooManyRequests, contract.ErrorCodeRateLimited, limitErr.Error(), limitErr.RetryDelay}
	case errors.As(err, &limitErr):
		return apiError{http.StatusServiceUnavailable, contract.ErrorCodeUnavailable, limitErr.Error(), limitErr.RetryDelay}
	case errors.Is(err, repository.ErrUnavailable):
		return apiError{http.StatusServiceUnavailable, contract.ErrorCodeUnavailable, repository.ErrUnavailable.Error(), databaseRetryDelay}
	case errors.As(err, &modelErr):
		return apiError{http.StatusBadGateway, contract.ErrorCodeModelError, "model call failed: " + string(modelErr.Cause), 0}
	case errors.Is(err, planner.ErrInvalidPlan):
		return apiError{http.StatusBadGateway, contract.ErrorCodeModelError, err.Error(), 0}
	case errors.Is(err, planner.ErrTimeout):
		return apiError{http.StatusGatewayTimeout, contract.ErrorCodeModelTimeout, err.Error(), 0}
	default:
		return apiError{http.StatusInternalServerError, contract.ErrorCodeInternalError, "internal server error", 0}
	}
}
