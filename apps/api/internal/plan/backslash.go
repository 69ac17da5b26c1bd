package plan

import (
	"regexp"
	"strings"
	"unicode"
)

// A model that writes \frac with one backslash inside a JSON string has written the escape \f and
// "rac". These patterns match the commands that start with a JSON escape letter.
var (
	// Prose has no form feed or backspace, so before a letter each starts a command.
	decodedCommandPattern = regexp.MustCompile(`[\f\x08][a-zA-Z]+|\r(?:ight(?:arrow)?|ho)` +
		`|\t(?:imes|frac|heta|herefore|riangle|an\^|ext(?:bf|it|rm)?)`)
	// A line break or a tab before "e", "eq", "o" or "an" also occurs in prose. It is a command only
	// before an operand, and after a single space or inside math delimiters.
	ambiguousCommandPattern = regexp.MustCompile(`(\S |(?:(?:^|[^\w.)}])\$|\\\()(?:[^\s$]| [-+=] )*)(\neq?|\t(?:o|an))( ?(?:-?\d|\\)| (?:[a-z]|[A-Z]{1,2})\b|\()`)

	controlCharacterEscaper = strings.NewReplacer("\f", `\f`, "\t", `\t`, "\b", `\b`, "\r", `\r`, "\n", `\n`)
)

// restoreBackslashes turns such control characters back into LaTeX commands.
func restoreBackslashes(text string) string {
	if !strings.ContainsAny(text, "\f\t\b\r\n") {
		return text
	}
	text = replaceMatches(text, decodedCommandPattern, func(command match) (string, bool) {
		return controlCharacterEscaper.Replace(command.groups[0]), !unicode.Is(unicode.Latin, getFirstRune(command.after))
	})
	return replaceMatches(text, ambiguousCommandPattern, func(command match) (string, bool) {
		return command.groups[1] + controlCharacterEscaper.Replace(command.groups[2]) + command.groups[3], true
	})
}
