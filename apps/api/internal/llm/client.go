// Package llm is a streaming client for OpenAI-compatible Chat Completions endpoints.
// It knows nothing about plans.
package llm

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/cenkalti/backoff/v5"
)

const (
	maxAttemptCount        = 3
	initialRetryInterval   = 250 * time.Millisecond
	maxIdleConnectionCount = 128
	// connectTimeout leaves time for another attempt when a host drops packets.
	connectTimeout = 5 * time.Second
	// pingInterval detects a dead HTTP/2 connection, which all calls would otherwise keep sharing.
	pingInterval = 15 * time.Second
)

// Options identify the endpoint and the model.
type Options struct {
	BaseURL url.URL
	Model   string
	// APIKey is sent as a bearer token unless it is empty.
	APIKey string
	// ExtraBody is merged over the top level of each request.
	ExtraBody ExtraBody
}

// Client is safe for concurrent use.
type Client struct {
	options    Options
	httpClient *http.Client
}

// NewClient returns a client with its own connection pool.
func NewClient(options Options) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.DialContext = (&net.Dialer{Timeout: connectTimeout}).DialContext
	transport.HTTP2 = &http.HTTP2Config{SendPingTimeout: pingInterval}
	transport.MaxIdleConns = maxIdleConnectionCount
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount
	return &Client{
		options: options,
		httpClient: &http.Client{
			Transport: transport,
			// The image goes only to the configured endpoint.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// OpenStream sends request and returns when the first output has arrived. Until then it retries
// transient failures, within the deadline of ctx. Cancelling ctx closes the connection, which stops
// the model. The caller closes the stream.
func (c *Client) OpenStream(ctx context.Context, request Request) (*Stream, error) {
	policy := backoff.NewExponentialBackOff()
	policy.InitialInterval = initialRetryInterval
	retryOptions := []backoff.RetryOption{backoff.WithBackOff(policy), backoff.WithMaxTries(maxAttemptCount)}
	if deadline, hasDeadline := ctx.Deadline(); hasDeadline {
		retryOptions = append(retryOptions, backoff.WithMaxElapsedTime(time.Until(deadline)))
	}
	return backoff.Retry(ctx, func() (*Stream, error) {
		stream, err := c.sendRequest(ctx, request)
		if isTransient(err) {
			return nil, err
		}
		return stream, backoff.Permanent(err)
	}, retryOptions...)
}

func (c *Client) sendRequest(ctx context.Context, request Request) (*Stream, error) {
	httpRequest, err := c.buildHTTPRequest(ctx, request)
	if err != nil {
		return nil, fmt.Errorf("build model request: %w", err)
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return nil, newConnectionError(err)
	}
	if response.StatusCode != http.StatusOK {
		defer response.Body.Close()
		return nil, readErrorResponse(response)
	}
	stream := newStream(response.Body)
	// A permanent failure stays in the stream, so that the caller gets its usage too.
	if err := stream.waitForOutput(); isTransient(err) {
		stream.Close()
		return nil, err
	}
	return stream, nil
}
