import { Refusal, isDamage } from '../../rules/errors';
import { limitsOfSession } from '../../rules/limits/stretches';
import { countSamples } from '../../rules/samples/summariser';
import { createTrack } from '../../rules/samples/track';
import { sensorOfModel } from '../../rules/sensors/catalogue';
import { wholeNights } from '../../rules/sessions/nights';
import { REPORT_KINDS, nightsToDraw } from '../../rules/sharing/rangeDetails';

/** A session that cannot be read at all, or that a repair has just dropped, is one long gap and costs only itself. */
export const readTrackOrGap = (database, { id, seconds }) =>
  database.samples.read(id).catch((error) => {
    if (!(isDamage(error) || error instanceof Refusal)) throw error;
    return { ...createTrack(0), damaged: [{ from: 0, to: seconds }] };
  });

const ofKind = (sessions, kind) => sessions.filter((session) => session.kind === kind);

/**
 * A subject is all that a text, an image or a report can say, read once when Share opens. The preview and what is sent
 * both come from it, so they agree though midnight passes or a recording is saved meanwhile. Each has `sessions`, the
 * `limits` that apply, and the `products` that the sensors are, by their ids.
 */
export function subjectReaders({ database, sessions, thresholds, trends }) {
  const limitsFor = (profileId) => thresholds.getState().limitsFor(profileId);

  async function readProducts() {
    const devices = await database.devices.list();
    return Object.fromEntries(devices.map(({ id, model }) => [id, sensorOfModel(model)?.product]));
  }

  return {
    async readSessionSubject(id) {
      const { session, track } = await sessions.readWithTrack(id);
      const { profileId } = session;
      const [{ usual, night }, products] = await Promise.all([trends.readUsual(session), readProducts()]);
      const limits = limitsOfSession(session, limitsFor(profileId));
      // A damaged sample gets no row.
      const { sampleCount } = countSamples(track);
      return { profileId, sessions: [{ ...session, sampleCount }], limits, products, session, track, usual, night };
    },

    /**
     * `from` is null for All. `kind` and `measureKey` are what Trends had in view. Each of the `ranges` is one kind's,
     * and its `entries` are its sessions, or its whole nights.
     */
    async readRangeSubject(profileId, { from, to, kind, measureKey, tag }) {
      const limits = limitsFor(profileId);
      const stored = await database.history.all(profileId, trends.reach({ from, to }));
      const hasTag = ({ tags }) => !tag || tags.includes(tag);
      const nights = wholeNights(ofKind(stored, 'night')).filter(hasTag);
      const nightParts = new Set(nights.flatMap(({ parts }) => parts));
      const all = stored.filter((session) => hasTag(session) || nightParts.has(session));
      const kinds = REPORT_KINDS.filter((one) => all.some((session) => session.kind === one));

      const readRange = async (one) => ({
        ...(await trends.readRange(profileId, { kind: one, from, to, tag })),
        entries: one === 'night' ? nights : ofKind(all, one),
      });
      const withTracks = async (drawn) => ({
        ...drawn,
        tracks: await Promise.all(drawn.night.parts.map((part) => readTrackOrGap(database, part))),
      });
      const [ranges, drawnNights, products] = await Promise.all([
        Promise.all(kinds.map(readRange)),
        Promise.all(nightsToDraw(nights, limits).map(withTracks)),
        readProducts(),
      ]);
      const dates = {
        from: from ?? all.reduce((first, { localDate }) => (localDate < first ? localDate : first), to),
        to,
      };
      const kindInView = kinds.includes(kind) ? kind : kinds[0];
      return { profileId, sessions: all, limits, products, dates, tag, ranges, drawnNights, kindInView, measureKey };
    },
  };
}
