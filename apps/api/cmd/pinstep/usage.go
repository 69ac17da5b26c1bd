package main

import (
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"
)

func newUsageCommand() *cobra.Command {
	var dayCount int
	command := &cobra.Command{
		Use:   "usage",
		Short: "Print generations, failures and tokens per UTC day",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return printUsage(command, dayCount) },
	}
	command.Flags().IntVar(&dayCount, "days", 30, "number of days to print, ending today")
	return command
}

func printUsage(command *cobra.Command, dayCount int) error {
	if dayCount < 1 {
		return fmt.Errorf("--days is %d; minimum is 1", dayCount)
	}
	repo, err := openRepository(command.Context())
	if err != nil {
		return err
	}
	defer repo.Close()

	days, err := repo.ListDailyUsage(command.Context(), time.Now().UTC().AddDate(0, 0, 1-dayCount))
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "DAY\tGENERATIONS\tFAILURES\tINPUT TOKENS\tOUTPUT TOKENS")
	for _, usage := range days {
		fmt.Fprintf(table, "%s\t%d\t%d\t%d\t%d\n",
			usage.Day.Format(time.DateOnly), usage.GenerationCount, usage.FailureCount, usage.InputTokens, usage.OutputTokens)
	}
	return table.Flush()
}
