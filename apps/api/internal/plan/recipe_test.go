package plan

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pinstep/api/dev/testsupport"
	"pinstep/api/internal/contract"
)

func buildRecipes(t *testing.T, recipes ...contract.Recipe) []contract.Recipe {
	return buildPlan(t, "cook", contract.PlanMeta{Recipes: recipes}, omeletteStep, RawStep{Text: "Toss", Group: "Salad"}).Meta.Recipes
}

// matchRecipes builds a plan with one step per entry of groups, and returns its groups and recipe names.
func matchRecipes(t *testing.T, groups, recipeNames []string) (actualGroups, actualNames []string) {
	var steps []RawStep
	for _, group := range groups {
		steps = append(steps, RawStep{Text: "Stir", Group: group})
	}
	meta := contract.PlanMeta{Warning: "Hot"}
	for _, name := range recipeNames {
		meta.Recipes = append(meta.Recipes, contract.Recipe{Name: name})
	}
	built := buildPlan(t, "cook", meta, steps...)
	for _, step := range built.Steps {
		actualGroups = append(actualGroups, fromNullable(step.Group))
	}
	for _, recipe := range built.Meta.Recipes {
		actualNames = append(actualNames, recipe.Name)
	}
	return actualGroups, actualNames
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

func TestRecipeMatchesItsGroupDespiteCaseSpaceAndPunctuation(t *testing.T) {
	groups := []string{"Egg stir-fry", "Œufs à l’ail", "トマト サラダ", "Яєчня з сиром"}

	_, actualNames := matchRecipes(t, groups, []string{"ЯЄЧНЯ  З\u00a0СИРОМ", "トマトサラダ", "œufs à l'ail", "Egg Stir Fry."})

	assert.ElementsMatch(t, groups, actualNames)
}

func TestStepsOfOneRecipeShareOneSpelling(t *testing.T) {
	actualGroups, _ := matchRecipes(t, []string{"Omelette", "omelette", "Salad"}, []string{"Omelette", "Salad"})

	assert.Equal(t, []string{"Omelette", "Omelette", "Salad"}, actualGroups)
}

func TestOneMisnamedGroupGetsTheRecipeAtItsIndex(t *testing.T) {
	expected := []string{"Spinach omelette", "Salad"}

	actualGroups, actualNames := matchRecipes(t, []string{"Omelette", "Salad"}, expected)

	assert.Equal(t, expected, actualGroups)
	assert.Equal(t, expected, actualNames)
}

func TestTwoMisnamedGroupsGetNoRecipe(t *testing.T) {
	_, actualNames := matchRecipes(t, []string{"Omelette", "Salad"}, []string{"Greens", "Eggs"})

	assert.Empty(t, actualNames)
}

func TestRepeatedRecipeDoesNotTakeAnotherGroup(t *testing.T) {
	expected := []string{"Omelette", "Salad"}

	actualGroups, _ := matchRecipes(t, expected, []string{"Omelette", "Omelette"})

	assert.Equal(t, expected, actualGroups)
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
