import { buildTeam } from '../../../dev/testing/builders';
import { foregroundApp, renderDataHook } from '../../../dev/testing/createTestServices';
import { useSubscriptionSync } from './billing';

async function foregroundWithTeams(teams) {
  const { device, server } = await renderDataHook(useSubscriptionSync, {
    now: '2027-03-01T12:00:00Z',
    teams,
  });
  device.billing.restore.mockResolvedValue({ store: 'app_store', token: 'renewed' });
  await foregroundApp();
  return server;
}

async function countReceiptsSentOnForeground(teamOverrides) {
  const server = await foregroundWithTeams([buildTeam(teamOverrides)]);
  return server.getRequests('submitRenewal').length;
}

test('sends a renewal once and for no particular team when two teams are due', async () => {
  const server = await foregroundWithTeams([
    buildTeam({ proUntil: '2027-02-01' }),
    buildTeam({ id: 'cafe', proUntil: '2027-02-28' }),
  ]);

  expect(server.getRequests('submitRenewal')).toHaveLength(1);
  expect(server.getRequests('submitReceipt')).toEqual([]);
});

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
