import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { ComponentType } from 'react';
import type { ApiClient } from '@/lib/api/api-client';
import { createRequiredContext } from '@/lib/required-context';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileSharer } from './file-sharer';
import type { MediaStore } from './media-store';
import type { NightMapProps } from './night-map';
import type { PasskeyClient } from './passkey-client';
import type { PushService } from './push-service';

/** Everything that the app takes from outside. Each entry point builds its own. */
export interface AppServices {
  /** The public URL of the API, ending in `/v1`. */
  apiUrl: string;
  api: ApiClient;
  auth: Auth;
  firestore: Firestore;
  push: PushService;
  mediaStore: MediaStore;
  billing: Billing;
  passkeys: PasskeyClient;
  fileSharer: FileSharer;
  NightMap: ComponentType<NightMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
