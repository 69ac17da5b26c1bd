// Package repository stores the remote configuration and the counters in PostgreSQL.
// Nothing about a photo or a plan reaches it.
package repository

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"pinstep/api/migrations"
)

const (
	maxConnectionCount = 10
	queryTimeout       = 3 * time.Second

	migrationLockIntervalSeconds = 1
	migrationLockAttemptCount    = 300
)

// ErrUnavailable wraps every failed query.
var ErrUnavailable = errors.New("database is unavailable")

// Repository is safe for concurrent use. It reconnects by itself after an outage.
type Repository struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to databaseURL and applies pending migrations.
func Open(ctx context.Context, databaseURL string) (*Repository, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The driver's error quotes the value, and cannot always find the password in it.
		return nil, errors.New("DATABASE_URL: expected a PostgreSQL URL, such as postgres://user:password@host/pinstep")
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(disableSynchronousCommit))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard, // the default logger prints parameter values
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true, // that ping has no timeout
	})
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}

	repository := &Repository{db: db, pool: pool}
	if err := repository.applyMigrations(ctx); err != nil {
		repository.Close()
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	return repository, nil
}

// disableSynchronousCommit keeps a burst of requests from timing out on a slow disk: all generations
// update one row, whose lock would be held for each flush. In exchange, a crash of PostgreSQL
// itself can lose the last second of counts.
func disableSynchronousCommit(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, "SET synchronous_commit = off")
	return err
}

// Close closes all connections.
func (r *Repository) Close() {
	r.pool.Close()
}

// Ping checks that the database answers.
func (r *Repository) Ping(ctx context.Context) error {
	return r.runQuery(ctx, func(db *gorm.DB) *gorm.DB { return db.Exec("SELECT 1") })
}

// applyMigrations holds an advisory lock, so that replicas can start at the same time.
func (r *Repository) applyMigrations(ctx context.Context) error {
	if err := r.Ping(ctx); err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockIntervalSeconds, migrationLockAttemptCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, r.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func (r *Repository) runQuery(ctx context.Context, query func(*gorm.DB) *gorm.DB) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if err := query(r.db.WithContext(ctx)).Error; err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return nil
}
