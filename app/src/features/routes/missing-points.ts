import { assets } from '@icm/domain/assets/asset';
import { formTemplates } from '@icm/domain/forms/form-template';
import { describeMissingPoint, fieldResolver, lacksPoint } from '@icm/domain/forms/resolve';
import type { NewStop } from '@icm/domain/routes/commands';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useLookup, useStoreValue } from '../../store/hooks';
import { selectPoints } from '../forms/point-names';

const selectResolver = createSelector([selectPoints], fieldResolver);

/** Gives a function that says which point a stop lacks for its form, if any. */
export function useMissingPoint() {
  const resolve = useStoreValue(selectResolver);
  const [formOf, assetOf] = [useLookup(formTemplates), useLookup(assets)];
  return useCallback(
    ({ asset_id, form_template_id }: NewStop) => {
      const field = resolve(formOf(form_template_id)?.fields ?? [], asset_id).find(lacksPoint);
      return field && describeMissingPoint(field, assetOf(asset_id)?.tag ?? '');
    },
    [resolve, formOf, assetOf],
  );
}
