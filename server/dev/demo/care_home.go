package demo

import (
	"maps"
	"time"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

const (
	aiden  person = "Aiden Walsh"
	bianca person = "Bianca Popescu"
	callum person = "Callum Reid"
	dina   person = "Dina Mansour"
	emeka  person = "Emeka Obi"
	freya  person = "Freya Larsen"
	george person = "George Whitfield"
	holly  person = "Holly Dawson"
	imran  person = "Imran Sheikh"
	jade   person = "Jade Murphy"
	leo    person = "Leo Fischer"
	mei    person = "Mei Chen"
	nadia  person = "Nadia Karim"
	noah   person = "Noah Bennett"
	owen   person = "Owen Price"
	priya  person = "Priya Nair"
	rosa   person = "Rosa Alvarez"
	sam    person = "Sam Okoro"
	tara   person = "Tara Byrne"
	umar   person = "Umar Aziz"
	vera   person = "Vera Kowalska"
	will   person = "Will Hughes"
	yasmin person = "Yasmin Ali"
	zoe    person = "Zoe Campbell"
)

const (
	nurse       = "Nurse"
	seniorCarer = "Senior carer"
	carer       = "Carer"
)

var careHomeProfiles = []profile{
	{nadia, model.ContractPartTime, 22, 2450, []string{nurse}, "N"},
	{owen, model.ContractFullTime, 33, 2100, []string{nurse}, ""},
	{priya, model.ContractFullTime, 33, 2100, []string{nurse}, ""},
	{rosa, model.ContractFullTime, 33, 2150, []string{nurse}, ""},
	{sam, model.ContractFullTime, 33, 2300, []string{nurse}, "DT"},
	{tara, model.ContractCasual, 0, 2400, []string{nurse}, ""},
	{umar, model.ContractFullTime, 44, 1450, []string{seniorCarer}, ""},
	{vera, model.ContractFullTime, 33, 1450, []string{seniorCarer}, ""},
	{will, model.ContractFullTime, 33, 1425, []string{seniorCarer}, ""},
	{yasmin, model.ContractPartTime, 22, 1425, []string{seniorCarer}, ""},
	{aiden, model.ContractFullTime, 44, 1300, []string{carer}, ""},
	{bianca, model.ContractFullTime, 33, 1300, []string{carer}, ""},
	{callum, model.ContractFullTime, 44, 1300, []string{carer}, ""},
	{dina, model.ContractFullTime, 33, 1320, []string{carer}, ""},
	{emeka, model.ContractFullTime, 33, 1390, []string{carer}, "DT"},
	{freya, model.ContractFullTime, 33, 1390, []string{carer}, "DT"},
	{george, model.ContractFullTime, 33, 1300, []string{carer}, ""},
	{holly, model.ContractPartTime, 22, 1300, []string{carer}, ""},
	{imran, model.ContractPartTime, 22, 1300, []string{carer}, ""},
	{jade, model.ContractPartTime, 15, 1300, []string{carer}, "DN"},
	{leo, model.ContractPartTime, 10, 1300, []string{carer}, "DN"},
	{mei, model.ContractCasual, 0, 1400, []string{carer}, ""},
	{noah, model.ContractCasual, 0, 1400, []string{carer}, ""},
	{zoe, model.ContractFullTime, 33, 1300, []string{carer}, ""},
}

// careHomeSchedule meets the cover and every contract with no warning, also where it repeats. George works
// every Saturday, so Review flags him.
var careHomeSchedule = schedule{
	nadia:  "----DD- --DD--- ----DD- ---DD--",
	owen:   "DD--D-- ----DNN --DDD-- --DN--D",
	priya:  "--DNN-- -DD---D DD----D DN---D-",
	rosa:   "N--D--D D---DD- --DDN-- DD----N",
	sam:    "-NN---N N--NN-- --NN--N N---NN-",
	tara:   "-----NN -NN---- NN---N- --N----",
	umar:   "NN-NN-- DD---DD -DDD--D D-DDD--",
	vera:   "---DDD- --DDD-- -DDN--- --N--DN",
	will:   "--DD--D D--DD-- D----NN N--DD--",
	yasmin: "DD----- NN----- ----DD- -D----D",
	aiden:  "-DD-DD- -DNN-N- -DDDD-- -DD-DN-",
	bianca: "DDD---- --DD--N N-N---D D-DD---",
	callum: "DD-DD-- DD-DD-- DD---DD -NNN--D",
	dina:   "D----NN --DD--D D--DD-- -DDD---",
	emeka:  "-NN--N- --NNN-- ---NNN- ---NNN-",
	freya:  "N--NN-- NN----N NN----N NN----N",
	george: "---DDD- -D--DD- -NN--D- ---DDD-",
	holly:  "--N---D D----D- -DD---- D---N--",
	imran:  "D-----D ----NN- ---DD-- DD-----",
	jade:   "TTT---- TTT---- TTT---- TTT----",
	leo:    "---TT-- ---TT-- ---TT-- ---TT--",
	mei:    "--D---- ------- ------- ----D--",
	noah:   "------- ------D D------ ------D",
	zoe:    "-DDD--- DDD---- D---N-- -DD--D-",
}

// holidayCover replaces two rows of the current roster: Mei works Bianca's two weeks of leave.
var holidayCover = schedule{
	bianca: "DDD---- ------- ------- D-DD---",
	mei:    "--D---- --DD--N N-N---D ----D--",
}

// seedCareHome creates a Pro team of 24 with skills, twelve weeks of history and a covered, published roster.
func (s *seeder) seedCareHome() {
	s.setClockToDate(s.getHistoryStartDate().AddDays(-10))
	home := s.setUpCareHome()
	home.publishHistory(careHomeSchedule)

	startDate := s.getDate(1, time.Monday)
	s.setClockToDate(startDate.AddDays(-5))
	home.addAnnualLeave(nadia, bianca, s.getDate(2, time.Monday), 2*civil.DaysPerWeek)
	rows := maps.Clone(careHomeSchedule)
	maps.Copy(rows, holidayCover)
	roster := home.createRoster(startDate, rows)
	roster.setDayNote(s.getDate(3, time.Wednesday), "GP round from 10:00. Medication charts ready, please.")
	roster.publishVersion()
	roster.acknowledgeVersion(nadia, owen, priya, sam, umar, george, zoe)
	home.createNextRoster()

	s.addCareHomeWishes(home)
	s.addCareHomeRequests(home)
}

func (s *seeder) setUpCareHome() *teamSeeder {
	home := s.createTeam(nadia, "Elm House")
	home.grantPro(civil.DateOf(s.now.AddDate(1, 0, 0)))
	oneNurse := model.SkillMinimum{SkillID: home.addSkill(nurse), Count: 1}
	oneSeniorCarer := model.SkillMinimum{SkillID: home.addSkill(seniorCarer), Count: 1}
	home.addSkill(carer)
	home.addShiftTypes([]model.ShiftTypeCreation{
		{
			Name: "Day", Start: "08:00", End: "20:00", BreakMinutes: new(60), Colour: model.ShiftColourAmber, Category: model.ShiftCategoryMorning,
			RequiredCounts: []int{4, 6, 6, 6, 6, 6, 4}, SkillMinimums: []model.SkillMinimum{oneNurse, oneSeniorCarer},
		},
		{
			Name: "Twilight", Start: "17:00", End: "22:00", Colour: model.ShiftColourTeal, Category: model.ShiftCategoryEvening,
			RequiredCounts: []int{0, 1, 1, 1, 1, 1, 0},
		},
		{
			Name: "Night", Start: "20:00", End: "08:00", BreakMinutes: new(60), Colour: model.ShiftColourIndigo, Category: model.ShiftCategoryNight,
			RequiredCounts: []int{3, 3, 3, 3, 3, 3, 3}, SkillMinimums: []model.SkillMinimum{oneNurse}, Unpopular: true,
		},
	})

	home.setPaySettings(nil)
	home.addProfiles(careHomeProfiles)
	home.updateMember(jade, model.MemberUpdate{FixedDays: []int{1, 2, 3}})
	home.updateMember(leo, model.MemberUpdate{FixedDays: []int{4, 5}})
	var alternateWeekends model.WorkingRuleOverrides
	alternateWeekends.MaxWeekendsInFour.Set(2)
	home.updateMember(holly, model.MemberUpdate{Rules: &alternateWeekends})

	home.setSpecialDate(s.getDate(3, time.Monday), model.SpecialDateUpdate{Name: new("Bank holiday"), IsPublicHoliday: new(true)})
	home.setSpecialDate(s.getDate(6, time.Saturday), model.SpecialDateUpdate{
		Name: new("Family day"), RequiredCounts: []model.SpecialDateCount{{ShiftTypeID: *home.shiftTypeIDsByInitial['D'], Count: 6}},
	})
	return home
}

// addCareHomeWishes adds date availability that the current roster respects, and some for the next one.
func (s *seeder) addCareHomeWishes(home *teamSeeder) {
	home.addDateAvailability(umar, model.DateAvailabilityKindUnavailable, s.getDate(3, time.Friday), "")
	home.addDateAvailability(owen, model.DateAvailabilityKindUndesired, s.getDate(3, time.Saturday), "")
	home.addDateAvailability(priya, model.DateAvailabilityKindPreferred, s.getDate(3, time.Tuesday), "D")
	home.addDateAvailability(priya, model.DateAvailabilityKindUndesired, s.getDate(5, time.Wednesday), "N")
	home.addDateAvailability(priya, model.DateAvailabilityKindUnavailable, s.getDate(6, time.Friday), "")
	home.addDateAvailability(george, model.DateAvailabilityKindUndesired, s.getDate(5, time.Saturday), "")
	home.addDateAvailability(zoe, model.DateAvailabilityKindPreferred, s.getDate(6, time.Saturday), "D")
}

// addCareHomeRequests leaves a leave request and a swap between nurses waiting for the manager.
func (s *seeder) addCareHomeRequests(home *teamSeeder) {
	s.clock.Set(s.now.Add(-7 * time.Hour))
	home.addAnnualLeave(zoe, zoe, s.getDate(4, time.Tuesday), 5)

	s.clock.Advance(4 * time.Hour)
	swapID := home.requestShift(priya, 'D', model.ShiftRequestCreation{
		Kind: model.ShiftRequestKindSwap, Date: s.getDate(4, time.Saturday),
		ColleagueID: new(home.membershipIDsByPerson[owen]), SwapDate: new(s.getDate(4, time.Sunday)),
	})
	s.clock.Advance(40 * time.Minute)
	home.acceptShiftRequest(owen, swapID)
}
