package plan

import (
	"slices"
	"strings"
	"unicode"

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

// normalizeRecipes keeps at most one recipe per group of steps, named exactly as the group is.
// A recipe without steps has no method, so it is dropped.
func (b *Builder) normalizeRecipes(rawRecipes []contract.Recipe) []contract.Recipe {
	var names []string
	for _, raw := range rawRecipes {
		names = append(names, normalizeGroup(raw.Name, b.language))
	}
	b.renameMisnamedGroup(names)

	var recipes []contract.Recipe
	groups := b.listGroups()
	for index, raw := range rawRecipes {
		groupIndex := findName(groups, names[index])
		if groupIndex < 0 || groups[groupIndex] == "" {
			continue
		}
		group := groups[groupIndex]
		groups = slices.Delete(groups, groupIndex, groupIndex+1)
		b.renameGroup(group, group) // gives all its steps the first spelling
		recipes = append(recipes, contract.Recipe{
			Name:            group,
			DurationMinutes: max(raw.DurationMinutes, 0),
			Ingredients:     normalizeIngredients(raw.Ingredients, b.language),
			Allergens:       normalizeAllergens(raw.Allergens),
		})
	}
	return recipes
}

// renameMisnamedGroup names a group after the recipe at its index when all other groups match
// theirs. With two mismatches a guess could give a dish the allergens of another.
func (b *Builder) renameMisnamedGroup(recipeNames []string) {
	groups := b.listGroups()
	if len(groups) != len(recipeNames) {
		return
	}
	var mismatchIndexes []int
	for index, name := range recipeNames {
		if findName(groups, name) != index {
			mismatchIndexes = append(mismatchIndexes, index)
		}
	}
	if len(mismatchIndexes) != 1 {
		return
	}
	group, name := groups[mismatchIndexes[0]], recipeNames[mismatchIndexes[0]]
	if name != "" && findName(groups, name) < 0 {
		b.renameGroup(group, name)
	}
}

// listGroups returns the first spelling of each group, in order. Steps without a group give "".
func (b *Builder) listGroups() []string {
	var groups []string
	for _, step := range b.steps {
		if group := fromNullable(step.Group); findName(groups, group) < 0 {
			groups = append(groups, group)
		}
	}
	return groups
}

func (b *Builder) renameGroup(oldName, newName string) {
	for index, step := range b.steps {
		if foldName(fromNullable(step.Group)) == foldName(oldName) {
			b.steps[index].Group = &newName
		}
	}
}

// findName returns the index of any spelling of name in names, or -1.
func findName(names []string, name string) int {
	return slices.IndexFunc(names, func(candidate string) bool { return foldName(candidate) == foldName(name) })
}

// foldName removes the differences between spellings of one name: case, white space and punctuation.
func foldName(name string) string {
	return strings.Map(func(character rune) rune {
		if !isAlphanumeric(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, name)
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
		name := strings.TrimSuffix(foldName(string(raw)), "s")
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
