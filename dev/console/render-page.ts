import type { DevData, TestLogin } from '@/dev/seed/seed-dev-data';
import { html, type Html } from './html';
import { SAMPLE_ALERTS } from './sample-alerts';
import { findSignInCode, type LoggedSend } from './send-log';

function renderLogin({ displayName, email, role, teamName }: TestLogin, sends: readonly LoggedSend[]): Html {
  const code = findSignInCode(sends, email);
  return html`<li>
    <div>
      <strong>${displayName}</strong> <span class="muted">${teamName}, ${role}</span>
      <div class="selectable">${email}</div>
    </div>
    ${code ? html`<code class="code selectable">${code}</code>` : html`<span class="muted">No code yet</span>`}
  </li>`;
}

function getSendText(send: LoggedSend): { title: string; body: string } {
  switch (send.channel) {
    case 'push':
      return send.payload;
    case 'mail':
      return { title: send.payload.subject, body: send.payload.text };
    default:
      return { title: '', body: send.payload.text };
  }
}

function renderSend(send: LoggedSend, logins: readonly TestLogin[]): Html {
  const { title, body } = getSendText(send);
  const recipient = logins.find(({ userId }) => userId === send.userId)?.displayName ?? send.to;
  return html`<li>
    <span class="channel ${send.channel}">${send.channel}</span>
    <div>
      <span class="muted">${new Date(send.receivedAtMs).toLocaleTimeString('en-GB')} to ${recipient}</span>
      <div><strong>${title}</strong></div>
      <div class="body">${body}</div>
    </div>
  </li>`;
}

export function renderPage({ logins, webhookUrl }: DevData, sends: readonly LoggedSend[]): string {
  const sampleButtons = SAMPLE_ALERTS.map(
    ({ label, body }, index) => html`<button class="${body.severity}" formaction="/samples/${index}">${label}</button>`,
  );
  const sendRows = sends.map((send) => renderSend(send, logins)).reverse();

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Rousewell dev console</title>
        <link rel="stylesheet" href="/console.css" />
        <script src="/console.js" defer></script>
      </head>
      <body>
        <header>
          <h1>Rousewell</h1>
          <p class="muted">Dev console. Pushes, texts, calls and mails end here, and reach nobody.</p>
        </header>
        <main>
          <section>
            <h2>Test logins</h2>
            <p class="muted">Enter an address in the app, and its code appears here.</p>
            <ul id="logins" class="card" data-live>
              ${logins.map((login) => renderLogin(login, sends))}
            </ul>
            <h2>Send an alert to the demo team</h2>
            <form method="post" class="card">
              ${sampleButtons}
              <p class="muted">Or post JSON to</p>
              <code class="selectable">${webhookUrl}</code>
            </form>
          </section>
          <section>
            <h2>Recorded sends</h2>
            <p class="muted">Since this start, newest first.</p>
            <ul id="sends" class="card" data-live>
              ${sendRows.length > 0 ? sendRows : html`<li class="muted">Nothing yet. Send an alert or sign in.</li>`}
            </ul>
          </section>
        </main>
      </body>
    </html>`.markup;
}
