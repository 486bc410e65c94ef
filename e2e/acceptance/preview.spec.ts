import { expect, type Phone, test } from '../support'
import { API_URL } from '../support/addresses'

/** Resolves to whether an XMLHttpRequest, which axios uses, reaches the server. */
function canReachServer({ page }: Phone) {
  return page.evaluate(
    (url) =>
      new Promise((resolve) => {
        const request = new XMLHttpRequest()
        request.onloadend = () => resolve(request.status === 200)
        request.open('GET', url)
        request.send()
      }),
    `${API_URL}/health`,
  )
}

test('preview: airplane mode blocks requests, also after a restart', async ({ phone }) => {
  await phone.launch()

  await phone.goOffline()
  await phone.restart()

  expect(await canReachServer(phone)).toBe(false)
})

test('preview: leaving airplane mode restores requests', async ({ createPhone }) => {
  const phone = await createPhone({ network: 'offline' })
  await phone.launch()

  await phone.goOnline()

  expect(await canReachServer(phone)).toBe(true)
})
