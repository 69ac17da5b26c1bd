package testsupport

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"pinstep/api/dev/fakemodel"
)

// The parts of ModelOutput, for tests that send it piece by piece.
const (
	OutputHeader    = `{"topic": "tidy", "title": "Clear the desk", "summary": "Dishes first.", "steps": [`
	OutputFirstStep = `{"text": "Rinse the mug", "detail": "", "group": "", "bbox_2d": [100, 600, 300, 900], "cheer": "Clean mug."}`
	OutputRemainder = `, {"text": "Coil the cable", "detail": "The white one.", "group": "", "bbox_2d": [], "cheer": "No knots."}], "meta": {}}`

	// ModelOutput is a valid reply with two steps.
	ModelOutput = OutputHeader + OutputFirstStep + OutputRemainder
)

// Model is a Chat Completions endpoint on loopback.
type Model struct {
	URL       url.URL
	CallCount atomic.Int32
}

// StartModel serves handler until the test ends.
func StartModel(t testing.TB, handler http.Handler) *Model {
	model := &Model{}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		model.CallCount.Add(1)
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	model.URL = url.URL{Scheme: "http", Host: server.Listener.Addr().String(), Path: "/v1"}
	return model
}

// PausingModel writes ModelOutput up to the end of its first step, and the rest after Resume.
type PausingModel struct {
	resumed chan struct{}
	// Disconnected receives a value when a caller disconnects during the pause.
	Disconnected chan struct{}
}

// NewPausingModel returns a model that has not been resumed.
func NewPausingModel() *PausingModel {
	return &PausingModel{resumed: make(chan struct{}), Disconnected: make(chan struct{}, 1)}
}

// Resume lets all current and later calls finish.
func (m *PausingModel) Resume() { close(m.resumed) }

func (m *PausingModel) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	fakemodel.DiscardBody(request)
	fakemodel.WriteOutput(writer, OutputHeader+OutputFirstStep)
	select {
	case <-m.resumed:
		fakemodel.WriteOutput(writer, OutputRemainder)
	case <-request.Context().Done():
		m.Disconnected <- struct{}{}
	}
}

// NewRawModel returns a model that answers every call with status and body, byte for byte.
func NewRawModel(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		fakemodel.DiscardBody(request)
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body) // fails only after a disconnect
	}
}

// HangingModel never answers.
var HangingModel = http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) { fakemodel.WaitForDisconnect(request) })

// NewRecordingModel returns a model that answers with ModelOutput, and the requests that it received.
func NewRecordingModel(t testing.TB) (http.HandlerFunc, <-chan fakemodel.Request) {
	requests := make(chan fakemodel.Request, 1)
	return func(writer http.ResponseWriter, httpRequest *http.Request) {
		request, err := fakemodel.ReadRequest(httpRequest)
		assert.NoError(t, err)
		requests <- request
		fakemodel.WriteOutput(writer, ModelOutput)
	}, requests
}
