package plan

import (
	"regexp"
	"strings"
	"unicode"
)

// maxLatexDepth bounds the passes over nested braces. Deeper commands stay as written.
const maxLatexDepth = 6

var symbolsByCommand = map[string]string{
	"times": "×", "div": "÷", "cdot": "·", "pm": "±", "approx": "≈", "ne": "≠", "neq": "≠",
	"le": "≤", "leq": "≤", "ge": "≥", "geq": "≥", "lt": "<", "gt": ">", "infty": "∞",
	"to": "→", "rightarrow": "→", "Rightarrow": "⇒", "implies": "⇒", "dots": "…", "ldots": "…", "cdots": "…",
	"pi": "π", "alpha": "α", "beta": "β", "gamma": "γ", "theta": "θ", "rho": "ρ", "Delta": "Δ",
	"angle": "∠", "triangle": "△", "parallel": "∥", "perp": "⊥", "degree": "°",
	"leqslant": "≤", "geqslant": "≥", "cong": "≅", "sim": "∼", "in": "∈", "cup": "∪", "cap": "∩",
	"Leftrightarrow": "⇔", "therefore": "∴", "because": "∵",
	"sin": "sin", "cos": "cos", "tan": "tan", "log": "log", "ln": "ln",
	"left": "", "right": "", "displaystyle": "", "quad": " ", "qquad": " ",
}

var (
	commandPattern = regexp.MustCompile(`\\[a-zA-Z]+`)
	degreePattern  = regexp.MustCompile(`\^(?:\\circ\b|\{\\circ\})`)
	// The patterns with braces match only innermost groups; convertLatex repeats them.
	wrapperPattern     = regexp.MustCompile(`\\(?:text|textbf|textit|textrm|mathrm|mathbf|boxed)\{([^{}]*)\}`)
	scriptPattern      = regexp.MustCompile(`([\^_])\{([^{}]*)\}`)
	rootPattern        = regexp.MustCompile(`\\sqrt(\[3\])?\{([^{}]*)\}`)
	fractionPattern    = regexp.MustCompile(`\\[dt]?frac *(?:\{([^{}]*)\}|(\d)) *(?:\{([^{}]*)\}|(\d))`)
	mixedNumberPattern = regexp.MustCompile(`(\d{1,9}) ?\\[dt]?frac *(?:\{(\d+)\}|(\d)) *(?:\{(\d+)\}|(\d))`)

	atomPattern         = regexp.MustCompile(`^(?:\d+(?:[.,]\d+)?|\pL)[²³]?$`)
	punctuationReplacer = strings.NewReplacer(
		`\%`, "%", `\$`, "$", `\{`, "{", `\}`, "}", `\*`, "*", `\_`, "_", `{,}`, ",",
		`\ `, " ", `\,`, " ", `\;`, " ", `\!`, "", ` \text{ `, ` \text{`,
	)
	superscriptsByScript = map[string]string{"^{2}": "²", "^{3}": "³"}
)

// convertLatex replaces the LaTeX of school mathematics with plain text. Unknown commands stay.
func convertLatex(text string) string {
	if !strings.ContainsAny(text, `\${`) {
		return text
	}
	text = punctuationReplacer.Replace(removeMathDelimiters(text))
	text = degreePattern.ReplaceAllString(text, "°")
	text = replaceMatches(text, commandPattern, func(command match) (string, bool) {
		symbol, isKnown := symbolsByCommand[command.groups[0][1:]]
		return symbol, isKnown
	})
	for range maxLatexDepth {
		text = wrapperPattern.ReplaceAllString(text, "$1")
		text = replaceMatches(text, scriptPattern, convertScript)
		text = replaceMatches(text, rootPattern, convertRoot)
		text = replaceMatches(text, mixedNumberPattern, convertMixedNumber)
		text = replaceMatches(text, fractionPattern, convertFraction)
	}
	return text
}

func convertScript(script match) (string, bool) {
	if superscript, isKnown := superscriptsByScript[script.groups[0]]; isKnown {
		return superscript, true
	}
	operand := script.groups[2]
	return script.groups[1] + parenthesizeIf(!atomPattern.MatchString(operand) || startsWithFactor(script.after), operand), true
}

func convertRoot(root match) (string, bool) {
	sign := "√"
	if root.groups[1] != "" {
		sign = "∛"
	}
	radicand := groupOperand(root.groups[2])
	radicand = parenthesizeIf(strings.ContainsRune("²³", getLastRune(radicand)), radicand) // √(x²) is not (√x)²
	return parenthesizeIf(startsWithFactor(root.after), sign+radicand), true
}

func convertMixedNumber(number match) (string, bool) {
	previous := getLastRune(number.before)
	isWholePart := !unicode.IsDigit(previous) && !strings.ContainsRune(".,^_√", previous)
	numerator, denominator := number.groups[2]+number.groups[3], number.groups[4]+number.groups[5]
	return groupRatio(number, number.groups[1]+" "+numerator+"/"+denominator), isWholePart
}

func convertFraction(fraction match) (string, bool) {
	numerator, denominator := fraction.groups[1]+fraction.groups[2], fraction.groups[3]+fraction.groups[4]
	return groupRatio(fraction, groupOperand(numerator)+"/"+groupOperand(denominator)), true
}

// groupRatio adds the parentheses that a slash needs and a fraction bar does not: 6 ÷ (2/3), (1/2)x.
func groupRatio(fraction match, ratio string) string {
	precedingText := strings.TrimRight(fraction.before, " -−")
	dividend, hasColon := strings.CutSuffix(precedingText, ":")
	// A colon divides in German and Ukrainian schools; between a word and a space it ends a label.
	isLabel := unicode.IsLetter(getLastRune(dividend)) && strings.HasPrefix(fraction.before[len(precedingText):], " ")
	followsOperator := strings.ContainsRune("÷/^√", getLastRune(precedingText)) || hasColon && !isLabel
	followsFactor := endsWithOperand(fraction.before) && !isCJK(getLastRune(fraction.before))
	return parenthesizeIf(followsOperator || followsFactor || startsWithFactor(fraction.after), ratio)
}

// groupOperand parenthesizes operand unless it is one number or one letter.
func groupOperand(operand string) string {
	operand = strings.TrimSpace(operand)
	return parenthesizeIf(!atomPattern.MatchString(operand), operand)
}

func parenthesizeIf(isNeeded bool, text string) string {
	if isNeeded {
		return "(" + text + ")"
	}
	return text
}

// startsWithFactor reports whether text continues the preceding term without an operator.
func startsWithFactor(text string) bool {
	first := getFirstRune(text)
	return startsWithOperand(text) && !isCJK(first) || first == '^' || first == '\\'
}
