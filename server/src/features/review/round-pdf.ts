import type { RoundRecord } from '@icm/domain/review/commands';
import { asCorrected, type CorrectedAnswer } from '@icm/domain/review/corrections';
import {
  describeSignOff,
  describeVisit,
  notesOn,
  standingValue,
  type Wording,
} from '@icm/domain/review/describe';
import { exceptionNames, listExceptions } from '@icm/domain/review/exceptions';
import {
  answersOf,
  photosAt,
  type RecordedStop,
  type Submission,
} from '@icm/domain/submissions/submission';
import { counted } from '@icm/domain/text/count';
import { formatSiteTime } from '@icm/domain/time/site-time';
import {
  pdfColors,
  pdfFacts,
  pdfHeading,
  pdfHint,
  pdfImages,
  pdfTable,
  type PdfContent,
} from '../../files/pdf-blocks';

export interface Printout extends RoundRecord, Wording {
  photos: Map<string, Buffer>;
}

const columns = [
  { title: 'Field', width: 140 },
  { title: 'Answer', width: 120 },
  { title: 'Time', width: 32 },
  { title: 'Notes' },
];

function answerRow(answer: CorrectedAnswer, wording: Wording): PdfContent[] {
  const { finding } = answer;
  const value = standingValue(answer, wording.units);
  const color = finding === 'alarm' ? pdfColors.alarm : pdfColors.warning;
  return [
    answer.label,
    finding ? { text: `${value} · ${exceptionNames[finding]}`, bold: true, color } : value,
    answer.value === null ? '' : formatSiteTime(answer.entered_at, wording.timezone, 'time'),
    notesOn(answer, wording).join('\n'),
  ];
}

function isBrief(row: PdfContent[]) {
  const content = JSON.stringify(row);
  return content.length < 160 && !content.includes('\\n');
}

function stopSection(stop: RecordedStop, place: number, printout: Printout): PdfContent[] {
  const rows = answersOf(stop).map((answer) =>
    answerRow(asCorrected(answer, printout.corrected), printout),
  );
  const images = photosAt(stop).flatMap((id) => printout.photos.get(id) ?? []);
  const absent = photosAt(stop).length - images.length;
  const stack = [
    pdfHeading(`${place}. ${stop.asset_name} (${stop.asset_tag})`),
    pdfHint(`${describeVisit(stop)} · Form version ${stop.form_version}`),
    rows.length > 0 ? pdfTable(columns, rows) : [],
  ];
  // pdfmake drops an unbreakable block that is taller than a page.
  const isShort = rows.length <= 8 && rows.every(isBrief);
  return [
    { stack, unbreakable: isShort },
    pdfImages(images),
    absent > 0 ? pdfHint(`Not in this copy: ${counted(absent, 'photo')}.`) : [],
  ];
}

function submissionSection(submission: Submission, printout: Printout): PdfContent[] {
  const { round, timezone, nameOf } = printout;
  const at = (time: string | null) => time && formatSiteTime(time, timezone, 'dateAndTime');
  const opening: PdfContent = {
    stack: [pdfHeading('Another submission of this round')],
    pageBreak: 'before',
  };
  return [
    submission.is_primary ? [] : opening,
    pdfFacts({
      Operator: nameOf(submission.submitted_by),
      Due: round.schedule_id ? at(round.due_at) : 'On demand',
      Started: submission.is_primary ? at(round.started_at) : null,
      Finished: at(submission.submitted_at),
      Received: at(submission.received_at),
      Exceptions:
        listExceptions(submission)
          .map(({ label }) => label)
          .join(', ') || 'None',
      Review: describeSignOff(submission, printout),
    }),
    ...submission.stops.flatMap((stop, index) => stopSection(stop, index + 1, printout)),
  ];
}

export const roundContent = (printout: Printout) =>
  printout.submissions.flatMap((submission) => submissionSection(submission, printout));
