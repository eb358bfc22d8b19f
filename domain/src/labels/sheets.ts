const inch = 25.4;

const papers = {
  A4: { width: 210, height: 297 },
  Letter: { width: 8.5 * inch, height: 11 * inch },
};

/** Common sheets of sticky labels, in millimetres. Each grid is centred on its paper. */
export const labelSheets = {
  a4: { paper: 'A4', like: 'L7160', columns: 3, rows: 7, width: 63.5, height: 38.1, gap: 2.54 },
  'a4-large': {
    paper: 'A4',
    like: 'L7165',
    columns: 2,
    rows: 4,
    width: 99.1,
    height: 67.7,
    gap: 2.5,
  },
  letter: {
    paper: 'Letter',
    like: '5160',
    columns: 3,
    rows: 10,
    width: 2.625 * inch,
    height: inch,
    gap: inch / 8,
  },
  'letter-large': {
    paper: 'Letter',
    like: '5163',
    columns: 2,
    rows: 5,
    width: 4 * inch,
    height: 2 * inch,
    gap: 0.1875 * inch,
  },
} as const;
export type LabelSheetName = keyof typeof labelSheets;
export type LabelSheet = (typeof labelSheets)[LabelSheetName];

export const labelSheetNames = Object.keys(labelSheets) as LabelSheetName[];

export const labelsPerPage = ({ columns, rows }: LabelSheet) => columns * rows;

/** The top left corner of the label at this place on a page, counting along the rows from 0. */
export function cornerOf({ paper, columns, rows, width, height, gap }: LabelSheet, place: number) {
  const left = (papers[paper].width - columns * (width + gap) + gap) / 2;
  const top = (papers[paper].height - rows * height) / 2;
  return {
    x: left + (place % columns) * (width + gap),
    y: top + Math.floor(place / columns) * height,
  };
}
