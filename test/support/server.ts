import axios from 'axios'
import MockAdapter from 'axios-mock-adapter'
import { getCalendarDate } from '../../src/global/dates'
import { buildBookingPage, CANGGU, KEMANG, MAT, TOWEL } from './builders'

export const API_URL = 'http://api.test'
export const DEVICE_TOKEN = 'device-token'

/** Answers every request of the app. A path without a handler answers 404. */
export const server = new MockAdapter(axios)

/** Restores the default handlers. A test replaces one by registering the same path again. */
export function resetServer() {
  server.reset()
  server.onPost('/devices').reply(201, { deviceToken: DEVICE_TOKEN })
  server.onPatch('/devices/current').reply(204)
  server.onGet('/studios').reply(200, [CANGGU, KEMANG])
  server.onGet(`/studios/${CANGGU.id}/services`).reply(200, [MAT, TOWEL])
  server.onGet(`/studios/${KEMANG.id}/services`).reply(200, [])
  server.onGet('/cards').reply(200, [])
  server.onGet('/threads').reply(200, [])
  server.onGet('/waitlist').reply(200, [])
  serveBookings([])
  serveMemberCards([])
  serveSessions([])
}

export function serveMemberCards(cards) {
  server.onGet('/member-cards').reply(200, { items: cards, nextCursor: null })
}

export function serveBookings(bookings) {
  server.onGet('/bookings').reply(200, buildBookingPage(bookings))
}

/** Serves each session by its id, and under its studio and date. */
export function serveSessions(sessions) {
  server.onGet('/sessions').reply(({ params: { date, studioId } }) => {
    const { timezone } = studioId === CANGGU.id ? CANGGU : KEMANG
    const isListed = (session) =>
      session.studioId === studioId && getCalendarDate(session.startsAt, timezone) === date
    return [200, sessions.filter(isListed)]
  })
  sessions.forEach((session) => server.onGet(`/sessions/${session.id}`).reply(200, session))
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

/** Makes the requests of `handler` wait until the test calls `send` with their response. */
export function deferReply(handler) {
  let resolveReply
  const reply = new Promise((resolve) => {
    resolveReply = resolve
  })
  handler.reply(() => reply)
  return { send: (status, body?) => resolveReply([status, body]) }
}

/** A reply for a request that gets no answer. */
export function withholdReply() {
  return new Promise<never>(() => undefined)
}
