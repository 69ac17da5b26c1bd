package plan

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pinstep/api/internal/contract"
)

var omeletteStep = RawStep{Text: "Whisk", Group: "Omelette"}

func TestMetaWithOnlyEmptyValuesIsNull(t *testing.T) {
	emptyMeta := contract.PlanMeta{Species: " ", Care: contract.PlantCare{Light: "\n"}, Recipes: []contract.Recipe{{}}}

	for _, topic := range []string{"plant", "cook", "tidy"} {
		assert.Nil(t, buildPlan(t, topic, emptyMeta, omeletteStep).Meta, topic)
	}
}

func TestMetaKeepsTheNormalizedPropertiesOfItsTopic(t *testing.T) {
	fullMeta := contract.PlanMeta{
		Species: "*Monstera*", Condition: "**Wet**", Care: contract.PlantCare{Watering: "*Weekly*", Light: "*Bright*", Feeding: "*Monthly*"},
		Name: "**Bridge**", Story: "It *glows*.", IsUncertain: true, IsAboveLevel: true,
		Recipes: []contract.Recipe{{Name: "**Omelette**"}}, Warning: "**Hot**",
	}
	for topic, expected := range map[string]contract.PlanMeta{
		"tidy":     {Warning: "Hot"},
		"homework": {IsAboveLevel: true, Warning: "Hot"},
		"cook":     {Recipes: []contract.Recipe{{Name: "Omelette"}}, Warning: "Hot"},
		"place":    {Name: "Bridge", Story: "It glows.", IsUncertain: true, Warning: "Hot"},
		"plant": {
			Species: "Monstera", Condition: "Wet", IsUncertain: true, Warning: "Hot",
			Care: contract.PlantCare{Watering: "Weekly", Light: "Bright", Feeding: "Monthly"},
		},
	} {
		assert.Equal(t, &expected, buildPlan(t, topic, fullMeta, omeletteStep).Meta, topic)
	}
}
