package demo

import (
	"time"

	"github.com/oapi-codegen/nullable"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

const (
	kitchen   = "Kitchen"
	floor     = "Floor"
	keyholder = "Keyholder"
)

var cafeProfiles = []profile{
	{marco, model.ContractFullTime, 27.5, 1650, []string{floor, keyholder}, ""},
	{amara, model.ContractCasual, 0, 1280, []string{floor}, ""},
	{elena, model.ContractCasual, 0, 1280, []string{floor}, ""},
	{isla, model.ContractPartTime, 22, 1350, []string{floor, keyholder}, ""},
	{jonas, model.ContractPartTime, 20, 1320, []string{floor, keyholder}, ""},
	{kofi, model.ContractPartTime, 11, 1320, []string{floor, keyholder}, ""},
	{lucia, model.ContractFullTime, 32, 1550, []string{kitchen}, ""},
	{theo, model.ContractPartTime, 24, 1400, []string{kitchen}, ""},
}

// cafeSchedule gives Amara and Elena only days that they have off at the ward. The last two Sunday lunches are open shifts.
var cafeSchedule = schedule{
	amara: "-----L- -----L- -----L- ----L--",
	elena: "-L----- -L----- ---L--- -----L-",
	isla:  "--CCB-B --CCB-B --CCB-B --CCB-B",
	jonas: "CC--C-L CC--C-L CC--C-- CC--C--",
	kofi:  "-----CC -----CC -----CC -----CC",
	lucia: "-SSS-S- -SSS-S- -SSS-S- -SSS-S-",
	marco: "BBBB-B- BBBB-B- BBBB-B- BBBB-B-",
	theo:  "S---S-S S---S-S S---S-S S---S-S",
}

// seedCafe creates a free team. Its roster was published before this month, so one free publish is left.
func (s *seeder) seedCafe() {
	startDate := s.getDate(1, time.Monday)
	publishDate := startDate.AddDays(-3)
	if endOfLastMonth := civil.NewDate(s.now.Year(), s.now.Month(), 0); publishDate.After(endOfLastMonth) {
		publishDate = endOfLastMonth
	}
	s.setClockToDate(publishDate)
	cafe := s.setUpCafe()

	roster := cafe.createRoster(startDate, cafeSchedule)
	roster.publishVersion()
	roster.acknowledgeVersion(marco, amara, elena, isla)
	cafe.createNextRoster()

	s.clock.Set(s.now.Add(-4 * time.Hour))
	cafe.requestShift(jonas, 'L', model.ShiftRequestCreation{Kind: model.ShiftRequestKindClaim, Date: s.getDate(4, time.Sunday)})
}

func (s *seeder) setUpCafe() *teamSeeder {
	cafe := s.createTeam(marco, "Harbour Cafe")
	kitchenID, floorID := cafe.addSkill(kitchen), cafe.addSkill(floor)
	oneKeyholder := []model.SkillMinimum{{SkillID: cafe.addSkill(keyholder), Count: 1}}
	oneEveryDay := []int{1, 1, 1, 1, 1, 1, 1}
	cafe.addShiftTypes([]model.ShiftTypeCreation{
		{
			Name: "Breakfast", Start: "07:00", End: "13:00", BreakMinutes: new(30), Colour: model.ShiftColourSky, Category: model.ShiftCategoryMorning,
			RequiredCounts: oneEveryDay, RequiredSkillID: &floorID, SkillMinimums: oneKeyholder,
		},
		{
			Name: "Split", Start: "08:00", End: "19:00", BreakStart: new("14:00"), BreakMinutes: new(180),
			Colour: model.ShiftColourViolet, Category: model.ShiftCategoryOther, RequiredCounts: oneEveryDay, RequiredSkillID: &kitchenID,
		},
		{
			Name: "Lunch", Start: "11:00", End: "15:00", Colour: model.ShiftColourGreen, Category: model.ShiftCategoryOther,
			RequiredCounts: []int{1, 0, 0, 0, 0, 0, 1}, RequiredSkillID: &floorID,
		},
		{
			Name: "Close", Start: "13:00", End: "19:00", BreakMinutes: new(30), Colour: model.ShiftColourCoral, Category: model.ShiftCategoryEvening,
			RequiredCounts: oneEveryDay, RequiredSkillID: &floorID, SkillMinimums: oneKeyholder, Unpopular: true,
		},
	})
	cafe.setPaySettings(nullable.NewNullableWithValue(220_000))
	cafe.addProfiles(cafeProfiles)
	return cafe
}
