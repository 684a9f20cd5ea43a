package roster

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const (
	historyDayCount        = 12 * civil.DaysPerWeek
	holidayHistoryDayCount = 365
)

// GetHistory returns the latest snapshots of the 12 weeks before a roster, in date order, and a year's holiday counts.
func (s *Service) GetHistory(
	ctx context.Context, userID, rosterID uuid.UUID, ifNoneMatch string,
) (ConditionalResult[model.RosterHistory], error) {
	roster, _, err := s.authorizeRoster(ctx, userID, rosterID)
	if err != nil {
		return ConditionalResult[model.RosterHistory]{}, err
	}
	history := model.RosterHistory{StartDate: roster.StartDate.AddDays(-historyDayCount), EndDate: roster.StartDate.AddDays(-1)}
	rows, err := queryLatestVersionRows(ctx, s.pool, roster.TeamID, `r.end_date BETWEEN $2 AND $3`, history.StartDate, history.EndDate)
	if err != nil {
		return ConditionalResult[model.RosterHistory]{}, err
	}
	if history.HolidayCounts, err = countHolidayShifts(ctx, s.pool, roster.TeamID, history.EndDate); err != nil {
		return ConditionalResult[model.RosterHistory]{}, err
	}
	return loadIfModified(ifNoneMatch, []any{history, rows}, func() (model.RosterHistory, error) {
		history.Snapshots = make([]model.Snapshot, len(rows))
		for index, row := range rows {
			if history.Snapshots[index], err = row.loadSnapshot(ctx, s.pool); err != nil {
				return model.RosterHistory{}, err
			}
		}
		return history, nil
	})
}

// countHolidayShifts counts each member's published shifts on the public holidays of the year that ends on endDate.
func countHolidayShifts(ctx context.Context, db postgres.Querier, teamID uuid.UUID, endDate civil.Date) ([]model.HolidayCount, error) {
	startDate := endDate.AddDays(1 - holidayHistoryDayCount)
	versions, err := queryPublishedVersions(ctx, db, teamID, `r.end_date BETWEEN $2 AND $3 AND EXISTS (
		SELECT FROM special_dates WHERE team_id = $1 AND is_public_holiday AND date BETWEEN r.start_date AND r.end_date
	)`, startDate, endDate)
	if err != nil {
		return nil, err
	}
	countsByMembershipID := map[uuid.UUID]int{}
	for _, version := range versions {
		isCounted := map[civil.Date]bool{}
		for _, specialDate := range version.Snapshot.SpecialDates {
			isCounted[specialDate.Date] = specialDate.IsPublicHoliday && !specialDate.Date.Before(startDate)
		}
		for _, assignment := range version.Snapshot.Assignments {
			if isCounted[assignment.Date] {
				countsByMembershipID[assignment.MembershipID]++
			}
		}
	}
	counts := make([]model.HolidayCount, 0, len(countsByMembershipID))
	for membershipID, count := range countsByMembershipID {
		counts = append(counts, model.HolidayCount{MembershipID: membershipID, Count: count})
	}
	slices.SortFunc(counts, func(a, b model.HolidayCount) int { return model.CompareIDs(a.MembershipID, b.MembershipID) })
	return counts, nil
}
