package demo

import (
	"time"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

var wardShiftTypes = []model.ShiftTypeCreation{
	{
		Name: "Morning", Start: "07:00", End: "15:00", RequiredCounts: []int{2, 2, 2, 2, 2, 2, 2},
		Colour: model.ShiftColourAmber, Category: model.ShiftCategoryMorning,
	},
	{
		Name: "Evening", Start: "14:00", End: "22:00", RequiredCounts: []int{1, 1, 2, 1, 2, 1, 1},
		Colour: model.ShiftColourTeal, Category: model.ShiftCategoryEvening,
	},
	{
		Name: "Night", Start: "22:00", End: "06:00", RequiredCounts: []int{1, 1, 1, 1, 1, 1, 1},
		Colour: model.ShiftColourIndigo, Category: model.ShiftCategoryNight, Unpopular: true,
	},
}

// wardSchedule meets the cover with no warning, also where it repeats. Ben has most of the nights, so Review flags him.
var wardSchedule = schedule{
	amara: "-MMMM-M MMMM--M MMMMM-- MNN--MN",
	ben:   "NNNN--E NN--NNN N--ENNN N--M-ME",
	chloe: "M----MM EE---M- EE-N--- -M-MM-M",
	dev:   "MM-EEE- M-MMMM- MNN--MM E-MEEE-",
	elena: "--MMNN- --NN--M -ME-E-M -MM-M-M",
	farid: "-EE-MMN -MEEEEE --MMMEE -EENNN-",
	grace: "E------ ----M-- -----M- M------",
	hana:  "-E-E--- -E-E--- -E-E--- -E-E---",
}

// seedWard creates a Pro team with twelve weeks of history and a current roster in the middle of its life.
func (s *seeder) seedWard() {
	s.setClockToDate(s.getHistoryStartDate().AddDays(-10))
	ward := s.setUpWard()
	readers := []person{amara, ben, chloe, dev, elena, farid, grace}
	ward.publishHistory(wardSchedule, readers...)

	startDate := s.getDate(1, time.Monday)
	s.setClockToDate(startDate.AddDays(-5))
	roster := ward.createRoster(startDate, wardSchedule)
	roster.publishVersion()
	roster.acknowledgeVersion(readers...)
	ward.createNextRoster()

	// Version 2 changes one of Elena's shifts. She and Grace have not acknowledged it.
	s.clock.Set(s.now.Add(-26 * time.Hour))
	roster.changeShift(elena, s.getDate(3, time.Friday), 'E', 'N')
	roster.changeShift(ben, s.getDate(3, time.Friday), 'N', 'E')
	roster.setDayNote(civil.DateOf(s.now).AddDays(1), "Fire drill at 10:30. Meet at the east entrance.")
	roster.publishVersion()
	roster.acknowledgeVersion(amara, ben, dev, chloe, farid)

	s.addWardRequests(ward)

	// The draft gives Elena a rest warning and leaves Saturday's Morning one person short.
	roster.changeShift(farid, s.getDate(2, time.Friday), 'E', dayOff)
	roster.changeShift(elena, s.getDate(2, time.Friday), dayOff, 'E')
	roster.changeShift(chloe, s.getDate(2, time.Saturday), 'M', dayOff)
}

func (s *seeder) setUpWard() *teamSeeder {
	ward := s.createTeam(amara, "Ward 3")
	ward.grantPro(civil.DateOf(s.now.AddDate(1, 0, 0)))
	ward.addShiftTypes(wardShiftTypes)

	ward.updateMember(amara, model.MemberUpdate{WeeklyHoursTarget: new(40.0)})
	ward.addMember(ben, model.ContractFullTime, 40)
	ward.addMember(chloe, model.ContractPartTime, 24)
	ward.addMember(dev, model.ContractFullTime, 40)
	ward.addMember(elena, model.ContractPartTime, 32)
	ward.addMember(farid, model.ContractFullTime, 40)
	ward.addMember(grace, model.ContractCasual, 8)
	ward.addMember(hana, model.ContractPartTime, 16)
	ward.updateMember(farid, model.MemberUpdate{FixedDays: []int{0, 2, 3, 4, 5, 6}})
	ward.updateMember(hana, model.MemberUpdate{FixedDays: []int{2, 4}})

	ward.addPattern("Weekday mornings", "MMMMM--", map[person]int{amara: 0, hana: 0})
	ward.addPattern("Forward rotation", "MMEENN----", map[person]int{ben: 0, dev: 2, elena: 6})

	ward.addAvailability(elena, model.AvailabilityKindUnavailable, time.Monday, "00:00", "00:00")
	ward.addAvailability(elena, model.AvailabilityKindUnavailable, time.Thursday, "15:00", "19:00")
	ward.addAvailability(elena, model.AvailabilityKindPreferred, time.Sunday, "07:00", "15:00")
	ward.addAvailability(farid, model.AvailabilityKindUnavailable, time.Monday, "09:00", "17:00")
	ward.addAvailability(grace, model.AvailabilityKindUnavailable, time.Wednesday, "00:00", "00:00")
	ward.addAvailability(grace, model.AvailabilityKindPreferred, time.Saturday, "07:00", "15:00")

	ward.addAnnualLeave(amara, chloe, s.getDate(2, time.Wednesday), 3)
	ward.addAnnualLeave(amara, elena, s.getDate(11, time.Friday), 1)
	return ward
}

// addWardRequests leaves two leave requests and a swap waiting for the manager, and an offer open to colleagues.
func (s *seeder) addWardRequests(ward *teamSeeder) {
	s.clock.Set(s.now.Add(-9 * time.Hour))
	ward.addAnnualLeave(farid, farid, s.getDate(5, time.Monday), 5)
	s.clock.Advance(95 * time.Minute)
	ward.addAnnualLeave(elena, elena, s.getDate(7, time.Wednesday), 3)

	s.clock.Advance(3 * time.Hour)
	swapID := ward.requestShift(dev, 'M', model.ShiftRequestCreation{
		Kind: model.ShiftRequestKindSwap, Date: s.getDate(4, time.Wednesday),
		ColleagueID: new(ward.membershipIDsByPerson[chloe]), SwapDate: new(s.getDate(3, time.Thursday)),
	})
	s.clock.Advance(25 * time.Minute)
	ward.acceptShiftRequest(chloe, swapID)

	s.clock.Advance(2 * time.Hour)
	ward.requestShift(chloe, 'M', model.ShiftRequestCreation{Kind: model.ShiftRequestKindOffer, Date: s.getDate(4, time.Thursday)})
}
