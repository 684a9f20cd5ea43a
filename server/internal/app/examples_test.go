package app_test

import (
	"net/http"

	"github.com/google/uuid"

	"evenrota/dev/contract"
)

// buildExamples states who may call each operation of the OpenAPI document. A body has every property
// of its schema, so that the tests of invalid input reach each one.
func (f *fixture) buildExamples(ids fixtureIDs) map[string]example {
	const email = "amara@example.com"
	f.Server.NewClient().Post("/auth/request", object{"email": email}).RequireStatus(http.StatusNoContent)

	acceptedOffer := contract.Parameters{"shiftRequestId": ids.acceptedOffer}
	team := object{"id": uuid.New(), "name": "Ward 4", "timeZone": "Europe/Paris"}
	pattern := object{"id": uuid.New(), "name": "Evenings", "cycle": []any{f.Evening, nil}, "anchorDate": monday}
	shiftType := object{
		"id": uuid.New(), "name": "Late", "start": "12:00", "end": "20:00", "colour": "sky", "category": "evening",
		"unpopular": true, "requiredCounts": []any{1, 1, 1, 1, 1, 1, 1},
	}
	member := object{
		"id": uuid.New(), "displayName": "Ed", "role": "staff", "contract": "casual", "weeklyHoursTarget": 8,
		"fixedDays": []any{1}, "patternId": f.parameters["patternId"], "patternOffsetDays": 0,
	}
	change := object{"membershipId": f.Ben.MembershipID, "date": thursday, "expectedShiftTypeId": nil, "shiftTypeId": f.Night}

	return map[string]example{
		"getHealth":         {access: public},
		"getCalendar":       {access: public},
		"requestSignInCode": {access: public, body: object{"email": "elena@example.com"}},
		"verifySignInCode":  {access: public, body: object{"email": email, "code": f.Server.Mailer.GetLatestCode(email)}},

		"signOut":               {access: signedIn},
		"getUser":               {access: signedIn},
		"updateUser":            {access: signedIn, body: object{"displayName": "Jo", "emailWhenUnread": false}},
		"deleteUser":            {access: signedIn},
		"registerPushToken":     {access: signedIn, body: object{"token": "push-token-1"}},
		"listNotifications":     {access: signedIn},
		"markNotificationsRead": {access: signedIn, body: object{"ids": []any{uuid.New()}}},
		"listTeams":             {access: signedIn},
		"createTeam":            {access: signedIn, body: team},
		"joinTeam":              {access: signedIn, body: object{"code": f.otherTeam.InviteCode}},

		"getTeam":                {access: anyMember},
		"leaveTeam":              {access: anyMember},
		"listColleagues":         {access: anyMember},
		"listAvailability":       {access: anyMember},
		"createAvailability":     {access: anyMember, body: f.buildAvailability()},
		"updateAvailability":     {access: anyMember, body: f.buildAvailability()},
		"deleteAvailability":     {access: anyMember},
		"listLeave":              {access: anyMember},
		"createLeave":            {access: anyMember, body: f.buildLeave()},
		"deleteLeave":            {access: anyMember},
		"listLatestPublications": {access: anyMember},
		"getPublication":         {access: anyMember},
		"acknowledgePublication": {access: anyMember},
		"listShiftRequests":      {access: anyMember},
		"createShiftRequest":     {access: anyMember, body: f.buildSwap(tuesday, f.Ben, wednesday)},
		"acceptShiftRequest":     {access: anyMember},
		"declineShiftRequest":    {access: anyMember},
		"withdrawShiftRequest":   {access: anyMember, parameters: acceptedOffer},
		"createCalendarFeed":     {access: anyMember},
		"revokeCalendarFeed":     {access: anyMember},

		"updateTeam":              {access: managersOnly, body: team},
		"deleteTeam":              {access: managersOnly},
		"regenerateInviteCode":    {access: managersOnly},
		"submitReceipt":           {access: managersOnly, body: object{"store": "app_store", "token": "dev-receipt:1"}},
		"listMembers":             {access: managersOnly},
		"createMembers":           {access: managersOnly, body: object{"members": []any{member}}},
		"updateMember":            {access: managersOnly, body: member},
		"removeMember":            {access: managersOnly},
		"restoreMember":           {access: managersOnly, parameters: contract.Parameters{"membershipId": f.removedManager.MembershipID}},
		"linkMember":              {access: managersOnly, body: object{"joinedMembershipId": f.Ben.MembershipID}},
		"unlinkMember":            {access: managersOnly, parameters: contract.Parameters{"membershipId": ids.linkedMembership}},
		"listMemberAssignments":   {access: managersOnly},
		"listShiftTypes":          {access: managersOnly},
		"createShiftType":         {access: managersOnly, body: shiftType},
		"updateShiftType":         {access: managersOnly, body: shiftType},
		"deleteShiftType":         {access: managersOnly},
		"listPatterns":            {access: managersOnly},
		"createPattern":           {access: managersOnly, body: pattern},
		"updatePattern":           {access: managersOnly, body: pattern},
		"deletePattern":           {access: managersOnly},
		"updateLeave":             {access: managersOnly, body: f.buildLeave()},
		"listRosters":             {access: managersOnly},
		"createRoster":            {access: managersOnly, body: object{"id": uuid.New(), "startDate": "2027-03-01", "weeks": 1}},
		"deleteRoster":            {access: managersOnly, parameters: contract.Parameters{"rosterId": ids.draftRoster}},
		"getRoster":               {access: managersOnly},
		"listAssignments":         {access: managersOnly},
		"updateAssignments":       {access: managersOnly, body: object{"changes": []any{change}}},
		"setDayNote":              {access: managersOnly, body: object{"text": "Audit"}},
		"getRosterChanges":        {access: managersOnly},
		"getRosterHistory":        {access: managersOnly},
		"publishRoster":           {access: managersOnly, body: object{"expectedRevision": 0}, parameters: contract.Parameters{"rosterId": ids.draftRoster}},
		"getAcknowledgmentReport": {access: managersOnly},
		"sendReminders":           {access: managersOnly},
		"approveShiftRequest":     {access: managersOnly, parameters: acceptedOffer},
	}
}

// endsAccess marks the operations after which their caller can send no other example.
var endsAccess = map[string]bool{"signOut": true, "deleteUser": true, "leaveTeam": true, "deleteTeam": true}
