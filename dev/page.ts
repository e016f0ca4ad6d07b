import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kapitaso/contract/limits';
import { html, type Markup } from '@kapitaso/server/html';
import type { Mail } from '@kapitaso/server/mail/mailer';

import { readSignIn } from '../test/support/recordingMailer';
import type { RecordedPush } from '../test/support/recordingPushSender';
import { TEST_LOGINS, type TestLogin } from './logins';
import type { MovableClock } from './movableClock';
import type { DevServer } from './server';

const NEWEST_SHOWN = 12;

const CLOCK_STEPS = {
  '10 minutes': 10 * MINUTE_MS,
  '1 hour': HOUR_MS,
  '1 day': DAY_MS,
  '7 days': 7 * DAY_MS,
  '40 days': 40 * DAY_MS,
};

function row(title: string, detail: string, actions?: Markup): Markup {
  return html`<li>
    <div><b>${title}</b><span>${detail}</span></div>
    ${actions}
  </li>`;
}

function loginRow({ label, about }: TestLogin, index: number): Markup {
  return row(
    label,
    about,
    html`<a
      class="button"
      href="/dev/login/${index}"
      target="_blank"
      aria-label="Sign in as ${label}"
      >Sign in</a
    >`,
  );
}

function mailRow(mail: Mail, index: number): Markup {
  const secrets = readSignIn(mail);
  return row(
    mail.subject,
    mail.to,
    html`${secrets && html`<code>${secrets.code}</code>`}<a
        class="button soft"
        href="/dev/mail/${index}"
        >Read</a
      >`,
  );
}

function pushRow({ userId, title, body }: RecordedPush): Markup {
  return row(title, body, html`<small title="${userId}">to ${userId.slice(0, 8)}</small>`);
}

function newestFirst(rows: Markup[], whenEmpty: string): Markup {
  if (rows.length === 0) return html`<p class="empty">${whenEmpty}</p>`;
  return html`<ul>
    ${rows.slice(-NEWEST_SHOWN).reverse()}
  </ul>`;
}

function clockPanel(clock: MovableClock): Markup {
  const time = clock
    .now()
    .toLocaleString('en-PH', { timeZone: 'Asia/Manila', dateStyle: 'medium', timeStyle: 'short' });
  const hours = (clock.aheadMs / HOUR_MS).toLocaleString('en', { maximumFractionDigits: 1 });
  const steps = Object.entries(CLOCK_STEPS).map(
    ([label, ms]) =>
      html`<button class="button soft" formaction="/dev/clock/${ms}">+ ${label}</button>`,
  );
  return html`<p class="time">${time}</p>
    <p>
      In Manila${clock.aheadMs > 0 && `, ${hours} hours ahead of real time`}. Moving it closes polls
      and runs whatever else falls due. A restart sets it back.
    </p>
    <form method="post">${steps}</form>`;
}

export function devPage({ mailbox, pushes, clock }: DevServer): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Kapitaso dev desk</title>
        <link rel="icon" href="/dev/assets/brand/favicon.png" />
        <link rel="stylesheet" href="/dev/assets/page.css" />
      </head>
      <body>
        <header>
          <img src="/dev/assets/brand/mark.svg" alt="" width="52" height="52" />
          <div>
            <h1>Dev desk</h1>
            <p>Stand-ins for mail, push and time. None of this ships.</p>
          </div>
          <a class="button soft" href="/dev">Refresh</a>
          <a class="button mango" href="/app/" target="_blank">Open the app</a>
        </header>
        <main>
          <section>
            <h2>Test logins</h2>
            <p>
              Each opens the app through a real sign-in link. Use a private window for a second
              person.
            </p>
            <ul>
              ${TEST_LOGINS.map(loginRow)}
            </ul>
          </section>
          <section>
            <h2>Server clock</h2>
            ${clockPanel(clock)}
          </section>
          <section>
            <h2>Mailbox <small>${mailbox.sent.length}</small></h2>
            ${newestFirst(mailbox.sent.map(mailRow), 'Sign-in links and sighting mails arrive here.')}
          </section>
          <section>
            <h2>Pushes <small>${pushes.sent.length}</small></h2>
            ${newestFirst(pushes.sent.map(pushRow), 'Log a sighting of a missing pet to send one.')}
          </section>
        </main>
      </body>
    </html>`;
}
