package llm

import (
	"net/http"
	"strings"
	"testing"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testsupport"
)

const outputChunk = `{"choices": [{"delta": {"content": "ok"}}]}`

func formatEvents(chunks ...string) string {
	return "data: " + strings.Join(chunks, "\n\ndata: ") + "\n\n"
}

func replayStream(t *testing.T, stream string) completion {
	return callModel(t, testsupport.NewRawModel(http.StatusOK, stream))
}

func TestRecordedOllamaStreamIsReadCompletely(t *testing.T) {
	actual := replayStream(t, readRecording(t, "ollama_200_complete.sse"))

	require.NoError(t, actual.err)
	assert.True(t, jsontext.Value(actual.output).IsValid())
	assert.Equal(t, Usage{InputTokens: 160, OutputTokens: 309}, actual.usage)
}

func TestRecordedTokenLimitFailsWithItsUsage(t *testing.T) {
	actual := replayStream(t, readRecording(t, "llama_cpp_200_token_limit.sse"))

	assertCause(t, CauseTokenLimit, actual.err)
	assert.Equal(t, Usage{InputTokens: 158, OutputTokens: 40}, actual.usage)
}

func TestReplyOfOnlyReasoningFailsWithItsUsage(t *testing.T) {
	actual := replayStream(t, formatEvents(`{"choices": [{"finish_reason": "length"}], "usage": {"completion_tokens": 8192}}`))

	assertCause(t, CauseTokenLimit, actual.err)
	assert.Equal(t, Usage{OutputTokens: 8192}, actual.usage)
}

func TestStreamVariantsGiveTheSameOutput(t *testing.T) {
	for name, stream := range map[string]string{
		"with [DONE]":             formatEvents(outputChunk, "[DONE]"),
		"without [DONE]":          formatEvents(outputChunk),
		"unterminated last event": "data:" + outputChunk,
		"comment lines":           ": processing\n\nevent: ping\n\n" + formatEvents(outputChunk),
		"CRLF":                    strings.ReplaceAll(formatEvents(outputChunk, "[DONE]"), "\n", "\r\n"),
		"null values":             formatEvents(`{"choices": [{"delta": {"content": null, "refusal": null}}], "usage": null, "error": null}`, outputChunk),
		"empty choices":           formatEvents(`{"choices": []}`, outputChunk),
		"reasoning":               formatEvents(`{"choices": [{"delta": {"reasoning": "a", "reasoning_content": "b"}}]}`, outputChunk),
		"event over 64 KB":        formatEvents(`{"padding": "`+strings.Repeat("x", 100_000)+`"}`, outputChunk),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, completion{output: "ok", attemptCount: 1}, replayStream(t, stream))
		})
	}
}

func TestUsageOnEveryChunkIsNotSummed(t *testing.T) {
	actual := replayStream(t, formatEvents(
		`{"usage": {"prompt_tokens": 9, "completion_tokens": 1}}`, outputChunk, `{"usage": {"prompt_tokens": 9, "completion_tokens": 2}}`,
	))

	assert.Equal(t, Usage{InputTokens: 9, OutputTokens: 2}, actual.usage)
}

func TestFailedStreamGivesItsCauseWithoutARetry(t *testing.T) {
	for expected, stream := range map[Cause]string{
		CauseContentFilter:   formatEvents(outputChunk, `{"choices": [{"finish_reason": "content_filter: PROHIBITED"}]}`),
		CauseRefusal:         formatEvents(`{"choices": [{"delta": {"refusal": "I cannot help."}}]}`),
		CauseProviderFailure: formatEvents(outputChunk, `{"error": {"code": null, "message": "overloaded"}}`),
		CauseNoOutput:        formatEvents("[DONE]"),
		CauseInvalidStream:   formatEvents("not JSON"),
		CauseOutputTooLong:   formatEvents(strings.Replace(outputChunk, "ok", strings.Repeat("x", maxOutputBytes+1), 1)),
	} {
		t.Run(string(expected), func(t *testing.T) {
			actual := replayStream(t, stream)

			assertCause(t, expected, actual.err)
			assert.Equal(t, 1, actual.attemptCount)
		})
	}
}
