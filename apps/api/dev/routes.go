package main

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/go-json-experiment/json"
	"github.com/rs/cors"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/internal/contract"
)

type modeBody struct {
	Mode     generationMode `json:"mode"`
	IsCanned bool           `json:"isCanned"`
}

type devRoutes struct {
	api      http.Handler
	modes    *modeStore
	isCanned bool
}

// addDevRoutes puts CORS, /dev/generation-mode and the malformed and hang modes in front of api.
func addDevRoutes(api http.Handler, modes *modeStore, isCanned bool) http.Handler {
	routes := devRoutes{api: api, modes: modes, isCanned: isCanned}
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.HandleFunc("POST /generate", routes.generatePlan)
	mux.HandleFunc("GET /dev/generation-mode", routes.getMode)
	mux.HandleFunc("PUT /dev/generation-mode", routes.putMode)
	return cors.New(cors.Options{
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After", "X-Request-Id"},
	}).Handler(mux)
}

// generatePlan answers the two modes that the API would turn into well-formed errors.
func (r devRoutes) generatePlan(writer http.ResponseWriter, request *http.Request) {
	switch r.modes.getMode() {
	case modeMalformed:
		fakemodel.DiscardBody(request)
		writer.Header().Set("Content-Type", "text/event-stream")
		fmt.Fprint(writer, "event: plan\ndata: {\"topic\": \"tidy\", \"steps\": [\n\n")
	case modeHang:
		fakemodel.WaitForDisconnect(request)
	default:
		r.api.ServeHTTP(writer, request)
	}
}

func (r devRoutes) getMode(writer http.ResponseWriter, _ *http.Request) {
	writeJSON(writer, http.StatusOK, modeBody{Mode: r.modes.getMode(), IsCanned: r.isCanned})
}

func (r devRoutes) putMode(writer http.ResponseWriter, request *http.Request) {
	var body modeBody
	if json.UnmarshalRead(request.Body, &body) != nil || !slices.Contains(generationModes, body.Mode) {
		writeJSON(writer, http.StatusBadRequest, contract.ErrorResponse{Error: contract.ErrorDetail{
			Code:    contract.ErrorCodeInvalidRequest,
			Message: fmt.Sprintf("expected a JSON object whose field mode is one of %v", generationModes),
		}})
		return
	}
	r.modes.setMode(body.Mode)
	r.getMode(writer, request)
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.MarshalWrite(writer, body) // fails only after a disconnect
}
