import fc from 'fast-check';
import { API_ROUTES } from '../../src/routes/index.js';
import { serverForTests, verdictOf } from '../setup/harness.js';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { callRoute, populatedGroup, lineOf, validInputs } from '../support/everyRoute.js';
import { signIn } from '../support/people.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

const NASTY = [
  ...[
    null,
    true,
    -1,
    1.5,
    1e308,
    '',
    ' ',
    '\0',
    '\ud800',
    '$revision',
    '${path}',
    'x'.repeat(5000),
  ],
  ...['0x6', '2025-02-31', '9999-12-31', '1900-01-01', 'f'.repeat(24), 'constructor'],
  ...[[], [null], [null, null], [[]], Array(5000).fill(0), {}, { $ne: null }, { length: 2 }],
  ...[
    { constructor: 1 },
    { toString: 1, valueOf: 1 },
    JSON.parse('{"__proto__":{"role":"admin"}}'),
  ],
];
const BAD_SEGMENTS = [
  '%zz',
  '%00',
  '..%2F..%2Fsecrets',
  'constructor',
  '%E2%82',
  'f'.repeat(24),
  'x'.repeat(3000),
];

const junk = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...NASTY) },
  fc.jsonValue({ maxDepth: 2 }),
);

/** A valid value with one part, at any depth, swapped for junk. */
function spoilt(value) {
  if (typeof value !== 'object' || value === null) return junk;
  const parts = Object.keys(value).map((key) =>
    spoilt(value[key]).map((part) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part }),
    ),
  );
  return fc.oneof(junk, ...parts);
}

const asQuery = (input) =>
  Object.entries(Object(input))
    .slice(0, 5)
    .map(([key, value]) => [
      key,
      (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 500),
    ]);

let scene;
beforeAll(async () => {
  scene = await populatedGroup(server);
  await scene.ann.patch('/me', validInputs(scene)['PATCH /me']);
});

test('every route that takes input has a valid example to spoil', () => {
  const withInput = API_ROUTES.filter(({ body, query }) => body || query).map(lineOf);
  expect(withInput.sort()).toEqual(Object.keys(validInputs(scene)).sort());
});

// Deletions go last, so that the other routes still have something to act on.
const routes = [...API_ROUTES].sort((a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'));

test.each(routes)('$method $path answers junk with no server fault', async (route) => {
  const endsLogin = ['POST /auth/sign-out', 'DELETE /me'].includes(lineOf(route));
  const person = endsLogin ? await signIn(server) : scene.ann;
  const valid = validInputs(scene)[lineOf(route)];
  const inputs = fc.sample(spoilt(valid), { seed: 2027, numRuns: valid ? 80 : 5 });
  const paths = [...route.path.matchAll(/:(\w+)/g)].flatMap(([, name]) =>
    BAD_SEGMENTS.map((segment) => ({ ...scene.params, [name]: segment })),
  );
  const calls = [
    ...inputs.map((input) => [scene.params, route.method === 'GET' ? asQuery(input) : input]),
    ...paths.map((params) => [params, valid]),
  ];
  for (const [params, input] of calls) {
    const { status, success, error } = await callRoute(person, route, params, input);
    expect({ input, fault: status >= 500 }).toEqual({ input, fault: false });
    if (!success)
      expect(error.message).toMatch(/^(Code not recognised|Season closed|[^a-z].*\.)$/s);
  }
});

test('a body that is malformed, huge or oddly encoded is refused', async () => {
  const { token } = await signIn(server);
  const patch = (body, headers) =>
    verdictOf(apiCaller(server.url, token, headers).attempt.patch('/me', body));
  expect(await patch('{"hand":')).toBe('400 INVALID_INPUT');
  expect(await patch('['.repeat(40_000) + ']'.repeat(40_000))).toBe('400 INVALID_INPUT');
  expect(await patch(`{"hand":${'['.repeat(40_000) + ']'.repeat(40_000)}}`)).toBe(
    '400 INVALID_INPUT',
  );
  expect(await patch({ displayName: 'x'.repeat(110_000) })).toBe('413 TOO_LARGE');
  expect(await patch({}, { 'Content-Encoding': 'gzip' })).toBe('400 INVALID_INPUT');
  expect(await patch({}, { 'Content-Type': 'application/json; charset=x' })).toBe(
    '400 INVALID_INPUT',
  );
  expect(await patch({}, { 'Content-Type': 'text/plain' })).toBe('400 INVALID_INPUT');
});
