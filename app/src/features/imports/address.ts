import type { ImportKind } from '@icm/domain/imports/kinds';

export const importPath = '/settings/data/import';

export const importAddress = (kind: ImportKind) => `${importPath}?kind=${kind}`;
