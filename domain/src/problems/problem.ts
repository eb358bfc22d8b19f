import type { z } from 'zod';

export interface FieldError {
  /** A dotted path into the input, such as `lines.0.qty`. Empty for the input as a whole. */
  field: string;
  message: string;
}

/** An RFC 9457 problem document. */
export interface ProblemDocument {
  type: string;
  status: number;
  title: string;
  /** Worded for the person who will read it. */
  detail: string;
  errors: FieldError[];
  retry_after_s?: number;
}

const typePrefix = 'urn:icm:problem:';

export class Problem extends Error {
  constructor(readonly document: ProblemDocument) {
    super(document.detail);
  }

  get status() {
    return this.document.status;
  }

  get code() {
    return this.document.type.slice(typePrefix.length);
  }
}

interface Particulars {
  /** The field beside which the app shows the detail. */
  field?: string;
  errors?: FieldError[];
  retryAfterSeconds?: number;
}

/** Only the catalogue in this folder calls this, so that every message is found in one place. */
export function problem(status: number, code: string, detail: string, more: Particulars = {}) {
  return new Problem({
    type: typePrefix + code,
    status,
    title: code.charAt(0).toUpperCase() + code.slice(1).replaceAll('-', ' '),
    detail,
    errors: more.errors ?? (more.field ? [{ field: more.field, message: detail }] : []),
    retry_after_s: more.retryAfterSeconds,
  });
}

const mostErrorsReported = 100;

export function fieldErrors(error: z.ZodError): FieldError[] {
  return error.issues
    .slice(0, mostErrorsReported)
    .map(({ path, message }) => ({ field: path.join('.'), message }));
}
