import { fileURLToPath } from 'node:url';
import type { EmailContent } from '../../clients/mailer.js';
import type { Language } from '../../http/schemas.js';
import { SIGN_IN_EMAIL_TRANSLATIONS } from './sign-in-email-translations.js';

// Attached, because mail clients block remote images and do not render SVG.
const LOGO_ATTACHMENT = {
  cid: 'logo@fogline',
  path: fileURLToPath(new URL('../../../assets/email-logo.png', import.meta.url)),
};

/** Uses tables and inline styles, which every mail client supports. It holds no user input. */
function renderHtml(code: string, language: Language): string {
  const { heading, instruction, warning, disclaimer } = SIGN_IN_EMAIL_TRANSLATIONS[language];
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>${heading}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0C0B0A linear-gradient(#2A150B, #0C0B0A 300px) no-repeat !important; }
      .card { background: #171513 !important; border-color: #2C2A28 !important; }
      .text { color: #F7F3EE !important; }
      .text-secondary { color: #ABA299 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; padding: 32px 16px; background-color: #FBF6F0;
  background-image: linear-gradient(#FFE6D3, #FBF6F0 300px); background-repeat: no-repeat">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 480px; font-family: Inter, -apple-system, 'Segoe UI', Roboto, sans-serif">
    <tr><td class="text" style="padding: 0 16px 20px; color: #1F1712">
      <img src="cid:${LOGO_ATTACHMENT.cid}" alt="" width="36" height="36"
        style="vertical-align: middle">
      <strong style="font-size: 22px; vertical-align: middle">Fogline</strong>
    </td></tr>
    <tr><td class="card"
      style="padding: 28px 24px; background: #FFFFFF; border: 1px solid #E8E1DA; border-radius: 28px">
      <h1 class="text" style="margin: 0 0 8px; font-size: 26px; line-height: 32px;
        letter-spacing: -0.5px; color: #1F1712">${heading}</h1>
      <p class="text-secondary"
        style="margin: 0; font-size: 15px; line-height: 22px; color: #675B51">${instruction}</p>
      <p style="margin: 24px 0; padding: 24px 0 24px 8px; border-radius: 22px; text-align: center;
        background-color: #FF7A45; background-image: linear-gradient(135deg, #FFA368, #FF7A45);
        font-size: 38px; line-height: 44px; font-weight: 700; letter-spacing: 8px;
        color: #160A04">${code}</p>
      <p class="text-secondary"
        style="margin: 0; font-size: 13px; line-height: 19px; color: #675B51">${warning}</p>
    </td></tr>
    <tr><td class="text-secondary"
      style="padding: 20px 24px; font-size: 12px; line-height: 18px; color: #675B51">
      ${disclaimer}
    </td></tr>
  </table>
</body>
</html>`;
}

export function renderSignInEmail(code: string, language: Language): EmailContent {
  const { formatSubject, heading, instruction, warning, disclaimer } =
    SIGN_IN_EMAIL_TRANSLATIONS[language];
  return {
    subject: formatSubject(code),
    text: [heading, code, instruction, warning, disclaimer].join('\n\n'),
    html: renderHtml(code, language),
    attachments: [LOGO_ATTACHMENT],
  };
}
