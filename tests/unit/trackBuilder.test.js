import * as fc from 'fast-check';
import { createTrackBuilder } from '../../rules/recording/trackBuilder';
import { ARRIVAL_COLUMNS, arrivalRows } from '../../rules/samples/arrivalRows';
import { isValidSample, toReading } from '../../rules/samples/readings';
import { samplesOf } from '../../rules/samples/track';
import { anyFrame, forAll } from './properties';

const int = (min, max) => fc.integer({ min, max });
const sometimes = (oneIn) => int(1, oneIn).map((n) => n === oneIn);

/** A second of a sensor: its frame may be lost, held up with those after it, or come on a new link. */
const anySecond = fc.record({
  frame: anyFrame,
  jitter: int(-250, 250),
  isLost: sometimes(20),
  isNewLink: sometimes(150),
  holdsFor: fc.tuple(sometimes(30), int(2, 14)).map(([holds, seconds]) => (holds ? seconds : 0)),
});

function arrivalsOf(seconds) {
  let at = 0;
  return seconds.flatMap(({ frame, jitter, isLost, isNewLink, holdsFor }, second) => {
    at = Math.max(at, 300 + (second + holdsFor) * 1000 + jitter);
    if (isNewLink) return [{ at, reading: null }];
    return isLost ? [] : [{ at, reading: toReading(frame) }];
  });
}

const named = (row) => Object.fromEntries(ARRIVAL_COLUMNS.map((name, index) => [name, row[index]]));

test('a Stop, and a kill at the same moment, give the same samples up to the last valid one', () => {
  const { toRow, fromRow } = arrivalRows('id');
  forAll(
    [fc.boolean(), fc.boolean(), fc.array(anySecond, { minLength: 8, maxLength: 120, size: 'max' })],
    (isTimed, expectsPvi, seconds) => {
      const session = { type: 'spot', isTimed, expectsPvi, startedAt: 0 };
      const [running, reopened] = [createTrackBuilder(session), createTrackBuilder(session)];
      arrivalsOf(seconds).forEach((arrival, number) => {
        running.add(arrival);
        running.outlook();
        reopened.add(fromRow(named(toRow(arrival, number))));
      });
      const stopped = running.finish({ keepsTail: true });
      const killed = reopened.finish({ keepsTail: false });
      const samples = samplesOf(stopped.track);
      expect(samplesOf(killed.track)).toEqual(samples.slice(0, samples.findLastIndex(isValidSample) + 1));
      expect([killed.startedAt, killed.validCount]).toEqual([stopped.startedAt, samples.filter(isValidSample).length]);
    },
    150,
  );
});

test('a timed reading lasts its minute, and then until its fifteenth good PVI or its third minute', () => {
  forAll(
    [int(0, 50), int(0, 190), int(1, 9)],
    (fingerIn, pviFrom, every) => {
      const builder = createTrackBuilder({ type: 'spot', isTimed: true, expectsPvi: true, startedAt: 0 });
      for (let second = -fingerIn; second < 200; second++) {
        const pviConf = second >= pviFrom && (second - pviFrom) % every === 0 ? 'high' : 'low';
        const reading = toReading({ spo2: 97, pvi: 0, pviConf: second < 0 ? 'high' : pviConf, signalOk: second >= 0 });
        builder.add({ at: (fingerIn + second) * 1000 + 300, reading });
      }
      const expected = Math.min(180, Math.max(60, pviFrom + 14 * every + 1));
      expect(builder.finish({ keepsTail: true }).track.seconds).toBe(expected);
    },
    60,
  );
});

test('a stored arrival with one bit flipped, or from another recording, is never taken', () => {
  const { toRow, fromRow } = arrivalRows('id');
  forAll([anyFrame, int(0, 86_400_000), int(0, ARRIVAL_COLUMNS.length - 1), int(0, 31)], (frame, at, column, bit) => {
    const row = toRow({ at, reading: toReading(frame) }, 7);
    expect(fromRow(named(row))).toMatchObject({ at, reading: toReading(frame) });
    expect(arrivalRows('other').fromRow(named(row))).toBeNull();
    row[column] ^= 1 << bit;
    expect(fromRow(named(row))).toBeNull();
  });
});
