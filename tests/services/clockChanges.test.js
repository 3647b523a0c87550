import * as fc from 'fast-check';
import { sessionChart } from '../../rules/charts/chartData';
import { wholeView } from '../../rules/charts/view';
import { stretchesOf } from '../../rules/limits/stretches';
import { DEFAULT_THRESHOLDS } from '../../rules/limits/thresholds';
import { PARAMETER } from '../../rules/parameters';
import { toReading } from '../../rules/samples/readings';
import { trackOf } from '../../rules/samples/track';
import { describeWhen } from '../../rules/sessions/sessionWords';
import { sessionDates } from '../../rules/text/dateWords';
import { formatDuration } from '../../rules/text/time';
import { describeStretch } from '../../screens/charts/chartWords';
import { createSessionView } from '../../state/charts/sessionView';
import { RESTING, createPhone } from '../support/phone';
import { draftFor, rowsOf, send, subjectFor, wordsOf } from '../support/sharing';

// Forward and back in each zone. Lord Howe moves by half an hour, and Santiago at midnight.
const CHANGES = Object.entries({
  'America/New_York': ['2027-03-14T07:00Z', '2027-11-07T06:00Z'],
  'Europe/Berlin': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'Australia/Lord_Howe': ['2027-10-02T15:30Z', '2027-04-03T15:00Z'],
  'America/Santiago': ['2027-09-05T04:00Z', '2027-04-04T03:00Z'],
  'America/St_Johns': ['2027-03-14T05:30Z', '2027-11-07T04:30Z'],
}).flatMap(([zone, moments]) => moments.map((moment) => [zone, moment]));

const CLOCK = { hour: 'numeric', minute: '2-digit' };
const plain = (text) => text.replace(/[\u2068\u2069]/g, '').replace(/\s/g, ' ');

/** What the zone's own clock and calendar read, by Intl alone. */
function clockOf(timeZone) {
  const reader = (options, locale) => {
    const { format } = new Intl.DateTimeFormat(locale, { ...options, timeZone });
    return (at) => plain(format(at));
  };
  return {
    minute: reader(CLOCK),
    second: reader({ ...CLOCK, second: '2-digit' }),
    hour: reader({ hour: 'numeric' }),
    day: reader({ weekday: 'short', month: 'short', day: 'numeric' }),
    stamp: reader({ dateStyle: 'short', timeStyle: 'medium' }, 'sv-SE'),
  };
}

/** A night with a sample every minute, and a dip of three seconds on each side of the change. */
async function recordNight(zone, change, before, after) {
  const startedAt = change - before * 1000;
  const dips = [Math.floor(before / 2), before + Math.floor(after / 2)];
  const seconds = Array.from({ length: before + after }, (_, second) => second);
  const depthAt = (second) => dips.findIndex((dip) => second >= dip && second < dip + 3);
  const samples = seconds
    .filter(
      (second) =>
        second % 60 === 0 || Math.abs(second - before) < 2 || depthAt(second) >= 0 || second === seconds.length - 1,
    )
    .map((second) => ({ ...toReading({ ...RESTING, spo2: [88, 82][depthAt(second)] ?? 97 }), second }));

  const phone = createPhone({ start: change + after * 1000 });
  phone.time.zone = zone;
  await phone.launch();
  phone.profileId = await phone.state('profiles').add({ name: 'Sam' });
  const facts = { id: 'night', profileId: phone.profileId, deviceId: 'sensor', type: 'spot', startedAt };
  await phone.database.recordings.save(
    { ...facts, utcOffset: phone.time.forApp.utcOffset(startedAt) },
    trackOf(samples),
  );
  // Travel afterwards moves nothing.
  phone.time.zone = 'Asia/Tokyo';
  return { phone, dips, at: (second) => startedAt + second * 1000 };
}

test.each(CHANGES)(
  'in %s across %s, every time is the one that the clock read, and every length the time that passed',
  (zone, moment) => {
    const clock = clockOf(zone);

    async function holds(before, after) {
      const { phone, dips, at } = await recordNight(zone, Date.parse(moment), before, after);
      const subject = await subjectFor(phone, 'night');
      const { session, track } = subject;
      const [start, end] = [at(0), at(before + after)];
      const times = `${clock.minute(start)} – ${clock.minute(end)}, ${formatDuration(before + after)}`;

      const when = describeWhen(session);
      expect(plain(`${when.times}, ${when.duration}`)).toBe(times);
      const days = [...new Set([start, end].map(clock.day))].join(' – ');
      expect(plain(sessionDates(session))).toBe(days.replace(/– \w+,/, '–'));

      const stretches = stretchesOf(track, DEFAULT_THRESHOLDS).spo2;
      expect(stretches.map((one) => plain(describeStretch(session, PARAMETER.spo2, one, 'named').when))).toEqual(
        dips.map((dip) => `${clock.second(at(dip))} – ${clock.second(at(dip + 3))}`),
      );

      const view = createSessionView(session, track).getState;
      for (const second of [before - 1, before]) {
        view().showMoment(second);
        expect(plain(view().cursor.time)).toBe(clock.second(at(second)));
      }
      for (const shown of [wholeView(session), view().view]) {
        const ticks = sessionChart(session, track, 'spo2', shown).tickSets[0]();
        expect(ticks.some(({ x }) => x >= before)).toBe(true);
        expect(ticks.filter(({ x }) => !clock.stamp(at(x)).endsWith(':00'))).toEqual([]);
        for (const { x, label } of ticks) expect([clock.hour(at(x)), clock.minute(at(x))]).toContain(plain(label));
      }

      const sent = await send(phone, draftFor(subject, { format: 'csv' }));
      for (const text of [sent.message, wordsOf(draftFor(subject, { format: 'pdf' }).html)]) {
        expect(plain(text)).toContain(times);
        expect(plain(text)).toMatch(new RegExp(`Lowest SpO2:? 82%,? at ${clock.second(at(dips[1]))}`));
      }
      const rows = rowsOf(sent);
      expect(
        rows.map(({ time, local_time }) => [Date.parse(time), time.slice(0, 19).replace('T', ' '), local_time]),
      ).toEqual(
        rows.map(({ elapsed_s }) => at(Number(elapsed_s))).map((then) => [then, clock.stamp(then), clock.stamp(then)]),
      );

      const [row] = rowsOf(await send(phone, draftFor(await subjectFor(phone), { format: 'csv' })));
      expect([Date.parse(row.end), row.local_start, row.local_end, row.date, Number(row.duration_s)]).toEqual([
        end,
        clock.stamp(start),
        clock.stamp(end),
        clock.stamp(end).slice(0, 10),
        before + after,
      ]);
    }

    const anyHours = fc.noBias(fc.integer({ min: 2 * 3600, max: 5 * 3600 }));
    return fc.assert(fc.asyncProperty(anyHours, anyHours, holds), { seed: Date.parse(moment) / 60_000, numRuns: 2 });
  },
);
