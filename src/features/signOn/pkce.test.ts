import { zSignOnExchange } from '../../services/generated/zod.gen';
import { createCodeChallenge, createCodeVerifier } from './pkce';

it('creates the challenge of the example in RFC 7636, appendix B', () => {
  const challenge = createCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk');
  expect(challenge).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
});

it('creates a verifier that the server accepts', () => {
  const result = zSignOnExchange.shape.codeVerifier.safeParse(createCodeVerifier());
  expect(result.success).toBe(true);
});

it('creates a new verifier each time', () => {
  expect(createCodeVerifier()).not.toBe(createCodeVerifier());
});
