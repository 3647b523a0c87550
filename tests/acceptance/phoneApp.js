import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Platform, StyleSheet, useColorScheme } from 'react-native';
import Share from 'react-native-share';
import { createApp } from '../../App';
import { bluetooth } from '../fakes/blePlx';
import { readFile } from '../fakes/fileSystem';
import { healthStore } from '../fakes/healthStore';
import { display } from '../fakes/keepAwake';
import { life } from '../fakes/life';
import { foregroundHost } from '../fakes/notifyKit';
import { presenter } from '../fakes/presenter';
import { disk } from '../fakes/sqliteNative';
import { settle } from '../fakes/virtualTime';

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Runs `action`, and whatever it sets going. Each round lets a render start the next piece of work. */
async function perform(action) {
  await act(async () => {
    await action();
    await settle();
  });
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(0).then(settle));
}

/** A phone reports text outside a Text as an error. The test renderer lets it through. */
function expectNoLooseText() {
  const isLoose = ({ type, children }) => type === 'View' && children.some((child) => typeof child === 'string');
  expect(screen.UNSAFE_root.findAll(isLoose).map(textOf)).toEqual([]);
}

function last(nodes) {
  expect(nodes.length).toBeGreaterThan(0);
  return nodes.at(-1);
}

const isCovered = (node) =>
  node !== null &&
  (node.props['aria-hidden'] || StyleSheet.flatten(node.props.style)?.display === 'none' || isCovered(node.parent));

/** What the eye finds. Unlike a finger or a screen reader, it also reaches what lies behind a dialog. */
const inSight = (query, what) => query(what, { includeHiddenElements: true }).filter((node) => !isCovered(node));

const byRole = (role, name) => last(screen.getAllByRole(role, { name }));
const byId = (id) => last(inSight(screen.getAllByTestId, id));
const tap = (node) => perform(() => void fireEvent.press(node)).then(expectNoLooseText);

/** Gives each test fake timers, and fails it on any console error. */
export function withPhoneApp() {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.UTC(2027, 0, 6, 12), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    jest.clearAllMocks();
    jest.spyOn(console, 'error');
    const window = { width: 360, height: 640, scale: 2, fontScale: 1 };
    Dimensions.set({ window, screen: window });
    Object.defineProperty(Platform, 'Version', { value: 34, configurable: true });
  });
  afterEach(async () => {
    await kill();
    expect(console.error).not.toHaveBeenCalled();
  });
}

async function kill() {
  life.alive = false;
  if (!screen.isDetached) await perform(() => screen.unmount());
  jest.clearAllTimers();
  disk.dropConnections();
  display.reset();
  presenter.reset();
  foregroundHost.appDied();
  if (bluetooth.peripherals) bluetooth.appDied();
}

/** Drives the whole app, rendered as on a phone. */
export function createPhoneApp(look = 'day') {
  let config;
  let App;

  async function mount() {
    render(<App />);
    await perform(() => {});
  }

  async function start() {
    life.alive = true;
    life.launches += 1;
    AppState.currentState = 'active';
    AppState.addEventListener.mockClear();
    useColorScheme.mockReturnValue(look === 'day' ? 'light' : 'dark');
    App = createApp(config);
    await mount();
  }

  return {
    look,
    perform,

    /** A fresh install. `prepare` can set up the fakes before the app starts. */
    async launch({ region = false, demo = true, prepare } = {}) {
      await kill();
      life.reset();
      disk.reset();
      bluetooth.reset({ os: Platform.OS });
      healthStore.reset();
      foregroundHost.reset();
      await AsyncStorage.clear();
      prepare?.();
      config = { regionFeaturesDisabled: region, demo };
      await start();
    },

    /** `change` installs a build with other flags over this one. */
    async relaunch(change) {
      await kill();
      config = { ...config, ...change };
      await start();
    },

    /** As Android does when a setting changes: the screens go and come back, and the process stays. */
    async rebuildScreens() {
      await perform(() => screen.unmount());
      await mount();
    },

    /** 'active', 'inactive' or 'background'. */
    setAppState: (state) =>
      perform(() => {
        AppState.currentState = state;
        for (const [event, listener] of AppState.addEventListener.mock.calls) if (event === 'change') listener(state);
      }),

    now: () => Date.now(),
    demo: (action, value) => perform(() => globalThis.oximeterDemo[action](value)),
    wait: (ms) => perform(() => jest.advanceTimersByTimeAsync(ms)),

    press: (name) => tap(byRole('button', name)),
    choose: (name) => tap(byRole('radio', name)),
    toggle: (name) => tap(byRole('switch', name)),
    tab: (name) => tap(screen.getByLabelText(`${name} tab`)),

    /** With `stay`, the field keeps its focus. */
    async type(label, text, { stay = false } = {}) {
      const field = () => last(screen.getAllByLabelText(label));
      await perform(() => fireEvent.changeText(field(), text));
      if (!stay) await perform(() => void fireEvent(field(), 'blur'));
    },

    sees: (text) => last(inSight(screen.getAllByText, text)),
    doesNotSee: (text) => expect(inSight(screen.queryAllByText, text)).toHaveLength(0),
    notifies: (text) => last(screen.getAllByText(text, { includeHiddenElements: true })),
    offers: (name) => byRole('button', name),
    offersSwitch: (name, checked) => screen.getByRole('switch', { name, checked }),
    has: (id, count) => expect(inSight(screen.queryAllByTestId, id)).toHaveLength(count),
    shows: (id, pattern) => expect(textOf(byId(id)).replaceAll('\u00a0', ' ')).toMatch(pattern),
    holds: (label, value) => expect(last(screen.getAllByLabelText(label)).props.value).toBe(value),
    paints: (id, property, colour) => expect(StyleSheet.flatten(byId(id).props.style)[property] ?? null).toBe(colour),
    pathOf: (id) => screen.getAllByTestId(id)[0].props.d,

    async share() {
      await this.press('Share');
      // The text and the file must go together, in one call.
      expect(Share.open).toHaveBeenCalledTimes(1);
      const [{ message, url, type, failOnCancel }] = Share.open.mock.calls[0];
      expect({ url, failOnCancel }).toEqual({
        url: expect.stringMatching(/^file:\/\/.*\/cache\//),
        failOnCancel: false,
      });
      return { message, type, file: readFile(url), fileName: url.split('/').at(-1) };
    },
  };
}
