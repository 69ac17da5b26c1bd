package planner

import (
	"embed"
	"fmt"
	"io/fs"
	"strings"
	"text/template"

	"github.com/go-json-experiment/json/jsontext"

	"pinstep/api/internal/contract"
	"pinstep/api/internal/llm"
)

//go:embed prompts
var promptFiles embed.FS

var promptTemplates = template.Must(
	template.New("").Funcs(template.FuncMap{"include": includeFiles}).ParseFS(promptFiles, "prompts/*.*"),
)

var languageNames = map[contract.Language]string{
	contract.LanguageEn: "English",
	contract.LanguageEs: "Spanish",
	contract.LanguageUk: "Ukrainian",
	contract.LanguageDe: "German",
	contract.LanguageFr: "French",
	contract.LanguageJa: "Japanese",
	contract.LanguageZh: "Simplified Chinese",
}

// StepRange is an inclusive range of step counts.
type StepRange struct {
	Min, Max int
}

// GetStepRange returns the step counts that the prompt asks for.
func GetStepRange(stepSize contract.StepSize) StepRange {
	if stepSize == contract.StepSizeBig {
		return StepRange{Min: 3, Max: 7}
	}
	return StepRange{Min: 8, Max: 20}
}

// prompt holds the parts that are identical across requests, so that endpoints can cache the prefix.
type prompt struct {
	boxFormat     BoxFormat
	systemMessage string
	schema        jsontext.Value
}

func newPrompt(boxFormat BoxFormat) (prompt, error) {
	systemMessage, err := renderTemplate("system.txt", boxFormat)
	if err != nil {
		return prompt{}, err
	}
	schema, err := renderTemplate("schema.json", boxFormat)
	if err != nil {
		return prompt{}, err
	}
	return prompt{boxFormat: boxFormat, systemMessage: systemMessage, schema: jsontext.Value(schema)}, nil
}

func (p prompt) buildRequest(request Request) (llm.Request, error) {
	userMessage, err := renderTemplate("user.txt", struct {
		Request
		BoxFormat
		StepRange    StepRange
		LanguageName string
	}{request, p.boxFormat, GetStepRange(request.StepSize), languageNames[request.Language]})
	if err != nil {
		return llm.Request{}, err
	}
	return llm.Request{
		SystemMessage: p.systemMessage,
		UserMessage:   userMessage,
		JPEG:          request.Photo.JPEG,
		SchemaName:    "plan",
		Schema:        p.schema,
	}, nil
}

func renderTemplate(name string, data any) (string, error) {
	var text strings.Builder
	if err := promptTemplates.ExecuteTemplate(&text, name, data); err != nil {
		return "", fmt.Errorf("render prompts/%s: %w", name, err)
	}
	return strings.TrimSpace(text.String()), nil
}

// includeFiles returns the prompt files that match the glob pattern, separated by blank lines.
func includeFiles(pattern string) (string, error) {
	paths, err := fs.Glob(promptFiles, "prompts/"+pattern)
	if err != nil || len(paths) == 0 {
		return "", fmt.Errorf("no file matches prompts/%s", pattern)
	}
	var texts []string
	for _, path := range paths {
		text, err := promptFiles.ReadFile(path)
		if err != nil {
			return "", err
		}
		texts = append(texts, strings.TrimSpace(string(text)))
	}
	return strings.Join(texts, "\n\n"), nil
}
