package planner

import (
	"bufio"
	"bytes"
	"io"
	"strings"
)

// The tags lack their ">", so that they match <thinking> too.
const (
	thinkOpeningTag = "<think"
	thinkClosingTag = "</think"
)

// skipPreamble discards what a model writes before its JSON: sentences, a code fence and <think>
// blocks. It returns a reader that starts at the first brace that is outside such a block and is
// followed by a quoted name.
func skipPreamble(output *bufio.Reader) (io.Reader, error) {
	const objectStart = `{"`
	var skipped []byte // without white space
	isInThinkBlock := false
	for {
		character, err := output.ReadByte()
		if err != nil {
			return nil, err
		}
		if character <= ' ' {
			continue
		}
		skipped = append(skipped, character)
		switch {
		case bytes.HasSuffix(skipped, []byte(thinkOpeningTag)):
			isInThinkBlock = true
		case bytes.HasSuffix(skipped, []byte(thinkClosingTag)):
			isInThinkBlock = false
		case bytes.HasSuffix(skipped, []byte(objectStart)) && !isInThinkBlock:
			return io.MultiReader(strings.NewReader(objectStart), output), nil
		}
	}
}
