package planner

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"pinstep/api/internal/plan"
)

// BoxFormat is the bounding box convention that a model was trained on.
type BoxFormat struct {
	// Key is the box's property name in a step.
	Key string
	// IsYFirst selects the order y1, x1, y2, x2 instead of x1, y1, x2, y2.
	IsYFirst bool
	// IsInPixels selects pixels instead of a scale of 0 to 1000.
	IsInPixels bool
}

var boxFormatsByName = map[string]BoxFormat{
	"xyxy_1000":   {Key: "bbox_2d"},
	"yxyx_1000":   {Key: "box_2d", IsYFirst: true},
	"xyxy_pixels": {Key: "bbox_2d", IsInPixels: true},
}

// UnmarshalText parses a value of MODEL_BOX_FORMAT.
func (f *BoxFormat) UnmarshalText(name []byte) error {
	format, isKnown := boxFormatsByName[string(name)]
	if !isKnown {
		return fmt.Errorf("%q is not one of %s", name, strings.Join(slices.Sorted(maps.Keys(boxFormatsByName)), ", "))
	}
	*f = format
	return nil
}

// parseBox converts coordinates on an image of width × height pixels to fractions.
func (f BoxFormat) parseBox(coordinates []float64, width, height int) plan.Box {
	if len(coordinates) != 4 {
		return plan.Box{}
	}
	x1, y1, x2, y2 := coordinates[0], coordinates[1], coordinates[2], coordinates[3]
	if f.IsYFirst {
		x1, y1, x2, y2 = y1, x1, y2, x2
	}
	xScale, yScale := 1000.0, 1000.0
	switch {
	case slices.Max(coordinates) <= 1:
		// No object fits in the first unit of either scale, so the model wrote fractions.
		xScale, yScale = 1, 1
	case f.IsInPixels:
		xScale, yScale = float64(width), float64(height)
	}
	return plan.Box{X1: x1 / xScale, Y1: y1 / yScale, X2: x2 / xScale, Y2: y2 / yScale}
}
