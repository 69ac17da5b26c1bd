// Package config reads and validates the environment variables. docs/deployment.md describes them.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"pinstep/api/internal/llm"
	"pinstep/api/internal/planner"
)

// Database is the configuration of the commands that need only PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Model is the configuration of the planner.
type Model struct {
	ModelBaseURL   url.URL           `env:"MODEL_BASE_URL,notEmpty"`
	ModelName      string            `env:"MODEL_NAME,notEmpty"`
	ModelAPIKey    APIKey            `env:"MODEL_API_KEY"`
	ModelBoxFormat planner.BoxFormat `env:"MODEL_BOX_FORMAT" envDefault:"xyxy_1000"`
	ModelExtraBody llm.ExtraBody     `env:"MODEL_EXTRA_BODY"`
	ModelTimeout   time.Duration     `env:"MODEL_TIMEOUT" envDefault:"40s"`
}

// Server is the configuration of the HTTP server.
type Server struct {
	Database
	Model
	ListenAddress            Address        `env:"LISTEN_ADDR" envDefault:"127.0.0.1:8080"`
	MetricsAddress           Address        `env:"METRICS_ADDR"`
	TrustedProxies           TrustedProxies `env:"TRUSTED_PROXIES,notEmpty"`
	RequestReadTimeout       time.Duration  `env:"REQUEST_READ_TIMEOUT" envDefault:"30s"`
	RateLimitSecret          Secret         `env:"RATE_LIMIT_SECRET,notEmpty"`
	RateLimitPerHour         int            `env:"RATE_LIMIT_PER_HOUR" envDefault:"60"`
	DailyGenerationLimit     int            `env:"DAILY_GENERATION_LIMIT" envDefault:"10000"`
	MaxConcurrentGenerations int            `env:"MAX_CONCURRENT_GENERATIONS" envDefault:"512"`
}

// Load parses environment, a list of NAME=value entries in which the last entry for a name wins.
// The error has one line for each invalid variable.
func Load[T Database | Model | Server](environment []string) (T, error) {
	parsed, err := env.ParseAsWithOptions[T](env.Options{
		Environment: env.ToMap(environment),
		FuncMap: map[reflect.Type]env.ParserFunc{
			reflect.TypeFor[int]():           parsePositiveInteger,
			reflect.TypeFor[time.Duration](): parsePositiveDuration,
			reflect.TypeFor[url.URL]():       parseBaseURL,
		},
	})
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return parsed, err
	}
	for index, fieldErr := range aggregate.Errors {
		// A ParseError names the struct field; the operator needs the variable.
		if parseErr, isParseErr := errors.AsType[env.ParseError](fieldErr); isParseErr {
			aggregate.Errors[index] = fmt.Errorf("%s: %w", getVariableName[T](parseErr.Name), parseErr.Err)
		}
	}
	return parsed, errors.Join(aggregate.Errors...)
}

// ToPlannerOptions converts the configuration for planner.New.
func (m Model) ToPlannerOptions() planner.Options {
	return planner.Options{
		Client: llm.Options{
			BaseURL:   m.ModelBaseURL,
			Model:     m.ModelName,
			APIKey:    string(m.ModelAPIKey),
			ExtraBody: m.ModelExtraBody,
		},
		BoxFormat: m.ModelBoxFormat,
		Timeout:   m.ModelTimeout,
	}
}

func getVariableName[T any](fieldName string) string {
	field, _ := reflect.TypeFor[T]().FieldByName(fieldName)
	name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return name
}
