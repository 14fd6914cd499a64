const MS_PER_MINUTE = 60_000;

/** Returns the wall-clock time of `date` in the device's time zone as YYYY-MM-DDTHH:mm. */
export function toLocalTime(date: Date): string {
  const shiftedDate = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  return shiftedDate.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** Returns a date whose UTC fields equal those of `localTime`. Format it in UTC. */
export function parseLocalTime(localTime: string): Date {
  return new Date(`${localTime}:00Z`);
}

export function getLocalDate(localTime: string): string {
  return localTime.slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalMonth(localTime: string): string {
  return localTime.slice(0, 'YYYY-MM'.length);
}
