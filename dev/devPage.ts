import { type Html, html } from '@aplomb/server/http/html';
import express, { type Router } from 'express';
import { TOTP } from 'otpauth';
import { DEMO_PASSWORD, DEMO_TOTP_SECRET, demoFirms } from './demo/firms';
import type { Outgoing } from './standIns';

const style = html`<style>
  body {
    max-width: 960px;
    margin: 0 auto;
    padding: 24px 16px;
    background: #f6f6f6;
    color: #1f2937;
    font:
      14px/1.5 system-ui,
      sans-serif;
  }
  section {
    margin: 16px 0;
    padding: 10px;
    border-radius: 28px;
    background: #fff;
    overflow: auto;
  }
  h2 {
    margin: 0 0 6px;
    padding: 10px 14px;
    border-radius: 16px;
    background: #dbeafe;
    color: #1e1951;
    font-size: 14px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  td,
  section p {
    padding: 8px 14px;
    margin: 0;
    vertical-align: top;
  }
  tr + tr td {
    border-top: 1px solid #e5e7eb;
  }
  a {
    color: #b8430a;
    font-weight: 600;
  }
  code {
    padding: 2px 8px;
    border-radius: 8px;
    background: #fceedd;
    font-size: 15px;
  }
</style>`;

const clock = (at: Date | undefined): string => at?.toLocaleTimeString('en-GB') ?? '';

function table(title: string, rows: (Html | Html[] | string)[][]): Html {
  const body = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<section>
    <h2>${title}</h2>
    ${
      rows.length > 0
        ? html`<table>
            ${body}
          </table>`
        : html`<p>None yet.</p>`
    }
  </section>`;
}

function overview({ emails, texts, pushes }: Outgoing): Html {
  const code = html`<code>${new TOTP({ secret: DEMO_TOTP_SECRET }).generate()}</code>`;
  const logins = demoFirms.map(({ company, staff }) =>
    table(
      company.name,
      staff.map(({ name = '', role, email }) => [
        name,
        role,
        email,
        role === 'technician' ? 'no code' : code,
      ]),
    ),
  );
  const letters = emails.map((email, index) => [
    clock(email.date),
    email.recipient,
    html`<a href="/dev/emails/${index}">${email.subject}</a>`,
    email.attachments.map(
      ({ filename }, part) => html`<a href="/dev/emails/${index}/${part}">${filename}</a> `,
    ),
  ]);
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" /><meta name="viewport" content="width=device-width" /><meta
        http-equiv="refresh"
        content="10"
      />
      <title>Aplomb in development</title>
      ${style}
      <h1>Aplomb in development</h1>
      <p>
        <a href="/">Open the app</a>. Every password is <code>${DEMO_PASSWORD}</code>. A code works
        once for each person. The demo's streets are approximate sketches, not official addresses.
      </p>
      ${logins} ${table('Emails', letters.reverse())}
      ${table('Texts', texts.map(({ at, to, body }) => [clock(at), to, body]).reverse())}
      ${table('Pushes', pushes.map(({ at, priority, title, body }) => [clock(at), priority, title, body]).reverse())}
    </html>`;
}

export function devPage(sent: Outgoing): Router {
  return express
    .Router()
    .get('/dev', (_request, response) => response.send(overview(sent).markup))
    .get('/dev/emails/:index', ({ params }, response) =>
      response.send(sent.emails[Number(params.index)]?.html || 'No such email.'),
    )
    .get('/dev/emails/:index/:part', ({ params }, response) => {
      const attachment = sent.emails[Number(params.index)]?.attachments[Number(params.part)];
      return attachment
        ? response.type(attachment.contentType).send(attachment.content)
        : response.sendStatus(404);
    });
}
