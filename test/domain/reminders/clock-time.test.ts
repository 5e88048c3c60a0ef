import { MAX_TIME_COUNT, MIN_INTERVAL_MIN } from '@/domain/records/reminder'
import { listTimesInRange } from '@/domain/reminders/clock-time'

describe('listTimesInRange', () => {
  it.each([
    ['08:00', '20:00', 180, ['08:00', '11:00', '14:00', '17:00', '20:00']],
    ['08:00', '12:00', 150, ['08:00', '10:30']],
    ['21:15', '03:15', 180, ['21:15', '00:15', '03:15']],
    ['06:00', '06:00', 480, ['06:00', '14:00', '22:00']],
    ['08:00', '08:10', 180, ['08:00']],
  ])('fills %s to %s every %i min', (startTime, endTime, intervalMin, expectedTimes) => {
    expect(listTimesInRange({ startTime, endTime }, intervalMin)).toEqual(expectedTimes)
  })

  it('fits a whole day at the shortest interval in MAX_TIME_COUNT', () => {
    expect(listTimesInRange({ startTime: '00:00', endTime: '00:00' }, MIN_INTERVAL_MIN)).toHaveLength(MAX_TIME_COUNT)
  })
})
