import type { Storyline } from './plant';

export const maintenance: Storyline = () => undefined;
