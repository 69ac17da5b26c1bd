package plan

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pinstep/api/internal/contract"
)

func TestNormalizeRegion(t *testing.T) {
	for name, test := range map[string]struct {
		box      Box
		expected *contract.Region
	}{
		"converts corners to a size":         {Box{0.1, 0.2, 0.3, 0.6}, &contract.Region{X: 0.1, Y: 0.2, W: 0.2, H: 0.4}},
		"reorders reversed corners":          {Box{0.3, 0.6, 0.1, 0.2}, &contract.Region{X: 0.1, Y: 0.2, W: 0.2, H: 0.4}},
		"clamps a box past the edge":         {Box{-0.1, 0.8, 0.3, 1.4}, &contract.Region{X: 0, Y: 0.8, W: 0.3, H: 0.2}},
		"pads a line of print":               {Box{0.1, 0.5, 0.9, 0.514}, &contract.Region{X: 0.1, Y: 0.4945, W: 0.8, H: 0.025}},
		"pads inwards at the top left":       {Box{0, 0, 0.01, 0.01}, &contract.Region{X: 0, Y: 0, W: 0.025, H: 0.025}},
		"pads inwards at the bottom right":   {Box{0.99, 0.99, 1, 1}, &contract.Region{X: 0.975, Y: 0.975, W: 0.025, H: 0.025}},
		"rejects a box without area":         {Box{0.2, 0.2, 0.2, 0.6}, nil},
		"rejects a box outside of the photo": {Box{1.1, 0.2, 1.5, 0.6}, nil},
		"rejects the zero box":               {Box{}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, normalizeRegion(test.box))
		})
	}
}
