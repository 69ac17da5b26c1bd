package main

import (
	"slices"
	"strings"

	"pinstep/api/dev/localdb"
	"pinstep/api/internal/config"
)

var defaultEnvironment = []string{
	"LISTEN_ADDR=0.0.0.0:8080", // phones connect over the LAN
	"DATABASE_URL=" + localdb.DefaultDevURL,
	"TRUSTED_PROXIES=none",
	"RATE_LIMIT_SECRET=development-only-secret",
}

// cannedLimits apply only while plans cost nothing. A real model keeps the production limits.
var cannedLimits = []string{"RATE_LIMIT_PER_HOUR=1000000", "DAILY_GENERATION_LIMIT=1000000"}

type devConfig struct {
	server    config.Server
	fakeModel config.Model
	// isCanned reports that MODEL_BASE_URL is not set, so that server.Model is the fake model too.
	isCanned bool
}

func loadDevConfig(environment []string, fakeModelURL string) (devConfig, error) {
	// An empty variable, such as a blank line in .env, must not override its default.
	environment = slices.DeleteFunc(slices.Clone(environment), func(entry string) bool {
		_, value, _ := strings.Cut(entry, "=")
		return value == ""
	})
	isCanned := !slices.ContainsFunc(environment, func(entry string) bool { return strings.HasPrefix(entry, "MODEL_BASE_URL=") })

	fakeModelEnvironment := []string{"MODEL_BASE_URL=" + fakeModelURL, "MODEL_NAME=canned", "MODEL_BOX_FORMAT=xyxy_1000"}
	fakeModelConfig, err := config.Load[config.Model](fakeModelEnvironment)
	if err != nil {
		return devConfig{}, err
	}
	if isCanned {
		environment = slices.Concat(cannedLimits, environment, fakeModelEnvironment)
	}
	serverConfig, err := config.Load[config.Server](slices.Concat(defaultEnvironment, environment))
	return devConfig{server: serverConfig, fakeModel: fakeModelConfig, isCanned: isCanned}, err
}
