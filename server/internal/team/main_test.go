package team_test

import (
	"testing"

	"evenrota/dev/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }
