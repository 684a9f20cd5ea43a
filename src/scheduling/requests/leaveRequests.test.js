import { buildContext, buildLeave } from '../../../dev/testing/schedulingBuilders';
import { listOverlappingLeaveRequests } from './leaveRequests';

function listRequests({ rows, status = 'requested' }) {
  const context = buildContext({ rows, leave: [buildLeave({ endDate: '2027-03-03', status })] });
  return listOverlappingLeaveRequests(context, context.assignments);
}

test('counts the member’s shifts within the requested dates', () => {
  expect(listRequests({ rows: { A: 'M-MM', B: 'MMM' } })).toMatchObject([{ shiftCount: 2 }]);
});

test('leaves out a request that covers no shift', () => {
  expect(listRequests({ rows: { A: '---M' } })).toEqual([]);
});

test.each(['approved', 'declined'])('leaves out %s leave', (status) => {
  expect(listRequests({ rows: { A: 'M' }, status })).toEqual([]);
});
