// The kinds of import that bundlePage.ts resolves.

declare module '*?script' {
  const source: string;
  export default source;
}

declare module '*.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

declare module '*.ttf' {
  const dataUrl: string;
  export default dataUrl;
}

declare module '*.css';
