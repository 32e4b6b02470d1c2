// page.config.ts loads this script as text.
declare module 'three/examples/jsm/libs/basis/basis_transcoder.js' {
  const source: string;
  export default source;
}
