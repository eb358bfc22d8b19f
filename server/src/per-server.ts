import type { Services } from './services';

/** State that several features of one server share, made when it is first asked for. */
export function perServer<State>(create: (services: Services) => State) {
  const states = new WeakMap<Services, State>();
  return (services: Services): State => {
    let state = states.get(services);
    if (state === undefined) states.set(services, (state = create(services)));
    return state;
  };
}
