declare module 'jsfxr' {
  export type Parameters = Record<string, number>;

  export const jsfxr: {
    Params: new () => {
      fromJSON(parameters: Parameters): { mutate(): Parameters };
    };
  };

  export const sfxr: {
    generate(preset: string): Parameters;
    /** `wav` holds the bytes of the file, and `buffer` the samples from -1 to 1. */
    toWave(parameters: Parameters): { wav: number[]; buffer: number[] };
  };
}
