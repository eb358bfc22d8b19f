/** The symbol that is shown, then other ways in which people write it. */
type Spellings = [string, ...string[]];

interface UnitPair {
  metric: Spellings;
  imperial: Spellings;
  /** imperial = metric × scale + offset */
  scale: number;
  offset?: number;
}

const pascalsPerPsi = 6894.757293168;
const metresPerFoot = 0.3048;
const millimetresPerInch = 25.4;
const litresPerUsGallon = 3.785411784;
const kilogramsPerPound = 0.45359237;

/** Where several pairs share an imperial unit, the first gives its metric counterpart. */
export const unitPairs: UnitPair[] = [
  {
    metric: ['°C', '℃', 'ºC', 'degC', 'deg C', 'C'],
    imperial: ['°F', '℉', 'ºF', 'degF', 'deg F', 'F'],
    scale: 1.8,
    offset: 32,
  },
  { metric: ['Δ°C'], imperial: ['Δ°F'], scale: 1.8 },
  { metric: ['bar', 'Bar', 'BAR'], imperial: ['psi', 'PSI'], scale: 1e5 / pascalsPerPsi },
  { metric: ['barg'], imperial: ['psig', 'PSIG'], scale: 1e5 / pascalsPerPsi },
  { metric: ['kPa', 'kpa'], imperial: ['psi'], scale: 1e3 / pascalsPerPsi },
  { metric: ['MPa'], imperial: ['psi'], scale: 1e6 / pascalsPerPsi },
  { metric: ['mm/s'], imperial: ['in/s', 'ips'], scale: 1 / millimetresPerInch },
  { metric: ['µm', 'μm', 'um'], imperial: ['mil', 'mils'], scale: 1 / millimetresPerInch },
  { metric: ['mm'], imperial: ['in'], scale: 1 / millimetresPerInch },
  { metric: ['cm'], imperial: ['in'], scale: 10 / millimetresPerInch },
  { metric: ['m'], imperial: ['ft'], scale: 1 / metresPerFoot },
  { metric: ['m/s'], imperial: ['ft/s'], scale: 1 / metresPerFoot },
  { metric: ['L', 'l'], imperial: ['US gal'], scale: 1 / litresPerUsGallon },
  { metric: ['m³', 'm3'], imperial: ['ft³', 'ft3'], scale: 1 / metresPerFoot ** 3 },
  {
    metric: ['m³/h', 'm3/h'],
    imperial: ['US gpm', 'gpm', 'GPM'],
    scale: 1000 / 60 / litresPerUsGallon,
  },
  { metric: ['L/min', 'l/min'], imperial: ['US gpm'], scale: 1 / litresPerUsGallon },
  { metric: ['L/s', 'l/s'], imperial: ['US gpm'], scale: 60 / litresPerUsGallon },
  { metric: ['kg'], imperial: ['lb', 'lbs'], scale: 1 / kilogramsPerPound },
  { metric: ['kg/h'], imperial: ['lb/h'], scale: 1 / kilogramsPerPound },
];
