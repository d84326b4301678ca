import { z } from 'zod';
import { audienceSchema } from '@/domain/alert';
import type { AlertCategory } from '@/domain/alert-presets';
import { newAlertFieldsSchema } from '@/domain/api/alert-endpoints';
import { severitySchema } from '@/domain/severity';
import type { KeyValueStorage } from '@/lib/user-storage';

const STORAGE_KEY = 'new-alert-draft';

const photoSchema = z.object({ uri: z.string(), mime: z.string() }).nullable();

export const newAlertFormSchema = newAlertFieldsSchema.extend({ photo: photoSchema });
export type AlertDraft = z.input<typeof newAlertFormSchema>;

/** Checks types only, since a draft may be incomplete or too long. */
const storedDraftSchema = z.object({
  title: z.string(),
  text: z.string(),
  severity: severitySchema,
  category: z.string(),
  audience: audienceSchema,
  photo: photoSchema,
});

export function createEmptyDraft(categories: readonly AlertCategory[]): AlertDraft {
  return { title: '', text: '', severity: 'major', category: categories[0]?.name, audience: 'on_duty', photo: null };
}

export function hasContent({ title, text, photo }: AlertDraft): boolean {
  return Boolean(title.trim() || text?.trim() || photo);
}

/** Resolves to null when no draft is stored or it cannot be read: a draft must never keep the form from opening. */
export function loadDraft(storage: KeyValueStorage): Promise<AlertDraft | null> {
  return storage
    .getItem(STORAGE_KEY)
    .then((json) => (json === null ? null : storedDraftSchema.parse(JSON.parse(json))))
    .catch(() => null);
}

export function removeDraft(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

export function saveDraft(storage: KeyValueStorage, draft: AlertDraft): Promise<void> {
  return hasContent(draft) ? storage.setItem(STORAGE_KEY, JSON.stringify(draft)) : removeDraft(storage);
}
