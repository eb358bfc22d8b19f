import type { Storyline } from './plant';

export const rounds: Storyline = () => undefined;
