import type { Storyline } from './plant';

export const handovers: Storyline = () => undefined;
