import { sendHeaders, startTestCombiner } from '../../test/testCombiner';

let pageUrl;
beforeEach(async () => {
  ({ pageUrl } = await startTestCombiner());
});

it('serves index.html at the root', async () => {
  const response = await fetch(pageUrl);
  expect(await response.text()).toBe('<!doctype html>\n');
});

it('sends a content security policy that allows only its own origin', async () => {
  const response = await fetch(pageUrl);
  expect(response.headers.get('Content-Security-Policy')).toBe(
    "default-src 'self'; frame-ancestors 'none'",
  );
});

it('accepts a request from its own origin', async () => {
  const headers = { Origin: pageUrl, 'Sec-Fetch-Site': 'same-origin' };
  expect(await sendHeaders(`${pageUrl}/api/overview`, 'GET', headers)).toBe(
    200,
  );
});

it.each([
  { Host: 'other.example' },
  { Host: 'localhost.other.example' },
  { Origin: 'https://other.example' },
  { Origin: 'http://127.0.0.1:1' },
  { Origin: 'null' },
  { 'Sec-Fetch-Site': 'cross-site' },
  { 'Sec-Fetch-Site': 'same-site' },
])('rejects an API request with %j', async headers => {
  expect(await sendHeaders(`${pageUrl}/api/overview`, 'GET', headers)).toBe(
    403,
  );
});

it('serves the page to a link on another site', async () => {
  expect(
    await sendHeaders(pageUrl, 'GET', { 'Sec-Fetch-Site': 'cross-site' }),
  ).toBe(200);
});
