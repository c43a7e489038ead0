import type { Area } from '../lib/domain/types/records';
import { wholeListQuery } from './query';

export const areasQuery = wholeListQuery<Area>('/areas');
