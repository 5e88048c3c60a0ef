import { test } from '../support/fixtures'
import { scrollToEnd } from '../support/scrolling'

test('history', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/history')
  await checkScreen('history')
  await app.pressButton(/^Tags for Today/)
  await checkScreen('history-tags')
  await app.enterText('Your own tag', 'Tired, hungry')
  await app.pressButton('Add tag')
  await checkScreen('history-tags-invalid')
})

test('history of feeds', async ({ app, checkScreen }) => {
  await app.openApp('demo,oz', '/history')
  await app.pressControl('radio', 'Feeds')
  await checkScreen('history-feeds')
  await scrollToEnd(app.getText('See all with Premium'))
  await checkScreen('history-limit')
})

for (const [name, scenarios] of [
  ['history-empty', 'empty'],
  ['history-all-hidden', 'demo,log-stopped'],
  ['history-unusual', 'demo,unusual-pumps'],
]) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(scenarios, '/history')
    await checkScreen(name)
  })
}
