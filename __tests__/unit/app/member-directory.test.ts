import type { Member } from '@/domain/member';
import { getMemberDirectory } from '@/lib/team/member-directory';
import { AVATAR_COLORS } from '@/lib/theme/tokens';

function createMember(id: string, createdAtMs: number): Member {
  return { id, displayName: id, isActive: true, createdAt: new Date(createdAtMs) } as Member;
}

test('gives the members of a small team distinct colours', () => {
  const members = AVATAR_COLORS.map((_, index) => createMember(`member-${index}`, 0));

  const { getMemberColor } = getMemberDirectory(members);

  expect(new Set(members.map(({ id }) => getMemberColor(id))).size).toBe(members.length);
});

test("keeps a member's colour when another member joins", () => {
  const ben = createMember('ben', 0);
  const expectedColor = getMemberDirectory([ben]).getMemberColor('ben');

  const { getMemberColor } = getMemberDirectory([createMember('ana', 1), ben]);

  expect(getMemberColor('ben')).toBe(expectedColor);
});
