package apitest

import (
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"evenrota/internal/billing"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// The shift types that most tests use.
var (
	Morning = model.ShiftTypeCreation{
		Name: "Morning", Start: "07:00", End: "15:00", Colour: model.ShiftColourAmber, Category: model.ShiftCategoryMorning,
	}
	Evening = model.ShiftTypeCreation{
		Name: "Evening", Start: "14:00", End: "22:00", Colour: model.ShiftColourTeal, Category: model.ShiftCategoryEvening,
	}
	Night = model.ShiftTypeCreation{
		Name: "Night", Start: "22:00", End: "06:00", Colour: model.ShiftColourIndigo, Category: model.ShiftCategoryNight,
		Unpopular: true,
	}
)

// Member is a signed-in user with their membership in one team.
type Member struct {
	*Client
	MembershipID uuid.UUID
}

// Team arranges one team's data as its manager. The steps that nearly every test takes call the services
// directly, and the others go through HTTP.
type Team struct {
	ID         uuid.UUID
	InviteCode string
	Manager    *Member

	server *Server
}

// JoinPath joins strings, ids and dates into a URL path: JoinPath("rosters", id, "publish").
func JoinPath(segments ...any) string {
	var path strings.Builder
	for _, segment := range segments {
		fmt.Fprintf(&path, "/%v", segment)
	}
	return path.String()
}

// SignIn starts a session for an address through the real code flow.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	client := s.NewClient()
	client.Post("/auth/request", model.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	verification := model.SignInVerification{Email: email, Code: s.Mailer.GetLatestCode(email)}
	return client.WithSession(Decode[model.Session](client.Post("/auth/verify", verification), http.StatusOK))
}

// CreateUser signs in a new user with a random address, and sets their name. It skips the code flow,
// because bcrypt under the race detector would take most of the suite's time.
func (s *Server) CreateUser(displayName string) *Client {
	s.t.Helper()
	session, err := postgres.RunTransaction(s.t.Context(), s.Pool, func(tx pgx.Tx) (model.Session, error) {
		return s.Services.Auth.CreateSession(s.t.Context(), tx, uuid.NewString()+"@example.com")
	})
	require.NoError(s.t, err)
	client := s.NewClient().WithSession(session)
	client.User, err = s.Services.Auth.UpdateUser(s.t.Context(), session.User.ID, model.UserUpdate{DisplayName: &displayName})
	require.NoError(s.t, err)
	return client
}

// CreateTeam creates the free team "Ward 3" in Europe/London, managed by a new user named "Manager".
func (s *Server) CreateTeam() *Team {
	s.t.Helper()
	return s.CreateTeamInZone("Europe/London")
}

// CreateTeamInZone is CreateTeam with another time zone.
func (s *Server) CreateTeamInZone(timeZone string) *Team {
	s.t.Helper()
	manager := s.CreateUser("Manager")
	team, err := s.Services.Teams.Create(s.t.Context(), manager.User.ID, model.TeamCreation{Name: "Ward 3", TimeZone: timeZone})
	require.NoError(s.t, err)
	return &Team{ID: team.ID, InviteCode: *team.InviteCode, Manager: &Member{manager, team.MembershipID}, server: s}
}

// Path returns /teams/{teamId}, followed by segments as in JoinPath.
func (t *Team) Path(segments ...any) string {
	return JoinPath("teams", t.ID) + JoinPath(segments...)
}

// GrantPro makes the team Pro until the end of 2030, and returns it.
func (t *Team) GrantPro() *Team {
	t.server.t.Helper()
	require.NoError(t.server.t, billing.GrantPro(t.server.t.Context(), t.server.Pool, t.ID, ParseDate("2030-12-31")))
	return t
}

// Join makes an existing user a staff member, by invite code. It discards the messages about the join, so
// that a test sees only those that it causes.
func (t *Team) Join(user *Client) *Member {
	t.server.t.Helper()
	team, err := t.server.Services.Memberships.Join(t.server.t.Context(), user.User.ID, t.InviteCode)
	require.NoError(t.server.t, err)
	t.server.Exec(`DELETE FROM notifications WHERE kind = $1`, model.NotificationKindMemberJoined)
	t.server.Pushes.DeleteMessages(model.NotificationKindMemberJoined)
	return &Member{user, team.MembershipID}
}

// AddStaff creates a user who joins as staff.
func (t *Team) AddStaff(displayName string) *Member {
	t.server.t.Helper()
	return t.Join(t.server.CreateUser(displayName))
}

// AddManager creates a user who joins and is promoted.
func (t *Team) AddManager(displayName string) *Member {
	t.server.t.Helper()
	member := t.AddStaff(displayName)
	t.Manager.Patch(t.Path("members", member.MembershipID), model.MemberUpdate{Role: new(model.RoleManager)}).
		RequireStatus(http.StatusOK)
	return member
}

// AddMembersByName adds staff who have no account, and returns their membership ids in the same order.
func (t *Team) AddMembersByName(displayNames ...string) []uuid.UUID {
	t.server.t.Helper()
	var batch model.MemberCreationBatch
	var membershipIDs []uuid.UUID
	for _, displayName := range displayNames {
		membershipID := uuid.New()
		membershipIDs = append(membershipIDs, membershipID)
		batch.Members = append(batch.Members, model.MemberCreation{ID: &membershipID, DisplayName: displayName})
	}
	t.Manager.Post(t.Path("members"), batch).RequireStatus(http.StatusCreated)
	return membershipIDs
}

// ListMembers returns the members as the manager sees them.
func (t *Team) ListMembers() []model.Member {
	t.server.t.Helper()
	return Decode[model.MemberList](t.Manager.Get(t.Path("members")), http.StatusOK).Members
}

// GetMember returns one member as the manager sees them.
func (t *Team) GetMember(membershipID uuid.UUID) model.Member {
	t.server.t.Helper()
	members := t.ListMembers()
	index := slices.IndexFunc(members, func(member model.Member) bool { return member.ID == membershipID })
	require.NotEqual(t.server.t, -1, index, "the team has no member %s", membershipID)
	return members[index]
}

// AddShiftType creates a shift type.
func (t *Team) AddShiftType(creation model.ShiftTypeCreation) model.ShiftType {
	t.server.t.Helper()
	return Decode[model.ShiftType](t.Manager.Post(t.Path("shift-types"), creation), http.StatusCreated)
}

// AddPattern creates a duty pattern anchored on 1 February 2027. A nil id is a day off.
func (t *Team) AddPattern(name string, cycle ...*uuid.UUID) model.Pattern {
	t.server.t.Helper()
	creation := model.PatternCreation{Name: name, Cycle: cycle, AnchorDate: ParseDate("2027-02-01")}
	return Decode[model.Pattern](t.Manager.Post(t.Path("patterns"), creation), http.StatusCreated)
}
