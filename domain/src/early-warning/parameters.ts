import { day, hour } from '../time/durations';

/** The one set of parameters for every machine. docs/early-warning.md gives the method. */
export const parameters = {
  learningMs: 48 * hour,
  learningReadings: 30,
  /** A lone reading this many deviations out is a glitch, and is not learned from. */
  glitch: 12,
  /** No single reading counts for more than this many deviations. */
  clip: 6,

  /** The weight of the newest reading in the smoothed surprise. */
  surpriseSmoothing: 0.2,
  surpriseThreshold: 3.5,
  /** For the root mean square of at least `jointPoints` points' surprises. */
  jointThreshold: 2.1,
  jointPoints: 3,
  /** How quickly, per reading, a quiet machine's habits are taken as normal. */
  biasAdaptation: 0.002,
  varianceAdaptation: 0.004,
  /** Larger surprises teach no more than this one, or a fault would soon look normal. */
  adaptationClip: 3,

  levelSmoothing: 0.1,
  /** Half the width of the normal band, in deviations. */
  bandWidth: 3,
  /** The band widens by this factor at most, so that no drift is too slow to notice. */
  bandGrowth: 3,
  /** An excursion proves harmless by coming back. Until then it widens the band only this much. */
  unprovenGrowth: 2,
  /** A level means little until the machine has warmed up and been through a day and a night. */
  bandAfterMs: day,

  readingsToRaise: 10,
  readingsToClear: 3,
  /** The share of a threshold below which a point is calm again. */
  calm: 0.8,
  /** People are told again when a point is this many times as far from normal as they last heard. */
  worsening: 3,
};
