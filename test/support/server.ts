import axios from 'axios'
import MockAdapter from 'axios-mock-adapter'

export const API_URL = 'http://api.test'
export const DEVICE_TOKEN = 'device-token'

/** Answers every request of the app. A path without a handler answers 404. */
export const server = new MockAdapter(axios)

/** Restores the default handlers. A test replaces one by registering the same path again. */
export function resetServer() {
  server.reset()
  server.onPost('/devices').reply(201, { deviceToken: DEVICE_TOKEN })
}

/** Returns the requests sent to `url`, oldest first, with their JSON bodies parsed. */
export function getRequests(method, url) {
  return server.history[method]
    .filter((request) => request.url === url)
    .map(({ data, headers, params }) => ({ body: data && JSON.parse(data), headers, params }))
}

export function buildError(code, details = {}) {
  return { code, message: code, ...details }
}
