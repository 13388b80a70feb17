import { serverAddressField } from './serverAddress';

const release = serverAddressField(false);

test.each([
  'photos.example.com',
  ' HTTPS://Photos.Example.com/ ',
  'https://photos.example.com:443//',
])('%j is one address', (typed) => {
  expect(release.parse(typed)).toBe('https://photos.example.com');
});

test('only a development build takes plain HTTP', () => {
  expect(() => release.parse('http://photos.example.com')).toThrow('must start with https://');
  expect(serverAddressField(true).parse('http://localhost:8080')).toBe('http://localhost:8080');
});

test.each(['', 'not an address', 'ftp://example.com'])('%j is refused', (typed) => {
  expect(() => release.parse(typed)).toThrow('Enter the server’s address');
});
