package planner

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/fakemodel"
	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
	"pinstep/api/internal/llm"
	"pinstep/api/internal/photo"
)

func newTestPlanner(t *testing.T, boxFormatName string, model http.Handler) *Planner {
	modelPlanner, err := New(Options{
		Client:    llm.Options{BaseURL: testsupport.StartModel(t, model).URL},
		BoxFormat: boxFormatsByName[boxFormatName],
		Timeout:   time.Minute,
	})
	require.NoError(t, err)
	return modelPlanner
}

func generateFromJPEG(t *testing.T, modelPlanner *Planner, jpeg []byte) Result {
	preparedPhoto, err := modelPlanner.PreparePhoto(jpeg)
	require.NoError(t, err)
	result, err := modelPlanner.GeneratePlan(t.Context(), Request{Photo: preparedPhoto, Voice: contract.VoiceWarm}, &decoding{})
	require.NoError(t, err)
	return result
}

func TestEveryBoxFormatGivesTheSameRegion(t *testing.T) {
	for boxFormatName, box := range map[string]string{
		"xyxy_1000":   `"bbox_2d": [100, 600, 300, 900]`,
		"yxyx_1000":   `"box_2d": [600, 100, 900, 300]`,
		"xyxy_pixels": `"bbox_2d": [40, 120, 120, 180]`,
	} {
		t.Run(boxFormatName, func(t *testing.T) {
			model := fakemodel.Reply{Output: editOutput(`"bbox_2d": [100, 600, 300, 900]`, box)}

			actual := generateFromJPEG(t, newTestPlanner(t, boxFormatName, model), testsupport.EncodeJPEG(t, 400, 200))

			assert.Equal(t, &contract.Region{X: 0.1, Y: 0.6, W: 0.2, H: 0.3}, actual.Plan.Steps[0].Region)
		})
	}
}

func TestPixelModeSendsADownscaledPhotoAndStatesItsSize(t *testing.T) {
	model, requests := testsupport.NewRecordingModel(t)

	generateFromJPEG(t, newTestPlanner(t, "xyxy_pixels", model), testsupport.EncodeJPEG(t, 1200, 1600))

	request := <-requests
	sentPhoto, err := photo.Parse(request.JPEG)
	require.NoError(t, err)
	assert.Equal(t, []int{928, 1238}, []int{sentPhoto.Width, sentPhoto.Height})
	assert.Contains(t, request.UserMessage, "928 pixels wide, 1238 pixels high")
}

func TestScaledModeSendsThePhotoUnchanged(t *testing.T) {
	model, requests := testsupport.NewRecordingModel(t)
	expected := testsupport.EncodeJPEG(t, 1600, 8)

	generateFromJPEG(t, newTestPlanner(t, "xyxy_1000", model), expected)

	assert.Equal(t, expected, (<-requests).JPEG)
}

func TestSilentModelTimesOut(t *testing.T) {
	modelPlanner := newTestPlanner(t, "xyxy_1000", testsupport.HangingModel)
	modelPlanner.options.Timeout = 10 * time.Millisecond

	_, err := modelPlanner.GeneratePlan(t.Context(), Request{Voice: contract.VoiceWarm}, &decoding{})

	assert.ErrorIs(t, err, ErrTimeout)
}

func TestCancellationIsNotAModelFailure(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	modelPlanner := newTestPlanner(t, "xyxy_1000", http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		cancel()
		fakemodel.WaitForDisconnect(request)
	}))

	_, err := modelPlanner.GeneratePlan(ctx, Request{Voice: contract.VoiceWarm}, &decoding{})

	assert.Equal(t, "cancelled", ClassifyOutcome(err))
}
