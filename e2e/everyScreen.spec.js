import axe from 'axe-core';
import { signIn } from '../backend/tests/support/people.js';
import { newGroup } from '../backend/tests/support/groups.js';
import { control, tap } from './support/actions.js';
import { awkwardGroup } from './support/awkwardGroup.js';
import { expect, test } from './support/fixtures.js';

const DISPLAYS = [
  { width: 320, height: 640, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light', textSize: 24 },
  { width: 1280, height: 800, colorScheme: 'light' },
];

/** Runs in the page: text that sticks out of the window, other than in a sideways scroller. */
function textOutOfView() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('#root [dir]')]
    .filter((node) => {
      const { left, right, width } = node.getBoundingClientRect();
      return width > 0 && (left < 0 || right > innerWidth + 1) && !scrollsSideways(node);
    })
    .map((node) => node.textContent);
}

async function faultsOn(page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Updating)$/ })).toHaveCount(0);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await page.evaluate(textOutOfView)),
  ];
}

for (const { width, height, ...settings } of DISPLAYS) {
  const display = { viewport: { width, height }, ...settings, timezoneId: 'UTC' };

  test(`every screen opens from its address, fits and passes axe at ${width} wide`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const { admin, group, addresses } = await awkwardGroup(server);
    const founder = await signIn(server, 'Eli');
    await newGroup(founder);
    const visits = [
      [admin, addresses],
      [founder, ['/', '/matches', '/standings']],
      [await signIn(server, 'Fay'), ['/']],
      [await signIn(server), ['/setup']],
      [undefined, ['/welcome']],
    ];

    for (const [as, paths] of visits) {
      const page = await openPhone({ as, ...display });
      for (const path of paths) {
        await page.goto(path);
        expect.soft(await faultsOn(page), path).toEqual([]);
        expect.soft(page.url()).toBe(server.url + path);
        await expect.soft(control(page, 'Try again'), path).toHaveCount(0);
      }
    }

    const invited = await openPhone({ path: `/join/${group.inviteCode}`, ...display });
    expect.soft(await faultsOn(invited), 'an invitation').toEqual([]);
    const page = await openPhone({ as: admin, ...display });
    await tap(page, /Switch group$/);
    expect(await faultsOn(page), 'a sheet').toEqual([]);
  });
}
