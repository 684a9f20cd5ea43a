package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"

	"github.com/google/uuid"

	"evenrota/internal/billing"
	"evenrota/internal/civil"
	"evenrota/internal/config"
)

func grantPro(ctx context.Context, arguments []string, output io.Writer) error {
	var teamID uuid.UUID
	var until civil.Date
	flags := flag.NewFlagSet("grant-pro", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.TextVar(&teamID, "team", teamID, "")
	flags.TextVar(&until, "until", until, "")
	err := flags.Parse(arguments)
	if err != nil || flags.NArg() > 0 || teamID == uuid.Nil || until == (civil.Date{}) {
		return errors.Join(err, errUsage)
	}

	database, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	pool, err := openPool(ctx, database)
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := billing.GrantPro(ctx, pool, teamID, until); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "team %s has Pro until %s\n", teamID, until)
	return err
}
