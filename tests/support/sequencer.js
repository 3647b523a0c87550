const Sequencer = require('@jest/test-sequencer').default;

// The longest files start first. The first two also compile React Native, once for each platform. The other screen tests
// come last, since on a fresh clone each would compile it again if they ran beside those.
const FIRST = ['ios journeys.test.js', 'android liveOnPhone.test.js', 'node commands.test.js'];

function turnOf({ path, context }) {
  const [folder, file] = path.split(/[\\/]/).slice(-2);
  if (FIRST.includes(`${context.config.displayName.name} ${file}`)) return 0;
  return folder === 'acceptance' ? 2 : 1;
}

module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => turnOf(a) - turnOf(b));
  }
};
