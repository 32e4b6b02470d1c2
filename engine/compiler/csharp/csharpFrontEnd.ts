import { ClassModelFrontEnd } from '../classModel/ClassModelFrontEnd';
import { csharpDialect } from './csharpDialect';

export const csharpFrontEnd = new ClassModelFrontEnd(csharpDialect);
