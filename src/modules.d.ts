declare module '*.svg' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module 'exifr/dist/lite.umd.js' {
  export { parse } from 'exifr';
}
