import type { AppFeature } from '../../feature';
import { keepTrends, viewedShelf } from './kept-trends';

export const trendsFeature: AppFeature = { shelves: [viewedShelf], whileInUse: keepTrends };
