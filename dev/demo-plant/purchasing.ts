import type { Storyline } from './plant';

export const purchasing: Storyline = () => undefined;
