package server_test

import (
	"io"
	"net"
	"net/http"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testserver"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
)

// databaseProxy forwards to a test database, and breaks every connection that is used while isDown.
type databaseProxy struct {
	url    string
	isDown atomic.Bool
}

func startDatabaseProxy(t *testing.T) *databaseProxy {
	database, err := pgconn.ParseConfig(testsupport.CreateDatabase(t))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	proxyURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(database.User, database.Password),
		Host:   listener.Addr().String(),
		Path:   database.Database,
	}
	proxy := &databaseProxy{url: proxyURL.String()}
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forwardConnection(client, database)
		}
	}()
	return proxy
}

func (p *databaseProxy) forwardConnection(client net.Conn, database *pgconn.Config) {
	defer client.Close()
	network, address := pgconn.NetworkAddress(database.Host, database.Port)
	upstream, err := net.Dial(network, address)
	if err != nil {
		return
	}
	defer upstream.Close()
	go io.Copy(client, upstream)
	buffer := make([]byte, 4096)
	for byteCount, err := client.Read(buffer); err == nil && !p.isDown.Load(); byteCount, err = client.Read(buffer) {
		upstream.Write(buffer[:byteCount])
	}
}

func TestEveryRouteIsUnavailableWithoutTheDatabase(t *testing.T) {
	proxy := startDatabaseProxy(t)
	server := testserver.Start(t, testserver.Options{DatabaseURL: proxy.url})

	proxy.isDown.Store(true)

	for _, actual := range []testserver.Response{server.Generate(nil), server.Get("/config"), server.Get("/healthz")} {
		assert.Equal(t, http.StatusServiceUnavailable, actual.Status)
		assert.Equal(t, contract.ErrorDetail{Code: contract.ErrorCodeUnavailable, Message: "database is unavailable"}, actual.Error)
		assert.NotEmpty(t, actual.Header.Get("Retry-After"))
	}
	assert.Zero(t, server.Model.CallCount.Load())
}

func TestGenerationRecoversWithTheDatabase(t *testing.T) {
	proxy := startDatabaseProxy(t)
	server := testserver.Start(t, testserver.Options{DatabaseURL: proxy.url})
	proxy.isDown.Store(true)
	require.Equal(t, http.StatusServiceUnavailable, server.Generate(nil).Status)

	proxy.isDown.Store(false)

	assert.Equal(t, http.StatusOK, server.Generate(nil).Status)
	assert.Equal(t, http.StatusOK, server.Get("/healthz").Status)
}

func TestRunningGenerationSurvivesAnOutage(t *testing.T) {
	proxy, model := startDatabaseProxy(t), testsupport.NewPausingModel()
	server := testserver.Start(t, testserver.Options{DatabaseURL: proxy.url, Model: model})
	stream := server.OpenStream()

	proxy.isDown.Store(true)
	model.Resume()

	assert.Contains(t, server.ReadResponse(stream).ListEventTypes(), "plan")
}
