// Base64, put in place by plugins/babelInlineBinary.js.
declare module '*.wasm' {
  const base64: string
  export default base64
}

declare module '*.pfb' {
  const base64: string
  export default base64
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs'
