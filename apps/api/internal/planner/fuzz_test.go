package planner

import (
	"bytes"
	"io"
	"slices"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testsupport"
)

// requirePlanOrError accepts ErrInvalidPlan, or a plan whose every part is valid under openapi.yaml.
func requirePlanOrError(t *testing.T, actual decoding) {
	requireSchema := func(schemaName string, value any) {
		data, err := json.Marshal(value)
		require.NoError(t, err)
		testsupport.RequireSchema(t, schemaName, data)
	}
	for _, header := range actual.headers {
		requireSchema("PlanHeader", header)
	}
	for _, step := range actual.steps {
		requireSchema("GeneratedStep", step)
	}
	if actual.err != nil {
		require.ErrorIs(t, actual.err, ErrInvalidPlan)
		return
	}
	requireSchema("GeneratedPlan", actual.plan)
}

// FuzzDecodePlan feeds the decoder any bytes, in chunks of any length.
func FuzzDecodePlan(f *testing.F) {
	f.Add([]byte(formatCookOutput("15")), uint8(0))
	for _, outputs := range []map[string]string{equivalentOutputs, invalidOutputs} {
		for _, output := range outputs {
			f.Add([]byte(output), uint8(3))
		}
	}
	f.Fuzz(func(t *testing.T, output []byte, chunkLength uint8) {
		var chunks []io.Reader
		for chunk := range slices.Chunk(output, int(chunkLength)+1) {
			chunks = append(chunks, bytes.NewReader(chunk))
		}

		actual := decodeReader(io.MultiReader(chunks...))

		requirePlanOrError(t, actual)
		require.Equal(t, decodeText(string(output)).plan, actual.plan, "chunk boundaries changed the plan")
	})
}

// FuzzNormalizePlan keeps the JSON well-formed, so that every input reaches the normalizer.
func FuzzNormalizePlan(f *testing.F) {
	f.Add("homework", `1. **Add** $2\frac{1}{\sqrt{x^{2}}}$ \(a \times b\)`, 100.0, 500.0, 900.0, 514.0)
	f.Add("cook", "第一步：*冲洗* `杯子` $5 and $3\x0crac{1}{2}", 1200.0, -5.0, 990.0, 3.0)
	f.Add("Plant", "## __Крок__ 2) [a](https://b) x \neq 0 🌱", 0.0, 0.0, 1.0, 1.0)
	f.Fuzz(func(t *testing.T, topic, text string, x1, y1, x2, y2 float64) {
		type object = map[string]any
		output, err := json.Marshal(object{
			"topic": topic, "title": text, "summary": text,
			"steps": []object{{"text": text, "detail": text, "group": text, "cheer": text, "bbox_2d": []float64{x1, y1, x2, y2}}},
			"meta":  object{"species": text, "story": text, "recipes": []object{{"name": text, "allergens": []string{text}}}},
		}, jsontext.AllowInvalidUTF8(true), json.Deterministic(true))
		if err != nil {
			return // JSON has no NaN or infinity
		}

		requirePlanOrError(t, decodeText(string(output)))
	})
}
