import fs from 'node:fs';
import path from 'node:path';
import { explain, refuseIf } from '../../rules/errors';
import { mapParameters } from '../../rules/parameters';
import { bluetooth } from '../../tests/fakes/blePlx';
import { settle } from '../../tests/fakes/virtualTime';
import { backUpTo, restoreFrom } from '../../tests/support/backups';
import { importFrom } from '../../tests/support/imports';
import { createPhone } from '../../tests/support/phone';
import { readNewestSession, readProfiles } from './readBack';
import { traceError } from './readTrace';

// npm runs scripts from the project's root, wherever it was called from.
export const fromCaller = (name) => path.resolve(process.env.INIT_CWD ?? '.', name);

export const isFile = (file) => fs.statSync(file, { throwIfNoEntry: false })?.isFile() ?? false;

const ACTIONS = {
  hex: (phone, hex) => phone.sensor.notify(Buffer.from(hex, 'hex')),
  threshold: (phone, { parameter, ...threshold }) =>
    phone.state('thresholds').save(phone.state('profiles').activeId, parameter, threshold),
  link: (phone, change) => (change === 'lost' ? bluetooth.leave(phone.sensor) : bluetooth.comeBack(phone.sensor)),

  press(phone, button) {
    if (button === 'stop') return phone.state('recorder').stop();
    return phone.state('recorder').start({ record: 'spot', minute: 'timed' }[button] ?? button);
  },

  async backup(phone, name) {
    const file = fromCaller(name);
    refuseIf(!fs.existsSync(path.dirname(file)) && `there is no folder ${path.dirname(name)}.`);
    refuseIf((await backUpTo(phone, file)).problem);
  },

  async restore(phone, name, { restores, join }) {
    refuseIf(!isFile(fromCaller(name)) && `there is no file ${name}.`);
    const { added, problem, outcome } = await restoreFrom(phone, fromCaller(name), { join });
    restores.push({ added, ...(problem && { problem }), ...(outcome && { unreadable: outcome.unreadable.length }) });
  },

  async import(phone, names, { imports, dateOrder }) {
    for (const name of names) refuseIf(!isFile(fromCaller(name)) && `there is no file ${name}.`);
    imports.push(await importFrom(phone, names.map(fromCaller), dateOrder));
  },

  async app(phone) {
    await phone.relaunch();
    await phone.state('recorder').stop();
  },
};

/** Plays a trace's events through the app, on a database in `folder`, and reads back what they left. */
export async function playTrace([first, ...events], folder) {
  const phone = createPhone({ folder, regionFeaturesDisabled: first.regionFlag });
  phone.time.zone = first.zone;
  bluetooth.failsFast = true;
  await phone.setUp({ name: first.sensor });
  if (phone.pairing !== 'connected') throw traceError(first.line, `"${first.sensor}" is not a supported sensor.`);

  const alarmsRaised = mapParameters(() => 0);
  phone.stores.alarms.subscribe(({ alarms }, before) => {
    for (const { parameter } of alarms)
      if (!before.alarms.some((old) => old.parameter === parameter)) alarmsRaised[parameter.key] += 1;
  });

  const [restores, imports] = [[], []];
  for (const event of events) {
    await phone.advance(Math.max(0, event.at - phone.time.awake), { settled: true });
    try {
      await ACTIONS[event.kind](phone, event[event.kind], { ...event, restores, imports });
    } catch (error) {
      throw traceError(event.line, explain(error));
    }
    await settle();
  }
  const savesItself = ({ session }) => session?.type === 'recovery' || session?.isTimed;
  while (savesItself(phone.state('recorder'))) await phone.advance(1000);

  const answer = { ...(await readNewestSession(phone)), alarmsRaised, restores, imports };
  if (restores.length + imports.length > 0) answer.profiles = await readProfiles(phone);
  phone.kill();
  return answer;
}
