import { screen } from '@testing-library/react-native';

import { getCurrentRoute, renderApp, settleApp } from '../../../dev/testing/renderApp';

async function submitEmail(user, email) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await settleApp();
}

test('asks for the code sent to the trimmed, lower-case address', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await submitEmail(user, 'Member.A@Example.COM ');

  expect(getCurrentRoute()).toMatchObject({
    name: 'VerifyCode',
    params: { email: 'member.a@example.com' },
  });
});

test('explains an incomplete address without a request', async () => {
  const { user, server } = await renderApp({ isSignedIn: false });

  await submitEmail(user, 'amara@example');

  expect(screen.getByText(/^Enter an email address/)).toBeVisible();
  expect(server.getRequests('requestSignInCode')).toEqual([]);
});

test('shows the retry message when the server is unreachable', async () => {
  const { user, server } = await renderApp({ isSignedIn: false });
  server.setReachable(false);

  await submitEmail(user, 'amara@example.com');

  expect(screen.getByText('We couldn’t sign you in')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});
