import { screen } from '@testing-library/react-native'

import { DAY_MS, HOUR_MS } from '@/domain/time'
import { enterText, launchApp, pickDateTime, pressButton, pressControl } from '@test/support/app'
import { buildThawedBag } from '@test/support/bag-builders'
import { buildBag, buildBags, NOW_MS } from '@test/support/builders'
import { createFaultyStore } from '@test/support/fakes/faulty-store'

async function setTimeRow(title: string, time: string) {
  await pressButton(title)
  await pickDateTime(time)
}

function openEditBag(bag) {
  return launchApp({ path: `/bag?bagId=${bag.id}`, log: { bags: [bag] } })
}

describe('add bag', () => {
  it('adds several equal bags at once', async () => {
    const app = await launchApp({ path: '/bag' })
    await enterText('Volume', '120')
    await pressControl('radio', 'Freezer')
    await setTimeRow('Pumped', '2026-11-03T08:00')
    await pressButton('Increase bag count')
    await enterText('Label', 'Work')

    await pressButton('Save')

    const expectedBag = { volumeMl: 120, location: 'freezer', pumpedAt: Date.parse('2026-11-03T08:00-05:00'), label: 'Work' }
    expect(app.readStoredLog()).toMatchObject({ bags: [expectedBag, expectedBag], bagDrafts: [] })
  })

  it('previews the expiry of a bag that was frozen', async () => {
    await launchApp({ path: '/bag' })

    await setTimeRow('Pumped', '2026-11-03T08:00')
    await pressControl('switch', 'Was frozen')
    await setTimeRow('Thawed', '2027-01-14T09:00')

    expect(screen.getByText(/^Use by tomorrow, 9:00 AM/)).toBeOnTheScreen()
  })

  it('keeps the date and location for the next bag after Save and add another', async () => {
    const app = await launchApp({ path: '/bag' })
    await pressControl('radio', 'Freezer')
    await setTimeRow('Pumped', '2026-11-03T08:00')
    await enterText('Volume', '120')

    await pressButton('Save and add another')
    await enterText('Volume', '90')
    await pressButton('Save')

    expect(app.readStoredLog().bags)
      .toMatchObject([{ volumeMl: 120 }, { volumeMl: 90, location: 'freezer', pumpedAt: Date.parse('2026-11-03T08:00-05:00') }])
  })

  it('states the allowed range when the volume is blank', async () => {
    await launchApp({ path: '/bag' })

    await pressButton('Save')

    expect(screen.getByText(/Enter an amount from 1 to 1,000\sml/)).toBeOnTheScreen()
  })

  it('asks before adding a bag that has already expired', async () => {
    const app = await launchApp({ path: '/bag' })
    await enterText('Volume', '120')
    await setTimeRow('Pumped', '2027-01-09T08:00')
    await pressButton('Save')
    expect(app.readStoredLog().bags).toHaveLength(0)

    await pressButton('Save anyway')

    expect(app.readStoredLog().bags).toHaveLength(1)
  })

  it('reopens the draft after a kill, with the text as typed and the original pump time', async () => {
    const app = await launchApp({ path: '/bag' })
    await enterText('Volume', '12,')

    await app.relaunchApp({ afterMs: DAY_MS })

    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('12,')
    expect(screen.getByText('Yesterday, 2:40 PM')).toBeOnTheScreen()
  })

  it('asks before discarding the draft', async () => {
    const app = await launchApp({ path: '/bag' })
    await enterText('Volume', '120')

    await pressButton('Close')
    await pressButton('Discard changes')

    expect(app.readStoredLog().bagDrafts).toEqual([])
  })

  it('keeps the form when the write fails', async () => {
    const keyValueStore = createFaultyStore()
    await launchApp({ path: '/bag', services: { keyValueStore } })
    await enterText('Volume', '120')
    keyValueStore.failWritesAfter(0)

    await pressButton('Save')

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('120')
  })

  it('acceptance check 10: a free user with 20 active bags gets the upgrade prompt and no bag', async () => {
    const app = await launchApp({ path: '/stash', log: { bags: buildBags(20) } })

    await pressButton('Add Bag')

    expect(screen.getByText('Milkwell Premium')).toBeOnTheScreen()
    expect(screen.getByText('The free version holds 20 bags.')).toBeOnTheScreen()
    expect(app.readStoredLog().bags).toHaveLength(20)
  })

  it('returns to the form from the upgrade prompt when the count exceeds the free limit', async () => {
    await launchApp({ path: '/bag', log: { bags: buildBags(19) } })
    await enterText('Volume', '120')
    await pressButton('Increase bag count')
    await pressButton('Save')
    expect(screen.getByText('The free version holds 20 bags.')).toBeOnTheScreen()

    await pressButton('Close')

    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('120')
  })
})

describe('edit bag', () => {
  it('keeps the stored volume when only the label changes', async () => {
    const app = await openEditBag(buildBag({ volumeMl: 66.54 }))

    await enterText('Label', 'Work')
    await pressButton('Save')

    expect(app.readStoredLog().bags).toMatchObject([{ remainingMl: 66.54, label: 'Work' }])
  })

  it('stores only the changed fields in its draft', async () => {
    const app = await openEditBag(buildBag({ id: 'bag' }))

    await enterText('Label', 'Work')

    expect(app.readStoredLog().bagDrafts).toEqual([{ bagId: 'bag', label: 'Work' }])
  })

  it('reopens the draft after a kill', async () => {
    const app = await openEditBag(buildBag())
    await enterText('Label', 'Work')

    await app.relaunchApp()

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Work')
  })

  it('refuses to refreeze a thawed bag', async () => {
    const app = await openEditBag(buildThawedBag(NOW_MS - HOUR_MS))

    await pressControl('radio', 'Freezer')
    await pressButton('Save')

    expect(screen.getByText('Thawed milk isn’t safe to freeze again.')).toBeOnTheScreen()
    expect(app.readStoredLog().bags).toMatchObject([{ location: 'fridge' }])
  })

  it('asks before a later pump time makes an expired bag usable', async () => {
    const app = await openEditBag(buildBag({ pumpedAt: NOW_MS - 5 * DAY_MS }))
    await setTimeRow('Pumped', '2027-01-13T14:40')

    await pressButton('Save')
    await pressButton('Yes, save it')

    expect(app.readStoredLog().bags).toMatchObject([{ expiresAt: NOW_MS + 3 * DAY_MS }])
  })

  it('drops the draft of a bag that has left the stash', async () => {
    const app = await launchApp({ log: { bagDrafts: [{ bagId: 'used', label: 'Work' }] } })

    expect(screen.getByText('This bag is no longer in your stash')).toBeOnTheScreen()
    expect(app.readStoredLog().bagDrafts).toEqual([])
  })
})
