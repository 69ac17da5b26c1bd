package plan

import (
	"strings"
	"testing"

	"github.com/go-json-experiment/json"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func assertNormalizedTexts(t *testing.T, expectedByInput map[string]string) {
	t.Helper()
	for input, expected := range expectedByInput {
		assert.Equal(t, expected, normalizeText(input), "input %q", input)
	}
}

func assertUnchangedTexts(t *testing.T, inputs ...string) {
	t.Helper()
	for _, input := range inputs {
		assert.Equal(t, input, normalizeText(input))
	}
}

func TestMarkdownIsRemoved(t *testing.T) {
	assertNormalizedTexts(t, map[string]string{
		"**Rinse** the mug":                       "Rinse the mug",
		"Rinse the *red* mug, then **dry** it.":   "Rinse the red mug, then dry it.",
		"***Rinse*** it":                          "Rinse it",
		"**Rinse the *red* mug**":                 "Rinse the red mug",
		"__Rinse__ the _red_ mug":                 "Rinse the red mug",
		"Type `ls` first":                         "Type ls first",
		"## Desk\n# Shelf":                        "Desk\nShelf",
		"See [the guide](https://example.org/a).": "See the guide.",
		"Solve for *x*.":                          "Solve for x.",
		"So x = **5**":                            "So x = 5",
		"**2 * 3** = 6":                           "2 * 3 = 6",
		`2\*3\*4`:                                 "2*3*4",
		"2*3 is *six*":                            "2*3 is six",
		"x**2 is **nine**":                        "x**2 is nine",
	})
}

func TestMarkdownIsRemovedInEveryScript(t *testing.T) {
	assertNormalizedTexts(t, map[string]string{
		"¡**Enjuaga** la taza *azúl*!": "¡Enjuaga la taza azúl!",
		"**Сполосніть** *цю* чашку":    "Сполосніть цю чашку",
		"„**Spül**“ die *große* Tasse": "„Spül“ die große Tasse",
		"Videz l’**évier** *à côté*":   "Videz l’évier à côté",
		"まず**マグカップ**を洗う":               "まずマグカップを洗う",
		"答えは**12**です":                  "答えは12です",
		"请**冲洗**杯子，*现在*。":              "请冲洗杯子，现在。",
	})
}

func TestArithmeticIsUnchanged(t *testing.T) {
	assertUnchangedTexts(t,
		"2 * 3 * 4", "2*3*4", "a*b*c", "2 *3* 4", "2 *x* 4", "(a+b)*(c+d)*(e+f)", "(a+b) *c* (d+e)", "5*-3*-2", "15%*80*2", "3!*2!*1!",
		"2**3**2", "x**2 + y**2", "2 ** 3 ** 2", "(x+1)**n + (y+1)**n", "x²*y²*z", "|a|*|b|*|c|",
		"довжина*ширина*висота", "长*宽*高", "縦*横*高さ", "边长**2+宽**2",
		"x_1 + x_2", "x^2 + y^2", "{1, 2, 3}", "3 < x > 1", "[a+b](c+d)", "# of apples = 5", "#1 and #2",
	)
}

func TestGapsAndIdentifiersAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t, "I ___ to the ___.", "c_t and d_g", "b__k and l__k", "_ + 3 = _", "__+__=7", "_at, ca_", "file_name_2.txt", "私は＿＿です")
}

func TestUnevenlySpacedProductsAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t, "A = l *w*h", "V = a *b* c", "3x *2 = 6x and y* 2", "Use *2 and x*y")
}

func TestPlaceholdersInExercisesAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t, "*5 + 3* = 57", "__5 + 3__ = 57", "Complete _a_", "# Pupils = 24")
}

func TestEquationLabelsAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t, "From (*) and (*) again", "By (**), x = 2, so (**) holds")
}

func TestSetDifferenceIsUnchanged(t *testing.T) {
	assertUnchangedTexts(t, `A \ B`, `ℝ \ {0}`, `D = Q\{2; 3}`)
}

func TestPathsAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t,
		`Open C:\path\to\file`, `C:\data\_backup`, `C:\temp\*.tmp`, `C:\$Recycle.Bin`, `Open C:\ first`, `\\server\alpha\beta`, `photos\left\img1.jpg`,
		`C:\Program Files\App\log`, `%APPDATA%\log`,
	)
}

func TestFileNamesAndGlobsAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t,
		"Rename __init__.py", "Delete __pycache__", "_config_.yml", "report_{date}.csv",
		"Delete *.tmp,*.log", "Find *.* here", "src/**/*.ts and test/**/*.ts", "**/node_modules/**",
	)
}

func TestVariablesAndCellReferencesAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t, "$HOME/$USER", "=SUM($B$2:$B$10)", "Sum $A:$A")
}

func TestEmoticonsAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t, "やったね(*^_^*)", "(*≧▽≦*)", "Wow *_*")
}

func TestMarkupAroundALiteralIsRemoved(t *testing.T) {
	assertNormalizedTexts(t, map[string]string{
		"Open `__init__.py`":  "Open __init__.py",
		"Type `*bold*`":       "Type *bold*",
		`Open **C:\path\to**`: `Open C:\path\to`,
	})
}

func TestMathDelimitersNextToANumberAreRemoved(t *testing.T) {
	assertNormalizedTexts(t, map[string]string{`3$\times$4`: "3×4", `90$^\circ$`: "90°", `2$\frac{1}{2}$ cups`: "2 1/2 cups", `H$_2$O`: "H_2O"})
}

func TestLatexBecomesPlainText(t *testing.T) {
	assertNormalizedTexts(t, map[string]string{
		`$\frac{1}{x+1}$`:                       "1/(x+1)",
		`\(\frac{2}{3} + \dfrac{1}{4}\)`:        "2/3 + 1/4",
		`\[ 3 \times 4 \div 2 \cdot 5 \]`:       "3 × 4 ÷ 2 · 5",
		`$$x = 5$$`:                             "x = 5",
		`$ x + 1 = 2 $`:                         "x + 1 = 2",
		`Solve $3x + 7 = 22$ for $x$.`:          "Solve 3x + 7 = 22 for x.",
		`$c = \sqrt{6^{2} + 8^{2}}$`:            "c = √(6² + 8²)",
		`$\sqrt{100} = 10\,\text{cm}$`:          "√100 = 10 cm",
		`$\sqrt[3]{8}$`:                         "∛8",
		`$90^\circ$ and $15\%$`:                 "90° and 15%",
		`$\left(x - 1\right) \leq \boxed{4}$`:   "(x - 1) ≤ 4",
		`$5\ \text{m}$, $180 \text{ km}$`:       "5 m, 180 km",
		`$\{1, 2\}$`:                            "{1, 2}",
		`$\therefore x \geqslant 3$`:            "∴ x ≥ 3",
		`A:\(x + 1\)`:                           "A:x + 1",
		`Use $+$, not $-$.`:                     "Use +, not -.",
		`$3 \times 4 =$?`:                       "3 × 4 =?",
		`$\frac12$`:                             "1/2",
		`$0{,}5 \cdot 4$`:                       "0,5 · 4",
		`$\$5 + \$3$`:                           "$5 + $3",
		`Отже, $x = \frac{1}{2}$.`:              "Отже, x = 1/2.",
		`答えは$\frac{11}{12}$です`:                  "答えは11/12です",
		`所以$3\times5=15$。`:                      "所以3×5=15。",
		`Answer: $\frac{1}{2}$`:                 "Answer: 1/2",
		`$\frac{\text{distance}}{\text{time}}$`: "(distance)/(time)",
	})
}

