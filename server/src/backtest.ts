import { parseArgs } from 'node:util';
import { fileOptions } from '@icm/domain/imports/file-options';
import { backtest, reportAsJson, reportInWords } from './features/early-warning/backtest-report';
import { readRecording } from './features/early-warning/recording-file';
import { validated } from './http/input';
import { exitWith, StartupError } from './startup-errors';

const fewestRows = 5;

const usage = `Usage: npm run -s backtest -- [--learn N] [--json] FILE...

Runs early warning over recorded history. Each FILE is one machine's CSV or XLSX file:
the time, then a column for each point.

  --learn N  Learn from the first N rows, not from the first 48 hours and 30 readings.
  --json     Print one line of JSON for each file.

For a file that can be read in two ways:
  --date-order day-first|month-first
  --decimal-mark point|comma
  --encoding NAME, such as windows-1252`;

function readArguments() {
  try {
    const { values, positionals: files } = parseArgs({
      allowPositionals: true,
      options: {
        learn: { type: 'string' },
        json: { type: 'boolean' },
        help: { type: 'boolean' },
        'date-order': { type: 'string' },
        'decimal-mark': { type: 'string' },
        encoding: { type: 'string' },
      },
    });
    const learnRows = values.learn === undefined ? undefined : Number(values.learn);
    if (learnRows !== undefined && !(Number.isInteger(learnRows) && learnRows >= fewestRows)) {
      throw new Error(`--learn takes a whole number of rows, ${fewestRows} or more.`);
    }
    if (files.length === 0 && !values.help) throw new Error('Name at least one file.');
    const notation = validated(fileOptions, {
      date_order: values['date-order'],
      decimal_mark: values['decimal-mark'],
      encoding: values.encoding,
    });
    return { ...values, learnRows, files, notation };
  } catch (error) {
    return exitWith(new StartupError([(error as Error).message, '', usage]));
  }
}

const { files, learnRows, json, help, notation } = readArguments();
if (help) console.log(usage);

for (const file of files) {
  try {
    const recording = await readRecording(file, notation);
    const outcome = backtest(recording, learnRows);
    console.log(json ? reportAsJson(file, outcome) : reportInWords(file, outcome, recording));
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
