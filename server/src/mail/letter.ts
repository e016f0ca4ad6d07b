import type { Language } from '@kapitaso/contract/vocabulary';

import { html, type Markup } from '../html';
import type { Mail } from './mailer';

interface Letter {
  language: Language;
  subject: string;
  heading: string;
  lead: string;
  action: { label: string; url: string };
  code?: { label: string; digits: string };
  footnotes: string[];
}

export const TAGLINE: Record<Language, string> = {
  en: 'Every dog has a neighbour.',
  fil: 'Bawat aso, may kapitbahay.',
};

// Mail apps drop style sheets and block pictures, so every style is inline and nothing is fetched.
const DISPLAY = 'font-family:Montserrat,Avenir Next,Segoe UI,Arial,sans-serif;font-weight:700';
const STYLE = {
  page: 'margin:0;padding:24px 12px;background:#F6FAFA;color:#0F2933;font:16px/24px Inter,Segoe UI,Roboto,Arial,sans-serif',
  card: 'width:100%;max-width:480px;margin:0 auto;border-spacing:0',
  band: 'padding:20px 28px;background:#0B5369;border-radius:16px 16px 0 0;border-bottom:4px solid #FFB627',
  brand: `${DISPLAY};font-size:22px;line-height:28px;color:#FFFFFF`,
  tagline: 'font-size:13px;color:#E3EFF2',
  sheet:
    'padding:28px;background:#FFFFFF;border:1px solid #DCE6E9;border-top:0;border-radius:0 0 16px 16px',
  heading: `${DISPLAY};margin:0 0 8px;font-size:24px;line-height:30px`,
  lead: 'margin:0 0 24px',
  button:
    'display:block;padding:14px;background:#FFB627;border-radius:14px;color:#0F2933;font-weight:700;text-align:center;text-decoration:none',
  codeLabel: 'margin:24px 0 8px;font-size:14px;color:#566D79;text-align:center',
  code: `${DISPLAY};margin:0;padding:16px;background:#EDF4F5;border-radius:14px;font-size:32px;line-height:36px;letter-spacing:8px;color:#0B5369;text-align:center`,
  footnote: 'margin:16px 28px 0;font-size:13px;line-height:19px;color:#566D79',
};

function asHtml({ language, subject, heading, lead, action, code, footnotes }: Letter): Markup {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLE.page}">
        <table role="presentation" style="${STYLE.card}">
          <tr>
            <td style="${STYLE.band}">
              <div style="${STYLE.brand}">Kapitaso</div>
              <div style="${STYLE.tagline}">${TAGLINE[language]}</div>
            </td>
          </tr>
          <tr>
            <td style="${STYLE.sheet}">
              <h1 style="${STYLE.heading}">${heading}</h1>
              <p style="${STYLE.lead}">${lead}</p>
              <a href="${action.url}" style="${STYLE.button}">${action.label}</a>
              ${
                code &&
                html`<p style="${STYLE.codeLabel}">${code.label}</p>
                  <p style="${STYLE.code}">${code.digits}</p>`
              }
            </td>
          </tr>
          <tr>
            <td>${footnotes.map((note) => html`<p style="${STYLE.footnote}">${note}</p>`)}</td>
          </tr>
        </table>
      </body>
    </html>`;
}

function asText({ language, lead, action, code, footnotes }: Letter): string {
  return [
    lead,
    `${action.label}:\n${action.url}`,
    ...(code ? [`${code.label}:\n${code.digits}`] : []),
    ...footnotes,
    `Kapitaso. ${TAGLINE[language]}`,
  ].join('\n\n');
}

export function composeLetter(letter: Letter): Omit<Mail, 'to'> {
  return { subject: letter.subject, text: asText(letter), html: asHtml(letter).text };
}
