import type { Member } from '@/domain/member';
import { AVATAR_COLORS, FORMER_MEMBER_COLOR } from '@/lib/theme/tokens';

const UNKNOWN_MEMBER_NAME = 'A teammate';

export interface MemberDirectory {
  /** The active members, by name. */
  members: Member[];
  /** Also holds removed members, whose names history shows. */
  membersById: Map<string, Member>;
  getMemberName(userId: string): string;
  /** The same on every phone, and distinct within a team of at most `AVATAR_COLORS.length` active members. */
  getMemberColor(userId: string): string;
}

const directoriesByMembers = new WeakMap<readonly Member[], MemberDirectory>();

function compareByCreation(a: Member, b: Member): number {
  return a.createdAt.getTime() - b.createdAt.getTime() || (a.id < b.id ? -1 : 1);
}

function createMemberDirectory(allMembers: readonly Member[]): MemberDirectory {
  const membersById = new Map(allMembers.map((member) => [member.id, member]));
  const activeMembers = allMembers.filter(({ isActive }) => isActive);
  const colorsById = new Map(
    [...activeMembers]
      .sort(compareByCreation)
      .map(({ id }, index) => [id, AVATAR_COLORS[index % AVATAR_COLORS.length]]),
  );
  return {
    members: activeMembers.sort((a, b) => a.displayName.localeCompare(b.displayName)),
    membersById,
    getMemberName: (userId) => membersById.get(userId)?.displayName ?? UNKNOWN_MEMBER_NAME,
    getMemberColor: (userId) => colorsById.get(userId) ?? FORMER_MEMBER_COLOR,
  };
}

/** Builds the directory once for each `allMembers` array, because every row and every avatar asks for it. */
export function getMemberDirectory(allMembers: readonly Member[]): MemberDirectory {
  const directory = directoriesByMembers.get(allMembers) ?? createMemberDirectory(allMembers);
  directoriesByMembers.set(allMembers, directory);
  return directory;
}
