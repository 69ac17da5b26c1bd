// Package eval scores a model on labelled pictures.
package eval

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/go-json-experiment/json"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/photo"
)

// imageExtensions include the formats that are not accepted, so that they get an error instead of being skipped.
var imageExtensions = []string{".jpg", ".jpeg", ".png", ".webp", ".heic"}

// Sample is one picture with the labels from the JSON file of the same name.
type Sample struct {
	FileName string
	Photo    photo.Photo
	Labels   Labels
}

// Labels are the expected topic and the objects that a step may point at.
type Labels struct {
	Topic   contract.Topic `json:"topic"`
	Objects []struct {
		Region contract.Region `json:"region"`
	} `json:"objects"`
}

// LoadSamples validates every picture in directory, so that a bad file is found before any model call.
func LoadSamples(directory string) ([]Sample, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, err
	}
	var samples []Sample
	for _, entry := range entries {
		isHidden := strings.HasPrefix(entry.Name(), ".")
		if isHidden || !slices.Contains(imageExtensions, strings.ToLower(filepath.Ext(entry.Name()))) {
			continue
		}
		sample, err := loadSample(filepath.Join(directory, entry.Name()))
		if err != nil {
			return nil, fmt.Errorf("%s: %w", entry.Name(), err)
		}
		samples = append(samples, sample)
	}
	if len(samples) == 0 {
		return nil, fmt.Errorf("directory %s has no pictures; expected NAME.jpg beside NAME.json", directory)
	}
	return samples, nil
}

func loadSample(picturePath string) (Sample, error) {
	jpeg, err := os.ReadFile(picturePath)
	if err != nil {
		return Sample{}, err
	}
	parsedPhoto, err := photo.Parse(jpeg)
	if err != nil {
		return Sample{}, err
	}
	if _, err := parsedPhoto.DecodePixels(); err != nil {
		return Sample{}, err
	}
	labels, err := loadLabels(strings.TrimSuffix(picturePath, filepath.Ext(picturePath)) + ".json")
	if err != nil {
		return Sample{}, fmt.Errorf("labels: %w", err)
	}
	return Sample{FileName: filepath.Base(picturePath), Photo: parsedPhoto, Labels: labels}, nil
}

func loadLabels(path string) (Labels, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return Labels{}, err
	}
	var labels Labels
	if err := json.Unmarshal(data, &labels); err != nil {
		return Labels{}, err
	}
	if !labels.Topic.Valid() {
		return Labels{}, fmt.Errorf("topic %q is not a topic of openapi.yaml", labels.Topic)
	}
	for index, object := range labels.Objects {
		region := object.Region
		if min(region.X, region.Y) < 0 || min(region.W, region.H) <= 0 || max(region.X, region.Y, region.W, region.H) > 1 {
			return Labels{}, fmt.Errorf("objects[%d].region is %+v; expected x, y, w and h as fractions from 0 to 1", index, region)
		}
	}
	return labels, nil
}
