package plan

import (
	"reflect"
	"slices"
	"strings"

	"pinstep/api/internal/contract"
)

// allergensByAlias holds the spellings, lowercased and in the singular, that are not enum values.
var allergensByAlias = map[string]contract.Allergen{
	"treenut":    contract.AllergenTreeNut,
	"nut":        contract.AllergenTreeNut,
	"dairy":      contract.AllergenMilk,
	"wheat":      contract.AllergenGluten,
	"soya":       contract.AllergenSoy,
	"soybean":    contract.AllergenSoy,
	"crustacean": contract.AllergenShellfish,
}

var wordSeparatorRemover = strings.NewReplacer(" ", "", "_", "", "-", "")

// normalizeMeta keeps the properties that belong to topic, and returns nil when all are empty.
func (b *Builder) normalizeMeta(topic contract.Topic, raw contract.PlanMeta) *contract.PlanMeta {
	meta := contract.PlanMeta{Warning: normalizeText(raw.Warning)}
	switch topic {
	case contract.TopicPlant:
		meta.Species = normalizeLine(raw.Species)
		meta.Condition = normalizeText(raw.Condition)
		meta.Care = contract.PlantCare{
			Watering: normalizeText(raw.Care.Watering),
			Light:    normalizeText(raw.Care.Light),
			Feeding:  normalizeText(raw.Care.Feeding),
		}
		meta.IsUncertain = raw.IsUncertain
	case contract.TopicPlace:
		meta.Name = normalizeLine(raw.Name)
		meta.Story = normalizeText(raw.Story)
		meta.IsUncertain = raw.IsUncertain
	case contract.TopicCook:
		b.assignOnlyRecipe(raw.Recipes)
		meta.Recipes = b.normalizeRecipes(raw.Recipes)
	case contract.TopicHomework:
		meta.IsAboveLevel = raw.IsAboveLevel
	}
	if reflect.ValueOf(meta).IsZero() {
		return nil
	}
	return &meta
}

// assignOnlyRecipe names the steps' only group after the only recipe, which is unambiguous even
// when the model left the group empty or called it something else.
func (b *Builder) assignOnlyRecipe(rawRecipes []contract.Recipe) {
	if len(rawRecipes) != 1 || len(b.stepCountsByGroup) != 1 {
		return
	}
	if name := normalizeGroup(rawRecipes[0].Name, b.language); name != "" {
		for index := range b.steps {
			b.steps[index].Group = &name
		}
	}
}

// normalizeRecipes keeps at most one recipe per group of steps, named exactly as the group is.
// A recipe without steps has no method, so it is dropped.
func (b *Builder) normalizeRecipes(rawRecipes []contract.Recipe) []contract.Recipe {
	groupsByLowercaseName := map[string]string{}
	for _, step := range b.steps {
		if step.Group != nil {
			groupsByLowercaseName[strings.ToLower(*step.Group)] = *step.Group
		}
	}
	var recipes []contract.Recipe
	for _, raw := range rawRecipes {
		lowercaseName := strings.ToLower(normalizeGroup(raw.Name, b.language))
		group, hasSteps := groupsByLowercaseName[lowercaseName]
		if !hasSteps {
			continue
		}
		delete(groupsByLowercaseName, lowercaseName)
		recipes = append(recipes, contract.Recipe{
			Name:            group,
			DurationMinutes: max(raw.DurationMinutes, 0),
			Ingredients:     normalizeIngredients(raw.Ingredients, b.language),
			Allergens:       normalizeAllergens(raw.Allergens),
		})
	}
	return recipes
}

func normalizeIngredients(rawIngredients []contract.Ingredient, language contract.Language) []contract.Ingredient {
	var ingredients []contract.Ingredient
	for _, raw := range rawIngredients {
		if name := removeListMarker(normalizeLine(raw.Name), language); name != "" {
			ingredients = append(ingredients, contract.Ingredient{Name: name, IsAssumed: raw.IsAssumed})
		}
	}
	return ingredients
}

func normalizeAllergens(rawAllergens []contract.Allergen) []contract.Allergen {
	var allergens []contract.Allergen
	for _, raw := range rawAllergens {
		name := strings.TrimSuffix(wordSeparatorRemover.Replace(strings.ToLower(string(raw))), "s")
		allergen, isAlias := allergensByAlias[name]
		if !isAlias {
			allergen = contract.Allergen(name)
		}
		if allergen.Valid() && !slices.Contains(allergens, allergen) {
			allergens = append(allergens, allergen)
		}
	}
	return allergens
}
