import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// fontkit decodes ASCII and UTF-16, from its import on. Expo's TextDecoder throws for all but UTF-8.
Object.assign(globalThis, { TextDecoder });
