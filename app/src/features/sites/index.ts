import type { AppFeature } from '../../feature';
import { settingsSlot } from '../users/slots';
import { SiteCard } from './site-card';

export const sitesFeature: AppFeature = { fills: [settingsSlot.fill(SiteCard, 50)] };
