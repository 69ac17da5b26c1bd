package httpapi

import (
	"fmt"
	"io"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json"

	"pinstep/api/internal/contract"
)

const (
	eventStreamType   = "text/event-stream"
	maxDiscardedBytes = 32 << 20
)

func writeJSON(c *gin.Context, status int, body any) {
	c.Data(status, "application/json", mustMarshal(body))
}

// writeEvent ignores a failed write, because net/http then cancels the request's context.
func writeEvent(c *gin.Context, name string, data any) {
	if !c.Writer.Written() {
		c.Header("Content-Type", eventStreamType)
		c.Header("Cache-Control", "no-store, no-transform")
		c.Header("X-Accel-Buffering", "no") // turns off nginx's response buffering
	}
	fmt.Fprintf(c.Writer, "event: %s\ndata: %s\n\n", name, mustMarshal(data))
	c.Writer.Flush()
}

// writeError logs err and sends it as an HTTP error, or as the last event of a started stream.
func writeError(c *gin.Context, err error) {
	failure := toAPIError(err)
	level := slog.LevelInfo
	if failure.status >= http.StatusInternalServerError {
		level = slog.LevelError
	}
	getLogEntry(c).addAttributes(level, "error", err.Error())

	body := contract.ErrorResponse{Error: contract.ErrorDetail{Code: failure.code, Message: failure.message}}
	if c.Writer.Written() {
		writeEvent(c, "error", body)
		return
	}
	if failure.retryDelay > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(failure.retryDelay.Seconds()))))
	}
	writeJSONAndClose(c, failure.status, body)
}

// writeJSONAndClose replies at once, then discards the rest of the request body. Most HTTP clients
// read the reply only after their upload: closing earlier would give them a reset connection instead.
func writeJSONAndClose(c *gin.Context, status int, body any) {
	_ = http.NewResponseController(c.Writer).EnableFullDuplex() // supported by every net/http server
	c.Header("Connection", "close")
	writeJSON(c, status, body)
	c.Writer.Flush()
	_, _ = io.CopyN(io.Discard, c.Request.Body, maxDiscardedBytes)
}

// mustMarshal encodes a contract type. The normalizer leaves no value that JSON cannot represent.
func mustMarshal(value any) []byte {
	data, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return data
}
