import { SEEDED_EMAIL, type AppDriver } from '../support/app-driver';

/** One state of one screen, and the steps that lead to it from a fresh install. */
export interface ScreenState {
  name: string;
  /** Who is using the app when `arrange` starts. Defaults to a new signed-in user. */
  user?: 'none' | 'guest' | 'new' | 'seeded';
  device?: Record<string, string>;
  arrange: (app: AppDriver, t: AppDriver['t']) => Promise<unknown>;
}

export async function enterState(app: AppDriver, { user = 'new', device, arrange }: ScreenState) {
  await app.openApp(device);
  if (user === 'guest') await app.pressButton(app.t('welcome.continueAsGuest'));
  if (user === 'new') await app.signIn();
  if (user === 'seeded') await app.signIn(SEEDED_EMAIL);
  await arrange(app, app.t);
}

export function stallApi(app: AppDriver, pathname: string) {
  return app.interceptApi(pathname, () => {});
}

export function failApi(app: AppDriver, pathname: string, status = 500, code = 'internal_error') {
  const headers = { 'retry-after': '1500', 'access-control-expose-headers': 'retry-after' };
  return app.interceptApi(pathname, (route) => route.fulfill({ status, headers, json: { code } }));
}

export async function selectRadio(app: AppDriver, name: string) {
  await app.page.getByRole('radio', { name }).first().click();
}

export async function scrollToText(app: AppDriver, text: string) {
  await app
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
