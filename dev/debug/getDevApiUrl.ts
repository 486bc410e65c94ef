import { type TurboModule, TurboModuleRegistry } from 'react-native'

const API_PORT = 8000

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string }
}

/** Returns the dev server's address on the host from which Metro served this bundle. */
export function getDevApiUrl() {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode')
  const { scriptURL } = sourceCode.getConstants()
  const metroHost = /^https?:\/\/([^/]+?)(?::\d+)?\//.exec(scriptURL)?.[1]
  if (metroHost === undefined) {
    throw new Error(
      `The bundle ${scriptURL} was not served by Metro. Run "npm run dev" and reload.`,
    )
  }
  return `http://${metroHost}:${API_PORT}`
}
