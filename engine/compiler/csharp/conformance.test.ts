import { defineConformanceTests } from '../testing/defineConformanceTests';
import { csharpFrontEnd } from './csharpFrontEnd';

defineConformanceTests('csharp', csharpFrontEnd);
