const STYLES = `
  body { max-width: 720px; margin: 32px auto; padding: 0 16px; background: #f4f6fc;
    color: #0b1533; font: 15px system-ui, sans-serif; }
  details { margin: 12px 0; padding: 16px; border-radius: 18px; background: #fff; }
  summary { cursor: pointer; }
  small { display: block; margin-top: 4px; color: #566084; }
  a { float: right; color: #0a2885; font-weight: 600; }
  iframe { width: 100%; height: 520px; margin-top: 12px; border: 0; }`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderLink({ link, isSignInLink }, previewUrl) {
  const [href, label] =
    isSignInLink && previewUrl
      ? [
          `${previewUrl}/?${new URLSearchParams({ link })}`,
          'Open in the preview',
        ]
      : [link, 'Open the link'];
  return `<a href="${escapeHtml(href)}">${label}</a>`;
}

function renderMessage(message, previewUrl) {
  return `<details>
    <summary>
      ${message.link ? renderLink(message, previewUrl) : ''}
      <strong>${escapeHtml(message.subject)}</strong>
      <small>${escapeHtml(message.to)} · ${message.receivedAt}</small>
    </summary>
    <iframe sandbox title="Message" srcdoc="${escapeHtml(message.html)}"></iframe>
  </details>`;
}

export function renderInboxPage(messages, previewUrl) {
  const items = messages.map(message => renderMessage(message, previewUrl));
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Ritpas dev inbox</title>
    <style>${STYLES}</style>
    <h1>Inbox</h1>
    ${items.join('') || '<p>No e-mail yet. Request a sign-in link in the app, then reload this page.</p>'}
    </html>`;
}
