import {
  MAX_CATEGORY_LENGTH,
  MAX_PARAM_COUNT,
  MAX_PARAM_KEY_LENGTH,
  MAX_PARAM_VALUE_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/alert';
import type { TriggerEvent } from '@/domain/inbound-event';
import type { Source } from '@/domain/source';
import { truncateText } from '@/domain/text';
import type { NewAlert } from './create-alert';

const MAX_STORED_DEDUP_KEY_LENGTH = 1000;

export type TriggerFields = Required<
  Pick<NewAlert, 'title' | 'text' | 'severity' | 'category' | 'audience' | 'lat' | 'lon' | 'params' | 'dedupKey'>
>;

/** Applies the source's defaults and cuts every text to its limit, so that an ordinary event is never refused. */
export function normalizeTrigger(event: TriggerEvent, source: Source): TriggerFields {
  return {
    title: truncateText(event.title.trim().replace(/\s+/g, ' ') || `Alert from ${source.name}`, MAX_TITLE_LENGTH),
    text: truncateText(event.text?.trim() ?? '', MAX_TEXT_LENGTH),
    severity: event.severity ?? source.defaultSeverity,
    category: truncateText(event.category?.trim() || source.defaultCategory, MAX_CATEGORY_LENGTH),
    audience: event.audience ?? source.defaultAudience,
    lat: event.location?.lat ?? null,
    lon: event.location?.lon ?? null,
    params: (event.params ?? []).slice(0, MAX_PARAM_COUNT).map(({ key, value }) => ({
      key: truncateText(key, MAX_PARAM_KEY_LENGTH),
      value: truncateText(value, MAX_PARAM_VALUE_LENGTH),
    })),
    dedupKey: event.dedupKey ? truncateText(event.dedupKey, MAX_STORED_DEDUP_KEY_LENGTH) : null,
  };
}
