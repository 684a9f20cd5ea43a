package main

import (
	"io"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestInvalidArgumentsPrintTheUsage(t *testing.T) {
	teamID := uuid.NewString()
	for _, arguments := range [][]string{
		{},
		{"start"},
		{"serve", "--port", "80"},
		{"grant-pro", "--team", teamID},
		{"grant-pro", "--until", "2027-12-31"},
		{"grant-pro", "--team", "Ward 3", "--until", "2027-12-31"},
		{"grant-pro", "--team", teamID, "--until", "31/12/2027"},
	} {
		assert.ErrorIs(t, runCommand(t.Context(), arguments, io.Discard), errUsage, arguments)
	}
}

func TestCommandsNameAMissingDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "")
	for _, arguments := range [][]string{{"serve"}, {"grant-pro", "--team", uuid.NewString(), "--until", "2027-12-31"}} {
		assert.ErrorContains(t, runCommand(t.Context(), arguments, io.Discard), "DATABASE_URL")
	}
}

func TestDefaultPoolHasAtLeast8Connections(t *testing.T) {
	actual, err := parsePoolConfig("postgres:///evenrota")

	require.NoError(t, err)
	assert.GreaterOrEqual(t, actual.MaxConns, int32(8))
}

func TestDatabaseURLCanSetASmallerPool(t *testing.T) {
	actual, err := parsePoolConfig("postgres:///evenrota?pool_max_conns=2")

	require.NoError(t, err)
	assert.Equal(t, int32(2), actual.MaxConns)
}
