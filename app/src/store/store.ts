import { combineReducers, configureStore, createAction, type Action } from '@reduxjs/toolkit';
import { emptyCache, type Cache } from './cache';

export interface Status {
  /** `outdated`: the server needs another version of the app. */
  link: 'connecting' | 'online' | 'offline' | 'outdated' | 'signed_out';
  /** Whether the WebSocket is open. Without it the app polls. */
  isLive: boolean;
  /** The server's time at the last contact. */
  lastContact: number | null;
  /** When this tab last made sure that the server had lost none of the person's commands. */
  checked: { epoch: string; at: number } | null;
  /** The server's clock minus the device's. */
  clockOffset: number;
  /** Why the last write to the device failed, until one succeeds. */
  storageError: string | null;
  /** Work that waits outside the outbox: photos, which have a queue of their own. */
  unsentFiles: number;
}

const initialStatus: Status = {
  link: 'connecting',
  isLive: false,
  lastContact: null,
  checked: null,
  clockOffset: 0,
  storageError: null,
  unsentFiles: 0,
};

type ShelfContents = Readonly<Record<string, Readonly<Record<string, unknown>>>>;

export const cacheChanged = createAction<Cache>('cache/changed');
export const statusChanged = createAction<Partial<Status>>('status/changed');
export const shelvesChanged = createAction<ShelfContents>('shelves/changed');

// Plain reducers and no middleware: Immer and the development checks would walk every record.
const reducer = combineReducers({
  cache: (cache: Cache = emptyCache, action: Action) =>
    cacheChanged.match(action) ? action.payload : cache,
  status: (status: Status = initialStatus, action: Action) =>
    statusChanged.match(action) ? { ...status, ...action.payload } : status,
  shelves: (shelves: ShelfContents = {}, action: Action) =>
    shelvesChanged.match(action) ? { ...shelves, ...action.payload } : shelves,
});

export const createStore = () =>
  configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false, thunk: false }),
  });

export type Store = ReturnType<typeof createStore>;
export type State = ReturnType<typeof reducer>;
