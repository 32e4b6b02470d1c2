import { throwFault } from '../../library/faults';

/** The fields of `std::tm`, in camelCase. */
interface CalendarTime {
  tmSec: number;
  tmMin: number;
  tmHour: number;
  tmMday: number;
  tmMon: number;
  tmYear: number;
  tmWday: number;
  tmYday: number;
}

const DAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const MILLISECONDS_PER_DAY = 86_400_000;

export function splitCalendarTime(target: CalendarTime, seconds: number, isLocal: boolean): void {
  const offsetMinutes = isLocal ? new Date(1000 * seconds).getTimezoneOffset() : 0;
  const date = new Date(1000 * (seconds - 60 * offsetMinutes));
  Object.assign(target, {
    tmSec: date.getUTCSeconds(),
    tmMin: date.getUTCMinutes(),
    tmHour: date.getUTCHours(),
    tmMday: date.getUTCDate(),
    tmMon: date.getUTCMonth(),
    tmYear: date.getUTCFullYear() - 1900,
    tmWday: date.getUTCDay(),
    tmYday: Math.floor(
      (date.getTime() - new Date(0).setUTCFullYear(date.getUTCFullYear())) / MILLISECONDS_PER_DAY,
    ),
  });
}

/** Returns the seconds since 1970 of a local time, whose fields may be out of their ranges. */
export function joinCalendarTime(time: CalendarTime): number {
  const date = new Date(2000, 0, 1, 12);
  date.setFullYear(time.tmYear + 1900, time.tmMon, time.tmMday);
  return date.setHours(time.tmHour, time.tmMin, time.tmSec) / 1000;
}

const COMPOUND_FORMATS: Record<string, string> = {
  c: '%a %b %e %H:%M:%S %Y',
  D: '%m/%d/%y',
  x: '%m/%d/%y',
  F: '%Y-%m-%d',
  R: '%H:%M',
  T: '%H:%M:%S',
  X: '%H:%M:%S',
  r: '%I:%M:%S %p',
};

/** Implements `strftime` in the "C" locale. */
export function formatCalendarTime(format: string, time: CalendarTime): string {
  const pad = (value: number, width = 2, fill = '0') => String(value).padStart(width, fill);
  const [day = '?', month = '?'] = [DAY_NAMES[time.tmWday], MONTH_NAMES[time.tmMon]];
  const fields: Record<string, string | number> = {
    a: day.slice(0, 3),
    A: day,
    b: month.slice(0, 3),
    B: month,
    d: pad(time.tmMday),
    e: pad(time.tmMday, 2, ' '),
    H: pad(time.tmHour),
    I: pad(time.tmHour % 12 || 12),
    j: pad(time.tmYday + 1, 3),
    m: pad(time.tmMon + 1),
    M: pad(time.tmMin),
    p: time.tmHour < 12 ? 'AM' : 'PM',
    S: pad(time.tmSec),
    u: time.tmWday || 7,
    w: time.tmWday,
    y: pad(time.tmYear % 100),
    Y: time.tmYear + 1900,
    n: '\n',
    t: '\t',
    '%': '%',
  };
  return format.replace(/%(.)/g, (specifier, letter: string) =>
    letter in COMPOUND_FORMATS
      ? formatCalendarTime(COMPOUND_FORMATS[letter], time)
      : String(fields[letter] ?? throwFault('unsupported', `The time format '${specifier}'`)),
  );
}
