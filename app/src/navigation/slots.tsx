import { weakMapMemoize } from '@reduxjs/toolkit';
import { useContext, type ComponentType } from 'react';
import { FeaturesContext, type AppFeature } from '../feature';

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
  const partsIn = weakMapMemoize((features: AppFeature[]) =>
    features
      .flatMap((feature) => feature.fills ?? [])
      .filter((fill) => fill.slot === slot)
      .sort((a, b) => a.place - b.place)
      .map(({ component }) => component as ComponentType<Props>),
  );
  function Fills(props: Props) {
    return partsIn(useContext(FeaturesContext)).map((Part, index) => (
      <Part key={index} {...props} />
    ));
  }
  const slot: Slot<Props> = {
    Fills,
    fill: (component, place = 0) => ({ slot, component: component as ComponentType<never>, place }),
  };
  return slot;
}
