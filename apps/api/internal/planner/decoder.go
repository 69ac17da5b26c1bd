package planner

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/llm"
	"pinstep/api/internal/plan"
)

const headerFieldCount = 3

// errDraftInReasoning occurs when a chat template writes the opening <think> tag itself, so that only
// the closing tag shows that the decoded object was a draft.
var errDraftInReasoning = fmt.Errorf("%w: the first JSON object is part of the model's reasoning", ErrInvalidPlan)

type outputStep struct {
	Text   string    `json:"text"`
	Detail string    `json:"detail"`
	Group  string    `json:"group"`
	BBox2D []float64 `json:"bbox_2d"`
	Box2D  []float64 `json:"box_2d"`
	Cheer  string    `json:"cheer"`
}

// outputDecoder decodes one model reply. It accepts the top-level fields in any order.
type outputDecoder struct {
	boxFormat               BoxFormat
	photoWidth, photoHeight int
	observer                Observer

	tokens                  *jsontext.Decoder
	builder                 *plan.Builder
	header                  plan.RawHeader
	decodedHeaderFieldCount int
	meta                    contract.PlanMeta
}

func newOutputDecoder(request Request, boxFormat BoxFormat, observer Observer) *outputDecoder {
	return &outputDecoder{
		boxFormat:   boxFormat,
		photoWidth:  request.Photo.Width,
		photoHeight: request.Photo.Height,
		observer:    observer,
		builder:     plan.NewBuilder(request.Language),
	}
}

// decodePlan reads output to its end, and notifies the observer as each part is complete.
func (d *outputDecoder) decodePlan(output io.Reader) (contract.GeneratedPlan, error) {
	if err := d.decodeDocument(output); err != nil {
		return contract.GeneratedPlan{}, redactDecodeError(err)
	}
	generatedPlan, err := d.builder.Build(d.header, d.meta)
	if err != nil {
		return contract.GeneratedPlan{}, fmt.Errorf("%w: %w", ErrInvalidPlan, err)
	}
	return generatedPlan, nil
}

func (d *outputDecoder) decodeDocument(output io.Reader) error {
	document, err := skipPreamble(bufio.NewReader(output))
	if err != nil {
		return err
	}
	d.tokens = jsontext.NewDecoder(document, outputOptions)
	if err := d.decodeElements(jsontext.KindEndObject, d.decodeField); err != nil {
		return err
	}
	// The finish reason and the usage follow the JSON.
	trailingText, err := io.ReadAll(io.MultiReader(bytes.NewReader(d.tokens.UnreadBuffer()), document))
	if err == nil && bytes.Contains(trailingText, []byte(thinkClosingTag)) {
		return errDraftInReasoning
	}
	return err
}

// decodeElements consumes one object or array, and calls decodeElement until closingKind is next.
func (d *outputDecoder) decodeElements(closingKind jsontext.Kind, decodeElement func() error) error {
	if _, err := d.tokens.ReadToken(); err != nil {
		return err
	}
	for d.tokens.PeekKind() != closingKind {
		if err := decodeElement(); err != nil {
			return err
		}
	}
	_, err := d.tokens.ReadToken()
	return err
}

// decodeValue waits for the whole of the next value, then unmarshals it.
func (d *outputDecoder) decodeValue(target any) error {
	value, err := d.tokens.ReadValue()
	if err != nil {
		return err
	}
	return json.Unmarshal(value, target, outputOptions)
}

func (d *outputDecoder) decodeField() error {
	nameToken, err := d.tokens.ReadToken()
	if err != nil {
		return err
	}
	name := strings.ToLower(nameToken.String())
	switch kind := d.tokens.PeekKind(); {
	case name == "topic":
		return d.decodeHeaderField(&d.header.Topic)
	case name == "title":
		return d.decodeHeaderField(&d.header.Title)
	case name == "summary":
		return d.decodeHeaderField(&d.header.Summary)
	case name == "steps" && kind == jsontext.KindBeginArray:
		return d.decodeElements(jsontext.KindEndArray, d.decodeStep)
	case name == "steps":
		// Only an empty value passes: ignoring another type would report "nothing recognisable".
		return d.decodeValue(new([]outputStep))
	case name == "meta" && kind == jsontext.KindBeginObject:
		return d.decodeValue(&d.meta)
	default:
		return d.tokens.SkipValue()
	}
}

func (d *outputDecoder) decodeHeaderField(target *string) error {
	if err := d.decodeValue(target); err != nil {
		return err
	}
	d.decodedHeaderFieldCount++
	if d.decodedHeaderFieldCount == headerFieldCount {
		d.observer.ObserveHeader(plan.NormalizeHeader(d.header))
	}
	return nil
}

func (d *outputDecoder) decodeStep() error {
	var decoded outputStep
	if err := d.decodeValue(&decoded); err != nil {
		return err
	}
	// A box under the other key follows another convention, so it is not used.
	coordinates := decoded.BBox2D
	if d.boxFormat.Key == "box_2d" {
		coordinates = decoded.Box2D
	}
	step, isAdded := d.builder.AddStep(plan.RawStep{
		Text:   decoded.Text,
		Detail: decoded.Detail,
		Group:  decoded.Group,
		Cheer:  decoded.Cheer,
		Box:    d.boxFormat.parseBox(coordinates, d.photoWidth, d.photoHeight),
	})
	if isAdded {
		d.observer.ObserveStep(step)
	}
	return nil
}

// redactDecodeError replaces the JSON library's errors, which quote the model's output.
func redactDecodeError(err error) error {
	if failure, isFailure := errors.AsType[*llm.Error](err); isFailure {
		return failure
	}
	if errors.Is(err, ErrInvalidPlan) {
		return err
	}
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return fmt.Errorf("%w: output holds no complete JSON object", ErrInvalidPlan)
	}
	if syntaxErr, isSyntaxErr := errors.AsType[*jsontext.SyntacticError](err); isSyntaxErr {
		return fmt.Errorf("%w: JSON syntax error at byte %d", ErrInvalidPlan, syntaxErr.ByteOffset)
	}
	return fmt.Errorf("%w: a value has the wrong JSON type", ErrInvalidPlan)
}
