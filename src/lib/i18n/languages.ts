import type { Translation } from './en';
import { es } from './es';
import { hi } from './hi';

/** The languages other than English: their texts, or else how to download them. */
export type Languages = Record<'hi' | 'es', Translation | (() => Promise<Translation>)>;

export const languages: Languages = { hi, es };
