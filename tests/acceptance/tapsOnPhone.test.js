// On both platforms.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import Share from 'react-native-share';
import Button from '../../components/Button';
import { DialogProvider, useConfirm } from '../../components/Dialog';
import { presenter } from '../fakes/presenter';

const QUESTION = { title: 'Sure?', yes: 'Yes' };
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name, event) => act(async () => fireEvent.press(screen.getByRole('button', { name }), event));
const touch = (name) => press(name, { nativeEvent: { pageX: 180, pageY: 320 } });

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
beforeEach(presenter.reset);

function Asker({ question = QUESTION, onAnswer = () => {} }) {
  const confirm = useConfirm();
  return <Button title="Ask" onPress={() => confirm(question).then(onAnswer)} />;
}

async function show(children) {
  render(children, { wrapper: DialogProvider });
  await wait(350);
}

describe('the second tap of a double tap', () => {
  test('does not answer a dialog for 350 ms, however often it is repeated', async () => {
    const onAnswer = jest.fn();
    await show(<Asker onAnswer={onAnswer} />);
    await touch('Ask');
    for (const ms of [100, 100, 149]) {
      await wait(ms);
      await touch('Yes');
    }
    expect(onAnswer).not.toHaveBeenCalled();
    await wait(1);
    await touch('Yes');
    expect(onAnswer.mock.calls).toEqual([[true]]);
  });

  test('does not reach what a dialog has uncovered', async () => {
    await show(<Asker />);
    await touch('Ask');
    await wait(350);
    await touch('Cancel');
    await wait(349);
    await touch('Ask');
    expect(screen.queryByText('Sure?')).toBeNull();
  });

  test('misses a button that has changed by itself, and still reaches its neighbour', async () => {
    const [changed, neighbour] = [jest.fn(), jest.fn()];
    const buttons = (title) => (
      <>
        <Button title={title} onPress={changed} />
        <Button title="Discard" onPress={neighbour} />
      </>
    );
    await show(buttons('Stop'));
    screen.rerender(buttons('Start'));
    for (const name of ['Start', 'Discard', 'Discard']) await touch(name);
    expect([changed.mock.calls.length, neighbour.mock.calls.length]).toEqual([0, 2]);
  });

  test('misses a button that moves up when the first one goes, but a screen reader’s press does not', async () => {
    const onPress = jest.fn();
    function Dismissed() {
      const [isGone, setGone] = useState(false);
      return !isGone && <Button title="Dismiss" onPress={() => setGone(true)} />;
    }
    await show([<Dismissed key={1} />, <Button key={2} title="Delete" onPress={onPress} />]);
    await touch('Dismiss');
    await touch('Delete');
    expect(onPress).not.toHaveBeenCalled();
    await press('Delete');
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('a dialog', () => {
  test('can be followed at once by the share sheet', async () => {
    const shared = jest.fn();
    await show(<Asker onAnswer={() => Share.open({}).then(shared)} />);
    await press('Ask');
    await press('Yes');
    await wait(1000);
    expect(shared).toHaveBeenCalled();
  });

  test('that is asked for under a Modal is there when that has gone, and so is the next', async () => {
    await show([<Asker key={1} />, <Modal key={2} />]);
    await press('Ask');
    screen.rerender([<Asker key={1} />]);
    await wait(1000);
    await press('Cancel');
    await press('Ask');
    expect(screen.getByText('Sure?')).toBeOnTheScreen();
  });

  test('tells a screen reader which option is the chosen one', async () => {
    const options = ['Nights', 'Readings'].map((label) => ({ key: label, label }));
    await show(<Asker question={{ title: 'Kind', options, chosen: 'Readings' }} />);
    await press('Ask');
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Readings');
  });
});
