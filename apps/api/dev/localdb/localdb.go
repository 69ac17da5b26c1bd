// Package localdb creates and drops the databases of the dev server, the tests and the benchmark.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// DefaultDevURL has no host or user, so it connects as psql does: to the local socket as the
	// current user, or as PGHOST, PGUSER and PGPASSWORD say.
	DefaultDevURL  = "postgres:///pinstep_dev"
	defaultTestURL = "postgres:///postgres"

	connectTimeout          = 5 * time.Second
	undefinedDatabaseStatus = "3D000"
)

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return describeError("DATABASE_URL", err)
	}
	err = executeStatement(ctx, connectionConfig, "SELECT 1")
	if serverErr, isServerErr := errors.AsType[*pgconn.PgError](err); isServerErr && serverErr.Code == undefinedDatabaseStatus {
		statement := "CREATE DATABASE " + pgx.Identifier{connectionConfig.Database}.Sanitize()
		connectionConfig.Database = "postgres"
		err = executeStatement(ctx, connectionConfig, statement)
	}
	if err != nil {
		return describeError("DATABASE_URL", err)
	}
	return nil
}

// CreateTemporary creates an empty database on the server that TEST_DATABASE_URL names.
func CreateTemporary(ctx context.Context) (databaseURL string, drop func() error, err error) {
	const variableName = "TEST_DATABASE_URL"
	serverURL, err := url.Parse(cmp.Or(os.Getenv(variableName), defaultTestURL))
	if err != nil {
		return "", nil, describeError(variableName, err)
	}
	connectionConfig, err := pgx.ParseConfig(serverURL.String())
	if err != nil {
		return "", nil, describeError(variableName, err)
	}
	name := "pinstep_test_" + strings.ToLower(rand.Text())
	if err := executeStatement(ctx, connectionConfig, "CREATE DATABASE "+name); err != nil {
		return "", nil, describeError(variableName, err)
	}
	serverURL.Path = "/" + name
	return serverURL.String(), func() error {
		return executeStatement(context.WithoutCancel(ctx), connectionConfig, "DROP DATABASE "+name+" WITH (FORCE)")
	}, nil
}

func executeStatement(ctx context.Context, connectionConfig *pgx.ConnConfig, statement string) error {
	connectionConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

// describeError returns one line; pgx reports each address that it tried on a line of its own.
func describeError(variableName string, err error) error {
	cause := strings.Join(strings.Fields(err.Error()), " ")
	return fmt.Errorf("cannot use PostgreSQL: start it, or set %s to postgres://user:password@host/database (%s)", variableName, cause)
}
