import { useLayoutEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { APP_WIDTH, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Button, { ButtonRow } from './Button';
import Card from './Card';
import ListRow, { Ruled } from './ListRow';
import Text from './Text';
import Toggle from './Toggle';
import { pauseTaps } from './useTapGuard';

/** One question, over everything else. It has `options` to choose from, or a `yes` with perhaps an `option` to tick. */
export default function DialogCard({ question, onAnswer, onDismiss }) {
  const { title, text, yes, no = 'Cancel', kind = 'danger', option, options, chosen, body } = question;
  const colors = useColors();
  const [ticked, setTicked] = useState(false);
  // Its going uncovers whatever lay under the finger.
  useLayoutEffect(() => pauseTaps, []);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.scrim }}
      contentContainerStyle={styles.centre}
    >
      <Card title={title} style={[styles.dialog, { backgroundColor: colors.solidCard }]}>
        {Boolean(text) && <Text>{text}</Text>}
        {option && <Toggle {...option} value={ticked} onChange={setTicked} />}
        {options && (
          <Ruled>
            {options.map(({ key, label, icon }) => (
              <ListRow
                key={key}
                title={label}
                icon={icon}
                endIcon={key === chosen ? 'checkmark' : null}
                selected={key === chosen}
                onPress={() => onAnswer(key)}
              />
            ))}
          </Ruled>
        )}
        {body?.(onAnswer)}
        <ButtonRow>
          <Button kind="quiet" title={no} onPress={onDismiss} />
          {yes && <Button kind={kind} title={yes} onPress={() => onAnswer(option ? { ticked } : true)} />}
        </ButtonRow>
      </Card>
    </ScrollView>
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
