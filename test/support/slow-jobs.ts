/** Makes each step of a sliced job appear to take 400 ms. Call it after the fake timers start. */
export function simulateSlowJobs() {
  let elapsedMs = 0
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs += 400)
}
