import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { LocalFile } from '@/lib/services/media-store';

const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'gallery';

interface PhotoOptions {
  /** The greatest width or height of the result, in pixels. */
  maxEdge: number;
  /** Shows the system's square crop. */
  isSquare?: boolean;
}

type PickResult = { isCameraDenied: boolean } & ({ status: 'picked'; file: LocalFile } | { status: 'cancelled' });

/** Encodes every photo again, which converts HEIC and drops metadata such as the location. */
async function resizePhoto({ assets }: ImagePickerResult, maxEdge: number): Promise<LocalFile | null> {
  const [asset] = assets ?? [];
  if (!asset) return null;
  // The picker may report a size of 0, so the decoded image is measured.
  const original = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const size = original.width >= original.height ? { width: maxEdge } : { height: maxEdge };
  const isTooLarge = Math.max(original.width, original.height) > maxEdge;
  const image = isTooLarge ? await ImageManipulator.manipulate(original).resize(size).renderAsync() : original;
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, mime: 'image/jpeg' };
}

/** Opens the gallery, which needs no permission, when the camera is denied. Rejects if the image is unreadable. */
export async function pickPhoto({
  source,
  maxEdge,
  isSquare = false,
}: PhotoOptions & { source: PhotoSource }): Promise<PickResult> {
  const isCameraDenied = source === 'camera' && !(await requestCameraPermissionsAsync()).granted;
  const launchPicker = source === 'camera' && !isCameraDenied ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launchPicker({ mediaTypes: 'images', allowsEditing: isSquare, aspect: [1, 1] });
  const file = await resizePhoto(result, maxEdge);
  return file ? { status: 'picked', file, isCameraDenied } : { status: 'cancelled', isCameraDenied };
}

/** Resolves with the photo that was picked while Android had destroyed the app's activity. It is returned once. */
export async function takePendingPhoto({ maxEdge }: PhotoOptions): Promise<LocalFile | null> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(`the image picker failed: code=${result.code}`);
  return result && resizePhoto(result, maxEdge);
}
