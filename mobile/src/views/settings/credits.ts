type Credit = [name: string, license: string];

/** The open-source work that ships in the app, by section, with SPDX license identifiers. */
export const CREDITS: Record<'engineCredits' | 'appCredits' | 'artCredits', Credit[]> = {
  engineCredits: [
    ['Box2D', 'MIT'],
    ['box2d3-wasm', 'MIT'],
    ['Rapier', 'Apache-2.0'],
    ['three.js', 'MIT'],
    ['glTF Transform', 'MIT'],
    ['Earcut', 'ISC'],
    ['Draco', 'Apache-2.0'],
    ['meshoptimizer', 'MIT'],
    ['WASM Audio Decoders', 'MIT'],
  ],
  appCredits: [
    ['React Native', 'MIT'],
    ['Expo', 'MIT'],
    ['React Navigation', 'MIT'],
    ['Skia', 'BSD-3-Clause'],
    ['Reanimated', 'MIT'],
    ['React Native Paper', 'MIT'],
    ['TanStack Query', 'MIT'],
    ['CodeMirror', 'MIT'],
    ['isomorphic-git', 'MIT'],
    ['Forge', 'BSD-3-Clause'],
    ['JSCAD', 'MIT'],
    ['Manifold', 'Apache-2.0'],
    ['jsfxr', 'Unlicense'],
    ['fflate', 'MIT'],
    ['slugify', 'MIT'],
    ['Zod', 'MIT'],
  ],
  artCredits: [
    ['Lucide', 'ISC'],
    ['Material Design Icons', 'Apache-2.0'],
    ['Orbitron', 'OFL-1.1'],
    ['Poppins', 'OFL-1.1'],
    ['Rubik', 'OFL-1.1'],
    ['JetBrains Mono', 'OFL-1.1'],
  ],
};
