import type { Member } from '@/domain/member';
import type { Team } from '@/domain/team';
import { createRequiredContext } from '@/lib/required-context';

export interface Session {
  member: Member;
  team: Team;
  isManager: boolean;
}

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
