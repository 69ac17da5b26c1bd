package plan

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pinstep/api/internal/contract"
)

func assertNoMarkerIsRemoved(t *testing.T, inputs ...string) {
	t.Helper()
	for _, input := range inputs {
		assert.Equal(t, input, removeListMarker(input, contract.LanguageEn))
	}
}

func TestListMarkerIsRemoved(t *testing.T) {
	for input, expected := range map[string]string{
		"1. Pick up the socks":    "Pick up the socks",
		"12) Pick up":             "Pick up",
		"(3) Pick up":             "Pick up",
		"1.Pick up":               "Pick up",
		"2. 1.5 cups of rice":     "1.5 cups of rice",
		"1. Divide by 2.":         "Divide by 2.",
		"- Pick up":               "Pick up",
		"- Go to the sink":        "Go to the sink",
		"Step 1—Pick up":          "Pick up",
		"・靴下を拾う":                  "靴下を拾う",
		"第 1 步：捡起袜子":              "捡起袜子",
		"• Pick up":               "Pick up",
		"- [ ] Pick up":           "Pick up",
		"Step 4: Pick up":         "Pick up",
		"Paso 2. Recoge":          "Recoge",
		"Крок 1 — Зберіть":        "Зберіть",
		"Schritt 3: Heb auf":      "Heb auf",
		"Étape 1\u00a0: Ramassez": "Ramassez",
		"１．靴下を拾う":                 "靴下を拾う",
		"①靴下を拾う":                  "靴下を拾う",
		"ステップ2：靴下を拾う":             "靴下を拾う",
		"1、捡起袜子":                  "捡起袜子",
		"（2）捡起袜子":                 "捡起袜子",
		"第一步：捡起袜子":                "捡起袜子",
	} {
		assert.Equal(t, expected, removeListMarker(input, contract.LanguageEn))
	}
}

func TestLeadingNumberThatIsContentIsKept(t *testing.T) {
	assertNoMarkerIsRemoved(t,
		"1.5 cups of rice", "1,5 l Wasser", "１．５カップ", "3 eggs", "10:30 meeting", "1937. It opened", "3. Oktober: send the report",
		"(1) + (2) gives x", "(2)x = 4", "(2)(3) = 6", "1、2、3を足す", "- 5 + 3", "-x + 3", "- x + 3", "Step 2 metres back", "Step 1.5 m back",
		"1. 3 + 4 2. 5 + 6", "(1) and (2) give x", "①を②に代入", "(1)の答えを使う", "①式两边乘2",
	)
}

func TestLeadingOperandIsKept(t *testing.T) {
	assertNoMarkerIsRemoved(t, "(2) (x + 1) = 8", "(12) : 4 = 3", "(5) – 3 = 2", "(5) -3 = 2", "(5) x 3 = 15", "(10) ^ 2", "- sin x + 1")
}

func TestLeadingDateOrOrdinalIsKept(t *testing.T) {
	assertNoMarkerIsRemoved(t, "12. 3. 2027: Abgabe", "1. Sep. Abgabe", "4. Jahrhundert", "1.º de mayo", "2.ª estantería")
}

func TestLeadingReferenceIsKept(t *testing.T) {
	assertNoMarkerIsRemoved(t, "(1)から x = 3", "①へ代入する", "①÷2を計算", "①中x=2", "手順1、2を繰り返す", "步骤1、2重复一次", "Step 1 – 3 are done")
}

func TestGermanNumberAtItsOwnPositionIsRemoved(t *testing.T) {
	assert.Equal(t, "Socken aufheben", removeListMarker("2. Socken aufheben", contract.LanguageDe, 2))
}

func TestGermanOrdinalIsKept(t *testing.T) {
	assert.Equal(t, "2. Schublade leeren", removeListMarker("2. Schublade leeren", contract.LanguageDe, 5))
}

func TestGermanOrdinalBeforeALowercaseWordIsKeptAtItsOwnPosition(t *testing.T) {
	assert.Equal(t, "1. binomische Formel", removeListMarker("1. binomische Formel", contract.LanguageDe, 1))
}

func TestExerciseGroupIsOnlyItsNumber(t *testing.T) {
	for input, expected := range map[string]string{
		"2": "2", "2.": "2", "2)": "2", "(2)": "2", "1–3": "1–3", "1.2": "1.2", "4b": "4b",
		"Exercise 2": "2", "Aufgabe 3a": "3a", "Завдання 5": "5", "問2": "2", "第2题": "2", "①": "①", "1. a)": "1. a)",
	} {
		assert.Equal(t, expected, normalizeGroup(input, contract.LanguageEn))
	}
}

func TestRecipeGroupLosesItsMarkup(t *testing.T) {
	assert.Equal(t, "3-egg omelette", normalizeGroup("1. **3-egg omelette**", contract.LanguageEn))
}
