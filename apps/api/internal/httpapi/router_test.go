package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pinstep/api/dev/testserver"
	"pinstep/api/internal/contract"
)

func TestConfigDefaultsToThreeFreePlans(t *testing.T) {
	assert.JSONEq(t, `{"freePlans": 3}`, testserver.Start(t, testserver.Options{}).Get("/config").Body)
}

func TestUnknownRouteHasAnErrorBody(t *testing.T) {
	server := testserver.Start(t, testserver.Options{})

	for _, path := range []string{"/metrics", "/dev/generation-mode"} {
		assertError(t, http.StatusNotFound, contract.ErrorCodeInvalidRequest, server.Get(path))
	}
}

func TestUnknownMethodHasAnErrorBody(t *testing.T) {
	assertError(t, http.StatusMethodNotAllowed, contract.ErrorCodeInvalidRequest, testserver.Start(t, testserver.Options{}).Get("/generate"))
}
