// Package fakemodel is the server side of streaming Chat Completions, for the dev server, the tests
// and the benchmark.
package fakemodel

import (
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/go-json-experiment/json"
)

const (
	// tokenLength is the number of characters that count as one token.
	tokenLength = 4
	// InputTokens is the prompt size that every reply reports.
	InputTokens = 2000
)

type object = map[string]any

// Reply streams Output as a model would. It is an http.Handler.
type Reply struct {
	Output string
	// IsTokenized sends one chunk per token instead of one chunk in all.
	IsTokenized     bool
	FirstChunkDelay time.Duration
	ChunkInterval   time.Duration
}

func (r Reply) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	DiscardBody(request)
	characters := []rune(r.Output)
	chunkLength := max(len(characters), 1)
	if r.IsTokenized {
		chunkLength = tokenLength
	}
	// Absolute times keep timer latency from accumulating.
	sendAt := time.Now().Add(r.FirstChunkDelay)
	for chunk := range slices.Chunk(characters, chunkLength) {
		select {
		case <-request.Context().Done():
			return
		case <-time.After(time.Until(sendAt)):
		}
		WriteOutput(writer, string(chunk))
		sendAt = sendAt.Add(r.ChunkInterval)
	}
	writeChunk(writer, object{"choices": []object{{"index": 0, "delta": object{}, "finish_reason": "stop"}}})
	writeChunk(writer, object{
		"choices": []object{},
		"usage":   object{"prompt_tokens": InputTokens, "completion_tokens": CountTokens(r.Output)},
	})
	fmt.Fprint(writer, "data: [DONE]\n\n")
}

// CountTokens returns the number of tokens that a reply reports for output.
func CountTokens(output string) int {
	return (len([]rune(output)) + tokenLength - 1) / tokenLength
}

// WriteOutput sends one chunk of output.
func WriteOutput(writer http.ResponseWriter, output string) {
	writeChunk(writer, object{"choices": []object{{"index": 0, "delta": object{"content": output}, "finish_reason": nil}}})
}

// WriteError sends an error response in the OpenAI format.
func WriteError(writer http.ResponseWriter, status int, message string) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.MarshalWrite(writer, object{"error": object{"message": message}}) // fails only after a disconnect
}

func writeChunk(writer http.ResponseWriter, chunk object) {
	chunk["id"], chunk["object"], chunk["model"] = "chatcmpl-fake", "chat.completion.chunk", "fake"
	writer.Header().Set("Content-Type", "text/event-stream")
	fmt.Fprint(writer, "data: ")
	_ = json.MarshalWrite(writer, chunk) // fails only after a disconnect
	fmt.Fprint(writer, "\n\n")
	writer.(http.Flusher).Flush()
}
