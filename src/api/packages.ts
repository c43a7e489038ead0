import type { Package } from '../lib/domain/types/records';
import { wholeListQuery } from './query';

export const packagesQuery = wholeListQuery<Package>('/packages');
