const FIELD_SELECTORS = {
  email: '#root input:is([type=email], [inputmode=email])',
  code: '#root input:is([autocomplete=one-time-code], [autocomplete=sms-otp])',
};

export type SignInField = keyof typeof FIELD_SELECTORS;

export function getAppDocument(): Document {
  return document.querySelector<HTMLIFrameElement>('iframe[name=app]')?.contentDocument ?? document;
}

/** Types `text` into a field of the sign-in screen, or copies it if that field is not showing. */
export function enterText(fieldName: SignInField, text: string): 'typed' | 'copied' {
  const appDocument = getAppDocument();
  const field = appDocument.querySelector<HTMLInputElement>(FIELD_SELECTORS[fieldName]);
  if (!field) {
    void navigator.clipboard.writeText(text);
    return 'copied';
  }
  field.focus();
  field.select();
  // Unlike an assignment to `value`, this fires the events that React listens for.
  appDocument.execCommand('insertText', false, text);
  return 'typed';
}
