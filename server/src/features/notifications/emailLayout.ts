import type { Language, Localized } from '@aplomb/domain/text/localized';
import { html } from '../../http/html';
import type { EmailContent } from './content';

type Words = Localized | string;

export interface Letter {
  senderName: string;
  replyTo?: string | null;
  accent?: string;
  subject: Words;
  paragraphs: Words[];
  /** What the reader must not miss, each set in a red box. */
  warnings?: { title: string; points: { text: string; label: string }[] }[];
  /** Labelled values, set in a tinted box. */
  facts?: [Words, Words][];
  action?: { label: Words; url: string };
  footnote?: Words;
  attachments?: EmailContent['attachments'];
}

// Mail programs ignore style sheets, so every element carries its own style.
const styles = {
  page: 'margin:0;padding:24px 12px;background:#F6F6F6;color:#1F2937;font:15px/1.55 Inter,Helvetica,Arial,sans-serif',
  card: 'max-width:520px;margin:0 auto;padding:32px;background:#FFFFFF;border-radius:28px',
  sender:
    'margin:0 0 24px;padding-bottom:16px;font-size:18px;font-weight:700;color:#11101C;border-bottom:3px solid',
  title: 'margin:0 0 16px;font-size:22px;line-height:1.3;color:#11101C',
  paragraph: 'margin:0 0 16px;white-space:pre-line',
  warning:
    'margin:0 0 16px;padding:12px 16px;background:#FEF2F2;border:2px solid #B91C1C;border-radius:16px',
  warningTitle: 'color:#B91C1C',
  point: 'margin:8px 0 0;color:#11101C',
  pointLabel: 'margin:0;font-size:13px;color:#565F6E',
  facts: 'width:100%;margin:0 0 20px;padding:12px 16px;background:#F6F6F6;border-radius:16px',
  label: 'padding:4px 16px 4px 0;color:#565F6E;vertical-align:top',
  value: 'padding:4px 0;font-weight:600;color:#11101C',
  button:
    'display:inline-block;padding:13px 26px;border-radius:26px;background:#1E1951;color:#FFFFFF;font-weight:700;text-decoration:none',
  footnote: 'max-width:520px;margin:16px auto 0;font-size:12px;color:#565F6E;text-align:center',
};

/** One layout for every email, in HTML and in plain text. */
export function composeEmail(language: Language, letter: Letter): EmailContent {
  const say = (words: Words): string => (typeof words === 'string' ? words : words[language]);
  const { senderName, accent = '#E76124', action, warnings = [], attachments = [] } = letter;
  const subject = say(letter.subject);
  const paragraphs = letter.paragraphs.map(say);
  const facts = (letter.facts ?? []).map((pair) => pair.map(say));
  const footnote = say(letter.footnote ?? '');

  const rows = facts.map(
    ([label, value]) =>
      html`<tr>
        <td style="${styles.label}">${label}</td>
        <td style="${styles.value}">${value}</td>
      </tr>`,
  );
  const boxes = warnings.map(
    ({ title, points }) =>
      html`<div style="${styles.warning}">
        <strong style="${styles.warningTitle}">${title}</strong>${points.map(
          ({ text, label }) =>
            html`<p style="${styles.point}">${text}</p>
              <p style="${styles.pointLabel}">${label}</p>`,
        )}
      </div>`,
  );
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${subject}</title>
      </head>
      <body style="${styles.page}">
        <div style="${styles.card}">
          <p style="${styles.sender} ${accent}">${senderName}</p>
          <h1 style="${styles.title}">${subject}</h1>
          ${paragraphs.map((words) => html`<p style="${styles.paragraph}">${words}</p>`)} ${boxes}
          ${
            rows.length > 0 &&
            html`<table role="presentation" style="${styles.facts}">
              ${rows}
            </table>`
          }
          ${action && html`<a href="${action.url}" style="${styles.button}">${say(action.label)}</a>`}
        </div>
        <p style="${styles.footnote}">${footnote}</p>
      </body>
    </html>`;
  const text = [
    ...paragraphs,
    ...warnings.map(({ title, points }) =>
      [title, ...points.map((point) => `• ${point.text}\n  ${point.label}`)].join('\n'),
    ),
    facts.map((pair) => pair.join(': ')).join('\n'),
    action && `${say(action.label)}: ${action.url}`,
    senderName,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');

  return {
    channel: 'email',
    senderName,
    replyTo: letter.replyTo ?? undefined,
    subject,
    text,
    html: page.markup,
    attachments,
  };
}
