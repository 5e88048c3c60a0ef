import { test } from '../support/fixtures'
import { scrollToEnd } from '../support/scrolling'
import { simulateSlowJobs } from '../support/slow-jobs'

test('week', async ({ app, checkScreen }) => {
  await app.openApp('demo', '/stats')
  await app.pressButton('Previous week')
  await checkScreen('stats-week')
  await app.pressButton(/^Tuesday/)
  await checkScreen('stats-day')
  await app.pressButton('Previous week')
  await app.pressButton('Previous week')
  await app.pressButton('Previous week')
  await checkScreen('stats-limit')
  await scrollToEnd(app.getText(/^Averages leave out/))
  await checkScreen('stats-end')
})

for (const [name, scenarios] of [
  ['stats-empty', 'empty'],
  ['stats-first-day', 'first-day'],
  ['stats-gaps', 'demo,log-gaps,oz'],
  ['stats-stopped', 'demo,log-stopped'],
  ['stats-unusual', 'demo,unusual-pumps'],
]) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(scenarios, '/stats')
    await checkScreen(name)
  })
}

test('trends', async ({ app, checkScreen }) => {
  await app.openApp('demo,premium', '/stats')
  await app.pressControl('radio', 'Trends')
  await app.getText('1 month').waitFor()
  await checkScreen('trends')
  await scrollToEnd(app.getText(/^Days without a pump/))
  await checkScreen('trends-tags')
})

for (const [name, scenarios] of [['trends-locked', 'demo'], ['trends-empty', 'first-day,premium']]) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(scenarios, '/stats')
    await app.pressControl('radio', 'Trends')
    await checkScreen(name)
  })
}

for (const [name, scenarios, period, expectedText] of [
  ['trends-one-day', 'second-day,premium', 'All', 'Jan 13'],
  ['trends-month', 'demo,premium', '1 month', /^Dec \d+$/],
  ['trends-gaps', 'demo,log-gaps,premium,oz', 'All', 'Nov'],
  ['trends-stopped', 'demo,log-stopped,premium', '1 month', '–'],
  ['trends-two-years', 'two-years,premium', 'All', /’25$/],
]) {
  test(name, async ({ app, checkScreen }) => {
    await app.openApp(scenarios, '/stats')
    await app.pressControl('radio', 'Trends')
    await app.pressControl('radio', period)
    await app.getText(expectedText).first().waitFor()
    await checkScreen(name)
  })
}

test('trends-progress', async ({ app, page, checkScreen }) => {
  await app.openApp('two-years,premium', '/stats')
  await simulateSlowJobs(page)
  await app.pressControl('radio', 'Trends')
  await page.getByRole('progressbar').waitFor()
  await checkScreen('trends-progress')
})
