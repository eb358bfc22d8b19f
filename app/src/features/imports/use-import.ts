import { importFile, importProgressed } from '@icm/domain/imports/commands';
import type { ImportKind } from '@icm/domain/imports/kinds';
import { importReportSchema, type ImportReport, type Question } from '@icm/domain/imports/report';
import { tooLarge } from '@icm/domain/problems/general';
import { Problem } from '@icm/domain/problems/problem';
import { useEffect, useState } from 'react';
import type { PickedFile } from '../../platform/files';
import { useSession } from '../../session/context';

export type Options = Record<string, string | boolean | undefined>;

export interface Upload {
  file: PickedFile;
  options: Options;
  /** Those that are answered stay, so that an answer can be changed. */
  questions: Question[];
  /** The newest that the server gave. It is out of date while a request is under way. */
  report?: ImportReport;
  stage: 'checking' | 'checked' | 'importing' | 'imported' | 'failed';
  failure?: string;
  requestId: string;
  fraction: number;
}

/** A refusal carries a report too. */
function reportInRefusal(error: unknown) {
  if (!(error instanceof Problem) || error.code !== 'file-refused') throw error;
  return importReportSchema.parse(error.document);
}

const merged = (...questions: Question[]) => [
  ...new Map(questions.map((one) => [one.parameter, one])).values(),
];

/** Takes a file from being picked, through a preview after each change, to being imported. */
export function useImport(kind: ImportKind) {
  const { api, platform, sync } = useSession();
  const [upload, setUpload] = useState<Upload>();
  const endpoint = importFile[kind];

  useEffect(
    () =>
      sync.socket.on(importProgressed, ({ id, fraction }) =>
        setUpload((now) => (now?.requestId === id ? { ...now, fraction } : now)),
      ),
    [sync],
  );

  async function send(
    next: Pick<Upload, 'file' | 'options' | 'questions' | 'report'>,
    dry_run: boolean,
  ) {
    const requestId = platform.randomId();
    const finish = (outcome: Partial<Upload>) =>
      setUpload((now) => (now?.requestId === requestId ? { ...now, ...outcome } : now));
    setUpload({ ...next, requestId, fraction: 0, stage: dry_run ? 'checking' : 'importing' });
    try {
      const input = { ...next.options, suggest: true, dry_run, progress_id: requestId };
      const file = { content: next.file.content, mediaType: 'application/octet-stream' };
      const report = await api.call(endpoint, input, { file }).catch(reportInRefusal);
      const isIn = !dry_run && report.errors.length === 0;
      if (isIn) await sync.pull();
      finish({
        report,
        questions: merged(...next.questions, ...report.questions),
        stage: isIn ? 'imported' : 'checked',
      });
    } catch (error) {
      finish({ stage: 'failed', failure: (error as Error).message });
    }
  }

  async function pick() {
    const file = await platform.files.pick();
    if (!file) return;
    const { maxBodyBytes = Infinity } = endpoint;
    if (file.content.size > maxBodyBytes) throw tooLarge(maxBodyBytes);
    // A file that comes back corrected keeps its mapping and answers.
    const kept = upload?.file.name === file.name ? upload : { options: {}, questions: [] };
    void send({ ...kept, file }, true);
  }

  return {
    upload,
    pick,
    revise: (change: Options) =>
      void (upload && send({ ...upload, options: { ...upload.options, ...change } }, true)),
    apply: () => upload && send(upload, false),
    discard: () => setUpload(undefined),
  };
}

/** What each part of the review takes. */
export interface ReviewProps {
  kind: ImportKind;
  upload: Upload;
  report: ImportReport;
  revise: (change: Options) => void;
}
