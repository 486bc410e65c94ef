import { createFakeServices } from '../../dev/fakes'
import { navigateTo } from '../support/render'
import { serveTrainer, submitSignIn } from '../trainer/support'

export function createServices(permissionStatus) {
  const services = createFakeServices()
  services.push.permission.status = permissionStatus
  return services
}

export async function signInAsTrainer() {
  serveTrainer()
  await navigateTo('TrainerSignIn')
  await submitSignIn()
}
