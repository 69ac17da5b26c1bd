package plan

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// normalizeText converts Markdown and LaTeX to plain text and keeps line breaks.
// Where markup is indistinguishable from arithmetic, every rule leaves the text unchanged.
func normalizeText(text string) string {
	text = convertLatex(maskLiterals(restoreBackslashes(text)))
	text = strings.Map(replaceControlCharacter, strings.ReplaceAll(text, "\r\n", "\n"))
	return strings.TrimFunc(literalUnmasker.Replace(removeMarkdown(text)), isBlank)
}

// normalizeLine is normalizeText for a field that the app shows as one line.
func normalizeLine(text string) string {
	return strings.ReplaceAll(normalizeText(text), "\n", " ")
}

func replaceControlCharacter(character rune) rune {
	switch {
	case character == '\n' || character == '\r':
		return '\n'
	case unicode.IsControl(character):
		return ' '
	default:
		return character
	}
}

func isBlank(character rune) bool {
	const zeroWidthSpace, byteOrderMark = '\u200B', '\uFEFF'
	return unicode.IsSpace(character) || character == zeroWidthSpace || character == byteOrderMark
}

// match is one occurrence of a pattern with its surroundings, which Go's regexp cannot assert on.
type match struct {
	before string
	groups []string
	after  string
}

// replaceMatches replaces each occurrence of pattern for which replace reports true.
// match.before contains the earlier replacements. A rejected occurrence may overlap the next one.
func replaceMatches(text string, pattern *regexp.Regexp, replace func(match) (string, bool)) string {
	var result strings.Builder
	for {
		bounds := pattern.FindStringIndex(text)
		if bounds == nil {
			return result.String() + text
		}
		start, end := bounds[0], bounds[1]
		result.WriteString(text[:start])
		replacement, isAccepted := replace(match{
			before: result.String(),
			groups: pattern.FindStringSubmatch(text[start:end]),
			after:  text[end:],
		})
		if !isAccepted {
			end = start + 1
			replacement = text[start:end]
		}
		result.WriteString(replacement)
		text = text[end:]
	}
}

// getFirstRune and getLastRune return utf8.RuneError, which is in no tested class, for empty text.
func getFirstRune(text string) rune {
	character, _ := utf8.DecodeRuneInString(text)
	return character
}

func getLastRune(text string) rune {
	character, _ := utf8.DecodeLastRuneInString(text)
	return character
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character)
}

// isCJK reports whether character belongs to a script that has no spaces between words.
func isCJK(character rune) bool {
	return unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana) || character == 'ー'
}

func endsWithOperand(text string) bool {
	last := getLastRune(text)
	return isAlphanumeric(last) || last == ')' || last == ']' || last == '%'
}

func startsWithOperand(text string) bool {
	first := getFirstRune(text)
	return isAlphanumeric(first) || first == '(' || first == '√'
}
