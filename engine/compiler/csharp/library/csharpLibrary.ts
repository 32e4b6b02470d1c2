import * as dotNetText from './dotNetText';
import * as numberFormats from './numberFormats';
import * as references from './references';

/** The library functions that only the C# prelude calls. */
export const csharpLibrary = { ...dotNetText, ...numberFormats, ...references };
