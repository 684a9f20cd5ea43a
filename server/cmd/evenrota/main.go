// Command evenrota is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"runtime/debug"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/config"
	"evenrota/internal/postgres"
)

// defaultGCPercent applies unless GOGC is set. The live heap is a few megabytes, so Go's default of 100
// would collect garbage many times a second under load.
const defaultGCPercent = 200

// minimumDefaultPoolSize replaces pgx's 4, which limits the throughput of a host with few cores.
const minimumDefaultPoolSize = 8

var errUsage = errors.New(`usage:
  evenrota serve                                    migrate the database and serve the API
  evenrota grant-pro --team ID --until YYYY-MM-DD   set the last day of a team's Pro plan`)

func main() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, output io.Writer) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serveAPI(ctx, output)
	case len(arguments) > 0 && arguments[0] == "grant-pro":
		return grantPro(ctx, arguments[1:], output)
	default:
		return errUsage
	}
}

func openPool(ctx context.Context, database config.Database) (*pgxpool.Pool, error) {
	poolConfig, err := parsePoolConfig(database.URL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	return postgres.OpenPool(ctx, poolConfig)
}

func parsePoolConfig(databaseURL string) (*pgxpool.Config, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err == nil && !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = max(poolConfig.MaxConns, minimumDefaultPoolSize)
	}
	return poolConfig, err
}
