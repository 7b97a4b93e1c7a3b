import { generatePin, getPinError } from './pin';

function createByteSource(bytes) {
  const remainingBytes = [...bytes];
  return (byteCount) => remainingBytes.splice(0, byteCount);
}

test('a temporary link gets 4 digits, and leading zeros are kept', () => {
  expect(generatePin({ isPermanent: false }, createByteSource([0, 10, 4, 242]))).toBe('0042');
});

test('a permanent link gets 6 digits', () => {
  expect(generatePin({ isPermanent: true }, createByteSource([1, 2, 3, 4, 5, 6]))).toBe('123456');
});

test('bytes that would bias the digits are skipped', () => {
  const getRandomBytes = createByteSource([250, 1, 255, 2, 3, 249]);
  expect(generatePin({ isPermanent: false }, getRandomBytes)).toBe('1239');
});

test.each(['0042', '48215', '482159'])('%s is a valid PIN', (pin) => {
  expect(getPinError(pin)).toBeNull();
});

test.each(['', '482', '4821593', '48a1'])('"%s" is refused', (pin) => {
  expect(getPinError(pin)).toBe('A PIN has 4 to 6 digits.');
});
