import { initialSchema } from './001_initialSchema';

/** The statements of each migration. Append only: the position in this list is the version. */
export const MIGRATIONS: string[][] = [initialSchema];
