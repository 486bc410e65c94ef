import type { AcceptanceServer } from '../support'

function getStart(time: string) {
  return `2027-01-11T${time}:00+08:00`
}

/** Creates two studios, and a day in Canggu with a class in each state. */
export async function createClientTimetable(server: AcceptanceServer) {
  const { id: studioId } = await server.createStudio()
  await server.createStudio({ name: 'Kemang', timezone: 'Asia/Jakarta' })
  const mat = await server.createService({ studioId })
  await server.createService({ name: 'Towel', studioId, unitPrice: 15_000 })
  const made = { studioId, trainerId: (await server.createTrainer()).id }
  const dewi = { studioId, trainerId: (await server.createTrainer({ name: 'Dewi Putri' })).id }

  await server.createClass({ ...dewi, startsAt: getStart('07:00'), title: 'Sunrise Mobility' })
  const deepStretch = await server.createClass({
    ...made,
    capacity: 5,
    startsAt: getStart('11:00'),
  })
  await server.createClass({
    ...dewi,
    capacity: 1,
    durationMin: 50,
    price: 550_000,
    startsAt: getStart('13:00'),
    title: 'One-to-One Assisted',
    type: 'private',
  })
  const kidsClass = await server.createClass({
    ...dewi,
    capacity: 8,
    description: 'Animal shapes and balance games for ages 5 to 10.',
    durationMin: 45,
    price: 100_000,
    startsAt: getStart('15:30'),
    title: 'Little Benders',
    type: 'kids',
  })
  const fullClass = await server.createClass({
    ...made,
    capacity: 4,
    price: 175_000,
    startsAt: getStart('17:30'),
    title: 'Splits Lab',
  })
  const fillingBooking = await server.createBooking({ partySize: 4, sessionId: fullClass.id })
  return { deepStretch, fillingBooking, kidsClass, mat }
}
