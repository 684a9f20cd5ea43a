package app_test

import (
	"github.com/google/uuid"

	"evenrota/dev/contract"
)

func (f *fixture) buildSkillExamples() map[string]example {
	unusedSkill := contract.Parameters{"skillId": f.AddSkill("Driver")}
	membershipIDs := []any{f.Ada.MembershipID}
	update := object{"name": "Senior nurse", "addedMembershipIds": membershipIDs, "removedMembershipIds": []any{f.Ben.MembershipID}}
	return map[string]example{
		"listSkills":       {access: anyMember},
		"createSkill":      {access: managersOnly, body: object{"id": uuid.New(), "name": "Carer", "membershipIds": membershipIDs}},
		"createSkills":     {access: managersOnly, body: object{"names": []any{"Cook"}}},
		"updateSkill":      {access: managersOnly, body: update},
		"updateSkillOrder": {access: managersOnly, body: object{"skillIds": []any{f.parameters["skillId"]}}},
		"deleteSkill":      {access: managersOnly, parameters: unusedSkill},
	}
}
