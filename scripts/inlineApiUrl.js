const { env } = require('node:process')

/**
 * A Babel plugin that replaces `process.env.LENTUR_API_URL` with the variable's value. Only the
 * release entry point has that expression, so only a release build needs the variable.
 */
module.exports = function inlineApiUrl({ types }) {
  return {
    name: 'inline-api-url',
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.LENTUR_API_URL')) {
          path.replaceWith(types.stringLiteral(parseApiUrl(env.LENTUR_API_URL ?? '')))
        }
      },
    },
  }
}

function parseApiUrl(value) {
  const url = URL.canParse(value) ? new URL(value) : null
  if (url?.protocol !== 'https:') {
    throw new Error(
      `LENTUR_API_URL must be the server's https:// address in a release build, but is "${value}". ` +
        'See docs/phone-app.md.',
    )
  }
  return (url.origin + url.pathname).replace(/\/+$/, '')
}
