import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';

const email = 'amara@example.com';

function renderVerifyCode(options) {
  return renderApp({ isSignedIn: false, route: 'VerifyCode', params: { email }, ...options });
}

async function pasteCode(user, code) {
  await user.paste(screen.getByLabelText('6-digit code'), code);
  await settleApp();
}

test.each([' 004217', '004 217'])('submits the pasted code "%s" whole', async (pastedText) => {
  const { user, server } = await renderVerifyCode();

  await pasteCode(user, pastedText);

  expect(server.getRequests('verifySignInCode')).toMatchObject([
    { body: { email, code: '004217' } },
  ]);
});

test('leads a known user to the team picker', async () => {
  const { user } = await renderVerifyCode();

  await pasteCode(user, '004217');

  expect(getCurrentRoute().name).toBe('TeamPicker');
});

test('asks a new user for a name before the team picker', async () => {
  const { user, server } = await renderVerifyCode({ user: buildUser({ displayName: '' }) });
  await pasteCode(user, '004217');

  await user.paste(screen.getByLabelText('Your name'), ' Zoë Šimek ');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Your teams')).toBeOnTheScreen();
  expect(server.data.user.displayName).toBe('Zoë Šimek');
});

test('shows the retry message for a wrong code', async () => {
  const { user, server } = await renderVerifyCode();
  server.failNext('verifySignInCode', { status: 401, code: 'invalid_code' });

  await pasteCode(user, '004217');

  expect(screen.getByText('We couldn’t sign you in')).toBeOnTheScreen();
  expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
});

test('accepts a code that is typed straight after a wrong one', async () => {
  const { user, server } = await renderVerifyCode();
  server.failNext('verifySignInCode', { status: 401, code: 'invalid_code' });
  await pasteCode(user, '111111');

  await user.type(screen.getByLabelText('6-digit code'), '004217');
  await settleApp();

  const submittedCodes = server.getRequests('verifySignInCode').map(({ body }) => body.code);
  expect(submittedCodes).toEqual(['111111', '004217']);
});

describe('after five wrong codes', () => {
  async function renderWithLockedCode() {
    const app = await renderVerifyCode();
    app.server.failAll('verifySignInCode', { status: 401, code: 'invalid_code' });
    for (const digit of '12345') await pasteCode(app.user, digit.repeat(6));
    return app;
  }

  test('says to send a new code, and does not call the right one wrong', async () => {
    const { user } = await renderWithLockedCode();

    await pasteCode(user, '004217');

    expect(screen.getByText(/no longer works. Send a new code/)).toBeOnTheScreen();
    expect(screen.queryByText(/^That code is wrong/)).not.toBeOnTheScreen();
  });

  test('a new code starts the count again', async () => {
    const { user } = await renderWithLockedCode();
    await pressButton('Send a new code');

    await pasteCode(user, '111111');

    expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();
  });
});

test('says when a new code can be requested', async () => {
  const { user, server } = await renderVerifyCode();
  server.failNext('requestSignInCode', {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 20,
  });

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/20 seconds/)).toBeOnTheScreen();
});
