import type { RecordedMessage } from './recordedMessage';

const STYLES = `
  * { box-sizing: border-box }
  body { display: grid; grid-template-columns: 360px 1fr; gap: 20px; height: 100vh; margin: 0;
    padding: 20px; background: #F4F3F1; color: #1C1917; font: 15px/1.4 Inter, system-ui, sans-serif }
  h1, h2 { margin: 0 0 4px }
  nav { overflow-y: auto }
  nav a { display: block; margin-top: 10px; padding: 12px 16px; border: 1.5px solid transparent;
    border-radius: 16px; background: #FFF; color: inherit; text-decoration: none;
    overflow-wrap: anywhere }
  nav a[aria-current=true] { border-color: #F58220; background: #FDEEDF }
  small { display: block; color: #6B645E }
  main { display: flex; flex-direction: column; gap: 12px; min-height: 0; padding: 20px;
    border-radius: 22px; background: #FFF }
  main > p { margin: auto; color: #6B645E }
  iframe { flex: 1; border: 1px solid #E7E3DE; border-radius: 16px }
  pre { max-height: 40vh; overflow: auto; white-space: pre-wrap }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCaption({ to, receivedAt }: RecordedMessage): string {
  const time = new Date(receivedAt).toLocaleTimeString();
  return `<small>To ${escapeHtml(to.join(', '))} · ${time}</small>`;
}

function renderLink(message: RecordedMessage, isSelected: boolean): string {
  return `<a href="/?message=${message.id}" aria-current="${isSelected}">
    <strong>${escapeHtml(message.subject)}</strong>${renderCaption(message)}
  </a>`;
}

function renderMessage(message: RecordedMessage): string {
  // Links open in a new tab, because the server's pages forbid framing.
  const frameSource = escapeHtml(`${message.html}<base target="_blank">`);
  return `<header><h2>${escapeHtml(message.subject)}</h2>${renderCaption(message)}</header>
    <iframe title="HTML part" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${frameSource}"></iframe>
    <details><summary>Text part</summary><pre>${escapeHtml(message.text)}</pre></details>`;
}

export function renderInboxPage(
  messages: RecordedMessage[],
  selectedMessage: RecordedMessage | undefined,
): string {
  const links = messages.map((message) => renderLink(message, message === selectedMessage));
  const content = selectedMessage
    ? renderMessage(selectedMessage)
    : '<p>No email yet. Save a report or invite someone, then reload this page.</p>';
  return `<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>Floortag inbox</title><style>${STYLES}</style></head>
      <body>
        <nav>
          <h1>Inbox</h1><small>Every email that the development server sends</small>
          ${links.reverse().join('')}
        </nav>
        <main>${content}</main>
      </body>
    </html>`;
}
