import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import Provider, { type Configuration, type InteractionResults } from 'oidc-provider';
import { createMemoryAdapter } from './createMemoryAdapter';
import { closeHttpServer, getLocalUrl, listenOnLoopback } from './ports';
import type { Environment } from './processes';
import { renderAccountChooser, renderErrorPage, type SignOnAccount } from './signOnPages';

const CLIENT_ID = 'stowline';
const INTERACTION_PATH = '/interaction/';
const LIFETIME_SECONDS = 600;
const SHORT_LIVED_MODELS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

const REFUSED_ACCOUNTS: SignOnAccount[] = [
  { email: 'visitor@example.com', description: 'Has no Stowline account', isEmailVerified: true },
  { email: 'unverified@example.com', description: 'Email not verified', isEmailVerified: false },
];

interface SignOnProviderOptions {
  port?: number;
  serverUrl: string;
  /** Where the server may send the browser afterwards, besides the phone app's link. */
  previewRedirectUrl: string;
  provisionedAccounts: SignOnAccount[];
}

function createConfiguration(serverUrl: string, clientSecret: string): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [`${serverUrl}/auth/sign-on/callback`],
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    cookies: { keys: [randomUUID()] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    // The built-in pages load their fonts from another host.
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    ttl: Object.fromEntries(SHORT_LIVED_MODELS.map(model => [model, LIFETIME_SECONDS])),
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({
        sub: email,
        email,
        email_verified:
          REFUSED_ACCOUNTS.find(account => account.email === email)?.isEmailVerified ?? true,
      }),
    }),
    renderError(context, error) {
      context.type = 'html';
      context.body = renderErrorPage(error.error_description ?? error.error);
    },
  };
}

async function approveSignOn(provider: Provider, email: string): Promise<InteractionResults> {
  const grant = new provider.Grant({ accountId: email, clientId: CLIENT_ID });
  grant.addOIDCScope('openid email');
  return { login: { accountId: email }, consent: { grantId: await grant.save() } };
}

/** Starts a real OpenID Connect provider that signs in whichever email the user chooses. */
export async function startSignOnProvider(options: SignOnProviderOptions) {
  const server = createServer();
  const issuer = getLocalUrl(await listenOnLoopback(server, options.port));
  const clientSecret = randomUUID();
  const provider = new Provider(issuer, createConfiguration(options.serverUrl, clientSecret));
  const handleProtocolRequest = provider.callback();

  async function handleInteraction(request: IncomingMessage, response: ServerResponse) {
    const query = new URL(request.url ?? '', issuer).searchParams;
    const email = query.get('email');
    if (email) {
      await provider.interactionFinished(request, response, await approveSignOn(provider, email));
    } else if (query.has('cancel')) {
      await provider.interactionFinished(request, response, { error: 'access_denied' });
    } else {
      response.end(renderAccountChooser([...options.provisionedAccounts, ...REFUSED_ACCOUNTS]));
    }
  }

  server.on('request', (request, response) => {
    if (!request.url?.startsWith(INTERACTION_PATH)) {
      void handleProtocolRequest(request, response);
      return;
    }
    response.setHeader('Content-Type', 'text/html');
    handleInteraction(request, response).catch(error => {
      response.writeHead(400).end(renderErrorPage(String(error)));
    });
  });

  const serverEnvironment: Environment = {
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: CLIENT_ID,
    OIDC_CLIENT_SECRET: clientSecret,
    OIDC_APP_REDIRECT_URLS: JSON.stringify(['stowline://sign-on', options.previewRedirectUrl]),
  };
  return { serverEnvironment, stop: () => closeHttpServer(server) };
}
