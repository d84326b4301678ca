import { createRequiredContext } from '@/lib/required-context';
import type { UserStorage } from '@/lib/user-storage';

/** The signed-in user's part of AsyncStorage. Sign-out erases it. */
export const [UserStorageContext, useUserStorage] = createRequiredContext<UserStorage>('UserStorageContext');
