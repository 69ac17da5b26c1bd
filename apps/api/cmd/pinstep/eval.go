package main

import (
	"errors"
	"fmt"
	"os"
	"slices"

	"github.com/spf13/cobra"

	"pinstep/api/internal/config"
	"pinstep/api/internal/contract"
	"pinstep/api/internal/eval"
	"pinstep/api/internal/planner"
)

func newEvalCommand() *cobra.Command {
	var stepSize, outputDirectory string
	command := &cobra.Command{
		Use:   "eval <directory>",
		Short: "Score the configured model on labelled pictures",
		Long:  "Sends each NAME.jpg in the directory to the configured model and scores its plan against NAME.json. Needs no database.",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runEvaluation(command, arguments[0], contract.StepSize(stepSize), outputDirectory)
		},
	}
	command.Flags().StringVar(&stepSize, "step-size", string(contract.StepSizeTiny), "big or tiny")
	command.Flags().StringVar(&outputDirectory, "output-directory", "", "write each picture there with its boxes drawn on")
	return command
}

func runEvaluation(command *cobra.Command, directory string, stepSize contract.StepSize, outputDirectory string) error {
	if !stepSize.Valid() {
		return fmt.Errorf("--step-size is %q; expected big or tiny", stepSize)
	}
	modelConfig, err := config.Load[config.Model](os.Environ())
	if err != nil {
		return err
	}
	modelPlanner, err := planner.New(modelConfig.ToPlannerOptions())
	if err != nil {
		return err
	}
	samples, err := eval.LoadSamples(directory)
	if err != nil {
		return err
	}

	var scores []eval.Score
	for index, sample := range samples {
		fmt.Fprintf(command.ErrOrStderr(), "[%d/%d] %s\n", index+1, len(samples), sample.FileName)
		score := eval.ScoreSample(command.Context(), modelPlanner, sample, stepSize)
		if err := command.Context().Err(); err != nil {
			return err
		}
		if outputDirectory != "" {
			if err := eval.WriteOverlay(outputDirectory, sample, score.Plan.Steps); err != nil {
				return err
			}
		}
		scores = append(scores, score)
	}
	if err := eval.WriteReport(command.OutOrStdout(), scores); err != nil {
		return err
	}
	if !slices.ContainsFunc(scores, func(score eval.Score) bool { return score.Err == nil }) {
		return errors.New("no picture gave a valid plan")
	}
	return nil
}
