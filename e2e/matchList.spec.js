import { groupOfFour } from '../backend/tests/support/groups.js';
import { importForm, ONE_MATCH } from '../backend/tests/support/imports.js';
import { control, see, tap } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a card of mine shows my change, and its day opens the day’s page', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, di, path, record } = await groupOfFour(server);
  const guest = await ann.post(`${path}/guests`, { displayName: 'Gus' });
  await record('6-1');
  await record('6-2', {}, [ann, bo, di, guest]);
  const page = await openPhone({ as: cy, path: '/matches' });

  await expect(control(page, /6–1/)).toContainText('You −16');
  await expect(control(page, /6–2/)).not.toContainText('You');

  await tap(page, /^10 Mar 2025/);
  await expect(page).toHaveURL(/2025-03-10/);
});

test('a score never wraps after its dash, at any width', async ({ server, openPhone }) => {
  const { ann, record, edit } = await groupOfFour(server);
  const match = await record('6-4 3-6 7-5 6-7 [10-8]');
  await edit(match, { sets: match.sets.slice(0, 3) });
  const page = await openPhone({ as: ann, path: `/matches/${match.id}` });
  await see(page, /^Score: /);

  const broken = await page.getByText(/^Score: /).evaluate((line) => {
    const texts = [...line.childNodes].map((node) => node.firstChild ?? node);
    const topOf = (node, index) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      return range.getBoundingClientRect().top;
    };
    return Array.from({ length: 200 }, (_, step) => 80 + step).filter((width) => {
      line.style.width = `${width}px`;
      return texts.some((node) =>
        [...node.data.matchAll(/–/g)].some(
          ({ index }) => topOf(node, index) !== topOf(node, index + 1),
        ),
      );
    });
  });
  expect(broken).toEqual([]);
});

test('an imported match says so', async ({ server, openPhone }) => {
  const { ann, bo, path } = await groupOfFour(server);
  await ann.post(`${path}/imports`, importForm(ONE_MATCH));
  const page = await openPhone({ as: bo, path: '/matches' });
  await tap(page, / beat /);
  await see(page, 'Imported by Ann');
});
