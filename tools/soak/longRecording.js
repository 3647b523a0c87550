import assert from 'node:assert/strict';
import { createPhone } from '../../tests/support/phone';
import { variedSignal } from '../../tests/support/variedSignal';
import { withScratchFolder } from '../node/scratch';

const ALLOWED_MB = 2;

export function heapMb() {
  globalThis.gc();
  return process.memoryUsage().heapUsed / 2 ** 20;
}

/** Records for `hours`, with pleth, and checks that the heap stays where it was after the first. */
export const runLongRecording = (hours, seed) =>
  withScratchFolder(async (folder) => {
    const phone = await createPhone({ folder }).setUp();
    const next = variedSignal(seed);
    const heaps = [];
    await phone.state('recorder').start();
    for (let hour = 0; hour < hours; hour++) {
      await phone.stream(3600, (second) => {
        for (let frame = 0; frame < 9; frame++)
          phone.sensor.notify(phone.sensor.wire.pleth(Array(7).fill((second + frame * 9) % 128)));
        return next();
      });
      heaps.push(heapMb());
    }
    await phone.state('recorder').stop();
    await phone.advance(0);
    const [{ sample_count: samples }] = phone.query('SELECT sample_count FROM sessions');
    phone.kill();

    const growthMb = Math.max(...heaps) - heaps[0];
    assert.equal(samples, hours * 3600);
    assert.ok(growthMb <= ALLOWED_MB, `the heap grew by ${growthMb.toFixed(2)} MB`);
    return { hours, samples, growthMb: Number(growthMb.toFixed(2)) };
  });
