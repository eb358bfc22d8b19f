import { allows, everyone, type Role } from '@icm/domain/api/access';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { FeaturesContext, type AppFeature, type ScreenDefinition } from '../feature';
import { useMe } from '../session/hooks';
import { sections, type SectionName } from './sections';

export const ScreenContext = createContext<ScreenDefinition | null>(null);

/** A page's address, without the optional id of what is selected in it. */
export const addressOf = ({ path }: ScreenDefinition) => path.replace(/\/:\w+\?$/, '');

const pagesIn = weakMapMemoize(
  (features: AppFeature[], role: Role, name: SectionName): readonly ScreenDefinition[] =>
    features
      .flatMap((feature) => feature.screens ?? [])
      .filter(
        ({ section, listedAt, access = everyone }) =>
          section === name && listedAt !== undefined && allows(access, role),
      )
      .sort((a, b) => (a.listedAt ?? 0) - (b.listedAt ?? 0)),
);

/** Gives the top-level pages of a section that this person may open. */
export function usePagesOf() {
  const [features, { role }] = [useContext(FeaturesContext), useMe()];
  return (name: SectionName) => pagesIn(features, role, name);
}

/** The sections in which this person has a page, each with the address of its first. */
export function useSections() {
  const pagesOf = usePagesOf();
  return sections.flatMap((section) => {
    const [first] = pagesOf(section.name);
    return first ? [{ ...section, address: addressOf(first) }] : [];
  });
}
