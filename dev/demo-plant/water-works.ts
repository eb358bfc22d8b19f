import type { Limits } from '@icm/domain/points/limits';

// An invented water works. Nothing here was measured at a real plant.

export interface PointPlan extends Partial<Limits> {
  name: string;
  unit: string;
  normal: number;
  /** The standard deviation of a healthy reading. */
  noise: number;
  decimals: number;
  /** Whether a critical machine has a wireless sensor here. */
  wireless?: boolean;
}

const vibration = {
  name: 'Drive-end vibration',
  unit: 'mm/s',
  normal: 2.1,
  noise: 0.12,
  decimals: 2,
  high_warn: 4.5,
  high_alarm: 7.1,
  wireless: true,
};
const bearing = {
  name: 'Bearing temperature',
  unit: '°C',
  normal: 48,
  noise: 0.9,
  decimals: 1,
  high_warn: 70,
  high_alarm: 85,
  wireless: true,
};
const pressure = {
  name: 'Discharge pressure',
  unit: 'bar',
  normal: 4.2,
  noise: 0.1,
  decimals: 1,
  low_warn: 2.5,
  high_warn: 6,
  high_alarm: 7,
};
const current = {
  name: 'Motor current',
  unit: 'A',
  normal: 16,
  noise: 0.4,
  decimals: 1,
  high_warn: 22,
  high_alarm: 26,
  wireless: true,
};
const turbidity = {
  name: 'Turbidity',
  unit: 'NTU',
  normal: 0.11,
  noise: 0.012,
  decimals: 3,
  high_warn: 0.3,
  high_alarm: 1,
  wireless: true,
};

export const pointsByType: Record<string, PointPlan[]> = {
  Pump: [pressure, bearing, vibration],
  Blower: [
    {
      name: 'Outlet temperature',
      unit: '°C',
      normal: 68,
      noise: 1.2,
      decimals: 1,
      high_warn: 85,
      high_alarm: 95,
      wireless: true,
    },
    vibration,
  ],
  Screen: [
    {
      name: 'Differential level',
      unit: 'mm',
      normal: 120,
      noise: 9,
      decimals: 0,
      high_warn: 300,
      high_alarm: 450,
      wireless: true,
    },
  ],
  Mixer: [current],
  Scraper: [current],
  Filter: [
    turbidity,
    {
      name: 'Head loss',
      unit: 'm',
      normal: 0.9,
      noise: 0.08,
      decimals: 2,
      high_warn: 1.8,
      high_alarm: 2.2,
    },
  ],
  Tank: [
    {
      name: 'Level',
      unit: '%',
      normal: 62,
      noise: 3,
      decimals: 0,
      low_alarm: 10,
      low_warn: 20,
      high_warn: 92,
      high_alarm: 97,
    },
  ],
  'Dosing pump': [
    {
      name: 'Dose rate',
      unit: 'L/h',
      normal: 34,
      noise: 0.9,
      decimals: 1,
      low_warn: 20,
      high_warn: 50,
    },
  ],
  Generator: [
    {
      name: 'Battery voltage',
      unit: 'V',
      normal: 26.5,
      noise: 0.1,
      decimals: 1,
      low_alarm: 21,
      low_warn: 22.5,
    },
  ],
};

type Machines = [
  type: string,
  letters: string,
  firstNumber: number,
  count: number,
  criticality: number,
];

/** Area, then unit, then its machines. */
export const layout: Record<string, Record<string, Machines[]>> = {
  Intake: {
    Screens: [
      ['Screen', 'S', 101, 3, 4],
      ['Valve', 'V', 101, 6, 2],
    ],
    'Raw water pumps': [
      ['Pump', 'P', 101, 4, 5],
      ['Valve', 'V', 111, 8, 2],
    ],
  },
  Aeration: {
    'Blower house': [
      ['Blower', 'B', 201, 3, 4],
      ['Valve', 'V', 201, 6, 2],
    ],
    Clarifiers: [
      ['Mixer', 'M', 201, 2, 4],
      ['Mixer', 'M', 203, 2, 3],
      ['Scraper', 'SC', 201, 4, 3],
    ],
  },
  Filtration: {
    'Filter gallery': [
      ['Filter', 'F', 301, 6, 4],
      ['Valve', 'V', 301, 24, 2],
    ],
    Backwash: [
      ['Pump', 'P', 301, 2, 3],
      ['Blower', 'B', 301, 2, 3],
      ['Tank', 'T', 301, 1, 3],
    ],
  },
  Dosing: {
    Coagulant: [
      ['Dosing pump', 'DP', 401, 3, 3],
      ['Tank', 'T', 401, 2, 3],
      ['Valve', 'V', 401, 4, 1],
    ],
    Disinfection: [
      ['Dosing pump', 'DP', 411, 3, 5],
      ['Tank', 'T', 411, 2, 3],
      ['Valve', 'V', 411, 4, 2],
    ],
  },
  'High lift': {
    'Pump hall': [
      ['Pump', 'P', 501, 5, 5],
      ['Valve', 'V', 501, 10, 3],
    ],
    'Standby power': [
      ['Generator', 'G', 501, 2, 4],
      ['Tank', 'T', 501, 1, 2],
    ],
  },
  Sludge: {
    Thickeners: [
      ['Scraper', 'SC', 601, 2, 2],
      ['Tank', 'T', 601, 2, 2],
      ['Valve', 'V', 601, 8, 1],
    ],
    Dewatering: [
      ['Pump', 'P', 601, 3, 2],
      ['Mixer', 'M', 601, 2, 2],
      ['Valve', 'V', 611, 6, 1],
    ],
  },
};

export const sensorsFromCriticality = 4;
