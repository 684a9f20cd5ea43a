package roster_test

import (
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// countQueriesByOperation takes a roster with a shift for each of staffCount members through two versions.
func countQueriesByOperation(t *testing.T, staffCount int) map[string]int64 {
	t.Helper()
	var counter atomic.Int64
	ward := apitest.NewWard(t, apitest.WithQueryHook(t, func(*pgx.Conn, pgx.TraceQueryStartData) { counter.Add(1) }))
	var changes []model.AssignmentChange
	for index := range staffCount {
		changes = append(changes, newChange(ward.AddStaff(fmt.Sprint("Member ", index)), monday, nil, &ward.Night))
	}
	countsByOperation := map[string]int64{}
	countQueries := func(name string, operation func()) {
		counter.Store(0)
		operation()
		countsByOperation[name] = counter.Load()
		require.Positive(t, counter.Load(), name)
	}

	var publicationID uuid.UUID
	countQueries("batch", func() { ward.Roster.SendChanges(changes...).RequireStatus(http.StatusOK) })
	countQueries("publish", func() { publicationID = ward.Roster.Publish().ID })
	countQueries("acknowledgment", func() { ward.Ada.Acknowledge(publicationID) })
	countQueries("report", func() { getReport(ward, publicationID) })
	countQueries("reminders", func() { sendReminders(ward.Manager, publicationID).RequireStatus(http.StatusOK) })
	countQueries("shift type edit", func() { retimeNight(ward, "21:00", "07:00") })
	countQueries("changes", func() { getChanges(ward) })
	countQueries("republish", func() { ward.Roster.Publish() })
	countQueries("latest publications", func() { ward.ListLatestPublications(ward.Ada) })
	countQueries("roster list", func() { listRosters(ward) })
	return countsByOperation
}

func TestQueryCountsDoNotGrowWithTheTeam(t *testing.T) {
	expected := countQueriesByOperation(t, 1)

	actual := countQueriesByOperation(t, 10)

	assert.Equal(t, expected, actual)
}
