package plan

import (
	"math"

	"pinstep/api/internal/contract"
)

const (
	// unitsPerEdge is the resolution of a region. Whole units keep float error out of the reply.
	unitsPerEdge = 10_000
	// minLengthUnits is 0.025 of an edge, clear of the 0.02 below which the app discards a region.
	minLengthUnits = 250
)

// Box is two opposite corners, as fractions of the photo's size. The zero Box is no box.
type Box struct {
	X1, Y1, X2, Y2 float64
}

// normalizeRegion returns nil when box has no area inside the photo.
func normalizeRegion(box Box) *contract.Region {
	x, width := normalizeInterval(box.X1, box.X2)
	y, height := normalizeInterval(box.Y1, box.Y2)
	if width == 0 || height == 0 {
		return nil
	}
	return &contract.Region{X: x, Y: y, W: width, H: height}
}

// normalizeInterval orders and clamps two coordinates, then pads a short interval around its centre.
func normalizeInterval(first, second float64) (start, length float64) {
	startUnits, endUnits := toUnits(min(first, second)), toUnits(max(first, second))
	if startUnits == endUnits {
		return 0, 0
	}
	lengthUnits := max(endUnits-startUnits, minLengthUnits)
	startUnits = (startUnits + endUnits - lengthUnits) / 2
	startUnits = min(max(startUnits, 0), unitsPerEdge-lengthUnits)
	return float64(startUnits) / unitsPerEdge, float64(lengthUnits) / unitsPerEdge
}

func toUnits(fraction float64) int {
	return int(math.Round(min(max(fraction, 0), 1) * unitsPerEdge))
}
