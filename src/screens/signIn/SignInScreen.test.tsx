import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { createCodeChallenge } from '../../features/signOn/pkce';

const EMAIL = 'maya@example.com';

const renderSignIn = () => renderApp({ isSignedIn: false });

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('Work email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('the email step', () => {
  it('refuses an incomplete address', async () => {
    await renderSignIn();
    await submitEmail('maya@');
    expect(await screen.findByText('Enter an email like name@company.com.')).toBeOnTheScreen();
  });

  it('says when the email has no account', async () => {
    const { server } = await renderSignIn();
    server.setError('requestCode', 404, 'account_not_found');
    await submitEmail();
    expect(
      await screen.findByText('No account for this email; contact your administrator.'),
    ).toBeOnTheScreen();
  });

  it('keeps the email when the server is unreachable', async () => {
    const { device } = await renderSignIn();
    device.setOnline(false);
    await submitEmail();
    await screen.findByText("Can't reach the server");
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue(EMAIL);
  });

  it('refuses a server address without HTTPS', async () => {
    await renderSignIn();
    await pressButton(/Change server/);
    fireEvent.changeText(screen.getByLabelText('Server address'), 'http://parts.example.com');
    await pressButton('Save');
    expect(await screen.findByText(/https:\/\//)).toBeOnTheScreen();
  });

  it('shows a changed server address', async () => {
    await renderSignIn();
    await pressButton(/Change server/);
    fireEvent.changeText(screen.getByLabelText('Server address'), 'https://parts.example.com');
    await pressButton('Save');
    expect(await screen.findByText('parts.example.com')).toBeOnTheScreen();
  });

  it('explains that the session expired', async () => {
    const { server } = await renderApp();
    server.setError('getCatalogPage', 401, 'unauthorized');
    await pressButton('Sync now');
    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  });

  it('fills in the email of the expired session', async () => {
    const { server } = await renderApp();
    server.setError('getCatalogPage', 401, 'unauthorized');
    await pressButton('Sync now');
    expect(await screen.findByLabelText('Work email')).toHaveDisplayValue(EMAIL);
  });
});

describe('the code step', () => {
  it('signs in on the sixth digit', async () => {
    await renderSignIn();
    await submitEmail();
    await enterCode('123456');
    expect(await screen.findByText('Ashburn Campus')).toBeOnTheScreen();
  });

  it('takes the digits of a pasted code', async () => {
    const { server } = await renderSignIn();
    await submitEmail();
    await enterCode(' 123 456 ');
    await screen.findByText('Ashburn Campus');
    expect(server.getRequests('verifyCode')[0]?.body).toEqual({ email: EMAIL, code: '123456' });
  });

  it('counts the tries left after a wrong code', async () => {
    const { server } = await renderSignIn();
    server.setError('verifyCode', 400, 'wrong_code', { remainingAttemptCount: 1 });
    await submitEmail();
    await enterCode('123456');
    expect(await screen.findByText("That code isn't right. 1 try left.")).toBeOnTheScreen();
  });

  it('disables Resend for 30 seconds', async () => {
    await renderSignIn();
    await submitEmail();
    expect(await screen.findByRole('button', { name: 'Resend code in 30 s' })).toBeDisabled();
  });

  it("enables Resend when the server's delay for a recent code has passed", async () => {
    const { server } = await renderSignIn();
    server.setError('requestCode', 429, 'code_recently_sent', { retryAfterSeconds: 1 });
    await submitEmail();
    expect(await screen.findByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  it('returns to the entered email', async () => {
    await renderSignIn();
    await submitEmail();
    await pressButton('Use a different email');
    expect(screen.getByLabelText('Work email')).toHaveDisplayValue(EMAIL);
  });
});

describe('social sign-on', () => {
  const SIGN_ON_LABEL = 'Continue with social sign-on';

  it("exchanges the code with the challenge's verifier", async () => {
    const { server, device, records } = await renderSignIn();
    let startQuery = new URLSearchParams();
    device.services.systemBrowser.openSignOn.mockImplementation(async url => {
      startQuery = new URLSearchParams(url.split('?')[1]);
      return `stowline://sign-on?state=${startQuery.get('state')}&code=abc`;
    });
    server.setResponse('exchangeSignOnCode', { token: 'session-token', user: records.user });

    await pressButton(SIGN_ON_LABEL);
    await screen.findByText('Ashburn Campus');

    const codeVerifier = server.getRequests('exchangeSignOnCode')[0]?.body.codeVerifier ?? '';
    expect(createCodeChallenge(codeVerifier)).toBe(startQuery.get('codeChallenge'));
  });

  it('does not exchange a code that arrives with another state', async () => {
    const { server, device } = await renderSignIn();
    device.services.systemBrowser.openSignOn.mockResolvedValue(
      'stowline://sign-on?state=other&code=abc',
    );

    await pressButton(SIGN_ON_LABEL);
    await screen.findByText(/Sign-on didn't/);

    expect(server.getRequests('exchangeSignOnCode')).toEqual([]);
  });

  it('says when the user closed the browser', async () => {
    await renderSignIn();
    await pressButton(SIGN_ON_LABEL);
    expect(await screen.findByText(/cancelled/)).toBeOnTheScreen();
  });
});
