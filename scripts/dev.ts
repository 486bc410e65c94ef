/** `npm run dev`: prepares the database, then runs every development process until Ctrl-C. */
import { spawnSync } from 'node:child_process'
import { concurrently } from 'concurrently'

const API_PORT = 8000
const METRO_PORT = 8081
const PREVIEW_PORT = 5173
const SERVER_PREFIX = 'poetry -C server run'

const COMMANDS = {
  // The API listens on every interface so that a phone on the same network reaches it.
  api: `${SERVER_PREFIX} uvicorn --factory dev.api:create_dev_app --host 0.0.0.0 --port ${API_PORT} --reload --no-access-log --timeout-graceful-shutdown 2`,
  worker: `${SERVER_PREFIX} python -m dev.worker`,
  scheduler: `${SERVER_PREFIX} python -m dev.scheduler`,
  metro: `react-native start --port ${METRO_PORT} --no-interactive`,
  preview: `vite --config dev/preview/vite.config.ts --port ${PREVIEW_PORT} --strictPort`,
}

const ADDRESSES = `
  App preview   http://localhost:${PREVIEW_PORT}
  Back office   http://localhost:${API_PORT}/admin (logins: server/dev/logins.py)
  Sent mail     http://localhost:${API_PORT}/dev/mail
  API           http://localhost:${API_PORT}
  Metro         http://localhost:${METRO_PORT}

  Ctrl-C stops everything.
`

const preparation = spawnSync(`${SERVER_PREFIX} python -m dev.prepare`, {
  shell: true,
  stdio: 'inherit',
})
if (preparation.status !== 0) {
  process.exit(1)
}

console.log(ADDRESSES)
concurrently(
  Object.entries(COMMANDS).map(([name, command]) => ({ name, command })),
  { killOthersOn: ['failure', 'success'], padPrefix: true, prefixColors: 'auto' },
).result.catch(() => {
  process.exitCode = 1
})
