/** Returns the data of a local notification that opens the user's shift on `date`. */
export function getShiftLink(teamId, date) {
  return { kind: 'shift_reminder', teamId, date };
}

/** Returns the root stack's routes that show what a notification is about, for the user's `role`. */
export function getNotificationRoutes(notification, role) {
  const { tab, tabParams, screen, params } = getDestination(notification, role === 'manager');
  const mainRoute = { name: 'Main', params: tab && { screen: tab, params: tabParams } };
  return screen ? [mainRoute, { name: screen, params }] : [mainRoute];
}

function getDestination({ kind, teamId, membershipId, date }, isManager) {
  switch (kind) {
    case 'leave_requested':
      return isManager ? { screen: 'Requests', params: { membershipId } } : {};
    case 'leave_decided':
      return isManager
        ? { screen: 'Availability', params: { section: 'leave' } }
        : { tab: 'AvailabilityTab', tabParams: { section: 'leave' } };
    case 'member_joined':
      return { tab: isManager ? 'StaffTab' : 'MyShiftsTab' };
    case 'member_left':
      return isManager ? { tab: 'RosterTab' } : {};
    case 'shift_request':
      return { screen: 'Requests' };
    case 'shift_reminder':
      return { screen: 'ShiftDetail', params: { teamId, date } };
    default:
      return isManager ? { screen: 'MyShifts' } : { tab: 'MyShiftsTab' };
  }
}
