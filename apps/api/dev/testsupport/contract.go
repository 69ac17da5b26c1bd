package testsupport

import (
	"path/filepath"
	"reflect"
	"runtime"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/require"
)

var loadContractOnce = sync.OnceValues(func() (*openapi3.T, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	return openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "../../openapi.yaml"))
})

// LoadContract returns the parsed openapi.yaml.
func LoadContract(t testing.TB) *openapi3.T {
	t.Helper()
	document, err := loadContractOnce()
	require.NoError(t, err)
	return document
}

// RequireSchema fails the test unless data is valid under the named schema of openapi.yaml.
func RequireSchema(t testing.TB, schemaName string, data []byte) {
	t.Helper()
	var value any
	require.NoError(t, json.Unmarshal(data, &value))
	require.NoError(t, LoadContract(t).Components.Schemas[schemaName].Value.VisitJSON(value))
}

// ListEnumValues returns the values of the enum in openapi.yaml that T was generated from.
func ListEnumValues[T ~string](t testing.TB) []T {
	t.Helper()
	var values []T
	for _, value := range LoadContract(t).Components.Schemas[reflect.TypeFor[T]().Name()].Value.Enum {
		values = append(values, T(value.(string)))
	}
	return values
}
