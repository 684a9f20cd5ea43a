package app_test

import (
	"github.com/google/uuid"

	"evenrota/dev/contract"
)

func (f *fixture) buildSkillExamples() map[string]example {
	unusedSkill := contract.Parameters{"skillId": f.AddSkill("Driver")}
	return map[string]example{
		"listSkills":       {access: anyMember},
		"createSkill":      {access: managersOnly, body: object{"id": uuid.New(), "name": "Carer"}},
		"createSkills":     {access: managersOnly, body: object{"names": []any{"Cook"}}},
		"updateSkill":      {access: managersOnly, body: object{"name": "Senior nurse"}},
		"updateSkillOrder": {access: managersOnly, body: object{"skillIds": []any{f.parameters["skillId"]}}},
		"deleteSkill":      {access: managersOnly, parameters: unusedSkill},
	}
}
