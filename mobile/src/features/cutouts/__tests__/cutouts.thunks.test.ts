import { deleteRecord, updateRecord } from '@sunsill/core';
import { AxiosError } from 'axios';

import { putPlant } from '../../../../../test/support/editBuilders';
import { createSolidImage } from '../../../../../test/support/photoRequests';
import { storeTestPhoto } from '../../../../../test/support/storeTestPhoto';
import { createTestServices, createTestStore } from '../../../../../test/support/testServices';
import { listStoredMedia } from '../../../data/media.repository';
import { commitEdits, selectRecord } from '../../../store';
import { selectCutoutFailure, selectCutoutStatus } from '../cutouts.slice';
import { requestCutout } from '../cutouts.thunks';

const plant = putPlant({ displayMode: 'photo' });

let store, services, postForm;

const getPlant = () => selectRecord(store.getState(), 'plant', plant.id);
const getStatus = () => selectCutoutStatus(store.getState(), getPlant());
const getFailure = () => selectCutoutFailure(store.getState(), getPlant());
const sendRequest = () => store.dispatch(requestCutout(plant.id));
const updatePlant = fields =>
  store.dispatch(commitEdits([updateRecord('plant', plant.id, fields)]));

async function createResponse() {
  const png = await createSolidImage().png().toBuffer();
  return { data: { url: `data:image/png;base64,${png.toString('base64')}` } };
}

/** Runs `action` between the next request and its response. */
function runDuringRequest(action) {
  postForm.mockImplementationOnce(() => action().then(createResponse));
}

beforeEach(async () => {
  postForm = jest.fn(createResponse);
  services = createTestServices({ apiClient: { postForm } });
  ({ store } = await createTestStore([plant], services));
  await updatePlant({ photoFileName: await store.dispatch(storeTestPhoto()) });
});

test('the status is pending during the request and ready after it', async () => {
  const request = sendRequest();
  expect(getStatus()).toBe('pending');

  await request;
  expect(getStatus()).toBe('ready');
});

test.each([{ displayMode: 'illustration' }, { photoFileName: null }])(
  'sends nothing for a plant with %j',
  async fields => {
    await updatePlant(fields);

    await sendRequest();

    expect(postForm).not.toHaveBeenCalled();
  },
);

test('sends a photo once, however often it is requested', async () => {
  await Promise.all([sendRequest(), sendRequest()]);
  await sendRequest();

  expect(postForm).toHaveBeenCalledTimes(1);
});

test.each([
  [AxiosError.ERR_NETWORK, 'offline'],
  [AxiosError.ECONNABORTED, 'busy'],
])('reports %s as %s', async (code, failure) => {
  postForm.mockRejectedValueOnce(new AxiosError('No response', code));

  await sendRequest();

  expect([getStatus(), getFailure()]).toEqual(['failed', failure]);
});

test.each([
  ["a captive portal's page", '<html></html>'],
  ['a corrupt image', { url: 'data:image/png;base64,AAAA' }],
])('fails if the response is %s', async (_description, data) => {
  postForm.mockResolvedValueOnce({ data });

  await sendRequest();

  expect([getStatus(), getFailure()]).toEqual(['failed', 'unexpected']);
});

test('a retry succeeds after a failure', async () => {
  postForm.mockRejectedValueOnce(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  await sendRequest();

  await sendRequest();

  expect(getStatus()).toBe('ready');
});

test('a request that was running when the app was killed is failed after a restart', async () => {
  postForm.mockReturnValueOnce(new Promise(() => undefined));
  sendRequest();

  ({ store } = await createTestStore([], services));

  expect([getStatus(), getFailure()]).toEqual(['failed', 'interrupted']);
});

test('discards the cutout of a photo that was replaced during the request', async () => {
  const photoFileName = await store.dispatch(storeTestPhoto());
  runDuringRequest(() => updatePlant({ photoFileName }));

  await sendRequest();

  expect(getPlant().cutoutFileName).toBeNull();
  expect(await listStoredMedia(services.fileStore)).toEqual([photoFileName]);
});

test('discards the cutout of a plant that was deleted during the request', async () => {
  runDuringRequest(() => store.dispatch(commitEdits([deleteRecord('plant', plant.id)])));

  await sendRequest();

  expect(await services.fileStore.listFileNames()).toEqual([]);
});

test('keeps an edit that was made during the request', async () => {
  runDuringRequest(() => updatePlant({ nickname: 'Renamed' }));

  await sendRequest();

  expect(getPlant()).toMatchObject({ nickname: 'Renamed', cutoutFileName: expect.any(String) });
});
