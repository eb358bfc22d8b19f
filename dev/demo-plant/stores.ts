import type { Storyline } from './plant';

export const stores: Storyline = () => undefined;
