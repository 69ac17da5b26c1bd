package repository

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testsupport"
)

func openTestRepository(t *testing.T) *Repository {
	repo, err := Open(t.Context(), testsupport.CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(repo.Close)
	return repo
}

func TestReplicasCanMigrateAtTheSameTime(t *testing.T) {
	databaseURL := testsupport.CreateDatabase(t)
	var replicas sync.WaitGroup
	for range 3 {
		replicas.Go(func() {
			if repo, err := Open(t.Context(), databaseURL); assert.NoError(t, err) {
				repo.Close()
			}
		})
	}
	replicas.Wait()
}

func TestInvalidURLIsNamedAndNotQuoted(t *testing.T) {
	_, err := Open(t.Context(), "mysql://user:hunter2@127.0.0.1/pinstep")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestCommitsDoNotWaitForTheDisk(t *testing.T) {
	var actual string

	require.NoError(t, openTestRepository(t).db.Raw("SHOW synchronous_commit").Scan(&actual).Error)

	assert.Equal(t, "off", actual)
}

func TestUsageIsSummedPerDay(t *testing.T) {
	repo := openTestRepository(t)
	firstDay := time.Date(2030, time.March, 1, 0, 0, 0, 0, time.UTC)
	secondDay := firstDay.AddDate(0, 0, 1)
	for startedAt, result := range map[time.Time]GenerationResult{
		firstDay.Add(-time.Second): {InputTokens: 999},
		firstDay:                   {InputTokens: 100, OutputTokens: 10},
		firstDay.Add(time.Hour):    {InputTokens: 200, OutputTokens: 20, IsFailure: true},
		secondDay:                  {InputTokens: 400, OutputTokens: 40},
	} {
		_, err := repo.IncrementGenerationCount(t.Context(), startedAt, 10)
		require.NoError(t, err)
		require.NoError(t, repo.RecordGenerationResult(t.Context(), startedAt, result))
	}

	actual, err := repo.ListDailyUsage(t.Context(), firstDay)

	require.NoError(t, err)
	assert.Equal(t, []DailyUsage{
		{Day: firstDay, GenerationCount: 2, FailureCount: 1, InputTokens: 300, OutputTokens: 30},
		{Day: secondDay, GenerationCount: 1, InputTokens: 400, OutputTokens: 40},
	}, actual)
}
