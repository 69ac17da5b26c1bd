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
	"sin": "sin", "cos": "cos", "tan": "tan", "log": "log", "ln": "ln",
	"left": "", "right": "", "displaystyle": "", "quad": " ", "qquad": " ",
}

var (
	commandPattern = regexp.MustCompile(`\\[a-zA-Z]+`)
	degreePattern  = regexp.MustCompile(`\^(?:\\circ\b|\{\\circ\})`)
	// The patterns with braces match only innermost groups; convertLatex repeats them.
	wrapperPattern       = regexp.MustCompile(`\\(?:text|textbf|textit|mathrm|mathbf|boxed)\{([^{}]*)\}`)
	scriptPattern        = regexp.MustCompile(`([\^_])\{([^{}]*)\}`)
	rootPattern          = regexp.MustCompile(`\\sqrt(\[3\])?\{([^{}]*)\}`)
	fractionPattern      = regexp.MustCompile(`\\[dt]?frac *(?:\{([^{}]*)\}|(\d)) *(?:\{([^{}]*)\}|(\d))`)
	atomPattern          = regexp.MustCompile(`^√?(?:\d+(?:[.,]\d+)?|\pL)[²³]?$`)
	integerRatioPattern  = regexp.MustCompile(`^\d+/\d+$`)
	escapedPunctuation   = strings.NewReplacer(`\%`, "%", `\$`, "$", `\,`, " ", `\;`, " ", `\!`, "", `{,}`, ",")
	superscriptsByScript = map[string]string{"^{2}": "²", "^{3}": "³"}
)

// convertLatex replaces the LaTeX of school mathematics with plain text. Unknown commands stay.
func convertLatex(text string) string {
	if !strings.ContainsAny(text, `\${`) {
		return text
	}
	text = escapedPunctuation.Replace(removeMathDelimiters(text))
	text = degreePattern.ReplaceAllString(text, "°")
	text = replaceMatches(text, commandPattern, func(command match) (string, bool) {
		symbol, isKnown := symbolsByCommand[command.groups[0][1:]]
		return symbol, isKnown
	})
	for range maxLatexDepth {
		text = wrapperPattern.ReplaceAllString(text, "$1")
		text = replaceMatches(text, scriptPattern, convertScript)
		text = replaceMatches(text, rootPattern, convertRoot)
		text = replaceMatches(text, fractionPattern, convertFraction)
	}
	return text
}

func convertScript(script match) (string, bool) {
	if superscript, isKnown := superscriptsByScript[script.groups[0]]; isKnown {
		return superscript, true
	}
	return script.groups[1] + groupOperand(script.groups[2], script.after), true
}

func convertRoot(root match) (string, bool) {
	sign := "√"
	if root.groups[1] != "" {
		sign = "∛"
	}
	return sign + groupOperand(root.groups[2], root.after), true
}

// convertFraction adds the parentheses that a slash needs and a fraction bar does not.
func convertFraction(fraction match) (string, bool) {
	numerator, denominator := fraction.groups[1]+fraction.groups[2], fraction.groups[3]+fraction.groups[4]
	ratio := groupOperand(numerator, "") + "/" + groupOperand(denominator, "")

	previous := getLastRune(fraction.before)
	precedingOperator := getLastRune(strings.TrimRight(fraction.before, " "))
	// A colon divides in German and Ukrainian schools; after a word it ends a label.
	followsColonOperator := colonOperatorPattern.MatchString(fraction.before[max(len(fraction.before)-4, 0):])
	switch {
	case unicode.IsDigit(previous) && integerRatioPattern.MatchString(ratio) && !startsWithFactor(fraction.after):
		return " " + ratio, true // a mixed number
	case strings.ContainsRune("÷/^√", precedingOperator), followsColonOperator,
		endsWithOperand(fraction.before) && !isCJK(previous), startsWithFactor(fraction.after):
		return "(" + ratio + ")", true
	default:
		return ratio, true
	}
}

var colonOperatorPattern = regexp.MustCompile(`[\d) ]: ?$`)

// groupOperand parenthesizes operand unless it is one number or letter that the following text cannot extend.
func groupOperand(operand, following string) string {
	operand = strings.TrimSpace(operand)
	if atomPattern.MatchString(operand) && !startsWithFactor(following) {
		return operand
	}
	return "(" + operand + ")"
}

// startsWithFactor reports whether text continues the preceding term without an operator.
func startsWithFactor(text string) bool {
	first := getFirstRune(text)
	return startsWithOperand(text) && !isCJK(first) || first == '^' || first == '\\'
}
