import { listPreludeProblems } from '../../classModel/testing/listPreludeProblems';
import { csharpDialect } from '../csharpDialect';

test.each(['game', 'console'] as const)('the %s prelude passes the type checker', (target) => {
  expect(listPreludeProblems(csharpDialect, target)).toEqual([]);
});
