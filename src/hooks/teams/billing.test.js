import { buildTeam } from '../../../dev/testing/builders';
import { foregroundApp, renderDataHook } from '../../../dev/testing/createTestServices';
import { useSubscriptionSync } from './billing';

async function countReceiptsSentOnForeground(teamOverrides) {
  const { device, server } = await renderDataHook(useSubscriptionSync, {
    now: '2027-03-01T12:00:00Z',
    teams: [buildTeam(teamOverrides)],
  });
  device.billing.restore.mockResolvedValue({ store: 'app_store', token: 'renewed' });
  await foregroundApp();
  return server.getRequests('submitReceipt').length;
}

test.each([
  ['3 days before expiry', { proUntil: '2027-03-04' }],
  ['60 days after expiry', { proUntil: '2026-12-31' }],
])('resends the current receipt %s', async (_description, teamOverrides) => {
  expect(await countReceiptsSentOnForeground(teamOverrides)).toBe(1);
});

test.each([
  ['4 days before expiry', { proUntil: '2027-03-05' }],
  ['61 days after expiry', { proUntil: '2026-12-30' }],
  ['for a team that never had Pro', { proUntil: null }],
  ['as staff', { proUntil: '2027-03-01', role: 'staff' }],
])('sends no receipt %s', async (_description, teamOverrides) => {
  expect(await countReceiptsSentOnForeground(teamOverrides)).toBe(0);
});
