package roster

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const holidayHistoryDayCount = 365

// countHolidayShifts counts each member's published shifts on the public holidays of the year that ends on endDate.
func countHolidayShifts(ctx context.Context, db postgres.Querier, teamID uuid.UUID, endDate civil.Date) ([]model.HolidayCount, error) {
	startDate := endDate.AddDays(1 - holidayHistoryDayCount)
	rows, err := postgres.QueryAll[publicationRow](ctx, db, selectLatestVersions+` AND r.end_date BETWEEN $2 AND $3 AND EXISTS (
		SELECT FROM special_dates WHERE team_id = $1 AND is_public_holiday AND date BETWEEN r.start_date AND r.end_date
	)`, teamID, startDate, endDate)
	if err != nil {
		return nil, fmt.Errorf("list snapshots with a public holiday: %w", err)
	}
	countsByMembershipID := map[uuid.UUID]int{}
	for _, row := range rows {
		snapshot, err := row.decodeSnapshot()
		if err != nil {
			return nil, err
		}
		isCounted := map[civil.Date]bool{}
		for _, specialDate := range snapshot.SpecialDates {
			isCounted[specialDate.Date] = specialDate.IsPublicHoliday && !specialDate.Date.Before(startDate)
		}
		for _, assignment := range snapshot.Assignments {
			if isCounted[assignment.Date] {
				countsByMembershipID[assignment.MembershipID]++
			}
		}
	}
	counts := make([]model.HolidayCount, 0, len(countsByMembershipID))
	for membershipID, count := range countsByMembershipID {
		counts = append(counts, model.HolidayCount{MembershipID: membershipID, Count: count})
	}
	slices.SortFunc(counts, func(a, b model.HolidayCount) int { return bytes.Compare(a.MembershipID[:], b.MembershipID[:]) })
	return counts, nil
}
