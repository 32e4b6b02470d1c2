import { ClassModelFrontEnd } from '../classModel/ClassModelFrontEnd';
import { javaDialect } from './javaDialect';

export const javaFrontEnd = new ClassModelFrontEnd(javaDialect);
