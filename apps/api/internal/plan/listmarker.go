package plan

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"pinstep/api/internal/contract"
)

const equationLabel = `(?:[①-⑳]|[(（]\p{Nd}+[)）])`

var (
	// stepLabelPattern matches "Step 1:" in each supported language, and not the ranges "Step 1 – 3" and "手順1、2".
	stepLabelPattern = regexp.MustCompile(`^(?i:(?:step|paso|крок|schritt|étape|ステップ|手順|步骤)\p{Zs}*[\p{Nd}一二三四五六七八九十]+` +
		`|第 ?[\p{Nd}一二三四五六七八九十]+ ?步)\p{Zs}*` +
		`(?:[:：]\p{Zs}*|[.)．](?:\p{Zs}+|$)|(?:[、，–—]|-\p{Zs})\p{Zs}*([^\p{Nd}\p{Zs}]))`)
	// numberMarkerPattern matches "1.", "1)", "(1)" and their full-width forms.
	numberMarkerPattern = regexp.MustCompile(`^[(（]?(\p{Nd}{1,2})([.．、)）])(\p{Zs}*)`)
	// symbolMarkerPattern matches the markers that cannot be operators.
	symbolMarkerPattern = regexp.MustCompile(`^(?:[•・①-⑳]|[-*] \[[ xX]\])\p{Zs}*`)
	// dashMarkerPattern matches a bullet before a word; before a number or a variable it is a sign.
	dashMarkerPattern = regexp.MustCompile(`^[-*] +((?:\pL{3}|\p{Lu}\p{Ll}|\p{Lo})[^=+×÷^]*)$`)
	// referencePattern matches text that starts by naming an equation: "(1) and (2) give x", "①を②に代入".
	referencePattern = regexp.MustCompile(`^` + equationLabel + `(?:[をとのにはがでよへ式和与的中－\p{Sm}]|から|.*` + equationLabel + `)`)
	// operandPattern matches a parenthesized number that can be an operand: "(2) (x + 1)", "(5) -3", "(5) x 3".
	operandPattern  = regexp.MustCompile(`^\(\d+\) (?:[-−(]|x \d)`)
	operatorPattern = regexp.MustCompile(`^(?:[+*/×÷·=<>:^]|[-−–] )`)
	wordPattern     = regexp.MustCompile(`\pL{2}|\p{Lo}`)
	// wordStartPattern distinguishes "1.Pick" and "1.拾う" from "1.5 cups", "1.º" and "(2)x".
	wordStartPattern = regexp.MustCompile(`^(?:\p{Lu}\pL|[\p{Han}\p{Hiragana}\p{Katakana}「『“])`)
	// datePattern matches the rest of "3. Oktober" and "3. 10. 2027", which any plan may quote from a photo.
	datePattern = regexp.MustCompile(`^(?:(?:Jan(?:uar)?|Jänner|Feb(?:ruar)?|März?|Apr(?:il)?|Mai|Ju[nl]i?|Aug(?:ust)?` +
		`|Sept?|September|Okt(?:ober)?|Nov(?:ember)?|Dez(?:ember)?|Jahrhundert)\b|\d{1,2}\.(?:\D|$))`)
	// exerciseLabelPattern captures the number in "Exercise 2a." in each supported language.
	exerciseLabelPattern = regexp.MustCompile(`^(?i:exercises?|ejercicios?|вправа|завдання|aufgaben?|exercices?|問題?|练习|第|#|№|\()?` +
		`\p{Zs}*(\d+(?:[.–-]\d+)*[a-z]?)[.):題题問]?$`)
)

// removeListMarker removes a leading step number or bullet from text.
//
// German writes ordinals like list numbers ("2. Schublade leeren"), so there "N." is a marker only
// when N is one of positions, the item's 1-based positions in the lists that contain it, and no
// lowercase word follows.
func removeListMarker(text string, language contract.Language, positions ...int) string {
	if referencePattern.MatchString(text) || operandPattern.MatchString(text) {
		return text
	}
	text = symbolMarkerPattern.ReplaceAllString(text, "")
	text = dashMarkerPattern.ReplaceAllString(text, "$1")
	text = stepLabelPattern.ReplaceAllString(text, "$1")

	groups := numberMarkerPattern.FindStringSubmatch(text)
	if groups == nil {
		return text
	}
	punctuation, spacing, remainder := groups[2], groups[3], text[len(groups[0]):]
	// Full-width digits give 0, which is no position.
	number, _ := strconv.Atoi(groups[1])

	isGermanOrdinal := language == contract.LanguageDe && (!slices.Contains(positions, number) || unicode.IsLower(getFirstRune(remainder)))
	isOrdinal := punctuation == "." && (isGermanOrdinal || datePattern.MatchString(remainder))
	isExpression := operatorPattern.MatchString(remainder) || spacing == "" && remainder != "" && !wordStartPattern.MatchString(remainder)
	// The last field is excluded, because a sentence can end with a number.
	fields := strings.Fields(remainder)
	isInlineList := slices.Contains(fields[:max(len(fields)-1, 0)], strconv.Itoa(number+1)+punctuation)
	if isOrdinal || isExpression || isInlineList {
		return text
	}
	return remainder
}

// normalizeGroup returns a recipe name, or an exercise number without the label that the app adds.
func normalizeGroup(group string, language contract.Language) string {
	group = exerciseLabelPattern.ReplaceAllString(normalizeLine(group), "$1")
	if name := removeListMarker(group, language); wordPattern.MatchString(name) {
		return name
	}
	return group // the marker is the exercise number, as in "1. a)"
}
