package roster

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/shifttype"
	"evenrota/internal/team"
)

const (
	maximumPublishedDayCount = 366
	// pageAssignmentCount bounds the time and memory of a request. A page ends with the roster that reaches it.
	pageAssignmentCount = 5_000
)

// ListPublishedShifts returns a page of the published shifts in the filter's dates. It holds one snapshot at a time.
func (s *Service) ListPublishedShifts(
	ctx context.Context, userID, teamID uuid.UUID, filter model.ListPublishedShiftsParams,
) (model.PublishedShiftPage, error) {
	page := model.PublishedShiftPage{ShiftGroups: []model.ShiftGroup{}, RosterPeriods: []model.RosterPeriod{}}
	access, err := s.teams.Authorize(ctx, userID, teamID, team.AnyMember)
	if err != nil {
		return page, err
	}
	if err := checkShiftFilter(ctx, s.pool, access, filter); err != nil {
		return page, err
	}
	periods, err := postgres.QueryAll[model.RosterPeriod](ctx, s.pool, `
		SELECT id AS roster_id, GREATEST(start_date, $2) AS start_date, LEAST(end_date, $3) AS end_date FROM rosters
		WHERE team_id = $1 AND end_date >= $2 AND start_date <= $3 ORDER BY rosters.end_date`, teamID, filter.StartDate, filter.EndDate)
	if err != nil {
		return page, fmt.Errorf("list rosters from %s to %s: %w", filter.StartDate, filter.EndDate, err)
	}
	reader := shiftPageReader{db: s.pool, access: access, membershipID: filter.MembershipID, page: &page}
	reader.survivingIDsByJoinedID, err = postgres.QueryValue[map[uuid.UUID]uuid.UUID](ctx, s.pool,
		`SELECT jsonb_object_agg(joined_membership_id, membership_id) FROM membership_links WHERE team_id = $1`, teamID)
	if err != nil {
		return page, fmt.Errorf("list links of team %s: %w", teamID, err)
	}
	for _, period := range periods {
		if reader.assignmentCount >= pageAssignmentCount {
			page.NextStartDate = &period.StartDate
			break
		}
		if err := reader.readPeriod(ctx, period); err != nil {
			return page, err
		}
	}
	return page, nil
}

func checkShiftFilter(ctx context.Context, db postgres.Querier, access team.Access, filter model.ListPublishedShiftsParams) error {
	if !access.IsManager() && model.GetOrDefault(filter.MembershipID, uuid.Nil) != access.MembershipID {
		return apperror.New(model.ErrorCodeForbidden, "membershipId must be the caller's own without the manager role")
	}
	err := apperror.CheckDateRange(filter.StartDate, filter.EndDate, maximumPublishedDayCount)
	if err == nil && filter.MembershipID != nil {
		_, err = team.GetMember(ctx, db, access, *filter.MembershipID)
	}
	return err
}

// shiftPageReader appends rosters to page, and counts the assignments that it has read.
type shiftPageReader struct {
	db                     postgres.Querier
	access                 team.Access
	membershipID           *uuid.UUID
	survivingIDsByJoinedID map[uuid.UUID]uuid.UUID
	page                   *model.PublishedShiftPage
	assignmentCount        int
}

func (r *shiftPageReader) readPeriod(ctx context.Context, period model.RosterPeriod) error {
	roster, err := getRosterRow(ctx, r.db, period.RosterID)
	if err != nil {
		return err
	}
	var published model.Snapshot
	if period.IsPublished = roster.Version > 0; period.IsPublished {
		if published, err = loadSnapshot(ctx, r.db, roster.ID, roster.Version); err != nil {
			return err
		}
	}
	r.assignmentCount += len(published.Assignments)
	r.page.ShiftGroups = append(r.page.ShiftGroups, r.groupShifts(published, period)...)
	if r.membershipID != nil {
		return nil
	}
	if roster.Status == model.RosterStatusDraft {
		result, err := compareWithPublished(ctx, r.db, r.access, roster)
		if err != nil {
			return err
		}
		r.assignmentCount += len(result.workingCopy.Assignments)
		period.UnpublishedChangeCount = len(compareShifts(filterByPeriod(published, period), filterByPeriod(result.workingCopy, period)))
	}
	r.page.RosterPeriods = append(r.page.RosterPeriods, period)
	return nil
}

func (r *shiftPageReader) groupShifts(snapshot model.Snapshot, period model.RosterPeriod) []model.ShiftGroup {
	type groupKey struct {
		occurrence
		times shifttype.Times
		note  string
	}
	var groups []model.ShiftGroup
	indexesByKey := map[groupKey]int{}
	resolver := NewShiftResolver(snapshot)
	for _, assignment := range filterByPeriod(snapshot, period).Assignments {
		// A joiner's id stays on a shift whose date the surviving member also works.
		membershipID := cmp.Or(r.survivingIDsByJoinedID[assignment.MembershipID], assignment.MembershipID)
		if r.membershipID != nil && *r.membershipID != membershipID {
			continue
		}
		shift := resolver.Resolve(assignment)
		key := groupKey{occurrence{shift.Date, shift.ShiftTypeID}, shift.Times, shift.GetNote()}
		index, isGrouped := indexesByKey[key]
		if !isGrouped {
			index, indexesByKey[key] = len(groups), len(groups)
			groups = append(groups, newShiftGroup(snapshot, shift))
		}
		groups[index].MembershipIDs = append(groups[index].MembershipIDs, membershipID)
	}
	return groups
}

func newShiftGroup(snapshot model.Snapshot, shift Shift) model.ShiftGroup {
	shiftType := snapshot.ShiftTypes[slices.IndexFunc(snapshot.ShiftTypes, func(shiftType model.ShiftType) bool {
		return shiftType.ID == shift.ShiftTypeID
	})]
	return model.ShiftGroup{
		Date: shift.Date, TimeZone: shift.TimeZone, Name: shift.Name, Label: shiftType.Label, Colour: shiftType.Colour, Category: shift.Category,
		Start: shift.Start, End: shift.End, BreakMinutes: shift.BreakMinutes, BreakStart: shift.GetSummary().BreakStart, Note: shift.GetNote(),
		IsPublicHoliday: slices.ContainsFunc(snapshot.SpecialDates, func(specialDate model.SpecialDate) bool {
			return specialDate.IsPublicHoliday && specialDate.Date == shift.Date
		}),
	}
}

func filterByPeriod(snapshot model.Snapshot, period model.RosterPeriod) model.Snapshot {
	snapshot.Assignments = slices.DeleteFunc(slices.Clone(snapshot.Assignments), func(assignment model.Assignment) bool {
		return assignment.Date.Before(period.StartDate) || assignment.Date.After(period.EndDate)
	})
	return snapshot
}
