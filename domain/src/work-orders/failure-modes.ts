import { z } from 'zod';

/** The failure modes of ISO 14224 that apply to most plant, under the standard's codes. */
export const failureModeNames = {
  AIR: 'Abnormal instrument reading',
  BRD: 'Breakdown',
  DOP: 'Delayed operation',
  ELP: 'External leakage, process medium',
  ELU: 'External leakage, utility medium',
  ERO: 'Erratic output',
  FTC: 'Failure to close on demand',
  FTO: 'Failure to open on demand',
  FTS: 'Failure to start on demand',
  STP: 'Failure to stop on demand',
  HIO: 'High output',
  INL: 'Internal leakage',
  LOO: 'Low output',
  SER: 'Minor in-service problem',
  NOI: 'Noise',
  OHE: 'Overheating',
  PDE: 'Parameter deviation',
  PLU: 'Plugged or choked',
  UST: 'Spurious stop',
  STD: 'Structural deficiency',
  VIB: 'Vibration',
  OTH: 'Other',
  UNK: 'Unknown',
};
export type FailureMode = keyof typeof failureModeNames;

export const failureModeSchema = z.enum(Object.keys(failureModeNames) as FailureMode[]);

export const describeFailureMode = (code: FailureMode) => `${failureModeNames[code]} (${code})`;
