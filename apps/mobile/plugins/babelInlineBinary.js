const { readFileSync } = require('node:fs')

const BINARY = /\.(wasm|pfb)$/

/**
 * Turns `import data from 'package/file.wasm'` into the file's base64. The form viewer then needs
 * no request of its own, so it draws the same offline and inside a phone's web view.
 */
module.exports = ({ types }) => ({
  name: 'inline-binary',
  visitor: {
    ImportDeclaration(path) {
      const { source, specifiers } = path.node
      if (!BINARY.test(source.value)) return
      const base64 = types.stringLiteral(readFileSync(require.resolve(source.value), 'base64'))
      path.replaceWith(
        types.variableDeclaration('const', [types.variableDeclarator(specifiers[0].local, base64)]),
      )
    },
  },
})
