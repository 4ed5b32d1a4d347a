import { afterAll, expect, it } from 'vitest';
import { getLatestMessage, postCodeRequest, requestCode } from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';
import { createEmailAddress } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

it('puts the same 6-digit code in the subject, the text and the HTML', async () => {
  const code = await requestCode(server, createEmailAddress());

  const { subject, text, html } = getLatestMessage(server);
  expect(subject).toMatch(/^\d{6} is your Fogline code$/);
  expect(text).toContain(code);
  expect(html).toContain(`>${code}<`);
});

it.each([
  { language: 'en', expectedHeading: 'Your sign-in code' },
  { language: 'es', expectedHeading: 'Tu código de acceso' },
  { language: 'zh-Hant', expectedHeading: '您的登入驗證碼' },
  { language: 'fil', expectedHeading: 'Ang iyong sign-in code' },
])('writes the e-mail in $language', async ({ language, expectedHeading }) => {
  await server.api.post('/auth/code').send({ email: createEmailAddress(), language });

  const { text, html } = getLatestMessage(server);
  expect(text).toContain(expectedHeading);
  expect(html).toContain(expectedHeading);
});

it.each(["o'brien+311@example.org", 'josé@example.org', '陳@例子.example'])(
  'delivers the e-mail to %s',
  async (email) => {
    await requestCode(server, email);

    expect(getLatestMessage(server).to).toBe(email);
  },
);

it('answers 503 when the SMTP server rejects the e-mail', async () => {
  const email = 'pat@example.invalid';

  const response = await postCodeRequest(server, email);

  expect(response.status).toBe(503);
  expect(response.body.code).toBe('service_unavailable');
});
