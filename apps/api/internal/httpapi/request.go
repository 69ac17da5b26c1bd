package httpapi

import (
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json"
	"github.com/segmentio/asm/base64"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/photo"
	"pinstep/api/internal/planner"
)

const maxBodyBytes = 4 << 20

// readGenerateRequest reads and validates the body. Its errors name a field and never quote a
// value, because any value can be the photo.
func (h *handlers) readGenerateRequest(c *gin.Context) (planner.Request, error) {
	body, err := decodeBody(c)
	if err != nil {
		return planner.Request{}, err
	}
	if err := validateFields(body); err != nil {
		return planner.Request{}, err
	}
	jpeg, err := decodeImage(body.Image)
	if err != nil {
		return planner.Request{}, err
	}
	preparedPhoto, err := h.Planner.PreparePhoto(jpeg)
	if err != nil {
		return planner.Request{}, err
	}
	return planner.Request{
		Photo:     preparedPhoto,
		TopicHint: body.TopicHint,
		StepSize:  body.StepSize,
		Voice:     body.Voice,
		Language:  body.Language,
	}, nil
}

func decodeBody(c *gin.Context) (contract.GenerateRequest, error) {
	var body contract.GenerateRequest
	if c.Request.ContentLength > maxBodyBytes {
		return body, errBodyTooLarge
	}
	data, err := io.ReadAll(io.LimitReader(c.Request.Body, maxBodyBytes+1))
	switch {
	case errors.Is(err, os.ErrDeadlineExceeded):
		return body, newInvalidRequestError("request body did not arrive within REQUEST_READ_TIMEOUT")
	case err != nil:
		return body, newInvalidRequestError("request body is incomplete")
	case len(data) > maxBodyBytes:
		return body, errBodyTooLarge
	case len(data) == 0:
		return body, newInvalidRequestError("request body is empty; expected a JSON object")
	}

	err = json.Unmarshal(data, &body)
	if typeErr, isTypeErr := errors.AsType[*json.SemanticError](err); isTypeErr && typeErr.JSONPointer != "" {
		return body, newInvalidRequestError(fmt.Sprintf("field %s must be a string", typeErr.JSONPointer.LastToken()))
	}
	if err != nil {
		return body, newInvalidRequestError("request body is not a valid JSON object")
	}
	return body, nil
}

func validateFields(body contract.GenerateRequest) error {
	fields := []struct {
		name, value string
		isValid     bool
	}{
		{"image", body.Image, true},
		{"topicHint", string(body.TopicHint), body.TopicHint.Valid()},
		{"stepSize", string(body.StepSize), body.StepSize.Valid()},
		{"voice", string(body.Voice), body.Voice.Valid()},
		{"language", string(body.Language), body.Language.Valid()},
	}
	for _, field := range fields {
		if field.value == "" {
			return newInvalidRequestError(fmt.Sprintf("field %s is missing or empty", field.name))
		}
		if !field.isValid {
			return newInvalidRequestError(fmt.Sprintf("field %s has a value that openapi.yaml does not list", field.name))
		}
	}
	return nil
}

// decodeImage accepts standard base64 with or without padding, line breaks and a data URL prefix.
func decodeImage(encoded string) ([]byte, error) {
	if strings.HasPrefix(encoded, "data:") {
		_, encoded, _ = strings.Cut(encoded, ",")
	}
	jpeg, err := base64.RawStdEncoding.DecodeString(strings.TrimRight(encoded, "=\r\n"))
	if err != nil {
		return nil, &photo.InvalidError{Reason: "is not standard base64"}
	}
	return jpeg, nil
}
