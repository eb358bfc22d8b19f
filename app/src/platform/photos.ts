export type Photos = object;
