import { screen } from '@testing-library/react-native'
import { renderApp } from '../support/render'

test('the app opens on the Schedule tab', async () => {
  await renderApp()

  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected()
})
