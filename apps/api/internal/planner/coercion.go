package planner

import (
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// outputOptions accept the harmless deviations of a model whose endpoint ignores the schema.
var outputOptions = json.JoinOptions(
	jsontext.AllowInvalidUTF8(true),
	json.MatchCaseInsensitiveNames(true),
	json.WithUnmarshalers(json.JoinUnmarshalers(
		json.UnmarshalFromFunc(skipEmptyValue),
		json.UnmarshalFromFunc(coerceString),
		json.UnmarshalFunc(coerceInteger),
		json.UnmarshalFunc(coerceCoordinates),
	)),
)

var emptyValuePattern = regexp.MustCompile(`^[:,\s]*(?:""|\[\s*\]|\{\s*\}|false)`)

// skipEmptyValue accepts an empty value of any type as absent, as in "care": "".
// decoder must hold its whole input.
func skipEmptyValue(decoder *jsontext.Decoder, _ any) error {
	if !emptyValuePattern.Match(decoder.UnreadBuffer()) {
		return errors.ErrUnsupported // selects the next unmarshaler
	}
	return decoder.SkipValue()
}

// coerceString accepts a number, as in "group": 2.
func coerceString(decoder *jsontext.Decoder, target *string) error {
	if decoder.PeekKind() != jsontext.KindNumber {
		return errors.ErrUnsupported
	}
	value, err := decoder.ReadValue()
	*target = string(value)
	return err
}

// coerceInteger accepts "15" and 12.5. Any other value is absent.
func coerceInteger(value []byte, target *int) error {
	if number, err := strconv.ParseFloat(strings.Trim(string(value), `"`), 64); err == nil && math.Abs(number) <= math.MaxInt32 {
		*target = int(math.Round(number))
	}
	return nil
}

// coerceCoordinates treats anything but an array of numbers as no box, since the step is still useful.
func coerceCoordinates(value []byte, target *[]float64) error {
	if json.Unmarshal(value, target) != nil || strings.Contains(string(value), "null") {
		*target = nil
	}
	return nil
}
