import { Buffer } from 'buffer';

// isomorphic-git expects Node's global Buffer, which Hermes lacks.
Object.assign(globalThis, { Buffer });
