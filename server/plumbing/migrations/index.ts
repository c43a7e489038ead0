import type { DatabaseKind } from '../db/database';
import { initial } from './001-initial';

/** A migration's number is its place here. Add to the end, and never edit a released one. */
export const MIGRATIONS: ((kind: DatabaseKind) => string[])[] = [initial];
