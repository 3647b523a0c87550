import { life } from '../fakes/life';

/** Kills the app at the `number`th native call of `work`, and launches it again. Gives false if the work ended first. */
export async function killAtCall(phone, number, work) {
  let calls = 0;
  life.onCall = () => ++calls === number && phone.kill();
  await work();
  const wasKilled = !life.alive;
  life.onCall = null;
  await phone.relaunch();
  return wasKilled;
}
