package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"evenrota/internal/model"
)

// AddSkill creates a skill that the given members have, and returns its id.
func (t *Team) AddSkill(name string, membershipIDs ...uuid.UUID) uuid.UUID {
	t.server.t.Helper()
	return Decode[model.Skill](t.Manager.Post(t.Path("skills"), model.SkillCreation{Name: name, MembershipIDs: membershipIDs}), http.StatusCreated).ID
}

// SetSpecialDate creates or updates a special date.
func (t *Team) SetSpecialDate(date string, update model.SpecialDateUpdate) model.SpecialDate {
	t.server.t.Helper()
	return Decode[model.SpecialDate](t.Manager.Patch(t.Path("special-dates", date), update), http.StatusOK)
}
