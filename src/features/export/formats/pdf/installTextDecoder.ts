import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import '@kayahr/text-encoding/encodings/windows-1252';

// fontkit creates an "ascii" (windows-1252) decoder on import. Expo's TextDecoder throws for all but UTF-8.
Object.assign(globalThis, { TextDecoder });
