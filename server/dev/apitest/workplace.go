package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"evenrota/internal/model"
)

// AddSkill creates a skill and returns its id.
func (t *Team) AddSkill(name string) uuid.UUID {
	t.server.t.Helper()
	return Decode[model.Skill](t.Manager.Post(t.Path("skills"), model.SkillCreation{Name: name}), http.StatusCreated).ID
}

// SetSpecialDate creates or updates a special date.
func (t *Team) SetSpecialDate(date string, update model.SpecialDateUpdate) model.SpecialDate {
	t.server.t.Helper()
	return Decode[model.SpecialDate](t.Manager.Patch(t.Path("special-dates", date), update), http.StatusOK)
}
