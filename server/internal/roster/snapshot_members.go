package roster

import (
	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// presentMembersColumn lists a presentMember for each membership in the team of a publication p, by name.
const presentMembersColumn = `(
	SELECT json_agg(json_build_object(
		'id', m.id, 'displayName', m.display_name, 'rowHidden', m.row_hidden, 'joinedIds', links.joined_ids,
		'skillIds', (SELECT array_agg(skill_id ORDER BY skill_id) FROM member_skills WHERE membership_id = m.id)
	) ORDER BY lower(m.display_name), m.id)
	FROM memberships m LEFT JOIN (
		SELECT membership_id, array_agg(joined_membership_id ORDER BY joined_membership_id) AS joined_ids
		FROM membership_links WHERE team_id = p.team_id GROUP BY membership_id
	) links ON links.membership_id = m.id
	WHERE m.team_id = p.team_id
) AS present_members`

// presentMember is what can change about a member after a snapshot is stored.
type presentMember struct {
	ID          uuid.UUID   `json:"id"`
	DisplayName string      `json:"displayName"`
	RowHidden   bool        `json:"rowHidden"`
	SkillIDs    []uuid.UUID `json:"skillIds"`
	// JoinedIDs are the memberships that links have merged into this one.
	JoinedIDs []uuid.UUID `json:"joinedIds"`
}

// resolveMembers gives each person in a decoded snapshot one row, with their present id, name and skills. It drops
// the empty row of a member who is hidden or has been deleted.
func resolveMembers(snapshot *model.Snapshot, members []presentMember) {
	isListed := map[uuid.UUID]bool{}
	for _, member := range snapshot.Members {
		isListed[member.ID] = true
	}
	for _, member := range members {
		for _, joinedID := range member.JoinedIDs {
			if isListed[joinedID] {
				isListed[member.ID] = true
				moveSnapshotAssignments(snapshot, joinedID, member.ID)
			}
		}
	}
	snapshot.Members = listSnapshotRows(members, isListed, snapshot.Assignments)
}

// moveSnapshotAssignments gives the shifts of joinedID to survivingID. A cell holds one shift, so one on a
// date that survivingID also works, possible in past dates and superseded versions, stays with joinedID.
func moveSnapshotAssignments(snapshot *model.Snapshot, joinedID, survivingID uuid.UUID) {
	isAssigned := indexAssignedDates(*snapshot, survivingID)
	for index, assignment := range snapshot.Assignments {
		if assignment.MembershipID == joinedID && !isAssigned[assignment.Date] {
			snapshot.Assignments[index].MembershipID = survivingID
		}
	}
}

func listSnapshotRows(members []presentMember, isListed map[uuid.UUID]bool, assignments []model.Assignment) []model.SnapshotMember {
	hasShift := map[uuid.UUID]bool{}
	for _, assignment := range assignments {
		hasShift[assignment.MembershipID] = true
	}
	rows := []model.SnapshotMember{}
	for _, member := range members {
		if hasShift[member.ID] || (isListed[member.ID] && !member.RowHidden) {
			rows = append(rows, model.SnapshotMember{ID: member.ID, DisplayName: member.DisplayName, SkillIDs: member.SkillIDs})
		}
		for _, joinedID := range member.JoinedIDs {
			if hasShift[joinedID] {
				rows = append(rows, model.SnapshotMember{ID: joinedID, DisplayName: member.DisplayName, SkillIDs: member.SkillIDs})
			}
		}
	}
	return rows
}

func indexAssignedDates(snapshot model.Snapshot, membershipID uuid.UUID) map[civil.Date]bool {
	isAssigned := map[civil.Date]bool{}
	for _, assignment := range snapshot.Assignments {
		if assignment.MembershipID == membershipID {
			isAssigned[assignment.Date] = true
		}
	}
	return isAssigned
}
