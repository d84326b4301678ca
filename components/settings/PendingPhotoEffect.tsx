import { usePendingProfilePhoto } from '@/hooks/accounts/useProfilePhoto';

export function PendingPhotoEffect() {
  usePendingProfilePhoto();
  return null;
}
