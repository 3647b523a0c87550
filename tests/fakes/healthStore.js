import { life } from './life';

/**
 * The phone's health store, behind the fakes of both libraries. `crashes` lists what would have ended the real app.
 * `faultFor(key)` can give a write 'decline', 'throw', 'hang' (never written), 'lostAnswer' (written, never answered)
 * or a number of milliseconds after which it lands. `removalFaultFor(key)` does the same for a removal.
 * Health Connect takes `quota` calls in 15 minutes.
 */
export const healthStore = {
  reset({ now = Date.now } = {}) {
    Object.assign(this, {
      now,
      state: 'available',
      permissions: { spo2: 'unasked', pr: 'unasked', rrp: 'unasked' },
      grantsWhenAsked: ['spo2', 'pr', 'rrp'],
      records: [],
      crashes: [],
      prompts: 0,
      settingsOpened: 0,
      initialized: false,
      faultFor: () => null,
      removalFaultFor: () => null,
      onWrite: null,
      denials: 0,
      rejectsUnknownIds: true,
      quota: 1000,
      callTimes: [],
    });
  },

  grant(...keys) {
    for (const key of Object.keys(this.permissions)) this.permissions[key] = keys.includes(key) ? 'granted' : 'denied';
  },

  crash(cause) {
    this.crashes.push(cause);
    throw new Error(cause);
  },

  /** A record with an id replaces an older version of itself. One without is always added. */
  keep(record) {
    const earlier = record.id && this.records.find(({ id, key }) => id === record.id && key === record.key);
    if (!earlier) this.records.push(record);
    else if (record.version > earlier.version) Object.assign(earlier, record);
  },

  /** Gives what `change` gives, or false if it is declined. `errorFor` makes the library's error for 'denied' or 'failed'. */
  async act(key, faultFor, errorFor, change) {
    if (this.permissions[key] !== 'granted') throw errorFor('denied');
    const fault = faultFor(key);
    if (fault === 'decline') return false;
    if (fault === 'throw') throw errorFor('failed');
    if (typeof fault === 'number') await new Promise((resolve) => life.after(fault, resolve));
    const result = fault !== 'hang' && change();
    return fault === 'hang' || fault === 'lostAnswer' ? new Promise(() => {}) : result;
  },

  /** Gives whether the record was taken. */
  write(record, errorFor) {
    return life.answer('health write', () => {
      this.onWrite?.(record);
      return this.act(record.key, this.faultFor, errorFor, () => {
        this.keep(record);
        return true;
      });
    });
  },

  /** Gives how many records of the type `matches` took out. */
  remove(key, matches, errorFor) {
    return life.answer('health remove', async () => {
      const count = await this.act(key, this.removalFaultFor, errorFor, () => {
        const { length } = this.records;
        this.records = this.records.filter((record) => record.key !== key || !matches(record));
        return length - this.records.length;
      });
      if (count === false) throw errorFor('failed');
      return count;
    });
  },
};

healthStore.reset();
