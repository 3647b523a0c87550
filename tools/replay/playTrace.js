import { explain } from '../../rules/errors';
import { mapParameters } from '../../rules/parameters';
import { bluetooth } from '../../tests/fakes/blePlx';
import { settle } from '../../tests/fakes/virtualTime';
import { createPhone } from '../../tests/support/phone';
import { traceError } from './readTrace';

const ACTIONS = {
  hex: (phone, hex) => phone.sensor.notify(Buffer.from(hex, 'hex')),
  threshold: (phone, { parameter, ...threshold }) =>
    phone.state('thresholds').save(phone.profileId, parameter, threshold),
  link: (phone, change) => (change === 'lost' ? bluetooth.leave(phone.sensor) : bluetooth.comeBack(phone.sensor)),

  press(phone, button) {
    if (button === 'stop') return phone.state('recorder').stop();
    return phone.state('recorder').start(button === 'record' ? 'spot' : 'recovery');
  },

  async app(phone) {
    await phone.relaunch();
    await phone.state('recorder').stop();
  },
};

/** Plays a trace's events through the app, on a database in `folder`, and reads back what they left. */
export async function playTrace([first, ...events], folder) {
  const phone = createPhone({ folder, regionFeaturesDisabled: first.regionFlag });
  bluetooth.failsFast = true;
  await phone.setUp({ name: first.sensor });
  if (phone.pairing !== 'connected') throw traceError(first.line, `"${first.sensor}" is not a supported sensor.`);

  const alarmsRaised = mapParameters(() => 0);
  phone.stores.alarms.subscribe(({ raised }, before) => {
    if (raised !== before.raised) for (const { parameter } of raised) alarmsRaised[parameter.key] += 1;
  });

  for (const event of events) {
    await phone.advance(Math.max(0, event.at - phone.time.awake), { settled: true });
    try {
      await ACTIONS[event.kind](phone, event[event.kind]);
    } catch (error) {
      throw traceError(event.line, explain(error));
    }
    await settle();
  }
  while (phone.state('recorder').session?.type === 'recovery') await phone.advance(1000);

  const [session = null] = await phone.database.history.page(phone.profileId, 1);
  const samples = session ? await phone.samplesOf(session.id) : [];
  phone.kill();
  return {
    session: session && { type: session.type, seconds: session.seconds },
    samples: samples.map(({ second, ...values }) => ({ t: second * 1000, ...values })),
    summary: session?.summary ?? mapParameters(() => null),
    recovery: session?.recovery ?? null,
    alarmsRaised,
  };
}
