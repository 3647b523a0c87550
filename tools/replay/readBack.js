import { mapParameters } from '../../rules/parameters';
import { limitsOfSession } from '../../rules/stretches';

const samplesOf = async (phone, { id }) =>
  (await phone.samplesOf(id)).map(({ second, ...values }) => ({ t: second * 1000, ...values }));

async function stretchesOf(phone, session) {
  const limits = limitsOfSession(session, phone.state('thresholds').limitsFor(session.profileId));
  return phone.stores.charts.readStretches(session, limits);
}

/** The active profile's newest session. */
export async function readNewestSession(phone) {
  const [session = null] = await phone.database.history.page(phone.state('profiles').activeId, 1);
  const stretches = session ? await stretchesOf(phone, session) : {};
  const inMilliseconds = (stretch) => ({ ...stretch, from: stretch.from * 1000, to: stretch.to * 1000 });
  return {
    session: session && { type: session.type, seconds: session.seconds },
    samples: session ? await samplesOf(phone, session) : [],
    summary: session?.summary ?? mapParameters(() => null),
    recovery: session?.recovery ?? null,
    stretches: mapParameters(({ key }) => (stretches[key] ?? []).map(inMilliseconds)),
  };
}

/** Every profile, with its sessions from the oldest on. */
export async function readProfiles(phone) {
  const profiles = [];
  for (const profile of phone.state('profiles').profiles) {
    const sessions = [];
    for (const session of (await phone.database.history.page(profile.id, Number.MAX_SAFE_INTEGER)).reverse()) {
      const { id, type, startedAt, utcOffset, localDate, note, tags, syncState, recovery, summary } = session;
      const samples = await samplesOf(phone, session);
      sessions.push({ id, type, startedAt, utcOffset, localDate, note, tags, syncState, recovery, summary, samples });
    }
    profiles.push({ name: profile.name, sessions });
  }
  return profiles;
}
