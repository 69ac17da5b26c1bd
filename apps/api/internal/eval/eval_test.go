package eval

import (
	"image/png"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
	"pinstep/api/internal/llm"
	"pinstep/api/internal/planner"
)

var threeStepOutput = testsupport.OutputHeader +
	testsupport.OutputFirstStep + "," + testsupport.OutputFirstStep + testsupport.OutputRemainder

func loadTestSample(t *testing.T) Sample {
	samples, err := LoadSamples(testsupport.CreateSampleDirectory(t))
	require.NoError(t, err)
	return samples[0]
}

func scoreOutput(t *testing.T, output string, stepSize contract.StepSize) Score {
	model := testsupport.StartModel(t, fakemodel.Reply{Output: output})
	modelPlanner, err := planner.New(planner.Options{
		Client:    llm.Options{BaseURL: model.URL},
		BoxFormat: planner.BoxFormat{Key: "bbox_2d"},
		Timeout:   time.Minute,
	})
	require.NoError(t, err)
	return ScoreSample(t.Context(), modelPlanner, loadTestSample(t), stepSize)
}

func TestAccurateModelScoresFully(t *testing.T) {
	actual := scoreOutput(t, threeStepOutput, contract.StepSizeBig)

	require.NoError(t, actual.Err)
	assert.True(t, actual.IsTopicCorrect)
	assert.True(t, actual.IsStepCountInRange)
	assert.Equal(t, []int{2, 2}, []int{actual.MatchedRegionCount, actual.RegionCount})
}

func TestSwappedAxesMatchNoRegion(t *testing.T) {
	actual := scoreOutput(t, strings.ReplaceAll(threeStepOutput, "[100, 600, 300, 900]", "[600, 100, 900, 300]"), contract.StepSizeBig)

	assert.Equal(t, []int{0, 2}, []int{actual.MatchedRegionCount, actual.RegionCount})
}

func TestWrongTopicIsNotCorrect(t *testing.T) {
	actual := scoreOutput(t, strings.Replace(threeStepOutput, "tidy", "cook", 1), contract.StepSizeBig)

	require.NoError(t, actual.Err)
	assert.False(t, actual.IsTopicCorrect)
}

func TestThreeTinyStepsAreOutOfRange(t *testing.T) {
	assert.False(t, scoreOutput(t, threeStepOutput, contract.StepSizeTiny).IsStepCountInRange)
}

func TestComputeIoU(t *testing.T) {
	square := contract.Region{W: 0.2, H: 0.2}
	for other, expected := range map[contract.Region]float64{
		square:                           1,
		{X: 0.1, W: 0.2, H: 0.2}:         1.0 / 3,
		{X: 0.5, Y: 0.5, W: 0.2, H: 0.2}: 0,
	} {
		assert.InDelta(t, expected, computeIoU(square, other), 1e-9)
	}
}

func TestReportHasEachPictureTheTotalAndTheFailures(t *testing.T) {
	result := planner.Result{Usage: llm.Usage{InputTokens: 2000, OutputTokens: 500}}
	var actual strings.Builder

	require.NoError(t, WriteReport(&actual, []Score{
		{
			FileName: "desk.jpg", Result: result, IsTopicCorrect: true, RegionCount: 4, MatchedRegionCount: 3,
			FirstStepDuration: 2 * time.Second, TotalDuration: 9 * time.Second,
		},
		{FileName: "fridge.jpg", Result: result, Err: planner.ErrTimeout, TotalDuration: 40 * time.Second},
	}))

	assert.Equal(t, `
PICTURE     VALID PLAN  RIGHT TOPIC  STEPS IN RANGE  MATCHING REGIONS  FIRST STEP  TOTAL TIME  INPUT TOKENS  OUTPUT TOKENS
desk.jpg    1/1         1/1          0/1             3/4 (75%)         2.0 s       9.0 s       2000          500
fridge.jpg  0/1         0/1          0/1             0/0               -           -           2000          500
total       1/2         1/2          0/2             3/4 (75%)         2.0 s       9.0 s       4000          1000
fridge.jpg: model did not finish within MODEL_TIMEOUT
`, "\n"+actual.String())
}

func TestOverlayOutlinesLabelsAndSteps(t *testing.T) {
	outputDirectory := filepath.Join(t.TempDir(), "overlays")
	steps := []contract.GeneratedStep{{}, {Region: &contract.Region{X: 0.5, Y: 0, W: 0.5, H: 0.5}}}

	require.NoError(t, WriteOverlay(outputDirectory, loadTestSample(t), steps))

	file, err := os.Open(filepath.Join(outputDirectory, "desk.jpg.png"))
	require.NoError(t, err)
	defer file.Close()
	actual, err := png.Decode(file)
	require.NoError(t, err)
	assert.Equal(t, labelColor, actual.At(21, 150))
	assert.Equal(t, stepColor, actual.At(101, 50))
	assert.NotEqual(t, stepColor, actual.At(150, 50))
}

func TestLoadSamplesNamesTheBadFile(t *testing.T) {
	for expected, file := range map[string]struct{ name, content string }{
		"shelf.png: image has type":           {"shelf.png", "\x89PNG\r\n\x1a\n"},
		"shelf.json: no such file":            {"shelf.JPG", string(testsupport.EncodeJPEG(t, 8, 8))},
		`desk.jpg: labels: topic "garden"`:    {"desk.json", `{"topic": "garden"}`},
		"desk.jpg: labels: objects[0].region": {"desk.json", `{"topic": "tidy", "objects": [{"region": {"x": 10, "y": 60, "w": 20, "h": 30}}]}`},
	} {
		directory := testsupport.CreateSampleDirectory(t)
		require.NoError(t, os.WriteFile(filepath.Join(directory, file.name), []byte(file.content), 0o600))

		_, err := LoadSamples(directory)

		assert.ErrorContains(t, err, expected)
	}
}

func TestLoadSamplesRejectsADirectoryWithoutPictures(t *testing.T) {
	_, err := LoadSamples(t.TempDir())

	assert.ErrorContains(t, err, "has no pictures")
}
