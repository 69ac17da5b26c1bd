package plan

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	// No content spans a second opening delimiter, which keeps the search linear.
	bracketMathPatterns = []*regexp.Regexp{
		regexp.MustCompile(`\\\(\s*((?:[^\\]|\\[^()])*?)\s*\\\)`),
		regexp.MustCompile(`\\\[\s*((?:[^\\]|\\[^\[\]])*?)\s*\\\]`),
		regexp.MustCompile(`\$\$\s*([^$]*[\\=^+/\d][^$]*?|\pL)\s*\$\$`),
	}
	// The first alternative skips an escaped dollar sign.
	dollarMathPattern = regexp.MustCompile(`\\\$|\$((?:\\.|[^$\\\n])+)\$`)
	// pricePattern matches the text between the dollar signs of "$5 (in US$)".
	pricePattern = regexp.MustCompile(`^\d[^\\=^]*(?:[ (]\pL{2}|\p{Lo})[^\\=^]*$`)
	// attachedMathPattern matches mathematics that continues the text before it: 90$^\circ$, 3$\times$4.
	attachedMathPattern = regexp.MustCompile(`^(?:[\\^]|_[\d{])[^=]*$`)
)

func removeMathDelimiters(text string) string {
	for _, pattern := range bracketMathPatterns {
		text = pattern.ReplaceAllString(text, "$1")
	}
	return replaceMatches(text, dollarMathPattern, unwrapDollarMath)
}

// unwrapDollarMath returns the content between two dollar signs, unless one is a currency sign.
func unwrapDollarMath(span match) (string, bool) {
	content := span.groups[1]
	if content == "" {
		return span.groups[0], true
	}
	hasLeadingSpace, hasTrailingSpace := strings.HasPrefix(content, " "), strings.HasSuffix(content, " ")
	if hasLeadingSpace || hasTrailingSpace {
		// "$ x + 1 $" is mathematics; "5 $ + 3 $" and "$ 5 + $ 3" are prices.
		isPrice := unicode.IsDigit(getLastRune(strings.TrimRightFunc(span.before, unicode.IsSpace))) ||
			unicode.IsDigit(getFirstRune(strings.TrimLeft(span.after, " ")))
		return strings.TrimSpace(content), hasLeadingSpace && hasTrailingSpace && !isPrice && strings.ContainsAny(content, `\=^+`)
	}
	isPrice := isCurrencySuffix(span.before, content) || isCurrencyPrefix(content, span.after) || pricePattern.MatchString(content)
	return content, !isPrice || attachedMathPattern.MatchString(content)
}

// isCurrencySuffix reports whether a dollar sign between before and after ends a term: 5$, US$, $/kg.
func isCurrencySuffix(before, after string) bool {
	previous := getLastRune(before)
	return unicode.In(previous, unicode.Digit, unicode.Lu) || previous == '$' || strings.ContainsRune(".,;)/", getFirstRune(after))
}

// isCurrencyPrefix reports whether a dollar sign between before and after starts a term: $3, +$x, /$USER.
func isCurrencyPrefix(before, after string) bool {
	previous, next := getLastRune(before), getFirstRune(after)
	isOperand := strings.ContainsRune("+-−*×/÷:=", previous) && !strings.Contains(before, `\`) &&
		(startsWithFactor(after) || next == '?' || next == '_')
	return isOperand || unicode.IsDigit(next) || unicode.IsSpace(previous)
}
