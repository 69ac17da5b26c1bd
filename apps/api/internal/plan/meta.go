package plan

import (
	"reflect"

	"pinstep/api/internal/contract"
)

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
		meta.Recipes = b.normalizeRecipes(raw.Recipes)
	case contract.TopicHomework:
		meta.IsAboveLevel = raw.IsAboveLevel
	}
	if reflect.ValueOf(meta).IsZero() {
		return nil
	}
	return &meta
}
