import { formatList, truncateText } from '@/domain/text';

describe('truncateText', () => {
  test('keeps a text of exactly the maximum length', () => {
    expect(truncateText('🔥🔥🔥', 3)).toBe('🔥🔥🔥');
  });

  test('does not split a character outside the basic plane', () => {
    expect(truncateText('🔥🔥🔥🔥', 3)).toBe('🔥🔥…');
  });

  test('replaces a lone surrogate', () => {
    expect(truncateText('a\ud83d', 3)).toBe('a\uFFFD');
  });
});

test.each([
  [[], ''],
  [['Ana'], 'Ana'],
  [['Ana', 'Ben', 'Mara'], 'Ana, Ben and Mara'],
])('formatList(%j) is "%s"', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});
