package llm

import (
	"bufio"
	"errors"
	"io"
	"iter"
	"net/http"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/tmaxmax/go-sse"
)

const (
	maxEventBytes = 1 << 20
	// maxOutputBytes stops a model whose server ignores max_completion_tokens.
	maxOutputBytes = 16 * maxCompletionTokens
)

// Usage is the token count that the endpoint reported. It is zero when the endpoint reported none.
type Usage struct {
	InputTokens  int `json:"prompt_tokens"`
	OutputTokens int `json:"completion_tokens"`
}

type chunk struct {
	Choices []struct {
		Delta struct {
			Content string `json:"content"`
			Refusal string `json:"refusal"`
		} `json:"delta"`
		FinishReason string `json:"finish_reason"`
	} `json:"choices"`
	Usage *Usage          `json:"usage"`
	Error *jsontext.Value `json:"error"`
}

// Stream reads the text that the model writes.
type Stream struct {
	// Usage is final once Read has returned an error or io.EOF.
	Usage Usage

	body          io.ReadCloser
	readEvent     func() (sse.Event, error, bool)
	stopEvents    func()
	pendingOutput string
	outputBytes   int
	// finishErr is the failure that a finish_reason announced. The usage arrives after it.
	finishErr error
	err       error
}

func newStream(body io.ReadCloser) *Stream {
	// The blank line dispatches a last event that the server left unterminated.
	events := sse.Read(io.MultiReader(body, strings.NewReader("\n\n")), &sse.ReadConfig{MaxEventSize: maxEventBytes})
	readEvent, stopEvents := iter.Pull2(events)
	return &Stream{body: body, readEvent: readEvent, stopEvents: stopEvents}
}

// Read returns io.EOF after a complete reply, and an *Error after any other.
func (s *Stream) Read(buffer []byte) (int, error) {
	if err := s.waitForOutput(); err != nil {
		return 0, err
	}
	byteCount := copy(buffer, s.pendingOutput)
	s.pendingOutput = s.pendingOutput[byteCount:]
	return byteCount, nil
}

// Close releases the connection. Before the end of the reply, that stops the model.
func (s *Stream) Close() {
	s.stopEvents()
	s.body.Close()
}

func (s *Stream) waitForOutput() error {
	for s.pendingOutput == "" && s.err == nil {
		s.err = s.readChunk()
	}
	return s.err
}

func (s *Stream) readChunk() error {
	event, err, hasEvent := s.readEvent()
	switch {
	case errors.Is(err, bufio.ErrTooLong):
		return &Error{Cause: CauseOutputTooLong}
	case err != nil:
		return newConnectionError(err)
	case !hasEvent || event.Data == "[DONE]":
		return s.getFinalError()
	case event.Data == "":
		return nil
	}
	var decoded chunk
	if json.Unmarshal(unwrapArray([]byte(event.Data)), &decoded, jsontext.AllowInvalidUTF8(true)) != nil {
		return &Error{Cause: CauseInvalidStream}
	}
	if decoded.Error != nil {
		return newProviderError(http.StatusOK, []byte(event.Data))
	}
	return s.applyChunk(decoded)
}

func (s *Stream) applyChunk(decoded chunk) error {
	if decoded.Usage != nil {
		s.Usage = Usage{InputTokens: max(decoded.Usage.InputTokens, 0), OutputTokens: max(decoded.Usage.OutputTokens, 0)}
	}
	if len(decoded.Choices) == 0 {
		return nil
	}
	choice := decoded.Choices[0]
	switch {
	case choice.Delta.Refusal != "":
		s.finishErr = &Error{Cause: CauseRefusal}
	case choice.FinishReason == "length":
		s.finishErr = &Error{Cause: CauseTokenLimit}
	case strings.HasPrefix(choice.FinishReason, "content_filter"):
		s.finishErr = &Error{Cause: CauseContentFilter}
	}
	s.outputBytes += len(choice.Delta.Content)
	if s.outputBytes > maxOutputBytes {
		return &Error{Cause: CauseOutputTooLong}
	}
	s.pendingOutput = choice.Delta.Content
	return nil
}

func (s *Stream) getFinalError() error {
	switch {
	case s.finishErr != nil:
		return s.finishErr
	case s.outputBytes == 0:
		return &Error{Cause: CauseNoOutput}
	default:
		return io.EOF
	}
}
