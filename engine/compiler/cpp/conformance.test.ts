import { defineConformanceTests } from '../testing/defineConformanceTests';
import { cppFrontEnd } from './cppFrontEnd';

defineConformanceTests('cpp', cppFrontEnd);
