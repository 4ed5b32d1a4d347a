import { setDraftCategory, setDraftDescription } from '@/services/drafts/edit-draft';
import { submitReport } from '@/services/reports/report-actions';
import { signOut } from '@/services/session';
import { getUnsentReport } from '@/stores/unsentReportsStore';
import { advanceTime, setOnline } from '../support/app-process';
import { getRequests, injectFault } from '../support/fake-networking';
import { createErrorResponse, server } from '../support/fake-server';
import { launchSignedIn, takePhoto } from '../support/user-actions';

const EMPTY_DRAFT = { status: 'ready', serviceCode: null, description: '' };
const TYPED_TEXT = 'Mattress on sidewalk';

function fillDraft(id: string) {
  setDraftCategory(id, 'graffiti');
  setDraftDescription(id, TYPED_TEXT);
}

beforeEach(launchSignedIn);

it("fills the draft with the model's answer", async () => {
  const id = await takePhoto();

  const { serviceCode, description } = server.analysis;
  expect(getUnsentReport(id)).toMatchObject({ status: 'ready', serviceCode, description });
});

describe.each(['POST /photos', 'POST /analyze'])('when %s takes 30 s', (route) => {
  it.each([
    [19, { status: 'analyzing' }],
    [20, EMPTY_DRAFT],
    [40, EMPTY_DRAFT],
  ])('after %i s the draft is %j', async (seconds, expected) => {
    injectFault(route, { delayMs: 30_000 });
    const id = await takePhoto();

    await advanceTime(seconds * 1000);

    expect(getUnsentReport(id)).toMatchObject(expected);
  });
});

it('leaves the fields empty and records the reason when the limit is reached', async () => {
  injectFault('POST /analyze', { response: createErrorResponse(429, 'rate_limited') });

  const id = await takePhoto();

  expect(getUnsentReport(id)).toMatchObject({ ...EMPTY_DRAFT, errorCode: 'rate_limited' });
});

it('keeps text that was typed during the analysis', async () => {
  injectFault('POST /analyze', { delayMs: 3000 });
  const id = await takePhoto();

  setDraftDescription(id, TYPED_TEXT);
  await advanceTime(3000);

  expect(getUnsentReport(id)).toMatchObject({ serviceCode: 'graffiti', description: TYPED_TEXT });
});

it('shares its upload with a submission that does not wait for it', async () => {
  injectFault('POST /photos', { delayMs: 3000 });
  const id = await takePhoto();
  fillDraft(id);

  submitReport(id);
  await advanceTime(3000);

  expect(getRequests('POST /photos')).toHaveLength(1);
  expect(server.reports).toMatchObject([{ id, description: TYPED_TEXT }]);
});

it('analyzes an empty offline draft on reconnection', async () => {
  await setOnline(false);
  const id = await takePhoto();

  await setOnline(true);

  expect(getUnsentReport(id).description).toBe(server.analysis.description);
});

it('does not analyze an offline draft that the user filled', async () => {
  await setOnline(false);
  fillDraft(await takePhoto());

  await setOnline(true);

  expect(getRequests('POST /analyze')).toEqual([]);
});

it("does not upload a guest's photo", async () => {
  signOut();

  await takePhoto();

  expect(getRequests('POST /photos')).toEqual([]);
});
