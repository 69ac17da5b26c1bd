package llm

import (
	"bytes"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/cenkalti/backoff/v5"
	"github.com/go-json-experiment/json"
)

const maxErrorBodyBytes = 64 << 10

// Cause tells an operator why a model call failed.
type Cause string

// The causes. docs/deployment.md gives the remedy for each.
const (
	CauseInvalidKey      Cause = "invalid_key"
	CauseUnknownModel    Cause = "unknown_model"
	CauseQuotaExhausted  Cause = "quota_exhausted"
	CauseThrottled       Cause = "throttled"
	CauseContextOverflow Cause = "context_overflow"
	CauseRejectedRequest Cause = "rejected_request"
	CauseProviderFailure Cause = "provider_failure"
	CauseConnection      Cause = "connection"
	CauseInvalidStream   Cause = "invalid_stream"
	CauseNoOutput        Cause = "no_output"
	CauseOutputTooLong   Cause = "output_too_long"
	CauseTokenLimit      Cause = "token_limit"
	CauseContentFilter   Cause = "content_filter"
	CauseRefusal         Cause = "refusal"
)

// Error is a failed model call. It holds no text from the provider, because a provider's message
// can echo the image or the API key.
type Error struct {
	Cause Cause
	// Status is the provider's HTTP status, or 0.
	Status int

	// detail is a local network error or the provider's Retry-After, which backoff.Retry looks for.
	detail error
}

func (e *Error) Error() string {
	message := "model call failed: " + string(e.Cause)
	if e.Status != 0 {
		message += fmt.Sprintf(" (HTTP %d)", e.Status)
	}
	if e.detail != nil {
		message += ": " + e.detail.Error()
	}
	return message
}

func (e *Error) Unwrap() error { return e.detail }

func isTransient(err error) bool {
	failure, isFailure := errors.AsType[*Error](err)
	return isFailure && slices.Contains([]Cause{CauseConnection, CauseThrottled, CauseProviderFailure}, failure.Cause)
}

// newConnectionError keeps only socket and TLS errors: others from net/http quote the reply.
func newConnectionError(err error) *Error {
	failure := &Error{Cause: CauseConnection}
	if socketErr, isSocketErr := errors.AsType[*net.OpError](err); isSocketErr {
		failure.detail = socketErr
	} else if certificateErr, isCertificateErr := errors.AsType[*tls.CertificateVerificationError](err); isCertificateErr {
		failure.detail = certificateErr
	} else if errors.Is(err, http.ErrSchemeMismatch) {
		failure.detail = http.ErrSchemeMismatch
	}
	return failure
}

func readErrorResponse(response *http.Response) *Error {
	// When the body is unreadable, the status alone determines the cause.
	body, _ := io.ReadAll(io.LimitReader(response.Body, maxErrorBodyBytes))
	failure := newProviderError(response.StatusCode, body)
	if delay := parseRetryAfter(response.Header.Get("Retry-After")); delay > 0 {
		failure.detail = &backoff.RetryAfterError{Duration: delay}
	}
	return failure
}

func parseRetryAfter(value string) time.Duration {
	if seconds, err := strconv.ParseInt(value, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if date, err := http.ParseTime(value); err == nil {
		return time.Until(date)
	}
	return 0
}

// newProviderError classifies an error body. status is 200 when the body arrived as a stream event.
func newProviderError(status int, body []byte) *Error {
	var decoded struct {
		Error struct {
			Code    any    `json:"code"`
			Type    string `json:"type"`
			Message string `json:"message"`
		} `json:"error"`
	}
	_ = json.Unmarshal(unwrapArray(body), &decoded) // a body of another shape leaves decoded empty

	if status == http.StatusOK {
		if code, isNumber := decoded.Error.Code.(float64); isNumber && code >= 400 && code <= 599 {
			status = int(code)
		}
	}
	description := strings.ToLower(fmt.Sprint(decoded.Error.Code, decoded.Error.Type, decoded.Error.Message))
	return &Error{Cause: classifyFailure(status, description), Status: status}
}

// unwrapArray removes the array that Gemini puts around an error body.
func unwrapArray(body []byte) []byte {
	return bytes.Trim(body, "[] \r\n")
}

func classifyFailure(status int, description string) Cause {
	switch {
	case status == http.StatusPaymentRequired, strings.Contains(description, "insufficient_quota"):
		return CauseQuotaExhausted
	case status == http.StatusTooManyRequests:
		return CauseThrottled
	case status == http.StatusRequestTimeout, status >= http.StatusInternalServerError:
		return CauseProviderFailure
	case status == http.StatusUnauthorized, status == http.StatusForbidden,
		strings.Contains(description, "api key"), strings.Contains(description, "api_key"):
		return CauseInvalidKey
	case status == http.StatusNotFound, strings.Contains(description, "model_not_found"):
		return CauseUnknownModel
	case strings.Contains(description, "context_size"), strings.Contains(description, "context_length"):
		return CauseContextOverflow
	case strings.Contains(description, "content_filter"):
		return CauseContentFilter
	case status == http.StatusOK && !strings.Contains(description, "invalid_request"):
		return CauseProviderFailure
	default:
		return CauseRejectedRequest
	}
}
