/** Sets the time zone until the end of the test. The default is America/New_York. */
declare function setTimeZone(timeZone?: string): void
