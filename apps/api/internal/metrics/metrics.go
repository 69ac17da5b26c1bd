// Package metrics defines the Prometheus metrics. Every label value comes from a fixed set.
package metrics

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// durationBuckets extend past MODEL_TIMEOUT; the default buckets end at 10 s.
var durationBuckets = []float64{0.5, 1, 1.5, 2.5, 4, 6, 10, 15, 20, 30, 45}

// Metrics holds the collectors of one server.
type Metrics struct {
	Requests           *prometheus.CounterVec
	Refusals           *prometheus.CounterVec
	Generations        *prometheus.CounterVec
	Tokens             *prometheus.CounterVec
	RunningGenerations prometheus.Gauge
	GenerationSeconds  prometheus.Histogram
	FirstStepSeconds   prometheus.Histogram

	// Handler serves the metrics in the Prometheus text format.
	Handler http.Handler
}

// New registers the collectors in a registry of their own.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	newCounter := func(name, help string, labelNames ...string) *prometheus.CounterVec {
		return factory.NewCounterVec(prometheus.CounterOpts{Name: name, Help: help}, labelNames)
	}
	newHistogram := func(name, help string) prometheus.Histogram {
		return factory.NewHistogram(prometheus.HistogramOpts{Name: name, Help: help, Buckets: durationBuckets})
	}
	return &Metrics{
		Requests:           newCounter("pinstep_http_requests_total", "Finished HTTP requests.", "route", "status"),
		Refusals:           newCounter("pinstep_refusals_total", "Requests that a limit refused.", "limit"),
		Generations:        newCounter("pinstep_generations_total", "Finished generations.", "outcome"),
		Tokens:             newCounter("pinstep_model_tokens_total", "Tokens that the model reported.", "direction"),
		RunningGenerations: factory.NewGauge(prometheus.GaugeOpts{Name: "pinstep_running_generations", Help: "Model calls in progress."}),
		GenerationSeconds:  newHistogram("pinstep_generation_duration_seconds", "Time from the model call to its end."),
		FirstStepSeconds:   newHistogram("pinstep_first_step_duration_seconds", "Time from the model call to the first step."),
		Handler:            promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
	}
}
