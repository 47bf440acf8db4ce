import {
  countBase64Bytes,
  decodeBase64,
  encodeBase64,
} from '../../src/utils/base64';

describe.each([
  ['', '', 0],
  ['a', 'YQ==', 1],
  ['ü', 'w7w=', 2],
  ['%41', 'JTQx', 3],
  ['居🔋', '5bGF8J+Uiw==', 7],
])('the text "%s"', (text, base64, byteCount) => {
  test('encodes as UTF-8', () => {
    expect(encodeBase64(text)).toBe(base64);
  });

  test('decodes from UTF-8', () => {
    expect(decodeBase64(base64)).toBe(text);
  });

  test(`has ${byteCount} bytes`, () => {
    expect(countBase64Bytes(base64)).toBe(byteCount);
  });
});
