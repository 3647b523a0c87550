import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createQueue } from '../../rules/queue';

const TAG = 'recording';

/**
 * Gives `keepAwake(bool)`, which can be called again to renew it. Android loses the flag with its Activity, and sets
 * it again only when no tag is held, so the tag is always given up first. A failure is no reason to stop a recording.
 */
export function createKeepAwake() {
  const inTurn = createQueue();
  return (awake) => {
    inTurn(async () => {
      await deactivateKeepAwake(TAG).catch(() => {});
      if (awake) await activateKeepAwakeAsync(TAG).catch(() => {});
    });
  };
}
