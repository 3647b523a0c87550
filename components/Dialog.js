import { createContext, useCallback, useContext, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { APP_WIDTH, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Button, { ButtonRow } from './Button';
import Card from './Card';
import Text from './Text';

const ConfirmContext = createContext(null);

/** `confirm({ title, text, yes, no, kind })` resolves to whether the user agreed. Dismissing it is a no. */
export const useConfirm = () => useContext(ConfirmContext);

export function DialogProvider({ children }) {
  const colors = useColors();
  const [questions, setQuestions] = useState([]);
  const confirm = useCallback(
    (question) => new Promise((resolve) => setQuestions((open) => [...open, { ...question, resolve }])),
    [],
  );
  const [question] = questions;

  function answer(agreed) {
    setQuestions((open) => open.filter((other) => other !== question));
    question.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Modal transparent statusBarTranslucent aria-label={question.title} onRequestClose={() => answer(false)}>
          <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.centre}>
            <Card title={question.title} style={[styles.dialog, { backgroundColor: colors.solidCard }]}>
              <Text>{question.text}</Text>
              <ButtonRow>
                <Button kind="quiet" title={question.no ?? 'Cancel'} onPress={() => answer(false)} />
                <Button kind={question.kind ?? 'danger'} title={question.yes} onPress={() => answer(true)} />
              </ButtonRow>
            </Card>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 60,
  },
  dialog: { width: '100%', maxWidth: APP_WIDTH - 2 * SPACE.gutter, padding: SPACE.gutter, gap: SPACE.gap },
});
