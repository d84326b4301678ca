import { z } from 'zod';
import { createNameSchema } from './primitives';

/** firestore.rules enforces the same limit. */
const MAX_DISPLAY_NAME_LENGTH = 80;

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH);

/** A phone number as typed. Only the server has the numbering plans that decide whether it exists. */
export const phoneInputSchema = z.string().trim().min(1, 'Enter your mobile number').max(64, 'This number is too long');

/** The ISO 3166-1 code of the country in which a number without a country code is resolved. */
export const regionSchema = z.string().trim().toUpperCase().length(2).nullish();
