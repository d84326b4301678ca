import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useUserStorage } from '@/hooks/session/useUserStorage';
import { getErrorMessage } from '@/lib/api/api-error';
import { type PhotoSource, pickPhoto, takePendingPhoto } from '@/lib/media/pick-photo';
import { useServices } from '@/lib/services/app-services';
import type { LocalFile } from '@/lib/services/media-store';
import { showToast } from '@/lib/stores/toast-store';
import { useUpdateProfile } from './useUpdateProfile';

const PHOTO_OPTIONS = { maxEdge: 512, isSquare: true };
/** Stored while the picker is open, so that a result that outlives the app is known to be a profile photo. */
const IS_PICKING_KEY = 'is-picking-profile-photo';

/** The profile changes only after the upload, so a failure keeps the old photo. Null removes the photo. */
function useSavePhoto() {
  const { mediaStore } = useServices();
  const updateProfile = useUpdateProfile();
  return async (file: LocalFile | null) => updateProfile({ photoUrl: file && (await mediaStore.upload(file)).url });
}

export function useProfilePhoto() {
  const storage = useUserStorage();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const saveMutation = useMutation({ mutationFn: useSavePhoto() });

  const pickMutation = useMutation({
    async mutationFn(source: PhotoSource) {
      await storage.setItem(IS_PICKING_KEY, 'true');
      return pickPhoto({ ...PHOTO_OPTIONS, source }).finally(() => storage.removeItem(IS_PICKING_KEY));
    },
    onSuccess(result) {
      setIsCameraDenied(result.isCameraDenied);
      if (result.status === 'picked') saveMutation.mutate(result.file);
    },
    onError: () => showToast("That photo couldn't be opened. Try another one.", { tone: 'error' }),
  });

  return {
    changePhoto: pickMutation.mutate,
    removePhoto: () => saveMutation.mutate(null),
    retry: () => saveMutation.mutate(saveMutation.variables ?? null),
    isBusy: pickMutation.isPending || saveMutation.isPending,
    isCameraDenied,
    errorMessage: saveMutation.error ? getErrorMessage(saveMutation.error) : undefined,
  };
}

/** Finishes a change of photo during which Android destroyed the app, as it does when the camera needs the memory. */
export function usePendingProfilePhoto(): void {
  const storage = useUserStorage();
  const savePhoto = useSavePhoto();

  const { mutate: resumeChange } = useMutation({
    async mutationFn() {
      if ((await storage.getItem(IS_PICKING_KEY)) === null) return;
      await storage.removeItem(IS_PICKING_KEY);
      const file = await takePendingPhoto(PHOTO_OPTIONS);
      if (!file) return;
      await savePhoto(file);
      showToast('Your photo was changed', { tone: 'success' });
    },
    onError: () => showToast("Your photo wasn't changed. Try again in Profile.", { tone: 'error' }),
  });

  useEffect(() => resumeChange(), [resumeChange]);
}
