package demo

import (
	"time"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

var cafeShiftTypes = []model.ShiftTypeCreation{
	{
		Name: "Breakfast", Start: "07:00", End: "13:00", RequiredCounts: []int{1, 1, 1, 1, 1, 1, 1},
		Colour: model.ShiftColourSky, Category: model.ShiftCategoryMorning,
	},
	{
		Name: "Lunch", Start: "11:00", End: "15:00", RequiredCounts: []int{1, 0, 0, 0, 0, 0, 1},
		Colour: model.ShiftColourGreen, Category: model.ShiftCategoryOther,
	},
	{
		Name: "Close", Start: "13:00", End: "19:00", RequiredCounts: []int{1, 1, 1, 1, 1, 1, 1},
		Colour: model.ShiftColourCoral, Category: model.ShiftCategoryEvening, Unpopular: true,
	},
}

// cafeSchedule gives Amara and Elena only days that they have off at the ward. The last two Sunday lunches are open shifts.
var cafeSchedule = schedule{
	amara: "-----L- -----L- -----L- ----L--",
	elena: "-L----- -L----- ---L--- -----L-",
	isla:  "--CCB-B --CCB-B --CCB-B --CCB-B",
	jonas: "CC--C-L CC--C-L CC--C-- CC--C--",
	kofi:  "-----CC -----CC -----CC -----CC",
	marco: "BBBB-B- BBBB-B- BBBB-B- BBBB-B-",
}

// seedCafe creates a free team. Its roster was published before this month, so one free publish is left.
func (s *seeder) seedCafe() {
	startDate := s.getDate(1, time.Monday)
	publishDate := startDate.AddDays(-3)
	if endOfLastMonth := civil.NewDate(s.now.Year(), s.now.Month(), 0); publishDate.After(endOfLastMonth) {
		publishDate = endOfLastMonth
	}
	s.setClockToDate(publishDate)

	cafe := s.createTeam(marco, "Harbour Cafe")
	cafe.addShiftTypes(cafeShiftTypes)
	cafe.updateMember(marco, model.MemberUpdate{WeeklyHoursTarget: new(30.0)})
	cafe.addMember(amara, model.ContractCasual, 0)
	cafe.addMember(elena, model.ContractCasual, 0)
	cafe.addMember(isla, model.ContractPartTime, 24)
	cafe.addMember(jonas, model.ContractPartTime, 22)
	cafe.addMember(kofi, model.ContractPartTime, 12)

	roster := cafe.createRoster(startDate, cafeSchedule)
	roster.publishVersion()
	roster.acknowledgeVersion(marco, amara, elena, isla)

	s.clock.Set(s.now.Add(-4 * time.Hour))
	cafe.requestShift(jonas, 'L', model.ShiftRequestCreation{Kind: model.ShiftRequestKindClaim, Date: s.getDate(4, time.Sunday)})
}
