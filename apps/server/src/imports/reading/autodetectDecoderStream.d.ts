// The package's own declaration file has no types.
declare module 'autodetect-decoder-stream' {
  import { Transform } from 'node:stream';

  export default class AutoDetectDecoderStream extends Transform {}
}
