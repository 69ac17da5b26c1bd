package eval

import (
	"fmt"
	"io"
	"text/tabwriter"
	"time"
)

// WriteReport prints one row per score, their total, and the cause of each failure.
func WriteReport(output io.Writer, scores []Score) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "PICTURE\tVALID PLAN\tRIGHT TOPIC\tSTEPS IN RANGE\tMATCHING REGIONS\tFIRST STEP\tTOTAL TIME\tINPUT TOKENS\tOUTPUT TOKENS")
	for _, score := range scores {
		writeRow(table, score.FileName, []Score{score})
	}
	writeRow(table, "total", scores)
	for _, score := range scores {
		if score.Err != nil {
			fmt.Fprintf(table, "%s: %v\n", score.FileName, score.Err)
		}
	}
	return table.Flush()
}

// writeRow sums counts and tokens, and averages the times of the valid plans.
func writeRow(table io.Writer, label string, scores []Score) {
	var (
		validCount, correctTopicCount, inRangeCount int
		regionCount, matchedRegionCount             int
		inputTokens, outputTokens                   int
		firstStepDuration, totalDuration            time.Duration
	)
	for _, score := range scores {
		inputTokens += score.Usage.InputTokens
		outputTokens += score.Usage.OutputTokens
		if score.Err != nil {
			continue
		}
		validCount++
		if score.IsTopicCorrect {
			correctTopicCount++
		}
		if score.IsStepCountInRange {
			inRangeCount++
		}
		regionCount += score.RegionCount
		matchedRegionCount += score.MatchedRegionCount
		firstStepDuration += score.FirstStepDuration
		totalDuration += score.TotalDuration
	}
	fmt.Fprintf(table, "%s\t%d/%d\t%d/%d\t%d/%d\t%s\t%s\t%s\t%d\t%d\n", label,
		validCount, len(scores), correctTopicCount, len(scores), inRangeCount, len(scores),
		formatShare(matchedRegionCount, regionCount),
		formatMean(firstStepDuration, validCount), formatMean(totalDuration, validCount),
		inputTokens, outputTokens)
}

func formatShare(count, total int) string {
	if total == 0 {
		return "0/0"
	}
	return fmt.Sprintf("%d/%d (%d%%)", count, total, 100*count/total)
}

func formatMean(sum time.Duration, count int) string {
	if count == 0 {
		return "-"
	}
	return fmt.Sprintf("%.1f s", sum.Seconds()/float64(count))
}
