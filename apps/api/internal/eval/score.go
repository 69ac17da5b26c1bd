package eval

import (
	"context"
	"time"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/planner"
)

// minIoU is the intersection over union from which a region matches a labelled object.
const minIoU = 0.5

// Score is how a model did on one sample. Without a valid plan, Err is set and the counts are 0.
type Score struct {
	planner.Result
	FileName string
	Err      error

	IsTopicCorrect     bool
	IsStepCountInRange bool
	RegionCount        int
	MatchedRegionCount int
	FirstStepDuration  time.Duration
	TotalDuration      time.Duration
}

// ScoreSample generates one plan with topic hint auto, so that the model has to find the topic.
func ScoreSample(ctx context.Context, modelPlanner *planner.Planner, sample Sample, stepSize contract.StepSize) Score {
	score := Score{FileName: sample.FileName}
	preparedPhoto, err := modelPlanner.PreparePhoto(sample.Photo.JPEG)
	if err != nil {
		score.Err = err
		return score
	}
	timer := &firstStepTimer{startedAt: time.Now()}
	score.Result, score.Err = modelPlanner.GeneratePlan(ctx, planner.Request{
		Photo:     preparedPhoto,
		TopicHint: contract.TopicHintAuto,
		StepSize:  stepSize,
		Voice:     contract.VoiceWarm,
		Language:  contract.LanguageEn,
	}, timer)
	score.FirstStepDuration, score.TotalDuration = timer.duration, time.Since(timer.startedAt)

	steps, stepRange := score.Plan.Steps, planner.GetStepRange(stepSize)
	score.IsTopicCorrect = score.Plan.Topic == sample.Labels.Topic
	score.IsStepCountInRange = len(steps) >= stepRange.Min && len(steps) <= stepRange.Max
	for _, step := range steps {
		if step.Region == nil {
			continue
		}
		score.RegionCount++
		if matchesObject(*step.Region, sample.Labels) {
			score.MatchedRegionCount++
		}
	}
	return score
}

func matchesObject(region contract.Region, labels Labels) bool {
	for _, object := range labels.Objects {
		if computeIoU(region, object.Region) >= minIoU {
			return true
		}
	}
	return false
}

func computeIoU(first, second contract.Region) float64 {
	width := max(min(first.X+first.W, second.X+second.W)-max(first.X, second.X), 0)
	height := max(min(first.Y+first.H, second.Y+second.H)-max(first.Y, second.Y), 0)
	intersection := width * height
	return intersection / (first.W*first.H + second.W*second.H - intersection)
}

type firstStepTimer struct {
	startedAt time.Time
	duration  time.Duration
}

func (t *firstStepTimer) ObserveHeader(contract.PlanHeader) {}

func (t *firstStepTimer) ObserveStep(contract.GeneratedStep) {
	if t.duration == 0 {
		t.duration = time.Since(t.startedAt)
	}
}
