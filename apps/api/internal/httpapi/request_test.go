package httpapi_test

import (
	"encoding/base64"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
)

type badRequest struct{ body, expectedMessage string }

func assertRejected(t *testing.T, expectedStatus int, expectedCode contract.ErrorCode, requestsByName map[string]badRequest) {
	server := testserver.Start(t, testserver.Options{})
	for name, request := range requestsByName {
		actual := server.PostBody(request.body, testserver.StreamHeader)

		assertError(t, expectedStatus, expectedCode, actual)
		assert.Contains(t, actual.Error.Message, request.expectedMessage, name)
	}
	assert.Zero(t, server.Model.CallCount.Load(), "a rejected request reached the model")
	assert.Empty(t, server.ReadUsage(), "a rejected request used the daily limit")
}

func buildBodyWithField(t *testing.T, name string, value any) string {
	return testserver.BuildBody(t, map[string]any{name: value})
}

func TestGenerateRejectsInvalidRequest(t *testing.T) {
	assertRejected(t, http.StatusBadRequest, contract.ErrorCodeInvalidRequest, map[string]badRequest{
		"empty":             {"", "empty"},
		"not JSON":          {"image=abc", "not a valid JSON object"},
		"array":             {"[]", "not a valid JSON object"},
		"trailing text":     {testserver.BuildBody(t, nil) + "x", "not a valid JSON object"},
		"deeply nested":     {`{"extra":` + strings.Repeat("[", 1_000_000), "not a valid JSON object"},
		"no fields":         {"{}", "field image is missing"},
		"null field":        {buildBodyWithField(t, "voice", nil), "field voice is missing"},
		"wrong type":        {buildBodyWithField(t, "image", 42), "field image must be a string"},
		"unknown hint":      {buildBodyWithField(t, "topicHint", "other"), "field topicHint has a value"},
		"unknown step size": {buildBodyWithField(t, "stepSize", "huge"), "field stepSize has a value"},
		"unknown voice":     {buildBodyWithField(t, "voice", "loud"), "field voice has a value"},
		"unknown language":  {buildBodyWithField(t, "language", "it"), "field language has a value"},
	})
}

func TestGenerateRejectsInvalidImage(t *testing.T) {
	assertRejected(t, http.StatusBadRequest, contract.ErrorCodeInvalidImage, map[string]badRequest{
		"not base64": {buildBodyWithField(t, "image", "not base64!"), "base64"},
		"text":       {buildBodyWithField(t, "image", []byte("hello")), "text/plain"},
		"PNG":        {buildBodyWithField(t, "image", []byte("\x89PNG\r\n\x1a\n")), "image/png"},
		"4032 px":    {buildBodyWithField(t, "image", testsupport.EncodeJPEG(t, 4032, 8)), "image long edge is 4032 px; maximum is 1600"},
	})
}

func TestGenerateRejectsOversizeBody(t *testing.T) {
	assertRejected(t, http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge, map[string]badRequest{
		"one byte over": {strings.Repeat(" ", 4<<20+1), "4194304 bytes"},
		"20 MB":         {strings.Repeat(" ", 20_000_000), "4194304 bytes"},
	})
}

func TestGenerateRejectsOversizeBodyOfUndeclaredLength(t *testing.T) {
	server := testserver.Start(t, testserver.Options{})
	chunkedBody := io.MultiReader(strings.NewReader(strings.Repeat(" ", 5<<20)))

	actual := server.ReadResponse(server.OpenResponse(http.MethodPost, "/generate", chunkedBody, nil))

	assertError(t, http.StatusRequestEntityTooLarge, contract.ErrorCodePayloadTooLarge, actual)
}

func TestBase64VariantsGiveTheSamePhoto(t *testing.T) {
	model, requests := testsupport.NewRecordingModel(t)
	server := testserver.Start(t, testserver.Options{Model: model})
	expected := testsupport.EncodeJPEG(t, 40, 30)
	encoded := base64.StdEncoding.EncodeToString(expected)

	for _, image := range []string{
		encoded,
		strings.TrimRight(encoded, "="),
		encoded[:76] + "\r\n" + encoded[76:] + "\n",
		"data:image/jpeg;base64," + encoded,
	} {
		require.Equal(t, http.StatusOK, server.PostBody(buildBodyWithField(t, "image", image), nil).Status)
		assert.Equal(t, expected, (<-requests).JPEG)
	}
}
