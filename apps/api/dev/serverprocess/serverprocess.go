// Package serverprocess builds and runs the production binary, for its tests and the benchmark.
package serverprocess

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"os/exec"
	"path/filepath"

	"github.com/go-json-experiment/json"
)

// Process is a running "pinstep serve".
type Process struct {
	*exec.Cmd
	URL string
}

// BuildBinary compiles the binary into directory with a plain "go build", and returns its path.
func BuildBinary(ctx context.Context, directory string) (string, error) {
	path := filepath.Join(directory, "pinstep")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", path, "pinstep/api/cmd/pinstep").CombinedOutput(); err != nil {
		return "", fmt.Errorf("go build: %w\n%s", err, output)
	}
	return path, nil
}

// BuildEnvironment returns the required variables of a server on a free loopback port.
func BuildEnvironment(databaseURL, modelURL string) []string {
	return []string{
		"LISTEN_ADDR=127.0.0.1:0",
		"DATABASE_URL=" + databaseURL,
		"MODEL_BASE_URL=" + modelURL,
		"MODEL_NAME=fake",
		"RATE_LIMIT_SECRET=secret-for-tests-only",
		"TRUSTED_PROXIES=none",
	}
}

// Start returns once the server is listening. Cancelling ctx kills the process.
func Start(ctx context.Context, binaryPath string, environment []string) (*Process, error) {
	command := exec.CommandContext(ctx, binaryPath, "serve")
	command.Env = append(command.Environ(), environment...)
	stderr, err := command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &Process{Cmd: command}

	firstLine, _ := bufio.NewReader(stderr).ReadBytes('\n') // a failed read gives a line that is not JSON
	var listening struct {
		Address string `json:"address"`
	}
	if json.Unmarshal(firstLine, &listening) != nil {
		process.Stop()
		return nil, fmt.Errorf("server did not start: %s", firstLine)
	}
	go io.Copy(io.Discard, stderr) // a full pipe would block the server's logger
	process.URL = "http://" + listening.Address
	return process, nil
}

// Stop kills the process, if it still runs, and waits for it.
func (p *Process) Stop() {
	_ = p.Process.Kill()
	_ = p.Wait()
}
