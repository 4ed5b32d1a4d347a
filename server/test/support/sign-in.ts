import type { TestServer } from './test-server.js';

type SignInServer = Pick<TestServer, 'api' | 'environment'>;

export function getLatestMessage(server: SignInServer) {
  return server.environment.inbox.getMessages()[0]!;
}

export function postCodeRequest(server: SignInServer, email: string) {
  return server.api.post('/auth/code').send({ email });
}

/** Returns the code from the e-mail that the server sent. */
export async function requestCode(server: SignInServer, email: string) {
  await postCodeRequest(server, email).expect(204);
  return getLatestMessage(server).code!;
}

export function verifyCode(server: SignInServer, email: string, code: string) {
  return server.api.post('/auth/verify').send({ email, code });
}

export async function signIn(server: SignInServer, email: string) {
  const response = await verifyCode(server, email, await requestCode(server, email)).expect(200);
  return response.body;
}

export function getIncorrectCode(code: string) {
  return code === '111111' ? '222222' : '111111';
}
