package calendar_test

import (
	"bytes"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/emersion/go-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const monday = "2027-02-01"

func TestMain(m *testing.M) { apitest.RunTests(m) }

// event is a VEVENT as go-ical reads it. That library shares no code with the one that writes the feed.
type event struct {
	uid, sequence, summary, description string
	startsAt, endsAt                    time.Time
}

func createFeedURL(team *apitest.Team, member *apitest.Member) string {
	return apitest.Decode[model.CalendarFeed](member.Post(team.Path("calendar-feed"), nil), http.StatusOK).URL
}

// fetchFeed sends no session, as a calendar app has none.
func fetchFeed(t *testing.T, server *apitest.Server, feedURL string) *apitest.Response {
	t.Helper()
	parsedURL, err := url.Parse(feedURL)
	require.NoError(t, err)
	return server.NewClient().Get(parsedURL.RequestURI())
}

func readFeed(t *testing.T, ward *apitest.Ward, member *apitest.Member) *apitest.Response {
	t.Helper()
	response := fetchFeed(t, ward.Server, createFeedURL(ward.Team, member))
	response.RequireStatus(http.StatusOK)
	return response
}

func readCalendar(t *testing.T, ward *apitest.Ward, member *apitest.Member) *ical.Calendar {
	t.Helper()
	calendar, err := ical.NewDecoder(bytes.NewReader(readFeed(t, ward, member).Body)).Decode()
	require.NoError(t, err)
	require.NoError(t, ical.NewEncoder(new(bytes.Buffer)).Encode(calendar), "the encoder checks RFC 5545's required properties")
	return calendar
}

func readEvents(t *testing.T, ward *apitest.Ward, member *apitest.Member) []event {
	t.Helper()
	var events []event
	for _, component := range readCalendar(t, ward, member).Events() {
		startsAt, err := component.DateTimeStart(time.UTC)
		require.NoError(t, err)
		endsAt, err := component.DateTimeEnd(time.UTC)
		require.NoError(t, err)
		events = append(events, event{
			uid:         readText(t, component.Props, ical.PropUID),
			sequence:    component.Props.Get(ical.PropSequence).Value,
			summary:     readText(t, component.Props, ical.PropSummary),
			description: readText(t, component.Props, ical.PropDescription),
			startsAt:    startsAt,
			endsAt:      endsAt,
		})
	}
	return events
}

func readOnlyEvent(t *testing.T, ward *apitest.Ward, member *apitest.Member) event {
	t.Helper()
	events := readEvents(t, ward, member)
	require.Len(t, events, 1)
	return events[0]
}

func readText(t *testing.T, properties ical.Props, name string) string {
	t.Helper()
	text, err := properties.Text(name)
	require.NoError(t, err)
	return text
}

func publishNightForAda(ward *apitest.Ward) {
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Publish()
}

func updateTeam(ward *apitest.Ward, update model.TeamUpdate) {
	ward.Manager.Patch(ward.Path(), update).RequireStatus(http.StatusOK)
}

func TestFeedHasTheMembersOwnShiftWithItsTitleAndInstants(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Morning)
	publishNightForAda(ward)

	actual := readOnlyEvent(t, ward, ward.Ada)

	assert.Equal(t, "Night · Ward 3", actual.summary)
	assert.Equal(t, apitest.ParseTime("2027-02-01T22:00:00Z"), actual.startsAt)
	assert.Equal(t, apitest.ParseTime("2027-02-02T06:00:00Z"), actual.endsAt)
}

func TestNightInKolkataIsWrittenInUTC(t *testing.T) {
	ward := apitest.NewWard(t)
	updateTeam(ward, model.TeamUpdate{TimeZone: new("Asia/Kolkata")})
	publishNightForAda(ward)

	lines := strings.Split(string(readFeed(t, ward, ward.Ada).Body), "\r\n")

	assert.Subset(t, lines, []string{"DTSTART:20270201T163000Z", "DTEND:20270202T003000Z"})
}

func TestNightAcrossTheSpringClockChangeEndsAtLocalSix(t *testing.T) {
	ward := apitest.NewWard(t)
	roster := ward.AddRoster("2027-03-22", 1)
	roster.Assign(ward.Ada.MembershipID, "2027-03-27", ward.Night)
	roster.Publish()

	actual := readOnlyEvent(t, ward, ward.Ada)

	assert.Equal(t, apitest.ParseTime("2027-03-27T22:00:00Z"), actual.startsAt)
	assert.Equal(t, apitest.ParseTime("2027-03-28T05:00:00Z"), actual.endsAt)
}

func TestFeedOfAMemberWithoutShiftsIsAValidCalendar(t *testing.T) {
	ward := apitest.NewWard(t)

	calendar := readCalendar(t, ward, ward.Ada)

	assert.Empty(t, calendar.Events())
	assert.NotEmpty(t, calendar.Children)
	assert.Equal(t, "Ward 3 shifts", readText(t, calendar.Props, "X-WR-CALNAME"))
}

