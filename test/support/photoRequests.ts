export function createPhotoForm(bytes: Uint8Array, fileName = 'photo.jpg', field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)]), fileName);
  return form;
}
