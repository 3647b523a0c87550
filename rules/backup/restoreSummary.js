import { groupBy } from '../groupBy';

function countAndEnds(sessions) {
  const inOrder = [...sessions].sort((a, b) => a.startedAt - b.startedAt);
  return { count: inOrder.length, first: inOrder[0], last: inOrder.at(-1) };
}

/** What the user is shown of a plan. A build with the region flag restores limits, and does not speak of them. */
export function describeRestore(backup, plan, { regionFeaturesDisabled }) {
  const { sessions } = plan;
  const added = sessions.filter(({ isNew }) => isNew);
  const addedTo = groupBy(added, ({ profileId }) => profileId);
  const ownedBy = groupBy(backup.sessions, ({ profileId }) => profileId);
  const nameOf = (id) => plan.profiles.find(({ inBackup }) => inBackup === id)?.name;
  const profiles = plan.profiles.map((profile) => ({
    ...profile,
    hasNewLimits: profile.hasNewLimits && !regionFeaturesDisabled,
    added: countAndEnds(addedTo.get(profile.id) ?? []),
    owned: countAndEnds(ownedBy.get(profile.inBackup) ?? []),
  }));
  const updatedCount = sessions.filter(({ isUpdated, isMended }) => isUpdated || isMended).length;
  return {
    profiles: profiles.filter(
      (one) => one.isNew || one.namesake || one.isRenamed || one.hasNewLimits || one.added.count,
    ),
    sessionCount: added.length,
    updatedCount,
    unchangedCount: plan.alreadyHere - updatedCount,
    unreadable: plan.lostSessions.map((session) => ({ ...session, name: nameOf(session.profileId) })),
    lostParts: backup.loss.parts,
    beyondLimits: plan.beyondLimits,
  };
}
