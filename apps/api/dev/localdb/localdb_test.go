package localdb

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMissingDatabaseIsCreatedOnce(t *testing.T) {
	databaseURL, dropDatabase, err := CreateTemporary(t.Context())
	require.NoError(t, err)
	require.NoError(t, dropDatabase())

	for range 2 {
		assert.NoError(t, CreateIfMissing(t.Context(), databaseURL))
	}

	assert.NoError(t, dropDatabase(), "dropping fails for a missing database")
}

func TestUnreachableServerGivesOneLineThatNamesTheVariable(t *testing.T) {
	err := CreateIfMissing(t.Context(), "postgres:///pinstep?host="+t.TempDir())

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}
