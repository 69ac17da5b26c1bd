package testserver

import (
	"encoding/base64"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/require"
	"github.com/tmaxmax/go-sse"

	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
)

const eventStreamType = "text/event-stream"

// StreamHeader asks for an event stream.
var StreamHeader = http.Header{"Accept": {eventStreamType}}

var schemaNamesByEvent = map[string]string{
	"plan_header": "PlanHeader",
	"step":        "GeneratedStep",
	"plan":        "GeneratedPlan",
	"error":       "ErrorResponse",
}

// Client calls the API and checks every response against openapi.yaml.
type Client struct {
	T   testing.TB
	URL string
}

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   string
	// Events is set for an event stream.
	Events []sse.Event
	// Error is set for a status of 400 or more.
	Error contract.ErrorDetail
}

// BuildBody returns a valid body for POST /generate with the fields in overrides replaced.
func BuildBody(t testing.TB, overrides map[string]any) string {
	fields := map[string]any{
		"image":     base64.StdEncoding.EncodeToString(testsupport.EncodeJPEG(t, 40, 30)),
		"topicHint": "auto",
		"stepSize":  "tiny",
		"voice":     "warm",
		"language":  "en",
	}
	maps.Copy(fields, overrides)
	body, err := json.Marshal(fields)
	require.NoError(t, err)
	return string(body)
}

// Get requests path.
func (c Client) Get(path string) Response {
	return c.ReadResponse(c.OpenResponse(http.MethodGet, path, nil, nil))
}

// Generate posts a valid body to /generate.
func (c Client) Generate(header http.Header) Response {
	return c.PostBody(BuildBody(c.T, nil), header)
}

// PostBody posts body to /generate.
func (c Client) PostBody(body string, header http.Header) Response {
	return c.ReadResponse(c.OpenResponse(http.MethodPost, "/generate", strings.NewReader(body), header))
}

// OpenStream starts a streamed generation and returns when its first event has been sent.
func (c Client) OpenStream() *http.Response {
	return c.OpenResponse(http.MethodPost, "/generate", strings.NewReader(BuildBody(c.T, nil)), StreamHeader)
}

// OpenResponse returns when the response header has arrived.
func (c Client) OpenResponse(method, path string, body io.Reader, header http.Header) *http.Response {
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.URL+path, body)
	require.NoError(c.T, err)
	maps.Copy(request.Header, header)
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.T, err)
	return response
}

// ReadResponse reads, closes and validates httpResponse.
func (c Client) ReadResponse(httpResponse *http.Response) Response {
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.T, err)
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: string(body)}

	isStream := response.Header.Get("Content-Type") == eventStreamType
	c.requireDocumented(httpResponse, body, isStream)
	if isStream {
		for event, err := range sse.Read(strings.NewReader(response.Body), nil) {
			require.NoError(c.T, err)
			testsupport.RequireSchema(c.T, schemaNamesByEvent[event.Type], []byte(event.Data))
			response.Events = append(response.Events, event)
		}
	}
	if response.Status >= http.StatusBadRequest {
		var errorResponse contract.ErrorResponse
		require.NoError(c.T, json.Unmarshal(body, &errorResponse))
		response.Error = errorResponse.Error
	}
	return response
}

// requireDocumented validates the response of an operation that openapi.yaml has.
func (c Client) requireDocumented(response *http.Response, body []byte, isStream bool) {
	document, request := testsupport.LoadContract(c.T), response.Request
	pathItem := document.Paths.Value(request.URL.Path)
	if pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   &routers.Route{Spec: document, Operation: pathItem.GetOperation(request.Method)},
		},
		Status:  response.StatusCode,
		Header:  response.Header,
		Options: &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: isStream},
	}
	require.NoError(c.T, openapi3filter.ValidateResponse(c.T.Context(), input.SetBodyBytes(body)))
}

// ListEventTypes returns the names of the events, in order.
func (r Response) ListEventTypes() []string {
	var types []string
	for _, event := range r.Events {
		types = append(types, event.Type)
	}
	return types
}
