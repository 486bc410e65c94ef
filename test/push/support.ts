import { createFakeServices } from '../../dev/fakes'
import { fillField, navigateTo, pressControl } from '../support/render'
import { server } from '../support/server'

export const ACCESS_TOKEN = 'access-token'
const TRAINER = { email: 'made@example.com', id: 'made', name: 'Made Wirawan' }

export function createServices(permissionStatus, promptResult = 'granted') {
  const services = createFakeServices()
  Object.assign(services.push.permission, { promptResult, status: permissionStatus })
  return services
}

export async function signInAsTrainer() {
  server
    .onPost('/auth/login')
    .reply(200, { accessToken: ACCESS_TOKEN, refreshToken: 'refresh-token', trainer: TRAINER })
  server.onPost('/auth/logout').reply(204)
  await navigateTo('TrainerSignIn')
  await fillField('Email', TRAINER.email)
  await fillField('Password', 'correct password')
  await pressControl('Sign in')
}
