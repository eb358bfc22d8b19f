import type { SectionName } from './sections';
import { createSlot } from './slots';

/** Above the content of every screen. */
export const bannerSlot = createSlot();

/** Beside a section's name or icon, for a count that needs attention. */
export const sectionBadgeSlot = createSlot<{ section: SectionName }>();

/** Mounted once while a site is open, for parts that draw nothing or draw over everything. */
export const backgroundSlot = createSlot();