func TestMovedShiftChangesBothFeedsOnlyOnceItIsPublished(t *testing.T) {
	ward := apitest.NewWard(t)
	publishNightForAda(ward)
	feedOfAda, feedOfBen := readFeed(t, ward, ward.Ada).Body, readFeed(t, ward, ward.Ben).Body
	ward.Roster.Clear(ward.Ada.MembershipID, monday)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Night)
	require.Equal(t, feedOfAda, readFeed(t, ward, ward.Ada).Body)
	require.Equal(t, feedOfBen, readFeed(t, ward, ward.Ben).Body)

	ward.Roster.Publish()

	assert.Empty(t, readEvents(t, ward, ward.Ada))
	assert.Equal(t, "Night · Ward 3", readOnlyEvent(t, ward, ward.Ben).summary)
}

func TestChangedShiftKeepsItsUIDAndRaisesItsSequence(t *testing.T) {
	ward := apitest.NewWard(t)
	publishNightForAda(ward)
	before := readOnlyEvent(t, ward, ward.Ada)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	after := readOnlyEvent(t, ward, ward.Ada)

	assert.Equal(t, before.uid, after.uid)
	assert.Equal(t, []string{"1", "2"}, []string{before.sequence, after.sequence})
}

func TestFeedKeepsARosterFor12WeeksAfterItsEnd(t *testing.T) {
	ward := apitest.NewWard(t)
	for _, startDate := range []string{"2026-10-20", "2026-10-27"} {
		roster := ward.AddRoster(startDate, 1)
		roster.Assign(ward.Ada.MembershipID, startDate, ward.Morning)
		roster.Publish()
	}
	publishNightForAda(ward)

	events := readEvents(t, ward, ward.Ada)

	require.Len(t, events, 2)
	assert.Equal(t, apitest.ParseTime("2026-10-27T07:00:00Z"), events[0].startsAt)
}

func TestNamesWithSeparatorsStayText(t *testing.T) {
	ward := apitest.NewWard(t)
	updateTeam(ward, model.TeamUpdate{Name: new(`<Ward> "3", East; a=b`)})
	ward.Manager.Patch(ward.Path("shift-types", ward.Night), model.ShiftTypeUpdate{Name: new(`=1+1: late\night, Zoë`)}).
		RequireStatus(http.StatusOK)
	publishNightForAda(ward)

	actual := readOnlyEvent(t, ward, ward.Ada)

	assert.Equal(t, `=1+1: late\night, Zoë · <Ward> "3", East; a=b`, actual.summary)
}

func TestDayNoteWithLineBreaksStaysOneDescription(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.SetDayNote(monday, "Fire drill\r\nEND:VEVENT\r\nBEGIN:VEVENT")
	publishNightForAda(ward)

	actual := readOnlyEvent(t, ward, ward.Ada)

	assert.Equal(t, "Fire drill\nEND:VEVENT\nBEGIN:VEVENT", actual.description)
}

func TestLongLinesAreFoldedAt75OctetsBetweenCharacters(t *testing.T) {
	ward := apitest.NewWard(t)
	note := strings.Repeat("夜勤🌙é", 25) + strings.Repeat(" <a> b", 16)
	ward.Roster.SetDayNote(monday, note)
	publishNightForAda(ward)

	for line := range strings.SplitSeq(string(readFeed(t, ward, ward.Ada).Body), "\r\n") {
		assert.LessOrEqual(t, len(line), 75, line)
		assert.True(t, utf8.ValidString(line), line)
	}
	assert.Equal(t, note, readOnlyEvent(t, ward, ward.Ada).description)
}

func TestFeedOmitsAShiftDuringApprovedLeave(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Night)
	ward.Roster.Assign(ward.Ben.MembershipID, monday, ward.Night)
	ward.Roster.Publish()

	ward.RecordLeave(ward.Ada.MembershipID, monday, monday, model.LeaveStatusApproved)

	assert.Empty(t, readEvents(t, ward, ward.Ada))
	assert.Len(t, readEvents(t, ward, ward.Ben), 1)
}

func TestSplittingAShiftKeepsItsEventAndAddsASecond(t *testing.T) {
	ward := apitest.NewWard(t)
	publishNightForAda(ward)
	unsplit := readOnlyEvent(t, ward, ward.Ada)
	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, apitest.NewSplitDetails("01:00", 120))
	ward.Roster.Publish()

	actual := readEvents(t, ward, ward.Ada)

	require.Len(t, actual, 2)
	first, second := unsplit, unsplit
	first.sequence, first.endsAt = "2", apitest.ParseTime("2027-02-02T01:00:00Z")
	second.sequence, second.startsAt = "2", apitest.ParseTime("2027-02-02T03:00:00Z")
	second.uid = strings.Replace(unsplit.uid, "@", "-2@", 1)
	assert.Equal(t, []event{first, second}, actual)
}

func TestEventHasTheShiftsOwnStartNoteAndBreak(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.SetDetails(ward.Ada.MembershipID, monday, &model.ShiftDetails{Start: new("09:00"), BreakMinutes: new(30), Note: "Dentist"})
	ward.Roster.Publish()

	actual := readOnlyEvent(t, ward, ward.Ada)

	assert.Equal(t, apitest.ParseTime("2027-02-01T09:00:00Z"), actual.startsAt)
	assert.Equal(t, "Dentist\nUnpaid break: 30 min", actual.description)
}
