// The light build has the full build's API, but no types of its own.
declare module 'hls.js/light' {
  export {default} from 'hls.js';
}
