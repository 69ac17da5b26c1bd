package plan

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
)

var omeletteStep = RawStep{Text: "Whisk", Group: "Omelette"}

func buildRecipes(t *testing.T, recipes ...contract.Recipe) []contract.Recipe {
	return buildPlan(t, "cook", contract.PlanMeta{Recipes: recipes}, omeletteStep, RawStep{Text: "Toss", Group: "Salad"}).Meta.Recipes
}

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

func TestRecipeIsNamedExactlyAsItsGroup(t *testing.T) {
	assert.Equal(t, []contract.Recipe{{Name: "Omelette"}}, buildRecipes(t, contract.Recipe{Name: " OMELETTE"}))
}

func TestRecipeWithoutStepsOfItsOwnIsDropped(t *testing.T) {
	actual := buildRecipes(t, contract.Recipe{Name: "Soup"}, contract.Recipe{Name: "Omelette"}, contract.Recipe{Name: "omelette"})

	assert.Equal(t, []contract.Recipe{{Name: "Omelette"}}, actual)
}

func TestOnlyRecipeOwnsStepsThatMisnameIt(t *testing.T) {
	for _, group := range []string{"", "Method"} {
		actual := buildPlan(t, "cook", contract.PlanMeta{Recipes: []contract.Recipe{{Name: "Soup"}}}, RawStep{Text: "Stir", Group: group})

		assert.Equal(t, new("Soup"), actual.Steps[0].Group)
		assert.Equal(t, &contract.PlanMeta{Recipes: []contract.Recipe{{Name: "Soup"}}}, actual.Meta)
	}
}

func TestNegativeDurationIsAbsent(t *testing.T) {
	assert.Zero(t, buildRecipes(t, contract.Recipe{Name: "Omelette", DurationMinutes: -5})[0].DurationMinutes)
}

func TestIngredientsAreNormalized(t *testing.T) {
	ingredients := []contract.Ingredient{{Name: "- **Salt**", IsAssumed: true}, {Name: " "}}

	actual := buildRecipes(t, contract.Recipe{Name: "Omelette", Ingredients: ingredients})

	assert.Equal(t, []contract.Ingredient{{Name: "Salt", IsAssumed: true}}, actual[0].Ingredients)
}

func TestAllergensBecomeDistinctEnumValues(t *testing.T) {
	actual := normalizeAllergens([]contract.Allergen{"Eggs", "egg", "dairy", "tree nuts", "treeNut", "celery", ""})

	assert.Equal(t, []contract.Allergen{"egg", "milk", "treeNut"}, actual)
}

func TestEveryAllergenOfTheContractIsKept(t *testing.T) {
	expected := testsupport.ListEnumValues[contract.Allergen](t)

	assert.Equal(t, expected, normalizeAllergens(expected))
}
