// Package planner asks a vision model for a plan and decodes the reply as the model writes it.
package planner

import (
	"context"
	"errors"
	"runtime"
	"time"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/llm"
	"pinstep/api/internal/photo"
)

// Providers resize a larger image, after which pixel coordinates refer to an unknown size.
const (
	maxPixelModePixelCount = 1_150_000
	maxPixelModeEdge       = 1568
)

// Options describe the configured model.
type Options struct {
	Client    llm.Options
	BoxFormat BoxFormat
	// Timeout covers all attempts of one generation.
	Timeout time.Duration
}

// Request is a photo from PreparePhoto with the user's preferences.
type Request struct {
	Photo     photo.Photo
	TopicHint contract.TopicHint
	StepSize  contract.StepSize
	Voice     contract.Voice
	Language  contract.Language
}

// Observer receives the normalized parts of a plan before the plan is complete.
type Observer interface {
	ObserveHeader(contract.PlanHeader)
	ObserveStep(contract.GeneratedStep)
}

// Result is the outcome of one generation. Usage is also set after a failure.
type Result struct {
	Plan  contract.GeneratedPlan
	Usage llm.Usage
}

// Planner is safe for concurrent use.
type Planner struct {
	options Options
	client  *llm.Client
	prompt  prompt
	// resizeSlots bounds the decoded bitmaps in memory, each about 20 times the size of its JPEG.
	resizeSlots chan struct{}
}

// New returns a planner for the model that options describe.
func New(options Options) (*Planner, error) {
	modelPrompt, err := newPrompt(options.BoxFormat)
	if err != nil {
		return nil, err
	}
	return &Planner{
		options:     options,
		client:      llm.NewClient(options.Client),
		prompt:      modelPrompt,
		resizeSlots: make(chan struct{}, runtime.GOMAXPROCS(0)),
	}, nil
}

// PreparePhoto returns the image that the model will see, or a *photo.InvalidError.
func (p *Planner) PreparePhoto(jpeg []byte) (photo.Photo, error) {
	parsed, err := photo.Parse(jpeg)
	if err != nil || !p.options.BoxFormat.IsInPixels {
		return parsed, err
	}
	p.resizeSlots <- struct{}{}
	defer func() { <-p.resizeSlots }()
	return parsed.Downscale(maxPixelModePixelCount, maxPixelModeEdge)
}

// GeneratePlan makes one streamed model call. It fails with ErrTimeout, ErrInvalidPlan,
// an *llm.Error, or the error of ctx.
func (p *Planner) GeneratePlan(ctx context.Context, request Request, observer Observer) (Result, error) {
	ctx, cancel := context.WithTimeoutCause(ctx, p.options.Timeout, ErrTimeout)
	defer cancel()

	result, err := p.callModel(ctx, request, observer)
	switch {
	case err == nil || ctx.Err() == nil:
		return result, err
	case errors.Is(context.Cause(ctx), ErrTimeout):
		return result, ErrTimeout
	default:
		return result, ctx.Err()
	}
}

func (p *Planner) callModel(ctx context.Context, request Request, observer Observer) (Result, error) {
	decoder := newOutputDecoder(request, p.options.BoxFormat, observer)
	modelRequest, err := p.prompt.buildRequest(request)
	if err != nil {
		return Result{}, err
	}
	stream, err := p.client.OpenStream(ctx, modelRequest)
	if err != nil {
		return Result{}, err
	}
	defer stream.Close()

	generatedPlan, err := decoder.decodePlan(stream)
	return Result{Plan: generatedPlan, Usage: stream.Usage}, err
}
