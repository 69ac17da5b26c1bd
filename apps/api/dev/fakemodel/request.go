package fakemodel

import (
	"encoding/base64"
	"io"
	"net/http"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// Request is what the llm client sent.
type Request struct {
	SystemMessage string
	UserMessage   string
	JPEG          []byte
	Schema        jsontext.Value
}

// ReadRequest fails unless the body holds a system message, then a user message of an image and a text.
func ReadRequest(httpRequest *http.Request) (Request, error) {
	var body struct {
		Messages [2]struct {
			Content jsontext.Value `json:"content"`
		} `json:"messages"`
		ResponseFormat struct {
			JSONSchema struct {
				Schema jsontext.Value `json:"schema"`
			} `json:"json_schema"`
		} `json:"response_format"`
	}
	if err := json.UnmarshalRead(httpRequest.Body, &body); err != nil {
		return Request{}, err
	}
	var parts [2]struct {
		Text     string `json:"text"`
		ImageURL struct {
			URL string `json:"url"`
		} `json:"image_url"`
	}
	if err := json.Unmarshal(body.Messages[1].Content, &parts); err != nil {
		return Request{}, err
	}
	jpeg, err := base64.StdEncoding.DecodeString(strings.TrimPrefix(parts[0].ImageURL.URL, "data:image/jpeg;base64,"))
	if err != nil {
		return Request{}, err
	}
	request := Request{UserMessage: parts[1].Text, JPEG: jpeg, Schema: body.ResponseFormat.JSONSchema.Schema}
	err = json.Unmarshal(body.Messages[0].Content, &request.SystemMessage)
	return request, err
}

// DiscardBody reads the body to its end, after which net/http can detect a disconnect.
func DiscardBody(request *http.Request) {
	_, _ = io.Copy(io.Discard, request.Body) // fails only after a disconnect
}

// WaitForDisconnect blocks until the client of request closes its connection.
func WaitForDisconnect(request *http.Request) {
	DiscardBody(request)
	<-request.Context().Done()
}
