import {readBuildSettings} from '../../buildSettings';

function read(SERVER_URL, options) {
  jest.replaceProperty(process, 'env', {SERVER_URL, BUGSNAG_API_KEY: ''});
  return readBuildSettings(options);
}
afterEach(() => jest.restoreAllMocks());

test('the address is tidied, and gives the host of links', () => {
  expect(read('HTTPS://Fit.Example.com/', {release: true})).toMatchObject({
    serverUrl: 'https://fit.example.com',
    linkHost: 'fit.example.com',
  });
});

test.each(['', 'http://fit.example.com'])(
  'a release build refuses "%s"',
  url => {
    expect(() => read(url, {release: true})).toThrow(
      'needs an https SERVER_URL',
    );
  },
);

test.each(['fit.example.com', 'https://a.test/app'])(
  '"%s" is not an address',
  url => {
    expect(() => read(url)).toThrow('SERVER_URL must be');
  },
);
