package httpapi

import (
	"cmp"
	"crypto/rand"
	"fmt"
	"log/slog"
	"runtime"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
)

const logEntryKey = "logEntry"

// logEntry collects the attributes of the one log line that each request gets.
type logEntry struct {
	level      slog.Level
	attributes []any
}

// addAttributes appends key-value pairs and raises the line's level to at least level.
func (e *logEntry) addAttributes(level slog.Level, attributes ...any) {
	e.level = max(e.level, level)
	e.attributes = append(e.attributes, attributes...)
}

func getLogEntry(c *gin.Context) *logEntry {
	return c.MustGet(logEntryKey).(*logEntry)
}

// observeRequest logs and counts each request. It records the matched route and nothing that the
// client chose: no path, header or address.
func (h *handlers) observeRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := rand.Text()
	entry := &logEntry{level: slog.LevelInfo}
	c.Header("X-Request-Id", requestID)
	c.Set(logEntryKey, entry)

	c.Next()

	route, status := cmp.Or(c.FullPath(), "unmatched"), c.Writer.Status()
	h.Metrics.Requests.WithLabelValues(route, strconv.Itoa(status)).Inc()
	attributes := []any{"request_id", requestID, "route", route, "status", status, "duration_ms", time.Since(startedAt).Milliseconds()}
	h.Logger.Log(c.Request.Context(), entry.level, "request", append(attributes, entry.attributes...)...)
}

// recoverPanic replaces gin.Recovery, which logs the panic value and request headers.
// A panic value can hold plan text, so only that of a runtime error is logged.
func recoverPanic(c *gin.Context) {
	defer func() {
		value := recover()
		if value == nil {
			return
		}
		err := fmt.Errorf("panic with a value of type %T", value)
		if runtimeErr, isRuntimeErr := value.(runtime.Error); isRuntimeErr {
			err = fmt.Errorf("panic: %w", runtimeErr)
		}
		getLogEntry(c).addAttributes(slog.LevelError, "stack", string(debug.Stack()))
		writeError(c, err)
	}()
	c.Next()
}
