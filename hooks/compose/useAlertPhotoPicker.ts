import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useUserStorage } from '@/hooks/session/useUserStorage';
import { type PhotoSource, pickPhoto, takePendingPhoto } from '@/lib/media/pick-photo';
import type { LocalFile } from '@/lib/services/media-store';
import { showToast } from '@/lib/stores/toast-store';

/** Large enough to read a type plate, and about 500 kB. */
const PHOTO_OPTIONS = { maxEdge: 1600 };
/** Stored while the picker is open, since Android may destroy the app then and deliver the result at the next launch. */
const IS_PICKING_KEY = 'is-picking-alert-photo';

export function useAlertPhotoPicker(onPick: (photo: LocalFile) => void) {
  const storage = useUserStorage();

  async function pickNewPhoto(source: PhotoSource): Promise<LocalFile | null> {
    await storage.setItem(IS_PICKING_KEY, 'true');
    const result = await pickPhoto({ ...PHOTO_OPTIONS, source });
    if (result.isCameraDenied) showToast('Camera access is off, so photos come from your gallery.');
    return result.status === 'picked' ? result.file : null;
  }

  async function recoverPhoto(): Promise<LocalFile | null> {
    return (await storage.getItem(IS_PICKING_KEY)) === null ? null : takePendingPhoto(PHOTO_OPTIONS);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (source: PhotoSource | 'pending') => (source === 'pending' ? recoverPhoto() : pickNewPhoto(source)),
    onSuccess: (photo) => photo && onPick(photo),
    onError: () => showToast("That photo couldn't be opened. Try another one.", { tone: 'error' }),
    onSettled: () => storage.removeItem(IS_PICKING_KEY),
  });

  useEffect(() => mutate('pending'), [mutate]);

  return { openPicker: (source: PhotoSource) => mutate(source), isPicking: isPending };
}
