// Package photo validates and resizes JPEG images in memory.
package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"math"
	"net/http"

	"golang.org/x/image/draw"
)

const (
	maxLongEdge    = 1600
	resizedQuality = 85
)

// Photo is an encoded JPEG with its size in pixels.
type Photo struct {
	JPEG          []byte
	Width, Height int
}

// InvalidError describes an image that the contract does not accept. It never quotes the image.
type InvalidError struct {
	Reason string
}

func (e *InvalidError) Error() string { return "image " + e.Reason }

// Parse checks the header of data. It decodes no pixels.
func Parse(data []byte) (Photo, error) {
	if contentType := http.DetectContentType(data); contentType != "image/jpeg" {
		return Photo{}, &InvalidError{fmt.Sprintf("has type %q; expected image/jpeg", contentType)}
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return Photo{}, &InvalidError{"has a corrupt or unsupported JPEG header"}
	}
	if longEdge := max(header.Width, header.Height); longEdge > maxLongEdge {
		return Photo{}, &InvalidError{fmt.Sprintf("long edge is %d px; maximum is %d", longEdge, maxLongEdge)}
	}
	return Photo{JPEG: data, Width: header.Width, Height: header.Height}, nil
}

// DecodePixels decodes the whole image.
func (p Photo) DecodePixels() (image.Image, error) {
	pixels, err := jpeg.Decode(bytes.NewReader(p.JPEG))
	if err != nil {
		return nil, &InvalidError{"has corrupt JPEG data"}
	}
	return pixels, nil
}

// Downscale returns the photo with at most maxPixelCount pixels and edges of at most maxEdge.
// A photo within both bounds is returned unchanged.
func (p Photo) Downscale(maxPixelCount, maxEdge int) (Photo, error) {
	width, height := float64(p.Width), float64(p.Height)
	scale := min(math.Sqrt(float64(maxPixelCount)/(width*height)), float64(maxEdge)/max(width, height))
	if scale >= 1 {
		return p, nil
	}
	source, err := p.DecodePixels()
	if err != nil {
		return Photo{}, err
	}
	bounds := image.Rect(0, 0, max(int(width*scale), 1), max(int(height*scale), 1))
	resized := image.NewRGBA(bounds)
	draw.ApproxBiLinear.Scale(resized, bounds, source, source.Bounds(), draw.Src, nil)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, resized, &jpeg.Options{Quality: resizedQuality}); err != nil {
		return Photo{}, fmt.Errorf("encode resized image: %w", err)
	}
	return Photo{JPEG: encoded.Bytes(), Width: bounds.Dx(), Height: bounds.Dy()}, nil
}
