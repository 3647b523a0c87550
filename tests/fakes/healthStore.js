import { life } from './life';

/**
 * The phone's health store, behind the fakes of both libraries. `crashes` lists what would have ended the real app.
 * `faultFor(key)` can give a write 'decline', 'throw', 'hang' (never written), 'lostAnswer' (written, never answered)
 * or a number of milliseconds after which it lands.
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
      onWrite: null,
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

  /** Gives whether the record was taken. `errorFor` makes the library's error for 'denied' or 'failed'. */
  write(record, errorFor) {
    return life.answer('health write', async () => {
      this.onWrite?.(record);
      if (this.permissions[record.key] !== 'granted') throw errorFor('denied');
      const fault = this.faultFor(record.key);
      if (fault === 'decline') return false;
      if (fault === 'throw') throw errorFor('failed');
      if (typeof fault === 'number') await new Promise((resolve) => life.after(fault, resolve));
      if (fault !== 'hang') this.keep(record);
      return fault === 'hang' || fault === 'lostAnswer' ? new Promise(() => {}) : true;
    });
  },
};

healthStore.reset();
