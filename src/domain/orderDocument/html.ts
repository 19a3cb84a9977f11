/** Markup that is safe to insert. Only the `html` tag creates it. */
interface Markup {
  readonly source: string;
}

type Content = Markup | readonly Markup[] | string | null;

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderContent(content: Content | undefined): string {
  if (content === null || content === undefined) {
    return '';
  }
  if (typeof content === 'string') {
    return escapeText(content);
  }
  return 'source' in content ? content.source : content.map(renderContent).join('');
}

/** Escapes every interpolated string, because the web view that prints the PDF runs scripts. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + renderContent(contents[index]));
  return { source: parts.join('') };
}
