// A test file installs these with `jest.mock('expo-image-picker', () => jest.requireActual(<this module>).imagePickerMock)`.

import { File, Paths } from 'expo-file-system';
import { createJpegBytes } from '../gateways/media-samples';

const PHOTO_SIZE = { width: 3000, height: 4000 };

function createPickerResult(uri: string) {
  return { canceled: false, assets: [{ uri, ...PHOTO_SIZE }] };
}

export const imagePickerMock = {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};

interface MockImage {
  uri: string;
  width: number;
  height: number;
}

/** The saved file's name and content record its source and size, such as `file:///gallery-384x512.jpeg`. */
function manipulate(source: string | MockImage) {
  const image = typeof source === 'string' ? { uri: source, ...PHOTO_SIZE } : source;
  return {
    resize(size: { width?: number; height?: number }) {
      const scale = size.width ? size.width / image.width : (size.height ?? image.height) / image.height;
      return manipulate({
        uri: image.uri,
        width: Math.round(image.width * scale),
        height: Math.round(image.height * scale),
      });
    },
    renderAsync: async () => ({
      ...image,
      async saveAsync({ format }: { format: string }) {
        const uri = `${image.uri}-${image.width}x${image.height}.${format}`;
        const file = new File(Paths.cache, uri.replace('file:///', ''));
        file.write(new Uint8Array(createJpegBytes(uri)));
        return { uri: file.uri };
      },
    }),
  };
}

export const imageManipulatorMock = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };

export function denyCamera(): void {
  imagePickerMock.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
}

export function setPendingPhoto(): void {
  imagePickerMock.getPendingResultAsync.mockResolvedValueOnce(createPickerResult('file:///pending'));
}

beforeEach(() => {
  imagePickerMock.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  imagePickerMock.launchCameraAsync.mockReset().mockResolvedValue(createPickerResult('file:///camera'));
  imagePickerMock.launchImageLibraryAsync.mockReset().mockResolvedValue(createPickerResult('file:///gallery'));
  imagePickerMock.getPendingResultAsync.mockReset().mockResolvedValue(null);
});
