/** The two routes that read a collection. */
export const reading = (path, rank) => ({ [`GET ${path}`]: rank, [`GET ${path}/:id`]: rank });

/** The three routes that add to, edit and delete from a collection. */
export const writing = (path, rank) => ({
  [`POST ${path}`]: rank,
  [`PATCH ${path}/:id`]: rank,
  [`DELETE ${path}/:id`]: rank,
});
