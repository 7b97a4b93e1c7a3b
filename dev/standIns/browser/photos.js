const SIDE_PIXELS = 640;

function chooseImageFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function pickPhoto() {
  const file = await chooseImageFile();
  if (!file) {
    return { status: 'cancelled' };
  }
  const image = await createImageBitmap(file).catch(() => {
    throw new Error('That photo couldn’t be opened. Try another one.');
  });
  const side = Math.min(image.width, image.height);
  const sourceSquare = [(image.width - side) / 2, (image.height - side) / 2, side, side];
  const canvas = Object.assign(document.createElement('canvas'), {
    width: SIDE_PIXELS,
    height: SIDE_PIXELS,
  });
  canvas.getContext('2d').drawImage(image, ...sourceSquare, 0, 0, SIDE_PIXELS, SIDE_PIXELS);
  return { status: 'picked', uri: canvas.toDataURL('image/jpeg', 0.8) };
}

/** Keeps each queued photo as a data URI. */
export function openPhotoFiles(userId) {
  const keyPrefix = `backsoon.photo.${userId}.`;
  const getUri = (fileName) => localStorage.getItem(keyPrefix + fileName);

  return {
    getUri,
    exists: (fileName) => getUri(fileName) !== null,
    add: async (fileName, uri) => localStorage.setItem(keyPrefix + fileName, uri),
    getUploadPart: async (fileName) => (await fetch(getUri(fileName))).blob(),
    remove: async (fileName) => localStorage.removeItem(keyPrefix + fileName),
    removeAll: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .forEach((key) => localStorage.removeItem(key)),
  };
}
