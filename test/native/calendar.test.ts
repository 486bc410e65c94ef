import CalendarEvents from 'react-native-calendar-events'

import { calendar } from '../../src/native/calendar'

jest.mock('react-native-calendar-events', () => ({
  findCalendars: jest.fn(),
  requestPermissions: jest.fn(),
  saveEvent: jest.fn(),
}))

const event = {
  title: 'Deep Stretch',
  startsAt: '2027-01-11T09:00:00+08:00',
  endsAt: '2027-01-11T10:00:00+08:00',
  location: 'Lentur Canggu',
}
const holidays = { id: '1', allowsModifications: false, isPrimary: true }
const work = { id: '2', allowsModifications: true, isPrimary: false }
const personal = { id: '3', allowsModifications: true, isPrimary: true }

beforeEach(() => {
  CalendarEvents.requestPermissions.mockResolvedValue('authorized')
  CalendarEvents.findCalendars.mockResolvedValue([personal])
})

test('times are saved as UTC with milliseconds', async () => {
  await calendar.addEvent(event)

  expect(CalendarEvents.saveEvent.mock.lastCall[1]).toMatchObject({
    startDate: '2027-01-11T01:00:00.000Z',
    endDate: '2027-01-11T02:00:00.000Z',
  })
})

test.each([
  ['the primary writable calendar', [holidays, work, personal], personal],
  ['the first writable calendar when none is primary', [holidays, work], work],
])('the event goes to %s', async (_name, calendars, expected) => {
  CalendarEvents.findCalendars.mockResolvedValue(calendars)

  await calendar.addEvent(event)

  expect(CalendarEvents.saveEvent.mock.lastCall[1].calendarId).toBe(expected.id)
})

test('a phone without a writable calendar rejects', async () => {
  CalendarEvents.findCalendars.mockResolvedValue([holidays])

  await expect(calendar.addEvent(event)).rejects.toThrow('no writable calendar')
})

test('a denied permission saves nothing', async () => {
  CalendarEvents.requestPermissions.mockResolvedValue('denied')

  expect(await calendar.addEvent(event)).toBe('denied')
  expect(CalendarEvents.saveEvent).not.toHaveBeenCalled()
})
