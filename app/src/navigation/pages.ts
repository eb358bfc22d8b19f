import { allows, everyone } from '@icm/domain/api/access';
import { createContext, useContext } from 'react';
import { FeaturesContext, type ScreenDefinition } from '../feature';
import { useMe } from '../session/hooks';
import { sections, type SectionName } from './sections';

export const ScreenContext = createContext<ScreenDefinition | null>(null);

/** A page's address, without the optional id of what is selected in it. */
export const addressOf = ({ path }: ScreenDefinition) => path.replace(/\/:\w+\?$/, '');

/** Gives the top-level pages of a section that this person may open. */
export function usePagesOf() {
  const { role } = useMe();
  const screens = useContext(FeaturesContext).flatMap((feature) => feature.screens ?? []);
  return (name: SectionName) =>
    screens
      .filter(
        ({ section, listedAt, access = everyone }) =>
          section === name && listedAt !== undefined && allows(access, role),
      )
      .sort((a, b) => (a.listedAt ?? 0) - (b.listedAt ?? 0));
}

/** The sections in which this person has a page, each with the address of its first. */
export function useSections() {
  const pagesOf = usePagesOf();
  return sections.flatMap((section) => {
    const [first] = pagesOf(section.name);
    return first ? [{ ...section, address: addressOf(first) }] : [];
  });
}
