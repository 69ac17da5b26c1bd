package server

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/internal/config"
)

var timeoutConfig = config.Server{RequestReadTimeout: 30 * time.Second, Model: config.Model{ModelTimeout: 40 * time.Second}}

// pipeListener accepts in-memory connections, which have no buffer and follow synctest's fake clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (l pipeListener) Addr() net.Addr { return &net.TCPAddr{} }

// sendPipeRequest returns the client's connection, with the reply of handler unread.
func sendPipeRequest(t *testing.T, handler http.HandlerFunc) net.Conn {
	server := &Server{config: timeoutConfig, logger: slog.New(slog.DiscardHandler)}
	httpServer, listener := server.newHTTPServer(handler), make(pipeListener)
	go httpServer.Serve(listener)
	t.Cleanup(func() { httpServer.Close() })

	clientConnection, serverConnection := net.Pipe()
	listener <- serverConnection
	_, err := io.WriteString(clientConnection, "GET / HTTP/1.1\r\nHost: test\r\nConnection: close\r\n\r\n")
	require.NoError(t, err)
	return clientConnection
}

func TestWriteTimeoutCancelsTheRequestOfAClientThatDoesNotRead(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actualErrors := make(chan error, 2)

		sendPipeRequest(t, func(writer http.ResponseWriter, request *http.Request) {
			actualErrors <- http.NewResponseController(writer).Flush()
			actualErrors <- request.Context().Err()
		})

		assert.ErrorIs(t, <-actualErrors, os.ErrDeadlineExceeded)
		assert.ErrorIs(t, <-actualErrors, context.Canceled)
	})
}

func TestWriteTimeoutAllowsTheSlowestUploadAndModel(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection := sendPipeRequest(t, func(http.ResponseWriter, *http.Request) {
			time.Sleep(timeoutConfig.RequestReadTimeout + timeoutConfig.ModelTimeout)
		})

		actual, err := io.ReadAll(connection)

		require.NoError(t, err)
		assert.Contains(t, string(actual), "200 OK")
	})
}
