import { consoleSpies } from './console';
import { resetNetwork } from './fake-networking';
import { resetServer } from './fake-server';
import { resetPhone } from './phone';

beforeEach(() => {
  resetPhone();
  resetServer();
  resetNetwork();
});

afterEach(() => {
  for (const spy of consoleSpies) expect(spy).not.toHaveBeenCalled();
});
