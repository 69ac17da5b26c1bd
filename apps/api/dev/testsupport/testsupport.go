// Package testsupport holds the fixtures that the tests of several packages share.
package testsupport

import (
	"bytes"
	"image"
	"image/jpeg"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/localdb"
)

// EncodeJPEG returns a black JPEG.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

// CreateDatabase returns the URL of an empty database that is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, dropDatabase, err := localdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	return databaseURL
}

// CreateSampleDirectory returns a directory with desk.jpg, of 200 × 200 pixels, and with labels that
// agree with ModelOutput.
func CreateSampleDirectory(t testing.TB) string {
	t.Helper()
	const labels = `{"topic": "tidy", "objects": [{"label": "mug", "region": {"x": 0.1, "y": 0.6, "w": 0.2, "h": 0.3}}]}`
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "desk.jpg"), EncodeJPEG(t, 200, 200), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "desk.json"), []byte(labels), 0o600))
	return directory
}
