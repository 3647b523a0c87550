import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import DialogCard from './DialogCard';
import Overlay from './Overlay';

const AskContext = createContext(null);

/**
 * `confirm({ title, text, yes, no, kind })` resolves to whether the user agreed. With `option: { label, hint }` it
 * has a switch too, and agreeing gives `{ ticked }`.
 *
 * What a dialog says must stay true. With `staleWhen: { store, why }` it goes, as a no, once `why(state)` gives a
 * sentence, and that sentence is shown.
 */
export const useConfirm = () => useContext(AskContext);

/**
 * `choose({ title, text, options, chosen, no, staleWhen })` resolves to the `key` of one of `{ key, label, icon }`, or
 * to false. The option whose key is `chosen` has a tick. `body(answer)` draws choices of its own in place of `options`.
 */
export const useChoose = useConfirm;

export function DialogProvider({ onStale, children }) {
  const [questions, setQuestions] = useState([]);
  const asked = useRef(0);
  const open = useRef(new Set());

  const ask = useCallback(
    ({ staleWhen, ...content }) =>
      new Promise((resolve) => {
        const question = { ...content, number: asked.current++, answer };
        const stopWatching = staleWhen?.store.subscribe(dropIfStale);

        function answer(value) {
          stopWatching?.();
          open.current.delete(question);
          setQuestions([...open.current]);
          resolve(value);
        }

        function dropIfStale() {
          const why = staleWhen?.why(staleWhen.store.getState());
          if (!why) return;
          answer(false);
          onStale(why);
        }

        Keyboard.dismiss();
        setQuestions([...open.current.add(question)]);
        dropIfStale();
      }),
    [onStale],
  );

  // When Android takes the screens down, whatever waits for an answer must not wait for ever.
  useEffect(() => () => open.current.forEach(({ answer }) => answer(false)), []);

  const [first] = questions;
  const dismiss = () => first.answer(false);
  return (
    <AskContext value={ask}>
      {children}
      {first && (
        <Overlay label={first.title} onClose={dismiss}>
          <DialogCard key={first.number} question={first} onAnswer={first.answer} onDismiss={dismiss} />
        </Overlay>
      )}
    </AskContext>
  );
}
