package server_test

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
)

const requestHeaderFormat = "POST /generate HTTP/1.1\r\nHost: test\r\nContent-Length: %d\r\n\r\n"

// sendRawRequest writes all of request, and only then reads until the server closes the connection.
func sendRawRequest(t *testing.T, server *testserver.Server, request string) string {
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	_, err = io.WriteString(connection, request)
	require.NoError(t, err)
	reply, err := io.ReadAll(connection)
	require.NoError(t, err)
	return string(reply)
}

func TestStalledHeaderClosesTheConnection(t *testing.T) {
	server := testserver.Start(t, testserver.Options{Environment: []string{"REQUEST_READ_TIMEOUT=100ms"}})

	assert.Empty(t, sendRawRequest(t, server, "POST /generate HTTP/1.1\r\n"))
}

func TestStalledBodyReleasesItsSlot(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{Environment: []string{"REQUEST_READ_TIMEOUT=2s", "MAX_CONCURRENT_GENERATIONS=1"}})

	actual := sendRawRequest(t, server, fmt.Sprintf(requestHeaderFormat, 1000)+"{")

	assert.Contains(t, actual, "REQUEST_READ_TIMEOUT")
	assert.Equal(t, http.StatusOK, server.Generate(nil).Status)
}

func TestReadTimeoutDoesNotLimitTheModel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{
		Model:       fakemodel.Reply{Output: testsupport.ModelOutput, FirstChunkDelay: 2500 * time.Millisecond},
		Environment: []string{"REQUEST_READ_TIMEOUT=2s"},
	})

	assert.Equal(t, http.StatusOK, server.Generate(nil).Status)
}

func TestClientThatReadsOnlyAfterItsUploadGetsTheRefusal(t *testing.T) {
	const bodyLength = 20_000_000
	server := testserver.Start(t, testserver.Options{})

	actual := sendRawRequest(t, server, fmt.Sprintf(requestHeaderFormat, bodyLength)+strings.Repeat(" ", bodyLength))

	assert.Contains(t, actual, "payload_too_large")
}
