import { createStore } from 'zustand/vanilla';

/**
 * Starts the app at once. Until there are `stores` or an `error`, `rebuild` has the progress of an upgrade or a
 * repair. Nothing is given before the `fonts` have settled.
 */
export const createLaunchStore = ({ start, fonts }) =>
  createStore((set, get) => {
    const show = (change) => fonts.then(() => set(change));

    function onProgress({ isUpgrade, share }) {
      const percent = Math.floor(share * 100);
      if (percent !== get().rebuild?.percent) show({ rebuild: { isUpgrade, percent } });
    }

    const launch = (options) =>
      start({ onProgress, ...options }).then(
        (stores) => show({ stores }),
        (error) => show({ error }),
      );

    launch();
    return {
      stores: null,
      error: null,
      rebuild: null,

      /** For a file that seems to be from a newer release, when the user knows that there is none. */
      repair() {
        if (!get().error) return;
        set({ error: null });
        launch({ isDamaged: true });
      },
    };
  });
