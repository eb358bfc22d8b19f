import type { Access } from '@icm/domain/api/access';
import { createContext, type ComponentType } from 'react';
import type { SectionName } from './navigation/sections';
import type { Fill } from './navigation/slots';
import type { SessionExtension } from './session/session';
import type { State } from './store/store';

export interface ScreenDefinition {
  /** Its address, such as `/assets/:id?`. */
  path: string;
  title: string;
  section: SectionName;
  component: ComponentType;
  /** Who may open it. Use the `access` of the command or collection that it is for. */
  access?: Access;
  /** Makes it one of its section's top-level pages, at this place among them. */
  listedAt?: number;
  /** Hides a phone's tabs, for a screen that needs the whole height. */
  fullScreen?: boolean;
}

/** Everything that one feature adds to the app. */
export interface AppFeature extends SessionExtension {
  screens?: ScreenDefinition[];
  /** Parts that appear in the screens of features which do not know this one. */
  fills?: Fill[];
  /** Work that is begun on the device and sent only when finished. Sign-out names what is left. */
  drafts?: { noun: string; count: (state: State) => number };
}

export const FeaturesContext = createContext<AppFeature[]>([]);
