export interface SignOnAccount {
  email: string;
  description: string;
  isEmailVerified: boolean;
}

const STYLE = `
  :root { color-scheme: light dark; font: 14px/1.4 system-ui, sans-serif; }
  main { position: relative; max-width: 380px; margin: 20px auto; padding: 0 16px; }
  .cancel { position: absolute; top: -6px; right: 16px; margin: 0; }
  h1 { margin-bottom: 4px; font-size: 20px; }
  form { display: grid; gap: 8px; margin-top: 16px; }
  label { display: grid; gap: 6px; }
  button, input { padding: 8px 14px; border: 1px solid #8894a8; border-radius: 10px;
    background: none; color: inherit; font: inherit; }
  button { cursor: pointer; }
  button:has(small) { text-align: left; font-weight: 600; overflow-wrap: anywhere; }
  small { display: block; font-weight: 400; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderPage(title: string, content: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${title}</title>
      <style>${STYLE}</style>
      <main><h1>${title}</h1>${content}</main>
    </html>`;
}

function renderAccountButton({ email, description }: SignOnAccount): string {
  return `<button name="email" value="${escapeHtml(email)}">
    ${escapeHtml(email)}<small>${escapeHtml(description)}</small>
  </button>`;
}

export function renderAccountChooser(accounts: SignOnAccount[]): string {
  return renderPage(
    'Choose an account',
    `<form class="cancel"><button name="cancel">Cancel</button></form>
    <p>This development provider stands in for your organization's. It asks for no password.</p>
    <form>${accounts.map(renderAccountButton).join('')}</form>
    <form>
      <label>Another email <input name="email" type="email" required></label>
      <button>Continue</button>
    </form>`,
  );
}

export function renderErrorPage(description: string): string {
  return renderPage('Sign-on failed', `<p>${escapeHtml(description)}</p>`);
}
