package plan

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/internal/contract"
)

func buildPlan(t *testing.T, topic string, meta contract.PlanMeta, steps ...RawStep) contract.GeneratedPlan {
	t.Helper()
	builder := NewBuilder(contract.LanguageDe)
	for _, step := range steps {
		builder.AddStep(step)
	}
	built, err := builder.Build(RawHeader{Topic: topic, Title: "Title"}, meta)
	require.NoError(t, err)
	return built
}

func listStepTexts(built contract.GeneratedPlan) []string {
	var texts []string
	for _, step := range built.Steps {
		texts = append(texts, step.Text)
	}
	return texts
}

func TestEveryStepFieldIsNormalized(t *testing.T) {
	actual := buildPlan(t, "tidy", contract.PlanMeta{}, RawStep{Text: "**1.** Add", Detail: `$2 \times 3$`, Group: "*Sums*", Cheer: " **Yes** "})

	assert.Equal(t, []contract.GeneratedStep{{Text: "Add", Detail: new("2 × 3"), Group: new("Sums"), Cheer: "Yes"}}, actual.Steps)
}

func TestBlankDetailAndGroupBecomeNull(t *testing.T) {
	actual := buildPlan(t, "tidy", contract.PlanMeta{}, RawStep{Text: "Add", Detail: " ", Group: ""})

	assert.Equal(t, []contract.GeneratedStep{{Text: "Add"}}, actual.Steps)
}

func TestStepWithoutTextIsDropped(t *testing.T) {
	actual := buildPlan(t, "tidy", contract.PlanMeta{}, RawStep{Text: " ", Detail: "Orphan"}, RawStep{Text: "2."}, RawStep{Text: "Add"})

	assert.Equal(t, []string{"Add"}, listStepTexts(actual))
}

func TestGermanNumberingMayRestartInEachGroup(t *testing.T) {
	actual := buildPlan(t, "cook", contract.PlanMeta{}, RawStep{Text: "1. Rühren", Group: "Omelett"}, RawStep{Text: "1. Waschen", Group: "Salat"})

	assert.Equal(t, []string{"Rühren", "Waschen"}, listStepTexts(actual))
}

func TestPlanKeepsItsFirst30Steps(t *testing.T) {
	var steps []RawStep
	for index := range 34 {
		steps = append(steps, RawStep{Text: fmt.Sprint("Shelve book ", index+1)})
	}

	actual := buildPlan(t, "tidy", contract.PlanMeta{}, steps...)

	require.Len(t, actual.Steps, 30)
	assert.Equal(t, "Shelve book 30", actual.Steps[29].Text)
}

func TestPlanWithoutStepsIsValidForTopicOther(t *testing.T) {
	actual, err := NewBuilder(contract.LanguageEn).Build(RawHeader{Topic: "Other"}, contract.PlanMeta{})

	require.NoError(t, err)
	assert.Equal(t, contract.GeneratedPlan{Topic: contract.TopicOther}, actual)
}

func TestPlanWithoutStepsIsInvalidForAnyOtherTopic(t *testing.T) {
	for _, topic := range []string{"tidy", "garden", ""} {
		_, err := NewBuilder(contract.LanguageEn).Build(RawHeader{Topic: topic, Title: "Title"}, contract.PlanMeta{})

		assert.ErrorIs(t, err, ErrNoSteps, "topic %q", topic)
	}
}

func TestPlanWithStepsNeedsATitle(t *testing.T) {
	builder := NewBuilder(contract.LanguageEn)
	builder.AddStep(RawStep{Text: "Add"})

	_, err := builder.Build(RawHeader{Topic: "tidy"}, contract.PlanMeta{})

	assert.ErrorIs(t, err, ErrNoTitle)
}

func TestTopicIsNormalized(t *testing.T) {
	for input, expected := range map[string]contract.Topic{"Tidy": "tidy", " COOK ": "cook", "garden": "other", "auto": "other", "": "other"} {
		assert.Equal(t, expected, NormalizeHeader(RawHeader{Topic: input}).Topic)
	}
}

func TestHeaderTextIsNormalized(t *testing.T) {
	actual := NormalizeHeader(RawHeader{Topic: "homework", Title: "## Mixed\n**practice**", Summary: `Add $\frac{1}{2}$`})

	assert.Equal(t, contract.PlanHeader{Topic: "homework", Title: "Mixed practice", Summary: "Add 1/2"}, actual)
}

func TestTitleIsShortenedTo80CodeUnits(t *testing.T) {
	for input, expected := range map[string]string{
		strings.Repeat("я", 80): strings.Repeat("я", 80),
		strings.Repeat("机", 81): strings.Repeat("机", 79) + "…",
		strings.Repeat("🌱", 41): strings.Repeat("🌱", 39) + "…",
	} {
		assert.Equal(t, expected, NormalizeHeader(RawHeader{Title: input}).Title)
	}
}
