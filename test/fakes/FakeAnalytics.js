/** Collects usage events in memory. */
export class FakeAnalytics {
  eventNames = []

  async track(name) {
    this.eventNames.push(name)
  }
}
