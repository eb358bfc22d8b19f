import { reading } from '../support/guard-lists';

export const lowestRank = { ...reading('/api/alerts', 'operator') };
