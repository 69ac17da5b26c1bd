// Package plan turns the fields that a model wrote into a plan that is valid under openapi.yaml.
// It performs no I/O.
package plan

import (
	"errors"
	"strings"
	"unicode/utf16"

	"pinstep/api/internal/contract"
)

const (
	maxStepCount   = 30
	maxTitleLength = 80
)

// Errors of Builder.Build.
var (
	ErrNoSteps = errors.New("plan has no steps and its topic is not other")
	ErrNoTitle = errors.New("plan has steps and no title")
)

// RawHeader is the header as the model wrote it.
type RawHeader struct {
	Topic, Title, Summary string
}

// RawStep is a step as the model wrote it. An absent value is empty.
type RawStep struct {
	Text, Detail, Group, Cheer string
	Box                        Box
}

// Builder normalizes the parts of one plan as they arrive.
type Builder struct {
	language          contract.Language
	steps             []contract.GeneratedStep
	rawStepCount      int
	stepCountsByGroup map[string]int
}

// NewBuilder returns a builder for a plan written in language.
func NewBuilder(language contract.Language) *Builder {
	return &Builder{language: language, stepCountsByGroup: map[string]int{}}
}

// AddStep normalizes raw and appends it. It reports false, and appends nothing,
// when raw has no text or the plan already has maxStepCount steps.
func (b *Builder) AddStep(raw RawStep) (contract.GeneratedStep, bool) {
	if len(b.steps) == maxStepCount {
		return contract.GeneratedStep{}, false
	}
	group := normalizeGroup(raw.Group, b.language)
	b.rawStepCount++
	b.stepCountsByGroup[group]++

	text := removeListMarker(normalizeText(raw.Text), b.language, b.rawStepCount, b.stepCountsByGroup[group])
	if text == "" {
		return contract.GeneratedStep{}, false
	}
	step := contract.GeneratedStep{
		Text:   text,
		Detail: toNullable(normalizeText(raw.Detail)),
		Group:  toNullable(group),
		Region: normalizeRegion(raw.Box),
		Cheer:  normalizeText(raw.Cheer),
	}
	b.steps = append(b.steps, step)
	return step, true
}

// Build returns the plan with the steps added so far. A plan without steps is valid only when the
// model itself chose topic other, which means that the photo shows nothing recognisable.
func (b *Builder) Build(rawHeader RawHeader, rawMeta contract.PlanMeta) (contract.GeneratedPlan, error) {
	if len(b.steps) == 0 && parseTopic(rawHeader.Topic) != contract.TopicOther {
		return contract.GeneratedPlan{}, ErrNoSteps
	}
	header := NormalizeHeader(rawHeader)
	if len(b.steps) > 0 && header.Title == "" {
		return contract.GeneratedPlan{}, ErrNoTitle
	}
	return contract.GeneratedPlan{
		Topic:   header.Topic,
		Title:   header.Title,
		Summary: header.Summary,
		Meta:    b.normalizeMeta(header.Topic, rawMeta),
		Steps:   b.steps,
	}, nil
}

// NormalizeHeader maps an unknown topic to other and shortens a title over maxTitleLength.
func NormalizeHeader(raw RawHeader) contract.PlanHeader {
	topic := parseTopic(raw.Topic)
	if !topic.Valid() {
		topic = contract.TopicOther
	}
	return contract.PlanHeader{
		Topic:   topic,
		Title:   shortenTitle(normalizeLine(raw.Title)),
		Summary: normalizeText(raw.Summary),
	}
}

func parseTopic(text string) contract.Topic {
	return contract.Topic(strings.ToLower(normalizeLine(text)))
}

// shortenTitle counts UTF-16 code units, because the app's validator does.
func shortenTitle(title string) string {
	units := utf16.Encode([]rune(title))
	if len(units) <= maxTitleLength {
		return title
	}
	prefix := string(utf16.Decode(units[:maxTitleLength-1]))
	// A split surrogate pair decodes as U+FFFD.
	return strings.TrimRight(prefix, " \uFFFD") + "…"
}

func toNullable(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

func fromNullable(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
