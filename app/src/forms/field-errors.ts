import type { FieldError } from '@icm/domain/problems/problem';
import { useEffect } from 'react';

/** Every message in a tree of react-hook-form errors, with the path of its field. */
export function listErrors(errors: unknown, path: string[] = []): FieldError[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string')
    return [{ field: path.join('.'), message: errors.message }];
  return Object.entries(errors).flatMap(([key, inner]) => listErrors(inner, [...path, key]));
}

const fieldsOnScreen = new Set<{ control: object; name: string }>();

/** Declares that a component shows the errors at and under a name, so the form's banner need not. */
export function useShowsErrors(control: object, name: string) {
  useEffect(() => {
    const field = { control, name };
    fieldsOnScreen.add(field);
    return () => void fieldsOnScreen.delete(field);
  }, [control, name]);
}

export const isShownAtField = (control: object, { field }: FieldError) =>
  [...fieldsOnScreen].some(
    (shown) => shown.control === control && `${field}.`.startsWith(`${shown.name}.`),
  );
