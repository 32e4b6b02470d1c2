import type { QueryName, QueryResults } from './serviceQueries';

/** Asks the language service about `offset` in the file that is shown, as it is now. */
export type QueryService = <Name extends QueryName>(
  name: Name,
  offset: number,
) => Promise<QueryResults[Name]>;
