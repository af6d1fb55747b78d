import { setImagePickerResponse } from '../../../../../test/fakes/imagePickerNativeModule';
import { systemPhotoPicker } from '../systemPhotoPicker';

test.each([
  [{ assets: [{ uri: 'file:///a.jpg' }] }, { status: 'picked', uri: 'file:///a.jpg' }],
  [{ didCancel: true }, { status: 'canceled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
])('maps the response %j to %j', async (response, expected) => {
  setImagePickerResponse(response);

  expect(await systemPhotoPicker.pickPhoto('camera')).toEqual(expected);
});

test('rejects with the cause of any other failure', async () => {
  setImagePickerResponse({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(systemPhotoPicker.pickPhoto('gallery')).rejects.toThrow('Activity error');
});