func TestLatexKeepsItsValue(t *testing.T) {
	assertNormalizedTexts(t, map[string]string{
		`\frac{a+b}{2}`:                   "(a+b)/2",
		`\frac{1}{2x}`:                    "1/(2x)",
		`\frac{1}{2}x`:                    "(1/2)x",
		`\frac{1}{2}\pi`:                  "(1/2)π",
		`2\frac{1}{2}`:                    "2 1/2",
		`2\frac{x}{3}`:                    "2(x/3)",
		`2\frac{1}{2}x`:                   "(2 1/2)x",
		`2 \frac{1}{2}x`:                  "(2 1/2)x",
		`6 \div \frac{2}{3}`:              "6 ÷ (2/3)",
		`6 : \frac{2}{3}`:                 "6 : (2/3)",
		`\frac{2}{3}^{2}`:                 "(2/3)²",
		`\frac{1}{2}\frac{1}{3}`:          "(1/2)(1/3)",
		`\frac{\frac{1}{2}}{\frac{3}{4}}`: "(1/2)/(3/4)",
		`2^{n+1}`:                         "2^(n+1)",
		`2^{4}x`:                          "2^(4)x",
		`4^{\frac{1}{2}}`:                 "4^(1/2)",
		`6 \div -\frac{2}{3}`:             "6 ÷ -(2/3)",
		`x:\frac{2}{3}`:                   "x:(2/3)",
		`A:\frac{2}{3}`:                   "A:(2/3)",
		`2\frac12`:                        "2 1/2",
		`\sqrt{x^{2}}`:                    "√(x²)",
		`\sqrt{2}x`:                       "(√2)x",
	})
}

func TestUnknownLatexCommandIsUnchanged(t *testing.T) {
	assertUnchangedTexts(t, `0.\overline{3}`, `a \leftarrow b`, `C:\Users\pictures`)
}

func TestPricesAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t,
		"$5 and $3", "$5+$3=$8", "$5-$10", "5$ and 3$", "5$+3$=8$", "5 $ + 3 $ = 8 $", "5\u00a0$ et 3\u00a0$", "$ 5 + $ 3",
		"$5 (in US$)", "US$5 or CA$7", "$5と$3", "$5，单位是$", "$x + $y", "Prices: $$ or $$$",
		"$.50+$.25", "$15+$x", "$5+$?=$8", "$___+$___=$10", "Rated $$–$$$",
	)
}

func TestOneBackslashInJSONGivesTheSameTextAsTwo(t *testing.T) {
	for _, latex := range []string{
		`$\frac{1}{x+1}$`, `2 \times 3`, `2\times3`, `5\text{ cm}`, `\boxed{4}`, `\theta + \beta`, `a \rightarrow b`,
		`\frac{1}{2}\times\frac{1}{3}`, `x \neq 0`, `$x\neq0$`, `$a \ne b$`, `$\tan x$`, `x \to 1`,
		`$x + 1\neq 0$`, `$AB \neq CD$`, `\tan^{2}x`, `\therefore x`, `\textrm{cm}`, `\bar{x}`, `\forall x`,
	} {
		var decodedFromOneBackslash string
		require.NoError(t, json.Unmarshal([]byte(`"`+latex+`"`), &decodedFromOneBackslash))

		assert.Equal(t, normalizeText(latex), normalizeText(decodedFromOneBackslash))
	}
}

func TestLineBreaksAreUnchanged(t *testing.T) {
	assertUnchangedTexts(t,
		"3x = 15\nx = 5", "First.\n\nSecond.", "d) 4\ne) 5", "d = 4\ne = 5",
		"Use both:\neq 1: x = 2", "$4 each\neq 1: 4x = 8", "It\nequals 5", "1. Add\n2. Divide",
	)
}

func TestControlCharactersAndOuterSpaceAreRemoved(t *testing.T) {
	assertNormalizedTexts(t, map[string]string{
		"a\r\nb\rc":           "a\nb\nc",
		"1\t2\x003":           "1 2 3",
		"take\tan apple":      "take an apple",
		"\u3000 mug \u200B\n": "mug",
	})
}

func BenchmarkNormalizeText(b *testing.B) {
	for name, text := range map[string]string{
		"plain":      "They lie to the right of the sticky notes. Put the tips up.",
		"markup":     `**Add** $\frac{2}{3} + \frac{1}{4}$, then \(\sqrt{x^{2}}\).`,
		"repetition": strings.Repeat(`2*3**\$4_\[ \(a\)`, 2000),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				normalizeText(text)
			}
		})
	}
}
