export const AMOUNT_FIELDS = ['left', 'right', 'total'] as const
export type AmountField = typeof AMOUNT_FIELDS[number]

/**
 * What a column holds. `date` completes a `start` that is only a time, `day` is the day that the
 * pump counts towards, and `startEpoch` is the start in epoch milliseconds.
 */
export type Field
  = | 'type' | 'date' | 'day' | 'start' | 'startEpoch' | 'end' | 'duration' | 'timeZone' | 'side' | 'note' | 'tags'
    | AmountField | `${AmountField}Unit`

export type DurationFormat = 'minutes' | 'seconds' | 'clock'

/** The layout of one app's export. Column names are in the form that `normalizeKeyword` returns, without their unit. */
export interface ImportSource {
  id: 'milkwell' | 'huckleberry' | 'baby_tracker' | 'nara_baby' | 'baby_buddy' | 'spreadsheet'
  /** The columns that identify the source. */
  signature: string[]
  /** The accepted column names of each field, in order of preference. */
  columnNames: [Field, ...string[]][]
  durationFormat: DurationFormat
  /** A left amount without a right one is the total of both sides. */
  isLoneLeftTotal?: boolean
}

function listSideColumnNames(side: 'left' | 'right'): string[] {
  return [side, side.charAt(0), ...['amount', 'volume', 'breast', 'side'].flatMap(noun => [`${side} ${noun}`, `${noun} ${side}`])]
}

/** The first source that fits a header applies. */
export const IMPORT_SOURCES: ImportSource[] = [
  {
    id: 'milkwell',
    signature: ['day', 'start', 'time zone'],
    columnNames: [
      ['day', 'day'],
      ['start', 'start'],
      ['end', 'end'],
      ['duration', 'duration min'],
      ['timeZone', 'time zone'],
      ['side', 'side'],
      ['left', 'left'],
      ['right', 'right'],
      ['total', 'total'],
      ['note', 'note'],
      ['tags', 'tags'],
    ],
    durationFormat: 'minutes',
  },
  {
    id: 'huckleberry',
    signature: ['type', 'start condition', 'end condition'],
    columnNames: [
      ['type', 'type'],
      ['start', 'start'],
      ['end', 'end'],
      ['duration', 'duration'],
      ['left', 'start condition'],
      ['right', 'end condition'],
      ['note', 'notes'],
    ],
    durationFormat: 'clock',
    isLoneLeftTotal: true,
  },
  {
    id: 'baby_tracker',
    signature: ['time', 'start side', 'total amount'],
    columnNames: [
      ['start', 'time'],
      ['duration', 'total duration min', 'total duration'],
      ['left', 'left amount'],
      ['right', 'right amount'],
      ['total', 'total amount'],
      ['note', 'note'],
    ],
    durationFormat: 'minutes',
  },
  {
    id: 'nara_baby',
    signature: ['type', 'start date time'],
    columnNames: [
      ['type', 'type'],
      ['start', 'start date time'],
      ['startEpoch', 'start date time epoch'],
      ['duration', 'pump duration seconds'],
      ['left', 'pump left volume'],
      ['leftUnit', 'pump left volume unit'],
      ['right', 'pump right volume'],
      ['rightUnit', 'pump right volume unit'],
      ['total', 'pump total volume'],
      ['totalUnit', 'pump total volume unit'],
      ['note', 'note'],
    ],
    durationFormat: 'seconds',
  },
  {
    id: 'baby_buddy',
    signature: ['child id', 'start', 'amount'],
    columnNames: [['start', 'start'], ['end', 'end'], ['total', 'amount'], ['note', 'notes'], ['tags', 'tags']],
    durationFormat: 'clock',
  },
  {
    id: 'spreadsheet',
    signature: [],
    columnNames: [
      ['type', 'activity', 'type'],
      ['date', 'date', 'start date', 'day'],
      ['start', 'start', 'start time', 'time', 'date time', 'date and time', 'datetime', 'timestamp', 'date'],
      ['end', 'end', 'end time'],
      ['duration', 'duration', 'duration min', 'duration mins', 'duration minutes', 'minutes', 'mins', 'min'],
      ['side', 'side', 'breast'],
      ['left', ...listSideColumnNames('left')],
      ['leftUnit', 'unit', 'units'],
      ['right', ...listSideColumnNames('right')],
      ['rightUnit', 'unit', 'units'],
      // Beside an amount column, "Total" is usually a running total.
      ['total', 'pumped', 'amount pumped', 'amount', 'volume', 'total', 'total amount', 'total volume', 'total pumped'],
      ['totalUnit', 'unit', 'units'],
      ['note', 'note', 'notes', 'comment', 'comments'],
      ['tags', 'tags'],
    ],
    durationFormat: 'minutes',
  },
]

/** Identifies the exports of other records, whose times and amounts would otherwise pass as pumps. */
export const OTHER_RECORD_SIGNATURES = {
  milkwellFeeds: ['source', 'bags used'],
  milkwellBags: ['remaining', 'expires'],
  babyBuddyFeedings: ['type', 'method', 'amount'],
  babyTrackerBottles: ['baby', 'time', 'amount'],
}
