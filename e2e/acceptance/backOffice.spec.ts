import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { type AcceptanceServer, expect, test } from '../support'
import {
  choosePassword,
  fillFields,
  followLink,
  pressButton,
  signIn,
  waitForPasswordLink,
} from '../support/backOffice'
import { bookClass, getRow, getText } from '../support/booking'
import { signInAsTrainer } from '../support/trainer'

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server')
const OWNER = { name: 'Wulan Sari', email: 'wulan@example.com', password: 'open-the-studio' }
const TRAINER = { name: 'Kadek Sinta', email: 'kadek@example.com', password: 'bend-and-breathe' }

// The owner sits in Jakarta, an hour behind the studio.
test.use({ timezoneId: 'Asia/Jakarta' })

async function createFirstAdmin(server: AcceptanceServer) {
  const options = ['--name', OWNER.name, '--email', OWNER.email]
  execFileSync('poetry', ['run', 'python', '-m', 'lentur.cli', 'create-admin', ...options], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: await server.send<string>('GET', '/database-url') },
    input: `${OWNER.password}\n`,
  })
}

test('back office: from an empty database to a booked class that the owner cancels', async ({
  createPhone,
  page,
  phone,
  server,
}) => {
  test.slow()

  await test.step('the first admin signs in', async () => {
    await createFirstAdmin(server)
    await signIn(page, OWNER)
  })

  await test.step('the owner adds a studio and a service', async () => {
    await followLink(page, 'Add studio')
    await fillFields(page, { Name: 'Canggu', Address: 'Jl. Batu Bolong 58', Phone: '0361 8445120' })
    await page.getByLabel('WITA').check()
    await pressButton(page, 'Add studio', 'Lentur Canggu was added')

    await followLink(page, 'Services')
    await followLink(page, 'New service')
    await fillFields(page, { Name: 'Mat', Price: 'Rp 20.000' })
    await pressButton(page, 'Add service', 'Mat was saved')
  })

  await test.step('the owner invites a trainer and adds a weekly class', async () => {
    await followLink(page, 'Today')
    await followLink(page, 'Invite trainer')
    await fillFields(page, { Name: TRAINER.name, Email: TRAINER.email })
    await pressButton(page, 'Send invitation', 'on its way')

    await followLink(page, 'Today')
    await followLink(page, 'Add class')
    await fillFields(page, {
      Title: 'Deep Stretch',
      'Start time': '17:30',
      Spots: '8',
      'Price per person': '150.000',
    })
    await page.getByLabel('Repeat every week').check()
    await pressButton(page, 'Add to schedule', 'classes added')
  })

  await test.step('the trainer accepts the invitation and signs in to the app', async () => {
    const trainerPhone = await createPhone()
    const mailPage = await trainerPhone.page.context().newPage()
    await mailPage.goto(await waitForPasswordLink(page, TRAINER.email))
    await choosePassword(mailPage, TRAINER.password)
    await mailPage.close()

    await trainerPhone.launch()
    await signInAsTrainer(trainerPhone, TRAINER)
    await expect(getRow(trainerPhone, 'Deep Stretch').first()).toContainText('17:30')
  })

  await test.step('a client books', async () => {
    await phone.launch()
    await bookClass(phone, 'Deep Stretch')
  })

  await test.step('the owner cancels the class, and the ticket shows it', async () => {
    await followLink(page, 'Today')
    await followLink(page, 'Deep Stretch')
    await expect(page.getByRole('row', { name: 'Ana Putri' })).toContainText('Confirmed')
    await followLink(page, 'Cancel class')
    await pressButton(page, 'Cancel class', '1 class cancelled, with 1 booking')

    await expect(getText(phone, 'Sorry, the studio cancelled this class.')).toBeVisible()
  })
})
