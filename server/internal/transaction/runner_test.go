package transaction_test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const monday = "2027-02-01"

func TestMain(m *testing.M) { apitest.RunTests(m) }

// fixture is a ward with one draft shift, on a server whose next COMMIT a test can intercept.
type fixture struct {
	*apitest.Ward
	commitHook atomic.Pointer[func(*pgx.Conn)]
	beginCount atomic.Int64
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	ward := &fixture{}
	ward.Ward = apitest.NewWard(t, apitest.WithLockTimeout(time.Second), apitest.WithQueryHook(t, func(connection *pgx.Conn, query pgx.TraceQueryStartData) {
		if strings.HasPrefix(query.SQL, "BEGIN") {
			ward.beginCount.Add(1)
		}
		if query.SQL != "commit" {
			return
		}
		if hook := ward.commitHook.Swap(nil); hook != nil {
			(*hook)(connection)
		}
	}))
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	return ward
}

// loseNextCommitResponse lets the database commit, and drops the connection before the server learns of it.
func (f *fixture) loseNextCommitResponse(t *testing.T) {
	f.commitHook.Store(new(func(connection *pgx.Conn) {
		assert.NoError(t, connection.PgConn().Exec(t.Context(), "COMMIT").Close())
		assert.NoError(t, connection.PgConn().Conn().Close())
	}))
}

func countMessages(member *apitest.Member, kind model.NotificationKind) int {
	messages := apitest.Decode[model.NotificationList](member.Get("/me/notifications"), http.StatusOK).Notifications
	return len(slices.DeleteFunc(messages, func(message model.Notification) bool { return message.Kind != kind }))
}

func sendAcknowledgment(member *apitest.Member, publicationID uuid.UUID) *apitest.Response {
	return member.Post(apitest.JoinPath("publications", publicationID, "ack"), nil)
}

func TestPublishRetriedAfterALostCommitTellsEachPersonOnce(t *testing.T) {
	ward := newFixture(t)
	revision := ward.Roster.GetDetail().Revision
	ward.loseNextCommitResponse(t)
	ward.Roster.SendPublish(revision).RequireStatus(http.StatusInternalServerError)

	ward.Roster.SendPublish(revision).RequireStatus(http.StatusOK)
	ward.Server.Clock.Advance(time.Minute)
	require.NoError(t, ward.Server.Services.Notifications.RetryPushes(t.Context()))

	for _, member := range []*apitest.Member{ward.Ada, ward.Ben} {
		assert.Equal(t, 1, countMessages(member, model.NotificationKindRosterPublished))
		assert.Len(t, ward.Server.Pushes.ListMessages(member.User.ID), 1)
	}
}

func TestLeaveRequestRetriedAfterALostCommitTellsTheManagerOnce(t *testing.T) {
	ward := newFixture(t)
	date := apitest.ParseDate(monday)
	creation := model.LeaveCreation{ID: new(uuid.New()), MembershipID: ward.Ben.MembershipID, StartDate: date, EndDate: date, Type: model.LeaveTypeAnnual}
	ward.loseNextCommitResponse(t)
	ward.Ben.Post(ward.Path("leave"), creation).RequireStatus(http.StatusInternalServerError)

	ward.Ben.Post(ward.Path("leave"), creation).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, countMessages(ward.Manager, model.NotificationKindLeaveRequested))
}

func TestIdempotencyKeyCommitsWithItsWrite(t *testing.T) {
	ward := newFixture(t)
	publication := ward.Roster.Publish()
	ada := &apitest.Member{Client: ward.Ada.WithHeader("Idempotency-Key", "ack:0")}
	ward.loseNextCommitResponse(t)
	sendAcknowledgment(ada, publication.ID).RequireStatus(http.StatusInternalServerError)

	response := sendAcknowledgment(ada, publication.ID)

	response.RequireError(http.StatusConflict, model.ErrorCodeAlreadyApplied)
}

func TestRetryOfAnEditWhoseCommitResponseWasLostKeepsALaterChange(t *testing.T) {
	ward := newFixture(t)
	const date = "2027-02-05"
	manager := ward.Manager.WithHeader("Idempotency-Key", "edit:0")
	change := model.AssignmentChange{MembershipID: ward.Ben.MembershipID, Date: apitest.ParseDate(date), ShiftTypeID: &ward.Night}
	edit := model.RosterEdit{Changes: []model.AssignmentChange{change}}
	ward.loseNextCommitResponse(t)
	manager.Patch(ward.Roster.Path("assignments"), edit).RequireStatus(http.StatusInternalServerError)
	ward.Roster.Clear(ward.Ben.MembershipID, date)

	response := manager.Patch(ward.Roster.Path("assignments"), edit)

	response.RequireError(http.StatusConflict, model.ErrorCodeAlreadyApplied)
	assert.NotContains(t, ward.Roster.GetDetail().Assignments, apitest.NewAssignment(ward.Ben.MembershipID, date, ward.Night))
}

func TestWritesBehindAStalledCommitTimeOutWithoutTakingAConnection(t *testing.T) {
	t.Parallel()
	ward := newFixture(t)
	publication := ward.Roster.Publish()
	otherTeam := ward.Server.CreateTeam()
	stalled, resumed := make(chan struct{}), make(chan struct{})
	ward.commitHook.Store(new(func(*pgx.Conn) {
		close(stalled)
		<-resumed
	}))
	var stalledRequest sync.WaitGroup
	stalledRequest.Go(func() { sendAcknowledgment(ward.Ben, publication.ID) })
	defer stalledRequest.Wait()
	defer close(resumed)
	<-stalled
	ward.beginCount.Store(0)

	actual := apitest.SendConcurrently(10, func(int) *apitest.Response { return sendAcknowledgment(ward.Ada, publication.ID) })

	assert.Equal(t, map[int]int{http.StatusServiceUnavailable: 10}, actual)
	assert.Zero(t, ward.beginCount.Load())
	assert.Equal(t, apitest.Night.Name, otherTeam.AddShiftType(apitest.Night).Name)
}

func TestWaitForAnotherReplicasLockEndsInARetryableError(t *testing.T) {
	t.Parallel()
	ward := newFixture(t)
	publication := ward.Roster.Publish()
	var response *apitest.Response

	require.NoError(t, pgx.BeginFunc(t.Context(), ward.Server.Pool, func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), `SELECT FROM teams WHERE id = $1 FOR NO KEY UPDATE`, ward.ID)
		response = sendAcknowledgment(ward.Ada, publication.ID)
		return err
	}))

	response.RequireError(http.StatusServiceUnavailable, model.ErrorCodeTeamBusy)
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}
