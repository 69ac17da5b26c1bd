package plan

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	headingPattern  = regexp.MustCompile(`(?m)^(?:#{2,6} +|# +([\p{Lu}\p{Lo}][^=\n]*)$)`) // not "# Pupils = 24"
	codeSpanPattern = regexp.MustCompile("`([^`\n]+)`")
	linkPattern     = regexp.MustCompile(`\[([^\[\]\n]+)\]\(https?://[^\s)]+\)`)

	leadingWordPattern = regexp.MustCompile(`^\pP?\pL{2}`)

	strongPatterns = []*regexp.Regexp{
		regexp.MustCompile(`\*\*(\*?[^\s*)）/](?:\*?[^*\n])*\*?)\*\*`), // not the label (**) or the glob **/
		regexp.MustCompile(`__(\pL[^_\n]*)__`),
	}
	emphasisPatterns = []*regexp.Regexp{
		regexp.MustCompile(`\*([\pL\pN\p{Ps}\p{Pi}\p{Sc}"'¡¿−-][^*\n]*)\*`), // not (*), *.tmp or (*^^*)
		regexp.MustCompile(`_(\pL{2,}|\p{Lu}[\pL ]+)_`),                     // not "_a_" or "_at, ca_", exercises with gaps
	}
)

func removeMarkdown(text string) string {
	if !strings.ContainsAny(text, "#`[*_") {
		return text
	}
	text = headingPattern.ReplaceAllString(text, "$1")
	text = linkPattern.ReplaceAllString(text, "$1")
	text = replaceMatches(text, codeSpanPattern, unwrapSpan)
	for _, pattern := range strongPatterns {
		text = replaceMatches(text, pattern, unwrapSpan)
	}
	for _, pattern := range emphasisPatterns {
		text = replaceMatches(text, pattern, unwrapEmphasis)
	}
	return text
}

// unwrapSpan returns the content between two delimiters, unless they are operators, as in
// x**2+y**2, or the gaps of an exercise, as in c__t and ___.
func unwrapSpan(span match) (string, bool) {
	content := span.groups[1]
	previous, next := getLastRune(span.before), getFirstRune(span.after)
	isInsideWord := endsWithOperand(span.before) && !isCJK(previous) && !isCJK(getFirstRune(content))
	hasNumericOperands := unicode.IsDigit(getFirstRune(content)) && unicode.IsDigit(next)
	isGap := span.groups[0][0] == '_' && (previous == '_' || next == '_' || isAlphanumeric(previous) || isAlphanumeric(next))
	return content, !isInsideWord && !hasNumericOperands && !isGap && !unicode.IsSpace(getLastRune(content))
}

// unwrapEmphasis is stricter than unwrapSpan, because one asterisk between operands multiplies
// them: 2 *x* 4, |a|*|b|*|c|, and 长*宽*高 in a script without spaces.
func unwrapEmphasis(span match) (string, bool) {
	content, isSpan := unwrapSpan(span)
	previous, next := getLastRune(strings.TrimRight(span.before, " ")), getFirstRune(strings.TrimLeft(span.after, " "))
	isBetweenOperands := (unicode.IsDigit(previous) || previous == ')') && (unicode.IsDigit(next) || next == '(')
	isInEquation := !leadingWordPattern.MatchString(content) &&
		(strings.Contains(span.before, "=") || strings.Contains(content, "=") || strings.Contains(span.after, "="))
	isProduct := isBetweenOperands || isInEquation || startsWithFactor(span.after) || strings.HasPrefix(span.after, "*")
	return content, isSpan && isAtWordStart(span.before) && !isProduct
}

// isAtWordStart reports whether precedingText ends where no operator can follow.
func isAtWordStart(precedingText string) bool {
	last := getLastRune(precedingText)
	return precedingText == "" || unicode.In(last, unicode.White_Space, unicode.Ps, unicode.Quotation_Mark) ||
		strings.ContainsRune("¡¿，。、：", last)
}
