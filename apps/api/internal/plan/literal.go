package plan

import (
	"regexp"
	"strings"
)

// literalPatterns match the notations whose *, _, \ and $ are content and not markup.
var literalPatterns = []*regexp.Regexp{
	regexp.MustCompile("`[^`\n\\\\$]+`"),                                              // a code span without LaTeX
	regexp.MustCompile(`(?:\b[A-Z]:|%[A-Z]+%|\\)\\\$?(?:\\\*| \pL+\\|[\pL\d_.\\-])*`), // an absolute Windows path: C:\path\to
	regexp.MustCompile(`[\pL\d_{}\\-]+\.[a-z]{2,4}\b`),                                // a file name: photos\left\a_{id}.jpg
	regexp.MustCompile(`__[a-z]+__`),                                                  // an identifier: __init__
	regexp.MustCompile(`\p{Lu} ?\\(?: ?\{[^\\{}]*\}| \p{Lu})`),                        // a set difference: ℝ\{0}, A \ B
}

// The masks are Unicode noncharacters, which are reserved for a program's internal use.
var (
	literalMasker   = strings.NewReplacer("*", "\uFDD0", "_", "\uFDD1", `\`, "\uFDD2", "$", "\uFDD3")
	literalUnmasker = strings.NewReplacer("\uFDD0", "*", "\uFDD1", "_", "\uFDD2", `\`, "\uFDD3", "$")
)

// maskLiterals hides literals from the Markdown and LaTeX rules until literalUnmasker restores them.
func maskLiterals(text string) string {
	if !strings.ContainsAny(text, "`_\\") {
		return text
	}
	for _, pattern := range literalPatterns {
		text = replaceMatches(text, pattern, maskLiteral)
	}
	return text
}

// maskLiteral rejects a label before LaTeX, as in A:\frac{1}{2}, which starts like a path.
func maskLiteral(literal match) (string, bool) {
	isLatex := strings.Contains(literal.groups[0], `:\`) && strings.ContainsRune("{([", getFirstRune(literal.after))
	return literalMasker.Replace(literal.groups[0]), !isLatex
}
