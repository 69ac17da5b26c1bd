package main

import (
	"context"
	"sync/atomic"

	"pinstep/api/internal/planner"
)

// generationMode selects how POST /generate ends.
type generationMode string

const (
	modeSuccess   generationMode = "success"
	modeError     generationMode = "error"
	modeEmpty     generationMode = "empty"
	modeMalformed generationMode = "malformed"
	modeHang      generationMode = "hang"
)

var generationModes = []generationMode{modeSuccess, modeError, modeEmpty, modeMalformed, modeHang}

type modeStore struct {
	mode atomic.Value
}

func newModeStore() *modeStore {
	store := &modeStore{}
	store.setMode(modeSuccess)
	return store
}

func (s *modeStore) getMode() generationMode     { return s.mode.Load().(generationMode) }
func (s *modeStore) setMode(mode generationMode) { s.mode.Store(mode) }

// modePlanner calls the configured model in success mode and the fake model otherwise,
// so that every mode also works when a real model is configured.
type modePlanner struct {
	*planner.Planner
	fakePlanner *planner.Planner
	modes       *modeStore
}

func newModePlanner(modes *modeStore, settings devConfig) (modePlanner, error) {
	configuredPlanner, err := planner.New(settings.server.ToPlannerOptions())
	if err != nil {
		return modePlanner{}, err
	}
	fakePlanner, err := planner.New(settings.fakeModel.ToPlannerOptions())
	return modePlanner{Planner: configuredPlanner, fakePlanner: fakePlanner, modes: modes}, err
}

func (p modePlanner) GeneratePlan(ctx context.Context, request planner.Request, observer planner.Observer) (planner.Result, error) {
	if p.modes.getMode() == modeSuccess {
		return p.Planner.GeneratePlan(ctx, request, observer)
	}
	return p.fakePlanner.GeneratePlan(ctx, request, observer)
}
