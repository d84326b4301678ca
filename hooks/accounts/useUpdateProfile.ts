import { doc, updateDoc } from 'firebase/firestore';
import { membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import { useSession } from '@/hooks/session/useSession';
import { withTimeout } from '@/lib/api/with-timeout';
import { useServices } from '@/lib/services/app-services';

type ProfileFields = Partial<Pick<Member, 'displayName' | 'photoUrl'>>;

/** Returns a function that writes the member's own profile fields, and resolves once the server has them. */
export function useUpdateProfile() {
  const { firestore } = useServices();
  const { member } = useSession();
  return (fields: ProfileFields) =>
    withTimeout(() => updateDoc(doc(firestore, membersCollection.path, member.id), fields));
}
