import assert from 'node:assert/strict';
import { bluetooth } from '../../tests/fakes/blePlx';
import { life } from '../../tests/fakes/life';
import { disk } from '../../tests/fakes/sqliteNative';
import { numberOf } from './busySensor';

const KILL_ALLOWANCE_MS = 2000;

/** Watches an app from outside, keeps its own account of what each session must hold, and checks the app against it. */
export function createLedger(phone, sensor) {
  const { time } = phone;
  const sessions = new Map();
  const faults = [];
  let newest = null;
  let storedUpTo = 0;

  const open = () => sessions.get(phone.state('recorder').session?.id);

  // A check that fails inside one of the app's callbacks could be swallowed there, so faults are collected.
  const check = (holds, fault) => holds || faults.push(`${fault}, at ${time.awake} ms`);

  sensor.afterDelivery = (number) =>
    check(number === null || newest?.number === number, `reading ${number} was not decoded`);

  const ledger = {
    /** Time that the phone has slept. */
    slept: 0,

    watchLaunch() {
      newest = null;
      phone.source.onFrame((frame) => {
        if (frame.signalOk === undefined) return;
        const number = numberOf(frame);
        check(
          sensor.intact.get(number)?.valid === frame.signalOk && number > (newest?.number ?? 0),
          `reading ${number} is false`,
        );
        newest = { number, at: time.awake + ledger.slept };
        const { phase, problem } = phone.state('recorder');
        if (!disk.full && !problem) storedUpTo = time.awake;
        // A recovery test has already begun to close when its last reading gets here.
        if (phase === 'recording' || open()?.type === 'recovery')
          open().accepted.push({ number, at: time.awake, valid: frame.signalOk });
      });
      phone.stores.recorder.subscribe(({ session }) => {
        if (!session || sessions.has(session.id)) return;
        sessions.set(session.id, { type: session.type, profileId: phone.state('profiles').activeId, accepted: [] });
      });
    },

    noteDiscard() {
      if (open()) open().mayBeGone = true;
    },

    noteKill() {
      const session = open();
      if (!session) return;
      const failing = disk.full || phone.state('recorder').problem;
      const safeUpTo = (failing ? storedUpTo : time.awake) - KILL_ALLOWANCE_MS;
      session.required ??= session.accepted.filter(({ at }) => at < safeUpTo).length;
    },

    checkNow() {
      assert.deepEqual([...faults, ...bluetooth.misuse], []);
      assert.ok(bluetooth.held().links <= 1 && bluetooth.held().disconnectListeners <= 1, 'a link or listener leaked');
      if (!life.alive || time.appTimersStopped) return;
      const { reading } = phone.state('live');
      const { alarms } = phone.state('alarms');
      const pulseCounts = phone.state('recorder').session?.type !== 'recovery';
      assert.equal(phone.awake, phone.state('recorder').isRunning(), 'the screen is kept awake only while recording');
      if (!reading) return assert.deepEqual(alarms, [], 'an alarm without a reading');
      assert.ok(phone.sensor.link && numberOf(reading) === newest.number, 'a value from an old link or reading');
      assert.ok(time.awake + ledger.slept - newest.at <= 3000, 'a stale value');
      assert.equal(
        alarms.length > 0,
        reading.signalOk && (reading.spo2 < 90 || (pulseCounts && (reading.pr < 40 || reading.pr > 120))),
        'a wrong alarm',
      );
    },

    async checkStored(counts) {
      const profiles = phone.query('SELECT id FROM profiles').map(({ id }) => id);
      const rows = new Map(phone.query('SELECT * FROM sessions').map((row) => [row.id, row]));
      assert.deepEqual(
        phone.query('SELECT 1 FROM samples WHERE session NOT IN (SELECT key FROM sessions)'),
        [],
        'samples were left behind',
      );
      for (const id of rows.keys()) assert.ok(sessions.has(id), 'a session that nobody started');

      for (const [id, { type, profileId, accepted, required = accepted.length, mayBeGone }] of sessions) {
        const row = rows.get(id);
        if (!row) {
          const worthSaving = accepted.slice(0, required).filter(({ valid }) => valid).length >= 5;
          assert.ok(
            !worthSaving || mayBeGone || type === 'recovery' || !profiles.includes(profileId),
            'a session was lost',
          );
          continue;
        }
        const samples = await phone.samplesOf(id);
        assert.deepEqual([row.state, row.profile_id, row.sample_count], ['saved', profileId, samples.length]);
        assert.deepEqual(
          samples.map(numberOf),
          accepted.slice(0, samples.length).map(({ number }) => number),
          'samples differ',
        );
        assert.ok(
          samples.length >= required || type === 'recovery',
          `${samples.length} of ${required} samples were kept`,
        );
        const { summary } = await phone.until(phone.database.sessions.get(id));
        assert.equal(summary.spo2.count, samples.filter(({ signalOk }) => signalOk).length);
        counts.sessionsSaved += 1;
        counts.samplesChecked += samples.length;
      }
    },
  };
  return ledger;
}
