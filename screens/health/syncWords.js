import { labelsOf } from '../../rules/health/healthAccess';
import { leftOutKeys, presentKeys } from '../../rules/health/healthSync';
import { listed } from '../../rules/text/wording';

const TRIES_AGAIN = 'The app tries again each time you open it.';

export const describeQuota = (storeName) =>
  `${storeName} takes only so many readings at a time. The rest will be sent later, while the app is open.`;

/** For each of `syncStatusOf`'s answers: its look, its words, and the title of the button that sends. */
export const SYNC_STATUSES = {
  synced: { icon: 'checkmark-circle', tone: 'connected', text: (store) => `Synced to ${store}`, send: 'Send again' },
  restored: { icon: 'archive-outline', text: (store) => `Sent to ${store} before the backup`, send: 'Send again' },
  outdated: { icon: 'contrast', text: (store) => `${store} holds the earlier averages`, send: 'Send again' },
  partly: { icon: 'contrast', text: (store) => `Partly synced to ${store}`, send: 'Send the rest' },
  pending: { icon: 'time-outline', text: (store) => `Waiting for ${store}`, send: 'Retry' },
  failed: { icon: 'alert-circle', tone: 'alarm', text: (store) => `Sync to ${store} failed`, send: 'Retry' },
  removing: { icon: 'time-outline', text: (store) => `Waiting to be removed from ${store}`, send: 'Send' },
  off: { icon: 'remove-circle-outline', text: (store) => `Not sent to ${store}`, send: 'Send' },
};

function describeLeftOut(session) {
  const leftOut = leftOutKeys(session);
  const sent = presentKeys(session).filter((key) => !leftOut.includes(key));
  if (sent.length === 0 || leftOut.length === 0) return null;
  return `Sent: ${listed(labelsOf(sent))}. Left out: ${listed(labelsOf(leftOut))}.`;
}

/** What there is to add to a status's own words, or an empty text. `syncs` is whether the session's profile does. */
export function remarkOn(status, session, syncs) {
  const turnOn = !syncs && 'To send it again, turn on sync for this profile.';
  const remarks = {
    synced: [!session.syncedParameters && 'If any of it is missing there, send it again. That makes no duplicates.'],
    restored: [describeLeftOut(session), 'This phone may not have it.', turnOn],
    outdated: [turnOn],
    partly: [describeLeftOut(session)],
    failed: ['The session is safe here.', TRIES_AGAIN],
    removing: [TRIES_AGAIN],
    off: [
      session.syncCaveat === 'outdated' && 'It holds the earlier averages.',
      !session.syncCaveat && session.syncedParameters?.length > 0 && 'What was sent earlier is still there.',
    ],
  };
  return (remarks[status] ?? []).filter(Boolean).join(' ');
}
