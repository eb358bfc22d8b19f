import { useContext, type ComponentType } from 'react';
import { FeaturesContext } from '../feature';

/** A place in a screen that later features can fill. */
export interface Slot<Props extends object> {
  /** Draws whatever fills the slot. */
  Fills: ComponentType<Props>;
  /** For a feature's `fills`. Lower places come first. */
  fill(component: ComponentType<Props>, place?: number): Fill;
}

export interface Fill {
  slot: object;
  component: ComponentType<never>;
  place: number;
}

export function createSlot<Props extends object = object>(): Slot<Props> {
  function Fills(props: Props) {
    return useContext(FeaturesContext)
      .flatMap((feature) => feature.fills ?? [])
      .filter((fill) => fill.slot === slot)
      .sort((a, b) => a.place - b.place)
      .map(({ component }, index) => {
        const Part = component as ComponentType<Props>;
        return <Part key={index} {...props} />;
      });
  }
  const slot: Slot<Props> = {
    Fills,
    fill: (component, place = 0) => ({ slot, component: component as ComponentType<never>, place }),
  };
  return slot;
}
