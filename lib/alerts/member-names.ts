import type { Member } from '@/domain/member';
import { formatCount, formatList } from '@/domain/text';
import { getFirstName } from '@/lib/format/words';

const MAX_LISTED_NAME_COUNT = 4;

/** Short names for sentences, from the viewpoint of the signed-in member. */
export interface MemberNames {
  /** "you", a first name, or the full name if an active teammate has the same first name. */
  getName(userId: string): string;
  /** "you and Jonas", or "you, Ben, Mara and 5 others". */
  listNames(userIds: readonly string[]): string;
}

export function createMemberNames(
  members: readonly Member[],
  currentUserId: string,
  getDisplayName: (userId: string) => string,
): MemberNames {
  function getName(userId: string): string {
    if (userId === currentUserId) return 'you';
    const displayName = getDisplayName(userId);
    const firstName = getFirstName(displayName);
    const sameNameMembers = members.filter((member) => getFirstName(member.displayName) === firstName);
    return sameNameMembers.length === 1 && sameNameMembers[0]?.id === userId ? firstName : displayName;
  }

  function listNames(userIds: readonly string[]): string {
    const names = [
      ...userIds.filter((id) => id === currentUserId),
      ...userIds.filter((id) => id !== currentUserId),
    ].map(getName);
    if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(names);
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
    return formatList([...listedNames, formatCount(names.length - listedNames.length, 'other')]);
  }

  return { getName, listNames };
}
