export type ProblemCode = 'empty' | 'tooLarge' | 'unrecognised' | 'cutOff' | 'badValue' | 'noReadings' | 'manyPatients';

/** Why a file is refused. `message` is English; a screen translates `code` with `row` and `value`. */
export type FileProblem = { code: ProblemCode; message: string; row?: number; value?: string };

export class FileRefusal extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly place: Pick<FileProblem, 'row' | 'value'> = {},
  ) {
    super(message);
  }
}

export const cutOff = (how: string): FileRefusal =>
  new FileRefusal('cutOff', `The file is cut off: ${how}. Export or copy it again.`);

export function badValue(row: number, text: string, expected: string): FileRefusal {
  const value = text.slice(0, 40);
  const message = `Row ${row} has ${JSON.stringify(value)} where ${expected} belongs. Correct it, or export the file again.`;
  return new FileRefusal('badValue', message, { row, value });
}

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** One of the file's dates as written, and the day that each possible order makes of it. */
export type DateQuestion = { example: string; choices: { order: DateOrder; date: string }[] };

export class AmbiguousDates extends Error {
  constructor(readonly question: DateQuestion) {
    const meanings = question.choices.map(({ order, date }) => `${date} (${order})`).join(' or ');
    super(`The order of day and month is ambiguous: "${question.example}" could be ${meanings}.`);
  }
}
