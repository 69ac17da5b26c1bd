package planner

import (
	"maps"
	"slices"
	"testing"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
	"pinstep/api/internal/llm"
)

func loadPrompt(t *testing.T, boxFormatName string) prompt {
	loaded, err := newPrompt(boxFormatsByName[boxFormatName])
	require.NoError(t, err)
	return loaded
}

func buildModelRequest(t *testing.T, request Request) llm.Request {
	modelRequest, err := loadPrompt(t, "xyxy_1000").buildRequest(request)
	require.NoError(t, err)
	return modelRequest
}

func TestSystemMessageIsIdenticalAcrossRequests(t *testing.T) {
	first := buildModelRequest(t, Request{TopicHint: "auto", StepSize: "tiny", Voice: "warm", Language: "en"})
	second := buildModelRequest(t, Request{TopicHint: "cook", StepSize: "big", Voice: "hype", Language: "ja"})

	assert.Equal(t, first.SystemMessage, second.SystemMessage)
}

func TestSystemMessageFitsASmallContext(t *testing.T) {
	assert.Less(t, utf8.RuneCountInString(loadPrompt(t, "xyxy_1000").systemMessage), 6000)
}

func TestSystemMessageHasRulesForEveryTopic(t *testing.T) {
	for _, topic := range testsupport.ListEnumValues[contract.Topic](t) {
		assert.Contains(t, loadPrompt(t, "xyxy_1000").systemMessage, "\n"+string(topic)+": ")
	}
}

func TestSystemMessageDescribesTheBoxFormat(t *testing.T) {
	for boxFormatName, expected := range map[string]string{
		"xyxy_1000":   `- bbox_2d: .*\[x1, y1, x2, y2\], scaled from 0 to 1000`,
		"yxyx_1000":   `- box_2d: .*\[y1, x1, y2, x2\], scaled from 0 to 1000`,
		"xyxy_pixels": `- bbox_2d: .*\[x1, y1, x2, y2\], in pixels`,
	} {
		assert.Regexp(t, expected, loadPrompt(t, boxFormatName).systemMessage)
	}
}

func TestUserMessageDescribesEveryVoice(t *testing.T) {
	for _, voice := range testsupport.ListEnumValues[contract.Voice](t) {
		assert.Regexp(t, "(?i)Voice: "+string(voice)+`\. Cheers`, buildModelRequest(t, Request{Voice: voice}).UserMessage)
	}
}

func TestUserMessageNamesEveryLanguage(t *testing.T) {
	for _, language := range testsupport.ListEnumValues[contract.Language](t) {
		actual := buildModelRequest(t, Request{Voice: "warm", Language: language})

		assert.Regexp(t, `Language: [A-Z][\w ]+ \(`+string(language)+`\)`, actual.UserMessage)
	}
}

func TestUserMessageStatesTheStepRange(t *testing.T) {
	for stepSize, expected := range map[contract.StepSize]string{"big": "3 to 7", "tiny": "8 to 20"} {
		assert.Contains(t, buildModelRequest(t, Request{Voice: "warm", StepSize: stepSize}).UserMessage, expected)
	}
}

func TestSchemaListsPropertiesInGenerationOrder(t *testing.T) {
	expected := `(?s)"topic":.*"title":.*"summary":.*"steps":.*"text":.*"detail":.*"group":.*"box_2d":.*"cheer":.*"meta":`

	assert.Regexp(t, expected, string(loadPrompt(t, "yxyx_1000").schema))
}

func TestSchemaAgreesWithTheContract(t *testing.T) {
	var schema openapi3.Schema
	require.NoError(t, json.Unmarshal(loadPrompt(t, "xyxy_1000").schema, &schema))
	meta := schema.Properties["meta"].Value
	allergen := meta.Properties["recipes"].Value.Items.Value.Properties["allergens"].Value.Items.Value
	expected := testsupport.LoadContract(t).Components.Schemas

	assert.Equal(t, expected["Topic"].Value.Enum, schema.Properties["topic"].Value.Enum)
	assert.Equal(t, expected["Allergen"].Value.Enum, allergen.Enum)
	assert.ElementsMatch(t, slices.Collect(maps.Keys(expected["PlanMeta"].Value.Properties)), meta.Required)
}

func TestSchemaUsesOnlyPortableKeywords(t *testing.T) {
	var schema map[string]any
	require.NoError(t, json.Unmarshal(loadPrompt(t, "xyxy_1000").schema, &schema))

	assertPortableSchema(t, schema)
}

func assertPortableSchema(t *testing.T, schema map[string]any) {
	assert.Subset(t, []string{"type", "properties", "required", "additionalProperties", "items", "enum"}, slices.Collect(maps.Keys(schema)))
	switch schema["type"].(string) {
	case "array":
		assertPortableSchema(t, schema["items"].(map[string]any))
	case "object":
		properties := schema["properties"].(map[string]any)
		assert.Equal(t, false, schema["additionalProperties"])
		assert.ElementsMatch(t, slices.Collect(maps.Keys(properties)), schema["required"])
		for _, property := range properties {
			assertPortableSchema(t, property.(map[string]any))
		}
	}
}

func TestSystemMessageStatesTheTopicRules(t *testing.T) {
	for rule, expected := range map[string]string{
		"tidy order":           "easiest wins first",
		"cook ingredients":     "use only that food, plus salt, oil and water",
		"homework level":       "explanation at middle-school level",
		"homework above level": "set meta.isAboveLevel",
	} {
		t.Run(rule, func(t *testing.T) {
			assert.Contains(t, loadPrompt(t, "xyxy_1000").systemMessage, expected)
		})
	}
}

func TestUserMessageAsksForShortPlainQuietCheers(t *testing.T) {
	assert.Contains(t, buildModelRequest(t, Request{Voice: "quiet"}).UserMessage, "plain words, with no exclamation mark")
}
