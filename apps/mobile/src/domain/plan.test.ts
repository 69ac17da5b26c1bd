import { shortenTitle } from './plan';

test('a title of 80 characters is unchanged', () => {
  expect(shortenTitle('a'.repeat(80))).toBe('a'.repeat(80));
});

test('shortening a title never splits an emoji', () => {
  expect(shortenTitle('🌱'.repeat(81))).toBe(`${'🌱'.repeat(79)}…`);
});
