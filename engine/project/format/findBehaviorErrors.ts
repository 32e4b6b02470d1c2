import { findBehavior } from '../../behaviors/behaviorRegistry';
import { createPartialValuesSchema } from '../../catalog/propertySchemas';
import type { AppError } from '../../errors/AppError';
import type { ProjectReader } from '../ProjectReader';
import { formatSchemaError } from '../records/validateRecord';
import { findRecordFilePath } from './filePaths';
import { createDamagedFileError } from './parseJsonFile';

/** Lists unknown behaviors and invalid parameters, which only an edit outside the app can produce. */
export function findBehaviorErrors(reader: ProjectReader): AppError[] {
  return reader.listRecords('element').flatMap((element) =>
    element.behaviors.flatMap(({ behaviorKey, params }) => {
      const declaration = findBehavior(behaviorKey);
      const error = declaration && createPartialValuesSchema(declaration).safeParse(params).error;
      if (declaration && !error) return [];
      const detail = `${element.name}, ${behaviorKey}: ${error ? formatSchemaError(error) : 'unknown behavior'}`;
      return createDamagedFileError(findRecordFilePath(reader, element) ?? '', detail);
    }),
  );
}
