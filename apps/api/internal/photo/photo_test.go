package photo

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testsupport"
)

func TestParseReadsTheSize(t *testing.T) {
	jpeg := testsupport.EncodeJPEG(t, 1600, 8)

	actual, err := Parse(jpeg)

	require.NoError(t, err)
	assert.Equal(t, Photo{JPEG: jpeg, Width: 1600, Height: 8}, actual)
}

func TestParseNamesWhatIsWrong(t *testing.T) {
	for expected, data := range map[string][]byte{
		"image long edge is 1601 px; maximum is 1600":     testsupport.EncodeJPEG(t, 8, 1601),
		`image has type "image/png"; expected image/jpeg`: []byte("\x89PNG\r\n\x1a\n"),
		"image has a corrupt or unsupported JPEG header":  testsupport.EncodeJPEG(t, 8, 8)[:20],
	} {
		_, err := Parse(data)

		assert.EqualError(t, err, expected)
	}
}

func TestDownscaleKeepsTheAspectRatioWithinBothBounds(t *testing.T) {
	source := Photo{JPEG: testsupport.EncodeJPEG(t, 200, 100), Width: 200, Height: 100}
	for name, test := range map[string]struct{ maxPixelCount, maxEdge, expectedWidth int }{
		"pixel count": {5000, 1000, 100},
		"edge":        {100_000, 50, 50},
		"neither":     {100_000, 1000, 200},
	} {
		t.Run(name, func(t *testing.T) {
			resized, err := source.Downscale(test.maxPixelCount, test.maxEdge)
			require.NoError(t, err)

			reparsed, err := Parse(resized.JPEG)
			require.NoError(t, err)
			assert.Equal(t, reparsed, resized)
			assert.Equal(t, []int{test.expectedWidth, test.expectedWidth / 2}, []int{resized.Width, resized.Height})
		})
	}
}

func TestDownscaleRejectsTruncatedData(t *testing.T) {
	jpeg := testsupport.EncodeJPEG(t, 200, 100)

	_, err := Photo{JPEG: jpeg[:len(jpeg)-50], Width: 200, Height: 100}.Downscale(5000, 1000)

	assert.EqualError(t, err, "image has corrupt JPEG data")
}
