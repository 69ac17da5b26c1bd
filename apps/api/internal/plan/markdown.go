package plan

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	headingPattern  = regexp.MustCompile(`(?m)^(?:#{2,6} +|# +([\p{Lu}\p{Lo}]))`)
	codeSpanPattern = regexp.MustCompile("`([^`\n]+)`")
	linkPattern     = regexp.MustCompile(`\[([^\[\]\n]+)\]\(https?://[^\s)]+\)`)

	strongPatterns = []*regexp.Regexp{
		regexp.MustCompile(`\*\*(\*?[^\s*](?:\*?[^*\n])*\*?)\*\*`),
		regexp.MustCompile(`__([^\s_][^_\n]*)__`),
	}
	emphasisPatterns = []*regexp.Regexp{
		regexp.MustCompile(`\*([^\s*][^*\n]*)\*`),
		regexp.MustCompile(`_(\pL+|\p{Lu}[\pL ]+)_`), // not "_at, ca_", an exercise with gaps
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
	isGap := span.groups[0][0] == '_' && (previous == '_' || next == '_' ||
		isAlphanumeric(previous) || isAlphanumeric(next) || !isAlphanumeric(getFirstRune(content)))
	return content, !isInsideWord && !hasNumericOperands && !isGap && !unicode.IsSpace(getLastRune(content))
}

// unwrapEmphasis is stricter than unwrapSpan, because one asterisk between operands multiplies
// them: 2 *x* 4, |a|*|b|*|c|, and 长*宽*高 in a script without spaces.
func unwrapEmphasis(span match) (string, bool) {
	content, isSpan := unwrapSpan(span)
	previous, next := getLastRune(strings.TrimRight(span.before, " ")), getFirstRune(strings.TrimLeft(span.after, " "))
	isBetweenOperands := (unicode.IsDigit(previous) || previous == ')') && (unicode.IsDigit(next) || next == '(')
	return content, isSpan && isAtWordStart(span.before) && !isBetweenOperands && !strings.HasPrefix(span.after, "*")
}

// isAtWordStart reports whether precedingText ends where no operator can follow.
func isAtWordStart(precedingText string) bool {
	last := getLastRune(precedingText)
	return precedingText == "" || unicode.In(last, unicode.White_Space, unicode.Ps, unicode.Quotation_Mark) ||
		strings.ContainsRune("¡¿，。、：", last)
}
