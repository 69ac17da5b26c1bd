package eval

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"os"
	"path/filepath"
	"strconv"

	"golang.org/x/image/font"
	"golang.org/x/image/font/inconsolata"
	"golang.org/x/image/math/fixed"

	"pinstep/api/internal/contract"
)

const outlineWidth = 4

var (
	labelColor = color.RGBA{G: 170, B: 70, A: 255}
	stepColor  = color.RGBA{R: 220, G: 30, B: 30, A: 255}
	badgeSize  = image.Pt(26, 22)
	// badgeTextOrigin is the start of the baseline, relative to the badge.
	badgeTextOrigin = image.Pt(5, 16)
)

// WriteOverlay saves the picture as a PNG in outputDirectory, with its labelled objects outlined in
// green and the regions of steps outlined and numbered in red.
func WriteOverlay(outputDirectory string, sample Sample, steps []contract.GeneratedStep) error {
	pixels, err := sample.Photo.DecodePixels()
	if err != nil {
		return err
	}
	canvas := image.NewRGBA(pixels.Bounds())
	draw.Draw(canvas, canvas.Bounds(), pixels, image.Point{}, draw.Src)
	for _, object := range sample.Labels.Objects {
		drawOutline(canvas, toRectangle(object.Region, canvas.Bounds()), labelColor)
	}
	for index, step := range steps {
		if step.Region != nil {
			rectangle := toRectangle(*step.Region, canvas.Bounds())
			drawOutline(canvas, rectangle, stepColor)
			drawBadge(canvas, rectangle.Min, strconv.Itoa(index+1))
		}
	}

	var encoded bytes.Buffer
	if err := png.Encode(&encoded, canvas); err != nil {
		return err
	}
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(outputDirectory, sample.FileName+".png"), encoded.Bytes(), 0o644)
}

func toRectangle(region contract.Region, bounds image.Rectangle) image.Rectangle {
	width, height := float64(bounds.Dx()), float64(bounds.Dy())
	return image.Rect(int(region.X*width), int(region.Y*height), int((region.X+region.W)*width), int((region.Y+region.H)*height))
}

func drawOutline(canvas *image.RGBA, outer image.Rectangle, outlineColor color.RGBA) {
	inner := outer.Inset(outlineWidth)
	for y := outer.Min.Y; y < outer.Max.Y; y++ {
		for x := outer.Min.X; x < outer.Max.X; x++ {
			if !image.Pt(x, y).In(inner) {
				canvas.SetRGBA(x, y, outlineColor)
			}
		}
	}
}

func drawBadge(canvas *image.RGBA, corner image.Point, text string) {
	draw.Draw(canvas, image.Rectangle{Min: corner, Max: corner.Add(badgeSize)}, image.NewUniform(stepColor), image.Point{}, draw.Src)
	origin := corner.Add(badgeTextOrigin)
	drawer := font.Drawer{Dst: canvas, Src: image.White, Face: inconsolata.Bold8x16, Dot: fixed.P(origin.X, origin.Y)}
	drawer.DrawString(text)
}
