// The browser build without polyfills. The default build replaces the global Promise, which fails on Hermes.
declare module 'exceljs/dist/exceljs.bare.min.js' {
  export * from 'exceljs';
}
