import { limitsOfSession, stretchesOf } from '../../rules/limits/stretches';
import { nightMeasures } from '../../rules/limits/timeBelow';
import { mapParameters } from '../../rules/parameters';
import { dateOfDay } from '../../rules/trends/dateRanges';

const samplesOf = async (phone, { id }) =>
  (await phone.samplesOf(id)).map(({ second, ...values }) => ({ t: second * 1000, ...values }));

async function readStretches(phone, session) {
  const limits = limitsOfSession(session, phone.state('thresholds').limitsFor(session.profileId));
  return stretchesOf(await phone.stores.sessions.readTrack(session.id), limits);
}

/** The active profile's newest session. */
export async function readNewestSession(phone) {
  const [session = null] = await phone.database.history.page(phone.state('profiles').activeId, 1);
  const stretches = session ? await readStretches(phone, session) : {};
  const inMilliseconds = (stretch) => ({ ...stretch, from: stretch.from * 1000, to: stretch.to * 1000 });
  return {
    session: session && { type: session.type, kind: session.kind, seconds: session.seconds },
    samples: session ? await samplesOf(phone, session) : [],
    summary: session?.summary ?? mapParameters(() => null),
    recovery: session?.recovery ?? null,
    stretches: mapParameters(({ key }) => (stretches[key] ?? []).map(inMilliseconds)),
  };
}

/** What the session's own screen concludes, and a Night's own time below. */
async function conclusionsOf(phone, session) {
  const { usual } = await phone.stores.trends.readUsual(session);
  const each = (name) =>
    Object.fromEntries(Object.entries(usual).flatMap(([key, one]) => (one[name] ? [[key, one[name]]] : [])));
  const { timeBelow, timesBelow } = nightMeasures(session, phone.state('thresholds').limitsFor(session.profileId));
  return { usual: each('band'), remarks: each('remark'), ...(session.kind === 'night' && { timeBelow, timesBelow }) };
}

/** What Trends has in the range All: the `findings` of every kind, and the `nights`. */
async function trendsOf(phone, profileId) {
  const { readOpening, readRange, today } = phone.stores.trends;
  const [findings, nights] = [[], []];
  for (const kind of (await readOpening(profileId)).kinds) {
    const { trends, ...range } = await readRange(profileId, { kind, from: null, to: today() });
    findings.push(
      ...range.findings.found.map(({ measure, ...finding }) => ({ kind, measure: measure.key, ...finding })),
    );
    trends.lowest?.days.forEach(({ day, value }, place) =>
      nights.push({ date: dateOfDay(day), lowest: value, timeBelow: trends.timeBelow?.days[place].value }),
    );
  }
  return { findings, nights };
}

/** Every profile, with its sessions from the oldest on. */
export async function readProfiles(phone) {
  const profiles = [];
  for (const profile of phone.state('profiles').profiles) {
    const sessions = [];
    for (const session of (await phone.database.history.page(profile.id, Number.MAX_SAFE_INTEGER)).reverse()) {
      const { id, type, kind, startedAt, utcOffset, localDate, note, tags, syncState, recovery, summary } = session;
      const samples = await samplesOf(phone, session);
      const stored = { id, type, kind, startedAt, utcOffset, localDate, note, tags, syncState, recovery, summary };
      sessions.push({ ...stored, samples, ...(await conclusionsOf(phone, session)) });
    }
    profiles.push({ name: profile.name, sessions, ...(await trendsOf(phone, profile.id)) });
  }
  return profiles;
}
