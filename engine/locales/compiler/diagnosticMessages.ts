import { blockProblemMessages } from '../blocks/problemMessages';
import { cppMessages } from './cppMessages';
import { declarationMessages } from './declarationMessages';
import { javaMessages } from './javaMessages';
import { syntaxMessages } from './syntaxMessages';
import { typeCheckMessages } from './typeCheckMessages';

/** The text of every `DiagnosticCode`. */
export const diagnosticMessages = {
  ...syntaxMessages,
  ...declarationMessages,
  ...typeCheckMessages,
  ...blockProblemMessages,
  ...javaMessages,
  ...cppMessages,
};
