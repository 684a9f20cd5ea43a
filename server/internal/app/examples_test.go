package app_test

import "maps"

// buildExamples states who may call each operation of the OpenAPI document. Each file of api/contract has
// its examples in examples_SUBJECT_test.go. A body has every property of its schema, so that the tests of
// invalid input reach each one.
func (f *fixture) buildExamples() map[string]example {
	examples := map[string]example{"getHealth": {access: public}}
	maps.Copy(examples, f.buildAccountExamples())
	maps.Copy(examples, f.buildAvailabilityExamples())
	maps.Copy(examples, buildBillingExamples())
	maps.Copy(examples, f.buildCalendarExamples())
	maps.Copy(examples, f.buildMemberExamples())
	maps.Copy(examples, f.buildNotificationExamples())
	maps.Copy(examples, f.buildPublicationExamples())
	maps.Copy(examples, f.buildRosterExamples())
	maps.Copy(examples, f.buildSetupExamples())
	maps.Copy(examples, f.buildShiftRequestExamples())
	maps.Copy(examples, f.buildSkillExamples())
	maps.Copy(examples, f.buildSpecialDateExamples())
	maps.Copy(examples, f.buildTeamExamples())
	maps.Copy(examples, buildTimesheetExamples())
	maps.Copy(examples, buildWorkingRuleExamples())
	return examples
}

// endsAccess marks the operations after which their caller can send no other example.
var endsAccess = map[string]bool{"signOut": true, "deleteUser": true, "leaveTeam": true, "deleteTeam": true}
