import { createTapJudge } from '../../components/doubleTap';

/** Controls 44 points high in a column, and taps at a height, 200 ms apart. */
function scene() {
  const judge = createTapJudge();
  let at = 0;
  return {
    put(top, meaning) {
      const control = { top, meaning };
      control.box = () =>
        control.top === null ? null : { left: 0, right: 99, top: control.top, bottom: control.top + 44 };
      return Object.assign(control, { remove: judge.add(control) });
    },
    acts: (control, y, after = 200) => !judge.isStray(control, { at: (at += after), x: 50, y }),
  };
}

test('a control that was there all along takes a quick tap, and so does its neighbour', () => {
  const { put, acts } = scene();
  const [one, two] = [put(0), put(44)];
  expect([acts(one, 35), acts(one, 36), acts(two, 50), acts(one, 40)]).toEqual([true, true, true, true]);
});

test.each([
  ['appeared', ({ put }) => put(30)],
  ['moved there', ({ far }) => Object.assign(far, { top: 30 })],
  ['came back into view with its screen', ({ hidden }) => Object.assign(hidden, { top: 30 })],
  ['took on another meaning', ({ tapped }) => Object.assign(tapped, { meaning: 'Connect' })],
  ['lay under a dialog that has closed', ({ tapped, covered }) => tapped.remove() ?? covered],
])('a control that has just %s ignores the second tap and the third, but not a later one', (_, change) => {
  const { put, acts } = scene();
  const controls = { put, tapped: put(0, 'Save'), covered: put(10), far: put(400), hidden: put(null) };
  acts(controls.tapped, 25);
  const control = change(controls);
  expect([acts(control, 40, 300), acts(control, 40, 300), acts(control, 40, 600)]).toEqual([false, false, true]);
});

test('a quick tap far from the first acts, even on something new', () => {
  const { put, acts } = scene();
  acts(put(0), 20);
  expect(acts(put(200), 220)).toBe(true);
});
