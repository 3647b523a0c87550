import assert from 'node:assert/strict';
import { Platform } from 'react-native';
import { bluetooth } from '../../tests/fakes/blePlx';
import { display } from '../../tests/fakes/keepAwake';
import { life } from '../../tests/fakes/life';
import { foregroundHost } from '../../tests/fakes/notifyKit';
import { disk } from '../../tests/fakes/sqliteNative';
import { numberOf } from './busySensor';
import { checkSession, endOf, wasHeld } from './expectedSession';

const KILL_ALLOWANCE_MS = 2000;
const DOUBLE_PRESS_MS = 500;
// How long the phone may take to act on a change, and the app to wait for a backlog before it ends a session.
const REACTION_MS = 1500;
const JUDGING_MS = 120_000;
// No end can be judged while backlogs keep coming, so the app also has this long after the last held-up reading.
const AFTER_BACKLOG_MS = 20_000;

/**
 * Watches an app from outside, keeps its own record of what each session must hold, and checks the app against it.
 * From the app it takes only that a session has begun. When that ends, it works out for itself.
 */
export function createLedger(phone, sensor, trueTime) {
  const { time } = phone;
  const sessions = new Map();
  const faults = [];
  let open = null;
  // A test whose Start has been pressed, while the recording before it is being saved.
  let next = null;
  let sending = null;
  let newest = null;
  let storedUpTo = 0;
  let changedAt = 0;

  // A check that fails inside one of the app's callbacks could be swallowed there, so faults are collected.
  const check = (holds, fault) => holds || faults.push(`${fault}, at ${time.awake} ms`);
  const elapsed = () => trueTime() - open.origin;
  const isRunning = () => open !== null && open.closedAt === undefined;

  const isSureToRun = () => isRunning() && elapsed() < endOf(open).earliest && !open.mayHaveEnded;

  const isInBacklog = () => elapsed() - open.readings.findLast(wasHeld)?.arrived < AFTER_BACKLOG_MS;

  function close() {
    if (!isRunning()) return;
    open.closedAt = elapsed();
    changedAt = time.awake;
  }

  sensor.beforeDelivery = (reading) => {
    sending = reading;
    if (!disk.full && !phone.state('recorder').problem) storedUpTo = trueTime();
    const { readings, origin } = next ?? (isRunning() ? open : {});
    readings?.push({ ...reading, measured: reading.measured - origin, arrived: trueTime() - origin });
  };
  sensor.afterDelivery = ({ number }) => check(newest?.number === number, `reading ${number} was not decoded`);

  function checkWakefulness() {
    if (time.awake - changedAt < REACTION_MS) return;
    const isOverdue = isRunning() && elapsed() > endOf(open).latest;
    if (isOverdue) open.overdueSince ??= time.awake;
    else if (open) open.overdueSince = null;
    const mustRun = isSureToRun();
    if (isRunning() && !mustRun) open.mayHaveEnded = true;
    const mustHaveEnded = isOverdue && time.awake - open.overdueSince > JUDGING_MS && !isInBacklog();
    if (isRunning() && !mustRun && !mustHaveEnded) return;
    assert.equal(display.keptOn, mustRun, 'the screen is kept on exactly while recording');
    const { screenMustStayOn, problem } = phone.state('recorder');
    // The service also stays for readings that could not be stored yet.
    if (Platform.OS === 'android' && !screenMustStayOn && (mustRun || !problem))
      assert.equal(foregroundHost.running, mustRun, 'the service runs exactly while recording');
  }

  function checkLive() {
    const { reading } = phone.state('live');
    const { alarms } = phone.state('alarms');
    const pulseCounts = phone.state('recorder').session?.type !== 'recovery';
    if (!reading) return assert.deepEqual(alarms, [], 'an alarm without a reading');
    assert.ok(phone.sensor.link && numberOf(reading) === newest.number, 'a value from an old link or reading');
    assert.ok(time.awake - newest.at <= 3000, 'a stale value');
    assert.equal(
      alarms.length > 0,
      reading.signalOk && (reading.spo2 < 90 || (pulseCounts && (reading.pr < 40 || reading.pr > 120))),
      'a wrong alarm',
    );
  }

  return {
    watchLaunch() {
      newest = null;
      phone.source.onFrame((frame) => {
        if (frame.signalOk === undefined) return;
        const number = numberOf(frame);
        check(number === sending?.number && frame.signalOk === sending.valid, `reading ${number} is false`);
        newest = { number, at: time.awake };
      });
      phone.stores.appState.subscribe(() => (changedAt = time.awake));
      phone.stores.recorder.subscribe(({ session, problem }, before) => {
        // Once the last readings are stored, the service has its usual time to stop.
        if (before.problem && !problem && !isRunning()) changedAt = time.awake;
        if (!session || sessions.has(session.id)) return;
        check(!isSureToRun(), 'a session began during another');
        close();
        const { type, isTimed, startedAt } = session;
        open = {
          type,
          isTimed,
          givesPvi: sensor.givesPvi,
          startedAt,
          profileId: phone.state('profiles').activeId,
          origin: trueTime(),
          readings: [],
          ...next,
        };
        next = null;
        sessions.set(session.id, open);
        changedAt = time.awake;
      });
    },

    noteStop() {
      if (isRunning() && elapsed() >= DOUBLE_PRESS_MS) close();
    },

    /** If a recording gives way to the test, it ends at this press, and the test's time runs from it. */
    async noteTest(start) {
      const wasRunning = phone.state('recorder').isRunning();
      const started = start();
      if (!wasRunning || phone.state('recorder').isRunning()) return started;
      close();
      if (life.alive) next = { origin: trueTime(), readings: [], followsRecording: true };
      return started.finally(() => (next = null));
    },

    /** Gives a function for when the question has been answered. */
    noteAsking() {
      const session = isSureToRun() ? open : {};
      session.isAsked = true;
      return () => (session.isAsked = false);
    },

    async noteDiscard(discard) {
      const isSure = open?.isAsked || isSureToRun();
      const session = isSure ? open : sessions.get(phone.state('recorder').session?.id);
      close();
      if (session) session.mayBeGone = true;
      await discard();
      if (isSure) session.mustBeGone = true;
    },

    noteKill() {
      next = null;
      close();
      const session = sessions.get(phone.state('recorder').session?.id);
      if (!session) return;
      const failing = disk.full || phone.state('recorder').problem;
      session.safeUpTo ??= (failing ? storedUpTo : trueTime()) - KILL_ALLOWANCE_MS - session.origin;
    },

    checkNow() {
      assert.deepEqual([...faults, ...bluetooth.misuse], []);
      assert.ok(bluetooth.held().links <= 1 && bluetooth.held().disconnectListeners <= 1, 'a link or listener leaked');
      if (!life.alive) return;
      if (time.appTimersRun()) checkWakefulness();
      if (time.appTimersRun() && phone.appState === 'active') checkLive();
    },

    async checkStored(counts) {
      const profiles = phone.query('SELECT id FROM profiles WHERE NOT is_being_deleted').map(({ id }) => id);
      const rows = new Map(phone.query('SELECT * FROM sessions').map((row) => [row.id, row]));
      for (const rest of ['recordings', 'readings', 'pieces WHERE session NOT IN (SELECT key FROM sessions)'])
        assert.deepEqual(phone.query(`SELECT 1 FROM ${rest}`), [], 'samples were left behind');
      for (const id of rows.keys()) assert.ok(sessions.has(id), 'a session that nobody started');

      for (const [id, expected] of sessions) {
        const row = rows.get(id);
        if (!row) {
          if (profiles.includes(expected.profileId)) checkSession(expected, null);
          continue;
        }
        const samples = await phone.samplesOf(id);
        assert.deepEqual([row.profile_id, row.sample_count], [expected.profileId, samples.length]);
        checkSession(expected, samples, row.started_at - Math.round(expected.startedAt));
        const { summary } = await phone.until(phone.database.sessions.get(id));
        assert.equal(summary.spo2.count, samples.filter(({ signalOk }) => signalOk).length);
        counts.sessionsSaved += 1;
        counts.waitsForPviSaved += Number(expected.isTimed && row.seconds > 60);
        counts.testsAfterRecordingsSaved += Number(expected.followsRecording === true);
        counts.samplesChecked += samples.length;
      }
    },
  };
}
