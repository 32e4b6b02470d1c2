import { strToU8 } from 'fflate';

import { formatJson } from '../project/format/formatJson';
import { findRecordName } from './fileContent';

test('the name of a large scene is read from the start of its file', async () => {
  const name = 'Level "1" \\ لعبة';
  const bytes = strToU8(
    formatJson({ elements: Array(5000).fill({ name: 'Rock' }), name, id: 'a' }),
  );
  const readLeadingBytes = async (byteCount) => bytes.subarray(0, byteCount);
  expect(await findRecordName('scenes/a.json', readLeadingBytes)).toBe(name);
});
