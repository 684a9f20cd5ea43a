import { getNotificationRoutes } from './notificationRoutes';

const NOTIFICATION = { teamId: 'ward', membershipId: 'B', date: '2027-03-01' };

test.each([
  ['roster_published', 'staff', { name: 'Main', params: { screen: 'MyShiftsTab' } }],
  ['roster_published', 'manager', { name: 'MyShifts' }],
  ['acknowledgment_reminder', 'staff', { name: 'Main', params: { screen: 'MyShiftsTab' } }],
  ['leave_requested', 'manager', { name: 'Requests', params: { membershipId: 'B' } }],
  ['leave_requested', 'staff', { name: 'Main' }],
  [
    'leave_decided',
    'staff',
    { name: 'Main', params: { screen: 'AvailabilityTab', params: { section: 'leave' } } },
  ],
  ['leave_decided', 'manager', { name: 'Availability', params: { section: 'leave' } }],
  ['member_left', 'manager', { name: 'Main', params: { screen: 'RosterTab' } }],
  ['shift_request', 'staff', { name: 'Requests' }],
  [
    'shift_reminder',
    'staff',
    { name: 'ShiftDetail', params: { teamId: 'ward', date: '2027-03-01' } },
  ],
])('%s for the role %s opens %j', (kind, role, expected) => {
  expect(getNotificationRoutes({ ...NOTIFICATION, kind }, role).at(-1)).toEqual(expected);
});
