package llm

import (
	"context"
	"errors"
	"net"
	"net/http"
	"slices"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/segmentio/asm/base64"
)

const maxCompletionTokens = 8192

// Request asks for one JSON document about one image.
type Request struct {
	SystemMessage string
	UserMessage   string
	JPEG          []byte
	SchemaName    string
	// Schema is raw JSON because its property order is the model's generation order.
	Schema jsontext.Value
}

// ExtraBody holds top-level request fields. A null value removes the field.
type ExtraBody map[string]jsontext.Value

// UnmarshalText parses a JSON object.
func (e *ExtraBody) UnmarshalText(text []byte) error {
	if json.Unmarshal(text, (*map[string]jsontext.Value)(e)) != nil {
		return errors.New(`expected a JSON object, such as {"store":null}`)
	}
	return nil
}

type object = map[string]any

// jpegDataURL encodes itself into the JSON encoder's buffer, which saves a copy of the image.
type jpegDataURL []byte

func (d jpegDataURL) AppendText(buffer []byte) ([]byte, error) {
	buffer = append(buffer, "data:image/jpeg;base64,"...)
	start, encodedLength := len(buffer), base64.StdEncoding.EncodedLen(len(d))
	buffer = slices.Grow(buffer, encodedLength)[:start+encodedLength]
	base64.StdEncoding.Encode(buffer[start:], d)
	return buffer, nil
}

func (c *Client) buildHTTPRequest(ctx context.Context, request Request) (*http.Request, error) {
	body, err := json.Marshal(c.buildBody(request), json.Deterministic(true))
	if err != nil {
		return nil, err
	}
	endpoint := c.options.BaseURL.JoinPath("chat/completions").String()
	// Unlike bytes.Reader, net.Buffers releases body once it is sent, not when the reply ends.
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, &net.Buffers{body})
	if err != nil {
		return nil, err
	}
	httpRequest.ContentLength = int64(len(body))
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Accept", "text/event-stream")
	if c.options.APIKey != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+c.options.APIKey)
	}
	return httpRequest, nil
}

// buildBody sets no temperature, detail or reasoning_effort: no value works on every endpoint.
func (c *Client) buildBody(request Request) object {
	body := object{
		"model":                 c.options.Model,
		"stream":                true,
		"stream_options":        object{"include_usage": true},
		"max_completion_tokens": maxCompletionTokens,
		// Without store: false, a provider's project setting can store the image.
		"store": false,
		"messages": []object{
			{"role": "system", "content": request.SystemMessage},
			{"role": "user", "content": []object{
				{"type": "image_url", "image_url": object{"url": jpegDataURL(request.JPEG)}},
				{"type": "text", "text": request.UserMessage},
			}},
		},
		"response_format": object{
			"type":        "json_schema",
			"json_schema": object{"name": request.SchemaName, "strict": true, "schema": request.Schema},
		},
	}
	for name, value := range c.options.ExtraBody {
		if value.Kind() == jsontext.KindNull {
			delete(body, name)
		} else {
			body[name] = value
		}
	}
	return body
}
