import { AppError } from './AppError';
import { getErrorMessage } from './errorMessages';

describe('getErrorMessage', () => {
  it("uses the user's words, not the technical message", () => {
    expect(getErrorMessage(new AppError('timeout', 'GET /sites was silent'))).toBe(
      "Can't reach the server",
    );
  });

  it('includes the remaining tries after a wrong code', () => {
    const failure = { code: 'wrong_code', status: 400, details: { remainingAttemptCount: 1 } };

    expect(getErrorMessage(failure)).toBe("That code isn't right. 1 try left.");
  });

  it.each([new TypeError('x is undefined'), { code: 'added_in_a_later_version' }, undefined])(
    'shows no raw text for %p',
    error => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
    },
  );
});
