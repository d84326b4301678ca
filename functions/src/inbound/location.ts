import type { TriggerEvent } from '@/domain/inbound-event';

type Location = TriggerEvent['location'];

const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

function parseCoordinate(text: string | undefined, maxDegrees: number): number | undefined {
  const trimmedText = text?.trim().replace('\u2212', '-') ?? '';
  if (!DECIMAL_NUMBER.test(trimmedText)) return undefined;
  const degrees = Number(trimmedText.replace(',', '.'));
  return Math.abs(degrees) <= maxDegrees ? degrees : undefined;
}

/** Undefined unless both coordinates are decimal degrees within range. */
export function parseLocation(latText: string | undefined, lonText: string | undefined): Location {
  const lat = parseCoordinate(latText, 90);
  const lon = parseCoordinate(lonText, 180);
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** Reads "52.4,13.1", and with decimal commas "52,4;13,1", "52,4, 13,1" or "52,4,13,1". */
export function parseLocationPair(text: string | undefined): Location {
  const [, lat, lon] =
    /^([+-]?\d+(?:[.,]\d+)?)\s*[,; ]\s*([+-]?\d+(?:[.,]\d+)?)$/.exec(text?.slice(0, 100) ?? '') ?? [];
  return parseLocation(lat, lon);
}
