package planner

import (
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
	"pinstep/api/internal/llm"
)

// decoding is everything that the decoder produced from one output.
type decoding struct {
	headers []contract.PlanHeader
	steps   []contract.GeneratedStep
	plan    contract.GeneratedPlan
	err     error
}

func (d *decoding) ObserveHeader(header contract.PlanHeader) { d.headers = append(d.headers, header) }
func (d *decoding) ObserveStep(step contract.GeneratedStep)  { d.steps = append(d.steps, step) }

func decodeReader(output io.Reader) decoding {
	var result decoding
	result.plan, result.err = newOutputDecoder(Request{}, boxFormatsByName["xyxy_1000"], &result).decodePlan(output)
	return result
}

func decodeText(output string) decoding {
	return decodeReader(strings.NewReader(output))
}

// editOutput returns the valid output with its first occurrence of original replaced.
func editOutput(original, replacement string) string {
	return strings.Replace(testsupport.ModelOutput, original, replacement, 1)
}

var equivalentOutputs = map[string]string{
	"code fence":        "```json\n" + testsupport.ModelOutput + "\n```",
	"sentences":         "Here is the {plan}: " + testsupport.ModelOutput + " Enjoy!",
	"Japanese sentence": "プランはこちらです：" + testsupport.ModelOutput,
	"think block":       `<think>Perhaps {"topic": "cook"}?</think>` + testsupport.ModelOutput,
	"thinking block":    `<thinking>{"topic": "other"}</thinking>` + testsupport.ModelOutput,
	"byte order mark":   "\uFEFF" + editOutput("{", "{\n  "),
	"topic last":        strings.Replace(editOutput(`"topic": "tidy", `, ""), `"meta": {}`, `"topic": "tidy"`, 1),
	"unknown field":     editOutput("{", `{"thoughts": {"steps": [1]}, `),
	"capitalized names": strings.NewReplacer(`"steps"`, `"Steps"`, `"text"`, `"Text"`).Replace(testsupport.ModelOutput),
	"null for absent":   strings.NewReplacer(`""`, "null", "[]", "null", "{}", "null").Replace(testsupport.ModelOutput),
	"empty meta string": editOutput(`"meta": {}`, `"meta": ""`),
	"mistyped empties": strings.NewReplacer(`""`, "[]", "{}", `{"care": "", "warning": false, "recipes": [{"allergens": ""}]}`).
		Replace(testsupport.ModelOutput),
	"box given as ratios": editOutput("[100, 600, 300, 900]", "[0.1, 0.6, 0.3, 0.9]"),
}

var invalidOutputs = map[string]string{
	"empty":                "",
	"refusal as content":   "I can't help with this photo.",
	"unclosed think block": "<think>" + testsupport.ModelOutput,
	"draft in reasoning":   `Perhaps {"topic": "other", "steps": []}?</think>` + testsupport.ModelOutput,
	"empty object":         "{}",
	"unrelated object":     `{"error": "no image"}`,
	"no steps":             `{"topic": "tidy", "title": "Desk", "steps": []}`,
	"steps as text":        `{"topic": "other", "title": "Desk", "steps": "Rinse the mug"}`,
	"step as text":         `{"topic": "other", "title": "Desk", "steps": ["Rinse the mug"]}`,
	"invalid escape":       editOutput("Rinse the mug", `Rinse \div the mug`),
	"repeated field":       editOutput(`"meta": {}`, `"title": "Rinse"`),
	"deep nesting":         `{"Rinse": ` + strings.Repeat("[", 20_000),
}

func TestOutputVariantsGiveTheSamePlan(t *testing.T) {
	expected := decodeText(testsupport.ModelOutput)
	require.Len(t, expected.plan.Steps, 2)

	for name, output := range equivalentOutputs {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, decodeReader(iotest.OneByteReader(strings.NewReader(output))))
		})
	}
}

func TestInvalidOutputFailsWithoutBeingQuoted(t *testing.T) {
	for name, output := range invalidOutputs {
		t.Run(name, func(t *testing.T) {
			actual := decodeText(output)

			require.ErrorIs(t, actual.err, ErrInvalidPlan)
			assert.NotContains(t, actual.err.Error(), "Rinse")
		})
	}
}

func TestOutputCutOffAnywhereIsInvalid(t *testing.T) {
	for _, output := range []string{testsupport.ModelOutput, `{"topic": "other", "steps": []}`} {
		for length := range len(output) {
			assert.ErrorIs(t, decodeText(output[:length]).err, ErrInvalidPlan, output[:length])
		}
	}
}

func TestFailureAfterCompleteJSONIsStillAFailure(t *testing.T) {
	expected := &llm.Error{Cause: llm.CauseContentFilter}

	actual := decodeReader(io.MultiReader(strings.NewReader(testsupport.ModelOutput), iotest.ErrReader(expected)))

	assert.Equal(t, expected, actual.err)
}

func TestUnusableBoxGivesANullRegion(t *testing.T) {
	for _, box := range []string{
		"[100, 600, 300]", "[1, 2, 3, 4, 5]", "[100, null, 300, 900]", `"top left"`, `{"x": 1}`, "[1e999, 0, 5, 5]", "[0, 0, 0, 0]",
	} {
		actual := decodeText(editOutput("[100, 600, 300, 900]", box))

		require.NoError(t, actual.err)
		assert.Nil(t, actual.plan.Steps[0].Region, box)
	}
}

func TestNumericGroupBecomesText(t *testing.T) {
	actual := decodeText(editOutput(`"group": ""`, `"group": 2`))

	require.NoError(t, actual.err)
	assert.Equal(t, new("2"), actual.plan.Steps[0].Group)
}

func formatCookOutput(duration string) string {
	return `{"topic": "cook", "title": "Dinner", "steps": [{"text": "Stir", "group": "Soup"}], "meta": {"recipes": [{"name": "Soup",
		"durationMinutes": ` + duration + `, "ingredients": [{"name": "Salt", "isAssumed": true}], "allergens": ["Eggs"]}]}}`
}

func TestDurationIsReadFromAnyNumericForm(t *testing.T) {
	for duration, expected := range map[string]int{`15`: 15, `"15"`: 15, `14.6`: 15, `""`: 0, `"NaN"`: 0, `1e30`: 0} {
		actual := decodeText(formatCookOutput(duration))

		require.NoError(t, actual.err)
		assert.Equal(t, expected, actual.plan.Meta.Recipes[0].DurationMinutes, duration)
	}
}
