package main

import (
	"fmt"
	"strconv"

	"github.com/spf13/cobra"
)

const freePlansKey = "free-plans"

func newConfigCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "config",
		Short: "Print the remote configuration that the app reads",
		Args:  cobra.NoArgs,
		RunE:  printRemoteConfig,
	}
	setCommand := &cobra.Command{
		Use:   "set " + freePlansKey + " <count>",
		Short: "Change the number of free plans; running servers use it at once",
		Args:  cobra.ExactArgs(2),
		RunE:  setRemoteConfig,
	}
	setCommand.Flags().SetInterspersed(false) // a count of -1 is then an invalid count, not an unknown flag
	command.AddCommand(setCommand)
	return command
}

func printRemoteConfig(command *cobra.Command, _ []string) error {
	repo, err := openRepository(command.Context())
	if err != nil {
		return err
	}
	defer repo.Close()

	remoteConfig, err := repo.GetRemoteConfig(command.Context())
	if err != nil {
		return err
	}
	fmt.Fprintln(command.OutOrStdout(), freePlansKey, remoteConfig.FreePlans)
	return nil
}

func setRemoteConfig(command *cobra.Command, arguments []string) error {
	key, value := arguments[0], arguments[1]
	if key != freePlansKey {
		return fmt.Errorf("unknown key %q; expected %s", key, freePlansKey)
	}
	planCount, err := strconv.ParseInt(value, 10, 32)
	if err != nil || planCount < 0 {
		return fmt.Errorf("%s is %q; expected a non-negative 32-bit integer", key, value)
	}
	repo, err := openRepository(command.Context())
	if err != nil {
		return err
	}
	defer repo.Close()

	if err := repo.SetFreePlans(command.Context(), int(planCount)); err != nil {
		return err
	}
	fmt.Fprintln(command.OutOrStdout(), key, planCount)
	return nil
}
